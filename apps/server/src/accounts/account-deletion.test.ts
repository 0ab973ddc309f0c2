import { createShareSnapshot } from '@hangboard/core';
import { buildPlan, buildWorkout } from '@hangboard/core/testing';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { buildCustomBoard, postShare, putPhoto, putRecord } from '../../test/requests';
import { createTestServer } from '../../test/test-server';

async function signInWithData(server) {
  const user = await server.signIn();
  const board = buildCustomBoard();
  await putRecord(user, 'plans', buildPlan());
  await putRecord(user, 'workouts', buildWorkout());
  await putPhoto(user, board.photoFileName);
  await postShare(user, createShareSnapshot(buildPlan(), board));
  await user.request({ method: 'POST', url: '/sign-in-codes', body: { email: user.email } });
  return user;
}

/** Searches every table, so that one added later is covered too. */
async function listTablesWithUser({ database }, { accountId, email }) {
  const tables = await database.execute(
    sql`select tablename from pg_tables where schemaname = 'public' order by tablename`,
  );
  const names = [];
  for (const { tablename } of tables.rows) {
    const { rowCount } = await database.execute(
      sql`select 1 from ${sql.identifier(tablename)} as entry
          where entry::text like ${`%${accountId}%`} or entry::text like ${`%${email}%`}`,
    );
    if (rowCount > 0) names.push(tablename);
  }
  return names;
}

function submitForm(client, url, fields) {
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  return client.request({
    method: 'POST',
    url,
    headers,
    body: String(new URLSearchParams(fields)),
  });
}

async function requestDeletionCode(server, email) {
  const page = await submitForm(server.createClient(), '/delete-account', { email });
  const challenge = page.body.match(/name="challenge" value="(.+?)"/)[1];
  return { email, challenge, code: server.mailer.findCode(email) };
}

it('removes every row of the account when the app deletes it', async () => {
  const server = await createTestServer();
  const user = await signInWithData(server);

  await user.request({ method: 'DELETE', url: '/account' });

  expect(await listTablesWithUser(server, user)).toEqual([]);
});

it('keeps the rows of other accounts', async () => {
  const server = await createTestServer();
  const otherUser = await signInWithData(server);

  await (await signInWithData(server)).request({ method: 'DELETE', url: '/account' });

  expect((await listTablesWithUser(server, otherUser)).join(' ')).toBe(
    'accounts commits email_codes photos plans records sessions shares',
  );
});

it('removes every row of the account when the web page gets the mailed code', async () => {
  const server = await createTestServer();
  const user = await signInWithData(server);
  const form = await requestDeletionCode(server, user.email);

  await submitForm(server.createClient(), '/delete-account/confirm', form);

  expect(await listTablesWithUser(server, user)).toEqual([]);
});

it('asks for the code again on the web page after a wrong one', async () => {
  const server = await createTestServer();
  const form = await requestDeletionCode(server, (await server.signIn()).email);

  const page = await submitForm(server.createClient(), '/delete-account/confirm', {
    ...form,
    code: '12',
  });

  expect(page.body).toContain('That code isn’t right');
  expect(page.body).toContain(form.challenge);
});

it('deletes the account that received the code, whatever address the form names', async () => {
  const server = await createTestServer();
  const otherUser = await server.signIn();
  const form = await requestDeletionCode(server, (await server.signIn()).email);

  await submitForm(server.createClient(), '/delete-account/confirm', {
    ...form,
    email: otherUser.email,
  });

  expect((await otherUser.request({ url: '/plans' })).statusCode).toBe(200);
});

it('does not accept a sign-in code for a deletion', async () => {
  const server = await createTestServer();
  const user = await server.signIn();
  const body = { email: user.email };
  const reply = await user.request({ method: 'POST', url: '/sign-in-codes', body });

  await submitForm(user, '/delete-account/confirm', {
    ...reply.json(),
    code: server.mailer.findCode(user.email),
  });

  expect((await user.request({ url: '/plans' })).statusCode).toBe(200);
});
