import { buildPlan, buildWorkout } from '@hangboard/core/testing';
import { expect, it } from 'vitest';

import { workouts } from '../../../mobile/src/database/workout-tables';
import { deleteAccount } from '../../../mobile/src/features/account/account-actions';
import { SignInRequiredError } from '../../../mobile/src/features/account/account-state';
import { readDraft, writeDraft } from '../../../mobile/src/features/plan-editor/draft-store';
import { createTestEmail } from '../test-server';
import { runInFlight, startSyncServer } from './sync-fixture';

async function setUpPhone() {
  const server = await startSyncServer();
  const email = createTestEmail();
  const phone = await server.addPhone(email);
  const signInAs = async (address) => phone.signIn(await server.openSession(address));

  async function listServerRecords(address, collection) {
    const newPhone = await server.addPhone(address);
    await newPhone.sync();
    return newPhone.list(collection);
  }
  return { server, email, otherEmail: createTestEmail(), phone, signInAs, listServerRecords };
}

async function saveDraft({ services }) {
  const draft = { plan: buildPlan(), baseUpdatedAt: null };
  await services.database.write((transaction) => writeDraft(transaction, draft));
  return draft;
}

it('adds the records made before sign-in to the account', async () => {
  const { server, email, listServerRecords } = await setUpPhone();
  const phone = await server.addPhone();
  const workout = await phone.save('workouts', buildWorkout());

  await phone.signIn(await server.openSession(email));
  await phone.sync();

  expect(await listServerRecords(email, 'workouts')).toEqual([workout]);
});

it('uploads an unsynced change after sign-out and a new sign-in', async () => {
  const { email, phone, signInAs, listServerRecords } = await setUpPhone();
  const workout = await phone.save('workouts', buildWorkout());

  await phone.signOut();
  await signInAs(email);
  await phone.sync();

  expect(await listServerRecords(email, 'workouts')).toEqual([workout]);
});

it('keeps the queue through a 401', async () => {
  const { email, phone, signInAs, listServerRecords } = await setUpPhone();
  const workout = await phone.save('workouts', buildWorkout());
  await phone.services.tokenStore.writeToken('revoked');
  await expect(phone.sync()).rejects.toThrow(SignInRequiredError);

  await signInAs(email);
  await phone.sync();

  expect(await listServerRecords(email, 'workouts')).toEqual([workout]);
});

it('uploads nothing of the previous account to another one', async () => {
  const { otherEmail, phone, signInAs, listServerRecords } = await setUpPhone();
  await phone.save('workouts', buildWorkout());

  await signInAs(otherEmail);
  await phone.sync();

  expect(await listServerRecords(otherEmail, 'workouts')).toEqual([]);
});

it('shows no history of the previous account', async () => {
  const { otherEmail, phone, signInAs } = await setUpPhone();
  await phone.save('workouts', buildWorkout());

  await signInAs(otherEmail);

  expect(await phone.services.database.orm.$count(workouts)).toBe(0);
});

it('shows no draft of the previous account', async () => {
  const { otherEmail, phone, signInAs } = await setUpPhone();
  const draft = await saveDraft(phone);

  await signInAs(otherEmail);

  expect(await readDraft(phone.services.database, draft.plan.id)).toBeNull();
});

it('restores the drafts of an account when it returns', async () => {
  const { email, otherEmail, phone, signInAs } = await setUpPhone();
  const draft = await saveDraft(phone);
  await signInAs(otherEmail);

  await signInAs(email);

  expect(await readDraft(phone.services.database, draft.plan.id)).toEqual(draft);
});

it('lets an account return whose archive has a corrupt row', async () => {
  const { email, otherEmail, phone, signInAs } = await setUpPhone();
  await phone.corruptRecord((await phone.save('workouts', buildWorkout())).id);
  const workout = await phone.save('workouts', buildWorkout());
  await signInAs(otherEmail);

  await signInAs(email);

  expect(await phone.list('workouts')).toEqual([workout]);
});

it('keeps the outbox when a full disk fails an account switch', async () => {
  const { email, otherEmail, phone, signInAs, listServerRecords } = await setUpPhone();
  const workout = await phone.save('workouts', buildWorkout());
  phone.failStatements(/insert into "local_values"/);
  await expect(signInAs(otherEmail)).rejects.toThrow();

  phone.failStatements(null);
  await phone.sync();

  expect(await listServerRecords(email, 'workouts')).toEqual([workout]);
});

it('uploads the unsynced changes of an account when it returns', async () => {
  const { email, otherEmail, phone, signInAs, listServerRecords } = await setUpPhone();
  const workout = await phone.save('workouts', buildWorkout());
  await signInAs(otherEmail);
  await phone.save('workouts', buildWorkout());

  await signInAs(email);
  await phone.sync();

  expect(await listServerRecords(email, 'workouts')).toEqual([workout]);
});

it('discards a response that arrives after an account switch', async () => {
  const { server, email, otherEmail, phone, signInAs } = await setUpPhone();
  const otherPhone = await server.addPhone(email);
  await otherPhone.save('plans', buildPlan());
  await otherPhone.sync();

  const sync = phone.sync(runInFlight('GET', () => signInAs(otherEmail)));

  await expect(sync).rejects.toThrow(SignInRequiredError);
  expect(await phone.list('plans')).toEqual([]);
});

it('erases the drafts with the records of a deleted account', async () => {
  const { phone } = await setUpPhone();
  const draft = await saveDraft(phone);

  await deleteAccount(phone.services, { keepsRecords: false });

  expect(await readDraft(phone.services.database, draft.plan.id)).toBeNull();
});

it('adds the records kept from a deleted account to the next one', async () => {
  const { otherEmail, phone, signInAs, listServerRecords } = await setUpPhone();
  const workout = await phone.save('workouts', buildWorkout());
  await phone.sync();

  await deleteAccount(phone.services, { keepsRecords: true });
  await signInAs(otherEmail);
  await phone.sync();

  expect(await listServerRecords(otherEmail, 'workouts')).toEqual([workout]);
});

it('uploads everything again after the account was deleted elsewhere and created anew', async () => {
  const { server, email, phone, signInAs, listServerRecords } = await setUpPhone();
  const workout = await phone.save('workouts', buildWorkout());
  await phone.sync();
  await (await server.signIn(email)).request({ method: 'DELETE', url: '/account' });

  await signInAs(email);
  await phone.sync();

  expect(await listServerRecords(email, 'workouts')).toEqual([workout]);
});
