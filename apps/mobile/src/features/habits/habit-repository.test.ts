import { convertToEpochDay, TRAIN_HABIT_ID } from '@hangboard/core';
import { buildCheckIns, buildWorkout } from '@hangboard/core/testing';

import { createTestServices } from '../../../test/create-test-services';
import { listRecords, putRecord } from '../../database/record-store';
import { saveWorkout } from '../workouts/workout-repository';
import { readHabitSummaries } from './habit-queries';
import {
  checkInTrainHabit,
  deleteHabit,
  listCheckInDays,
  removeCheckIn,
  updateHabit,
} from './habit-repository';

const MONDAY = '2027-01-11';

let connection;
let database;

beforeEach(async () => {
  ({ connection, database } = await createTestServices());
});

function checkIn(date) {
  return database.write((transaction) => checkInTrainHabit(transaction, date));
}

async function expectCheckInDates(expectedDates) {
  expect(await listCheckInDays(database, TRAIN_HABIT_ID)).toEqual(
    expectedDates.map(convertToEpochDay),
  );
}

it('ignores a duplicate check-in', async () => {
  await checkIn(MONDAY);
  await checkIn(MONDAY);
  expect(await listRecords(database, 'checkIns')).toHaveLength(1);
});

it('undoes one day and keeps the rest of its month', async () => {
  for (const date of ['2027-01-01', '2027-01-30', '2027-01-31']) await checkIn(date);
  await database.write((transaction) =>
    removeCheckIn(transaction, { habitId: TRAIN_HABIT_ID, date: '2027-01-30' }),
  );
  await expectCheckInDates(['2027-01-01', '2027-01-31']);
});

it('checks in a workout that ends after midnight once, on its start date', async () => {
  const workout = buildWorkout({ date: MONDAY, startedAt: `${MONDAY}T23:55:00.000Z` });
  jest.useFakeTimers({ now: Date.parse('2027-01-12T00:05:00Z') });
  await database.write((transaction) => saveWorkout(transaction, workout));
  jest.useRealTimers();
  await expectCheckInDates([MONDAY]);
});

it('saves no workout when its check-in fails', async () => {
  connection.failStatements(/insert into "check_in_months"/);
  const saving = database.write((transaction) => saveWorkout(transaction, buildWorkout()));
  await expect(saving).rejects.toThrow();
  expect(await listRecords(database, 'workouts')).toEqual([]);
});

it('checks in a renamed train habit', async () => {
  await database.write((transaction) =>
    updateHabit(transaction, { habitId: TRAIN_HABIT_ID, today: MONDAY, name: 'Fingers' }),
  );
  await checkIn(MONDAY);
  await expectCheckInDates([MONDAY]);
});

it('does not check in a deleted train habit', async () => {
  await database.write((transaction) => deleteHabit(transaction, TRAIN_HABIT_ID));
  await checkIn(MONDAY);
  await expectCheckInDates([]);
});

it("still counts today's check-in after a pause today", async () => {
  await checkIn(MONDAY);
  await database.write((transaction) =>
    updateHabit(transaction, { habitId: TRAIN_HABIT_ID, today: MONDAY, targetDays: [] }),
  );
  expect(await readHabitSummaries(database, '2027-01-20', 1)).toMatchObject([{ currentStreak: 1 }]);
});

it('stores a synced check-in without a readable date, and does not count it', async () => {
  const record = { ...buildCheckIns([MONDAY])[0], date: undefined };
  await database.write((transaction) => putRecord(transaction, 'checkIns', record));
  await expectCheckInDates([]);
});
