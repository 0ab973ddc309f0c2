import { EXERCISE_LIMITS, gripPositionSchema } from '@hangboard/core';
import {
  buildExercise,
  buildGrip,
  buildPlan,
  buildSession,
  buildWorkout,
  buildWorkoutExercise,
} from '@hangboard/core/testing';
import fc from 'fast-check';

const id = fc.uuid();
const instant = fc.date({
  min: new Date('2017-01-01'),
  max: new Date('2037-01-01'),
  noInvalidDate: true,
});
const dateTime = instant.map((date) => date.toISOString());
const date = dateTime.map((text) => text.slice(0, 10));
const text = fc.string({ unit: 'binary', maxLength: 20 });
const name = text.map((suffix) => `N${suffix}`);
const weekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
// JSON has no negative zero, so a stored record never holds one.
const addedKg = fc.double({ ...EXERCISE_LIMITS.addedKg, noNaN: true }).map((value) => value + 0);
const weightKg = fc.double({ min: 20, max: 250, noNaN: true });
const gripPosition = fc.constantFrom(...gripPositionSchema.options);

const exercise = fc
  .record(
    { id, addedKg, note: text, gripPosition, sets: fc.integer({ min: 1, max: 4 }) },
    { requiredKeys: ['id'] },
  )
  .map(buildExercise);

function createCollection(fields, build = (record) => record) {
  const record = fc.record(
    { id, updatedAt: dateTime, deleted: fc.constant(false), ...fields },
    { noNullPrototype: true },
  );
  return fc.uniqueArray(record.map(build), { maxLength: 3, selector: ({ id: key }) => key });
}

/** Valid records of every collection. */
export const recordsArbitrary = fc.record({
  boards: createCollection({
    name,
    maker: fc.option(name),
    photoFileName: id.map((photoId) => `${photoId}.jpg`),
    aspectRatio: fc.constant(3),
    grips: fc.constant([buildGrip()]),
    createdAt: dateTime,
  }),
  boardMeasurements: createCollection({
    grips: id.map((gripId) => [{ id: gripId, depthMm: 18.5, fingerCount: null }]),
  }),
  plans: createCollection(
    { name, sessions: exercise.map((value) => [buildSession({ exercises: [value] })]) },
    buildPlan,
  ),
  planSchedules: createCollection({
    startDate: date,
    trainingWeekdays: weekdays,
    skippedSessionIds: fc.array(id, { maxLength: 2 }),
  }),
  activePlan: createCollection({ activePlanId: fc.option(id) }),
  workouts: createCollection(
    {
      title: name,
      date,
      note: text,
      bodyWeightKg: fc.option(weightKg),
      exercises: fc.array(exercise.map(buildWorkoutExercise), { maxLength: 2 }),
    },
    buildWorkout,
  ),
  habits: createCollection({
    name,
    role: fc.constant(null),
    schedules: fc
      .tuple(date, weekdays)
      .map(([startDate, targetDays]) => [{ startDate, targetDays }]),
    sortIndex: fc.nat(),
    createdAt: dateTime,
  }),
  checkIns: createCollection({ habitId: id, date, createdAt: dateTime }),
  medals: createCollection({ code: name, earnedAt: dateTime }),
  bodyWeights: createCollection({ date, weightKg }),
  maxTests: createCollection({
    date,
    depthMm: fc.constant(20),
    gripPosition,
    movement: fc.constant('hang'),
    hand: fc.constantFrom('both', 'left', 'right'),
    bodyWeightKg: weightKg,
    addedKg,
  }),
});
