import type { Workout } from '@hangboard/core';
import { buildEdgeWorkout } from '@hangboard/core/testing';

import { seedApp } from '../../../dev/seed-app';
import { createTestServices } from '../../../test/create-test-services';
import { deleteRecord } from '../../database/record-store';
import { listStrengthPoints, readProgressOverview } from './progress-queries';
import { countRecordWorkouts, listPersonalRecords } from './record-queries';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

async function openHistory(...workouts: Workout[]) {
  const services = await createTestServices();
  await seedApp(services, { records: { workouts } });
  return services.database;
}

describe('listPersonalRecords', () => {
  it('returns one record for each series, the most recently trained first', async () => {
    const database = await openHistory(
      buildEdgeWorkout('2027-01-04', { addedKg: 10 }),
      buildEdgeWorkout('2027-01-06', { addedKg: 5 }),
      buildEdgeWorkout('2027-01-08', { addedKg: 2, gripPosition: 'openHand' }),
    );

    expect(await listPersonalRecords(database)).toMatchObject([
      { totalLoadKg: 72, series: { gripPosition: 'openHand' } },
      { totalLoadKg: 80, date: '2027-01-04', lastTrainedDate: '2027-01-06' },
    ]);
  });

  it('dates a record from the first time that it was held', async () => {
    const database = await openHistory(
      buildEdgeWorkout('2027-01-08'),
      buildEdgeWorkout('2027-01-04'),
    );

    expect(await listPersonalRecords(database)).toMatchObject([{ date: '2027-01-04' }]);
  });

  it('returns the previous best after the record is deleted', async () => {
    const best = buildEdgeWorkout('2027-01-06', { addedKg: 20 });
    const database = await openHistory(buildEdgeWorkout('2027-01-04', { addedKg: 5 }), best);

    await database.write((transaction) => deleteRecord(transaction, 'workouts', best.id));

    expect(await listPersonalRecords(database)).toMatchObject([{ totalLoadKg: 75 }]);
  });
});

describe('countRecordWorkouts', () => {
  it('counts only the workouts that beat every earlier one', async () => {
    const workouts = [5, 10, 7, 10, 12].map((addedKg, index) =>
      buildEdgeWorkout(`2027-01-0${index + 1}`, { addedKg }),
    );

    expect(await countRecordWorkouts(await openHistory(...workouts))).toBe(2);
  });
});

describe('listStrengthPoints', () => {
  it.each([
    ['totalLoad', [77, 84]],
    ['bodyWeightPercent', [110, 120]],
  ] as const)('returns the best %s of each day in the range', async (metric, expectedValues) => {
    const database = await openHistory(
      buildEdgeWorkout('2026-12-31', { addedKg: 30 }),
      buildEdgeWorkout('2027-01-04', { addedKg: 7 }),
      buildEdgeWorkout('2027-01-05', { addedKg: 14 }),
      buildEdgeWorkout('2027-01-05', { addedKg: 0 }),
    );
    const [{ seriesKey }] = await listPersonalRecords(database);

    const points = await listStrengthPoints(database, { seriesKey, metric, dateRange: JANUARY });

    expect(points.map((point) => point.value)).toEqual(expectedValues);
  });
});

describe('readProgressOverview', () => {
  it.each([
    [0, [0, 0, 0, 0, 40]],
    [1, [0, 0, 0, 20, 20]],
  ])('sums the hang time of weeks that start on weekday %d', async (firstWeekday, expectedSec) => {
    const database = await openHistory(
      buildEdgeWorkout('2027-01-10'),
      buildEdgeWorkout('2027-01-11'),
    );
    const input = { range: 'month', today: '2027-01-15', firstWeekday } as const;

    const { weeklyHangTimes } = await readProgressOverview(database, input);

    expect(weeklyHangTimes.map((week) => week.hangTimeSec)).toEqual(expectedSec);
  });
});
