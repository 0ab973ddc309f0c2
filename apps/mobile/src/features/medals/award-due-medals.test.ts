import { addDays, createEarnedMedal } from '@hangboard/core';
import {
  buildCheckIns,
  buildExercise,
  buildHabit,
  buildPlan,
  buildSession,
  buildWorkout,
  buildWorkoutExercise,
  createTestId,
} from '@hangboard/core/testing';

import { seedApp } from '../../../dev/seed-app';
import { createTestServices } from '../../../test/create-test-services';
import { listRecords } from '../../database/record-store';
import { awardDueMedals } from './award-due-medals';
import { measureMedals } from './measure-medals';

const TODAY = '2027-06-01';

function listDates(dateCount, intervalDays) {
  return Array.from({ length: dateCount }, (_, index) =>
    addDays('2027-01-04', index * intervalDays),
  );
}

function buildWorkouts(dates, exerciseOverrides = {}) {
  return dates.map((date) =>
    buildWorkout({ date, exercises: [buildWorkoutExercise(buildExercise(exerciseOverrides))] }),
  );
}

async function createDatabase(records) {
  const services = await createTestServices();
  await seedApp(services, { records });
  return services.database;
}

async function listAwardedCodes(records, changedTopics = null) {
  const database = await createDatabase(records);
  await awardDueMedals(database, TODAY, changedTopics);
  return (await listRecords(database, 'medals')).map(({ code }) => code);
}

const habit = buildHabit();
const deloadSession = buildSession({ isDeload: true });
const plan = buildPlan({ sessions: [deloadSession] });
const planRecords = {
  plans: [plan],
  workouts: [buildWorkout({ planId: plan.id, sessionId: deloadSession.id })],
};
const maxTest = {
  id: createTestId(),
  updatedAt: '2027-01-04T09:00:00.000Z',
  deleted: false,
  date: '2027-01-04',
  depthMm: 20,
  gripPosition: 'halfCrimp',
  movement: 'hang',
  hand: 'both',
  bodyWeightKg: 70,
  addedKg: 20,
};

it.each([
  ['workouts10', { workouts: buildWorkouts(listDates(10, 2)) }],
  ['hangMinutes10', { workouts: buildWorkouts(listDates(1, 1), { hangSec: 10, sets: 10 }) }],
  ['weeks4', { workouts: buildWorkouts(listDates(4, 7)) }],
  ['warmUps5', { workouts: buildWorkouts(listDates(5, 2), { isWarmUp: true }) }],
  ['firstComeback', { workouts: buildWorkouts(listDates(2, 21)) }],
  [
    'firstRecord',
    {
      workouts: [
        ...buildWorkouts(['2027-01-04']),
        ...buildWorkouts(['2027-01-06'], { addedKg: 5 }),
      ],
    },
  ],
  ['streak7', { habits: [habit], checkIns: buildCheckIns(listDates(7, 1), habit.id) }],
  ['firstFinishedPlan', planRecords],
  ['firstDeloadWeek', planRecords],
  ['firstTest', { maxTests: [maxTest] }],
])('awards %s from the stored records', async (code, records) => {
  expect(await listAwardedCodes(records)).toContain(code);
});

it('awards nothing on a new phone', async () => {
  expect(await listAwardedCodes({})).toEqual([]);
});

it('awards only the first workout for two equal workouts 20 days apart', async () => {
  expect(await listAwardedCodes({ workouts: buildWorkouts(listDates(2, 20)) })).toEqual([
    'firstWorkout',
  ]);
});

it('measures no workout metric after a check-in', async () => {
  expect(await listAwardedCodes({ workouts: [buildWorkout()] }, new Set(['checkIns']))).toEqual([]);
});

it('keeps the date of a medal that is already earned', async () => {
  const medal = createEarnedMedal('firstWorkout', Date.parse('2020-05-01T10:00:00Z'));
  const database = await createDatabase({ workouts: [buildWorkout()], medals: [medal] });
  await awardDueMedals(database, TODAY, null);
  expect(await listRecords(database, 'medals')).toEqual([medal]);
});

it('counts the days of one week as one training week', async () => {
  const database = await createDatabase({ workouts: buildWorkouts(listDates(4, 2)) });
  const medals = await measureMedals(database, TODAY);
  expect(medals.find(({ code }) => code === 'weeks4')?.progress).toBe(1);
});
