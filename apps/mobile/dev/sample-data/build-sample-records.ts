import {
  type BodyWeight,
  type CollectionName,
  type CollectionRecord,
  countDaysBetween,
  createBodyWeightId,
  type MaxTest,
  roundDownToIncrement,
} from '@hangboard/core';

import { buildHabitRecords } from './sample-habits';
import { buildTrainingRecords } from './sample-training';
import {
  calculateBodyWeightKg,
  calculateStrengthFraction,
  createRecordFields,
  createSampleId,
  listPastDates,
} from './sample-values';

const MIN_WORKOUT_COUNTS = { month: 0, tenYears: 3_000 };
const WEIGH_IN_INTERVAL_DAYS = 7;
const TEST_INTERVAL_DAYS = 25;
const CURRENT_MAX_LOAD_KG = 100;

type SampleSize = keyof typeof MIN_WORKOUT_COUNTS;
type SampleRecords = { [Name in CollectionName]: CollectionRecord<Name>[] };

function buildBodyWeight(date: string, today: string): BodyWeight {
  return {
    ...createRecordFields(createBodyWeightId(date), date),
    date,
    weightKg: calculateBodyWeightKg(date, today),
  };
}

function buildMaxTest(date: string, today: string): MaxTest {
  const bodyWeightKg = calculateBodyWeightKg(date, today);
  const maxLoadKg = CURRENT_MAX_LOAD_KG * calculateStrengthFraction(date, today);
  return {
    ...createRecordFields(createSampleId('maxTest', date), date),
    date,
    depthMm: 20,
    gripPosition: 'halfCrimp',
    movement: 'hang',
    hand: 'both',
    bodyWeightKg,
    addedKg: roundDownToIncrement(maxLoadKg - bodyWeightKg, 1.25),
  };
}

/**
 * Builds the records of a climber who trains on a Beastmaker 1000, up to the day before `today`.
 * Equal arguments give equal records. `tenYears` has 3,000 workouts with 60,000 sets.
 */
export function buildSampleRecords({
  size,
  today,
}: {
  size: SampleSize;
  today: string;
}): SampleRecords {
  const training = buildTrainingRecords(today, MIN_WORKOUT_COUNTS[size]);
  const workoutDates = training.workouts.map((workout) => workout.date);
  const [startDate = today] = workoutDates;
  const dates = listPastDates(today, countDaysBetween(startDate, today));
  const listDatesEvery = (dayCount: number): string[] =>
    dates.filter((_, dayIndex) => dayIndex % dayCount === 0);

  return {
    boards: [],
    boardMeasurements: [],
    medals: [],
    ...training,
    ...buildHabitRecords(startDate, dates, workoutDates),
    bodyWeights: listDatesEvery(WEIGH_IN_INTERVAL_DAYS).map((date) => buildBodyWeight(date, today)),
    maxTests: listDatesEvery(TEST_INTERVAL_DAYS).map((date) => buildMaxTest(date, today)),
  };
}
