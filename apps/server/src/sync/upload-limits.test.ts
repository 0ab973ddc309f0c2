import { buildExercise, buildPlan, buildSession, buildWorkout } from '@hangboard/core/testing';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { putRecord, uploadBatch } from '../../test/requests';
import { createTestServer } from '../../test/test-server';
import { accounts } from '../accounts/account-tables';

async function signInWithTotals(totals) {
  const server = await createTestServer();
  const user = await server.signIn();
  await server.database.update(accounts).set(totals).where(eq(accounts.id, user.accountId));
  return user;
}

const deepValue = JSON.parse('['.repeat(100) + ']'.repeat(100));
const invalidSession = buildSession({ exercises: [buildExercise({ hangSec: 0 })] });

it.each([
  ['a NUL character', 'plans', buildPlan({ name: 'a\0b' }), 'NUL'],
  ['a NUL character in a key', 'plans', buildPlan({ 'a\0': 1 }), 'NUL'],
  ['half of an emoji', 'plans', buildPlan({ name: 'a\uD83E' }), 'surrogate'],
  ['deep nesting', 'plans', buildPlan({ extra: deepValue }), '32 levels'],
  ['the year 0', 'plans', buildPlan({ updatedAt: '0000-01-01T00:00:00Z' }), 'year 1'],
  ['a hang of 0 s', 'plans', buildPlan({ sessions: [invalidSession] }), '1 to 120'],
  ['a long note', 'workouts', buildWorkout({ note: 'x'.repeat(2_001) }), '2,000'],
  ['too many bytes', 'plans', buildPlan({ extra: 'x'.repeat(4_200_000) }), '4194304 bytes'],
  ['no content', 'plans', null, 'expected object'],
  ['an unknown collection', 'constructor', buildPlan(), 'collection must be one of'],
])('rejects only the record with %s', async (_title, collection, record, expectedText) => {
  const user = await (await createTestServer()).signIn();

  const { results } = await uploadBatch(user, [
    { collection, record },
    { collection: 'plans', record: buildPlan({ name: 'Crimps 🧗' }) },
  ]);

  expect(results).toMatchObject([
    { status: 'rejected', error: { message: expect.stringContaining(expectedText) } },
    { status: 'stored' },
  ]);
});

it('refuses a new record in a full account, and names the limit', async () => {
  const user = await signInWithTotals({ recordCount: 200_000 });

  const response = await putRecord(user, 'plans', buildPlan());

  expect(response.json().message).toBe('An account can have at most 200000 records');
});

it('accepts an edit in a full account', async () => {
  const user = await signInWithTotals({ recordCount: 199_999 });
  const plan = buildPlan();
  await putRecord(user, 'plans', plan);

  const response = await putRecord(user, 'plans', { ...plan, deleted: true });

  expect(response.json().status).toBe('stored');
});

it('refuses a record above the storage limit of the account', async () => {
  const user = await signInWithTotals({ storedBytes: 524_288_000 });

  expect((await putRecord(user, 'plans', buildPlan())).json().code).toBe('accountFull');
});

it('refuses a body above the limit, and names the limit', async () => {
  const user = await (await createTestServer()).signIn();

  const reply = await uploadBatch(user, [{ collection: 'plans', record: 'x'.repeat(5_300_000) }]);

  expect(reply.message).toBe('The body exceeds the limit of 5242880 bytes');
});
