import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buildPlan, buildWorkout } from '@hangboard/core/testing';

import { openSqlJsConnection } from '../../test/sql-js-connection';
import { openDatabase } from './database';
import { NewerDatabaseError } from './migrate-database';
import { deleteRecord, findRecord, listRecords, saveRecord } from './record-store';
import { workoutSets } from './workout-tables';

const NOW_MS = Date.parse('2027-01-11T09:00:00Z');

async function openTestDatabase(getNowMs = () => NOW_MS) {
  const connection = await openSqlJsConnection();
  const database = await openDatabase(connection, getNowMs);
  const savePlan = (plan) =>
    database.write((transaction) => saveRecord(transaction, 'plans', plan));
  return { connection, database, savePlan };
}

describe('migrations', () => {
  it('leave no table behind when they are interrupted', async () => {
    const connection = await openSqlJsConnection();
    connection.failStatements(/^pragma user_version =/);

    await openDatabase(connection, Date.now).catch(() => undefined);

    expect(await connection.execute('select name from sqlite_master')).toEqual([]);
  });

  it('keep the stored records when the database opens again', async () => {
    const { connection, savePlan } = await openTestDatabase();
    const plan = await savePlan(buildPlan());

    const reopened = await openDatabase(
      await openSqlJsConnection(connection.exportBytes()),
      Date.now,
    );

    expect(await listRecords(reopened, 'plans')).toEqual([plan]);
  });

  it('refuse a database of a newer app version', async () => {
    const connection = await openSqlJsConnection();
    await connection.execute('pragma user_version = 999');

    await expect(openDatabase(connection, Date.now)).rejects.toThrow(NewerDatabaseError);
  });
});

// Never regenerate a released fixture: it shows that the migrations keep a user's data.
describe('a database of version 1', () => {
  async function openFixture() {
    const bytes = readFileSync(path.join(__dirname, '../../test/fixtures/database-v1.sqlite'));
    return openDatabase(await openSqlJsConnection(new Uint8Array(bytes)), Date.now);
  }

  it.each([
    ['plans', 1],
    ['planSchedules', 1],
    ['activePlan', 1],
    ['workouts', 16],
    ['habits', 10],
    ['checkIns', 146],
    ['bodyWeights', 4],
    ['maxTests', 2],
  ])('opens with all its %s', async (collection, expectedCount) => {
    expect(await listRecords(await openFixture(), collection)).toHaveLength(expectedCount);
  });

  it('opens with the rows of all its sets', async () => {
    const { orm } = await openFixture();

    expect(await orm.select().from(workoutSets)).toHaveLength(320);
  });
});

describe('transactions', () => {
  it('store no record when its outbox entry fails', async () => {
    const { connection, database } = await openTestDatabase();
    connection.failStatements(/^insert into "outbox"/);

    await database
      .write((transaction) => saveRecord(transaction, 'workouts', buildWorkout()))
      .catch(() => undefined);

    expect(await listRecords(database, 'workouts')).toEqual([]);
  });

  it('hide uncommitted rows from a concurrent read', async () => {
    const { database } = await openTestDatabase();
    let concurrentRead;

    await database
      .write(async (transaction) => {
        await saveRecord(transaction, 'plans', buildPlan());
        concurrentRead = listRecords(database, 'plans');
        await saveRecord(transaction, 'plans', buildPlan({ name: '' }));
      })
      .catch(() => undefined);

    expect(await concurrentRead).toEqual([]);
  });

  it('notify no listener after a rollback', async () => {
    const { connection, database, savePlan } = await openTestDatabase();
    const listener = jest.fn();
    database.subscribe(listener);
    connection.failStatements(/^commit/);

    await savePlan(buildPlan()).catch(() => undefined);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('records', () => {
  it('get a later updatedAt when the device clock moved back', async () => {
    let nowMs = NOW_MS;
    const { savePlan } = await openTestDatabase(() => nowMs);
    const plan = await savePlan(buildPlan());
    nowMs -= 3_600_000;

    expect((await savePlan(plan)).updatedAt).toBe('2027-01-11T09:00:00.001Z');
  });

  it('keep the fields of a newer app version through an edit', async () => {
    const { database, savePlan } = await openTestDatabase();
    const { id } = await savePlan({ ...buildPlan(), coachNote: 'Stay open-handed' });

    await savePlan({ ...(await findRecord(database, 'plans', id)), name: 'Renamed' });

    expect(await findRecord(database, 'plans', id)).toHaveProperty('coachNote', 'Stay open-handed');
  });

  it('are not listed after deletion', async () => {
    const { database, savePlan } = await openTestDatabase();
    const { id } = await savePlan(buildPlan());

    await database.write((transaction) => deleteRecord(transaction, 'plans', id));

    expect(await listRecords(database, 'plans')).toEqual([]);
  });

  it.each(['{"id":', '{"id":"x"}'])('stay listed beside the corrupt body %s', async (body) => {
    const { connection, database, savePlan } = await openTestDatabase();
    const intactPlan = await savePlan(buildPlan());
    const corruptPlan = await savePlan(buildPlan());
    await connection.execute('update records set body = ? where id = ?', [body, corruptPlan.id]);

    expect(await listRecords(database, 'plans')).toEqual([intactPlan]);
  });
});
