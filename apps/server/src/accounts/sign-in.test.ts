import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createTestEmail, createTestServer } from '../../test/test-server';
import { emailCodes, sessions } from './account-tables';

function postEmail(client, email) {
  return client.request({ method: 'POST', url: '/sign-in-codes', body: { email } });
}

async function requestCode(server, email = createTestEmail()) {
  const client = server.createClient();
  const { challenge } = (await postEmail(client, email)).json();
  const code = server.mailer.messages.at(-1).text.match(/\d{6}/)[0];
  const submit = (submittedCode = code) =>
    client.request({ method: 'POST', url: '/sessions', body: { challenge, code: submittedCode } });
  return { email, challenge, code, wrongCode: code === '000000' ? '000001' : '000000', submit };
}

function repeatConcurrently(count, request) {
  return Promise.all(Array.from({ length: count }, (_, index) => request(index)));
}

describe('codes', () => {
  it('gives a working token for the mailed code', async () => {
    const server = await createTestServer();
    const { token } = (await (await requestCode(server)).submit()).json();

    const response = await server.app.inject({
      url: '/plans',
      headers: { authorization: `Bearer ${token}` },
    });

    expect(response.statusCode).toBe(200);
  });

  it('finds the same account whatever the case and spaces of the address', async () => {
    const server = await createTestServer();
    const user = await server.signIn();

    const response = await (await requestCode(server, ` ${user.email.toUpperCase()} `)).submit();

    expect(response.json().account.id).toBe(user.accountId);
  });

  it('accepts a code just before 10 minutes have passed', async () => {
    const server = await createTestServer();
    const { submit } = await requestCode(server);
    server.clock.advance(599_999);

    expect((await submit()).statusCode).toBe(200);
  });

  it('refuses a code after 10 minutes', async () => {
    const server = await createTestServer();
    const { submit } = await requestCode(server);
    server.clock.advance(600_000);

    expect((await submit()).json().code).toBe('codeExpired');
  });

  it('accepts a code once, also under concurrent requests', async () => {
    const { submit } = await requestCode(await createTestServer());

    const responses = await repeatConcurrently(4, () => submit());

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400, 400, 400]);
  });

  it('accepts the right code at the fifth attempt', async () => {
    const { submit, wrongCode } = await requestCode(await createTestServer());
    await repeatConcurrently(4, () => submit(wrongCode));

    expect((await submit()).statusCode).toBe(200);
  });

  it('refuses the right code after five wrong ones', async () => {
    const { submit, wrongCode } = await requestCode(await createTestServer());
    await repeatConcurrently(5, () => submit(wrongCode));

    expect((await submit()).json().code).toBe('codeExpired');
  });

  it('checks only five of 20 concurrent attempts', async () => {
    const { submit, wrongCode } = await requestCode(await createTestServer());

    const responses = await repeatConcurrently(20, () => submit(wrongCode));

    expect(responses.filter((reply) => reply.json().code === 'codeIncorrect')).toHaveLength(5);
  });

  it('stores neither the code nor the key of its hash', async () => {
    const server = await createTestServer();
    const { email, code, challenge } = await requestCode(server);

    const [row] = await server.database
      .select()
      .from(emailCodes)
      .where(eq(emailCodes.email, email));

    expect(Object.values(row)).not.toContain(code);
    expect(Object.values(row)).not.toContain(challenge);
  });

  it('replies alike whether or not the account exists', async () => {
    const server = await createTestServer();
    const { email } = await server.signIn();
    const describeReply = ({ statusCode, body }) => ({ statusCode, length: body.length });

    const knownReply = await postEmail(server.createClient(), email);
    const unknownReply = await postEmail(server.createClient(), createTestEmail());

    expect(describeReply(knownReply)).toEqual(describeReply(unknownReply));
  });

  it('reports a mail server failure as unavailable', async () => {
    const server = await createTestServer({ mailer: { sendMail: () => Promise.reject(Error()) } });

    expect((await postEmail(server.createClient(), createTestEmail())).statusCode).toBe(503);
  });
});

describe('limits across two server processes', () => {
  it('sends five codes to one address, whatever the client', async () => {
    const servers = [await createTestServer(), await createTestServer()];
    const email = createTestEmail();

    await repeatConcurrently(8, (index) => postEmail(servers[index % 2].createClient(), email));

    expect(servers.flatMap(({ mailer }) => mailer.messages)).toHaveLength(5);
  });

  it('sends 60 codes for one IPv6 network, whatever the address', async () => {
    const servers = [await createTestServer(), await createTestServer()];

    await repeatConcurrently(62, (index) =>
      servers[index % 2].app.inject({
        method: 'POST',
        url: '/sign-in-codes',
        body: { email: createTestEmail() },
        remoteAddress: `2001:db8:0:1::${index + 1}`,
      }),
    );

    expect(servers.flatMap(({ mailer }) => mailer.messages)).toHaveLength(60);
  });
});

describe('tokens', () => {
  it('stores a token only as a hash', async () => {
    const server = await createTestServer();
    const { token, accountId } = await server.signIn();

    const rows = await server.database
      .select()
      .from(sessions)
      .where(eq(sessions.accountId, accountId));

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it('revokes only the token that signs out', async () => {
    const server = await createTestServer();
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.email);

    await phone.request({ method: 'DELETE', url: '/sessions/current' });

    expect((await phone.request({ url: '/plans' })).statusCode).toBe(401);
    expect((await tablet.request({ url: '/plans' })).statusCode).toBe(200);
  });
});

describe('logs', () => {
  it('hold no address, code or token of a sign-in', async () => {
    const server = await createTestServer();
    const { email, code, challenge, submit } = await requestCode(server);
    const { token } = (await submit()).json();
    await server.app.inject({ url: '/plans', headers: { authorization: `Bearer ${token}` } });

    expect(server.logLines.join()).toContain('/sessions');
    expect(server.logLines.join()).not.toMatch(
      new RegExp([email, `(?<![\\d.])${code}\\b`, challenge, token].join('|')),
    );
  });

  it('hold no address from an SMTP error', async () => {
    const sendMail = ({ to }) => Promise.reject(Object.assign(Error(`550 <${to}>`), { to }));
    const server = await createTestServer({ mailer: { sendMail } });
    const email = createTestEmail();

    await postEmail(server.createClient(), email);

    expect(server.logLines.join()).toContain('550');
    expect(server.logLines.join()).not.toContain(email);
  });
});
