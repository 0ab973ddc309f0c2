import { buildWorkout } from '@hangboard/core/testing';

import { applyUpload, findOrCreateAccount } from '../../../dev/fakes/fake-api-server';
import { createTestServices } from '../../../test/create-test-services';
import { signIn } from '../../../test/sign-in';
import { records } from '../../database/record-tables';
import { workouts } from '../../database/workout-tables';
import { recoverUnreadableRecords } from './pull-changes';
import { readSyncStatus } from './sync-status';
import { synchronize } from './synchronize';

const workout = buildWorkout();
const newerWorkout = { ...workout, effort: 10, updatedAt: '2027-02-01T09:00:00.000Z' };

/** Pulls each of `versions` in a sync of its own. */
async function pullVersions(collection, versions) {
  const services = await createTestServices();
  await signIn(services);
  const account = findOrCreateAccount(services.api.server, 'climber@example.com');
  for (const record of versions) {
    applyUpload(account, { collection, record });
    await synchronize(services);
  }
  return services.database;
}

it.each(['workouts', 'gyms'])('stores a record of %s that it cannot read, whole', async (name) => {
  const database = await pullVersions(name, [newerWorkout]);

  const rows = await database.orm.select().from(records);

  expect(rows.map(({ body }) => JSON.parse(body))).toEqual([newerWorkout]);
});

it('counts the records that need an app update', async () => {
  const database = await pullVersions('workouts', [buildWorkout(), newerWorkout]);

  expect((await readSyncStatus(database)).unreadableCount).toBe(1);
});

it('hides the outdated version of a workout that it can no longer read', async () => {
  const database = await pullVersions('workouts', [workout, newerWorkout]);

  expect(await database.orm.$count(workouts)).toBe(0);
});

it('shows a workout once an app update can read it', async () => {
  const database = await pullVersions('workouts', [newerWorkout]);
  // A valid body under the flag is what an app with a wider schema finds.
  await database.orm.update(records).set({ body: JSON.stringify(workout) });

  await database.write(recoverUnreadableRecords);

  expect(await database.orm.$count(workouts)).toBe(1);
});
