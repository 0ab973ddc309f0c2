import {
  ACTIVE_PLAN_RECORD_ID,
  addDays,
  type CollectionRecord,
  convertToEpochDay,
  correctWorkoutSet,
  createManualWorkout,
  createWorkoutExercise,
  formatBoardName,
  getWeekday,
  getWeekStartDate,
  type Plan,
  type PlanSchedule,
  type Session,
  type Workout,
} from '@hangboard/core';

import {
  buildSampleSession,
  getSampleBoard,
  MAX_HANGS,
  ONE_HAND_LIFTS,
  REPEATERS,
} from './sample-sessions';
import {
  calculateBodyWeightKg,
  calculateNoise,
  calculateStrengthFraction,
  createRecordFields,
  createSampleId,
  createTimestamp,
} from './sample-values';

const MONDAY = 1;
const SUNDAY = 0;
const PLAN_ID = createSampleId('plan');
const PLAN_WEEK_COUNT = 8;
const COMPLETED_WEEK_COUNT = 4;
const PLAN_WEEK = [
  { weekday: 1, template: MAX_HANGS },
  { weekday: 3, template: REPEATERS },
  { weekday: 5, template: MAX_HANGS },
];
const NOTES = ['Cold garage, great friction.', 'Left ring finger felt tired.', 'Slept badly.'];

export const TRAINING_WEEKDAYS = PLAN_WEEK.map(({ weekday }) => weekday);

interface TrainingRecords {
  plans: Plan[];
  planSchedules: PlanSchedule[];
  activePlan: CollectionRecord<'activePlan'>[];
  workouts: Workout[];
}

function buildWorkout(
  session: Omit<Session, 'week'>,
  planId: string | null,
  date: string,
  today: string,
): Workout {
  const board = getSampleBoard();
  const noise = calculateNoise(convertToEpochDay(date));
  const id = createSampleId('workout', date);
  const exercises = session.exercises.map((each) => createWorkoutExercise(each, board.grips));
  const workout = {
    ...createManualWorkout({
      id,
      planId,
      sessionId: planId === null ? null : session.id,
      title: session.title,
      boardId: board.id,
      boardName: formatBoardName(board),
      date,
      startedAt: createTimestamp(date),
      exercises,
    }),
    ...createRecordFields(id, date),
    effort: 2 + Math.floor(noise * 3),
    note: NOTES[Math.floor(noise * 1_000) % 12] ?? '',
    bodyWeightKg: calculateBodyWeightKg(date, today),
  };
  if (workout.effort < 4) return workout;

  // A hard session ends with a missed rep.
  const lastSets = exercises.at(-1)?.sets ?? [];
  const location = { exerciseIndex: exercises.length - 1, entryIndex: lastSets.length - 1 };
  return correctWorkoutSet(workout, location, { repsDone: (lastSets.at(-1)?.repsDone ?? 1) - 1 });
}

function buildWorkoutWithoutPlan(date: string, today: string): Workout {
  const templatesByWeekday = [ONE_HAND_LIFTS, MAX_HANGS, REPEATERS];
  const template = templatesByWeekday[getWeekday(date) % 3] ?? MAX_HANGS;
  const session = buildSampleSession(template, date, calculateStrengthFraction(date, today));
  return buildWorkout(session, null, date, today);
}

/** Returns `workoutCount` workouts before `endDate`, six a week, the oldest first. */
function buildEarlierWorkouts(workoutCount: number, endDate: string, today: string): Workout[] {
  const workouts: Workout[] = [];
  for (let date = addDays(endDate, -1); workouts.length < workoutCount; date = addDays(date, -1)) {
    const isDayOff = getWeekday(date) === SUNDAY || calculateNoise(convertToEpochDay(date)) < 0.04;
    if (!isDayOff) workouts.push(buildWorkoutWithoutPlan(date, today));
  }
  return workouts.reverse();
}

/**
 * Builds a plan in its fifth week, with every session before `today` logged.
 * Earlier workouts without a plan bring the count up to `minWorkoutCount`.
 */
export function buildTrainingRecords(today: string, minWorkoutCount: number): TrainingRecords {
  const startDate = addDays(getWeekStartDate(today, MONDAY), -7 * COMPLETED_WEEK_COUNT);
  const sessions: Session[] = [];
  const workouts: Workout[] = [];
  for (let weekIndex = 0; weekIndex < PLAN_WEEK_COUNT; weekIndex++) {
    const weekStartDate = addDays(startDate, weekIndex * 7);
    for (const { weekday, template } of PLAN_WEEK) {
      const date = addDays(weekStartDate, weekday - MONDAY);
      const strengthFraction = date < today ? calculateStrengthFraction(date, today) : 1;
      const session = buildSampleSession(template, date, strengthFraction);
      sessions.push({ ...session, week: weekIndex + 1 });
      if (date < today) workouts.push(buildWorkout(session, PLAN_ID, date, today));
    }
    const saturdayDate = addDays(weekStartDate, 5);
    if (saturdayDate < today) workouts.push(buildWorkoutWithoutPlan(saturdayDate, today));
  }

  const plan: Plan = {
    ...createRecordFields(PLAN_ID, startDate),
    name: 'Winter finger strength',
    boardId: getSampleBoard().id,
    weeks: PLAN_WEEK_COUNT,
    sessionsPerWeek: PLAN_WEEK.length,
    level: 'intermediate',
    goal: 'both',
    source: 'own',
    sessions,
    archivedSessions: [],
    createdAt: createTimestamp(startDate),
  };
  return {
    plans: [plan],
    planSchedules: [
      {
        ...createRecordFields(PLAN_ID, startDate),
        startDate,
        trainingWeekdays: TRAINING_WEEKDAYS,
        skippedSessionIds: [],
      },
    ],
    activePlan: [
      { ...createRecordFields(ACTIVE_PLAN_RECORD_ID, startDate), activePlanId: PLAN_ID },
    ],
    workouts: [
      ...buildEarlierWorkouts(minWorkoutCount - workouts.length, startDate, today),
      ...workouts,
    ],
  };
}
