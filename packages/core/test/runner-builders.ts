import {
  ACTIVE_PLAN_RECORD_ID,
  advanceRunner,
  createRunnerProgram,
  createRunnerState,
  type Exercise,
  type RunnerExercise,
  type RunnerSession,
} from '../src';
import { buildExercise, buildPlan, buildSession, createTestId } from './builders';

export const SHORT_EXERCISE = buildExercise({ hangSec: 5, restSec: 3, reps: 2, sets: 1 });
/** Sets start at 0, 237 and 474 s. */
export const REPEATER_EXERCISE = buildExercise();

/** Puts both hands of `exercise` on the 20 mm edge with `gripNumber`. */
export function buildRunnerExercise(exercise: Exercise, gripNumber = 1): RunnerExercise {
  const grip = { number: gripNumber, type: 'edge', depthMm: 20, fingerCount: 4 } as const;
  return { exercise, leftGrip: grip, rightGrip: grip };
}

export function buildRunnerSession(
  exercises: Exercise[],
  overrides: Partial<RunnerSession> = {},
): RunnerSession {
  return {
    id: createTestId(),
    planId: null,
    sessionId: null,
    title: 'Repeaters',
    boardId: null,
    boardName: null,
    startedAt: '2027-01-04T09:00:00.000Z',
    date: '2027-01-04',
    isDeload: false,
    exercises: exercises.map((exercise) => buildRunnerExercise(exercise)),
    leadInSec: 0,
    isMaxTest: false,
    ...overrides,
  };
}

/** Runs `session` for `elapsedSec` with one callback a second. */
export function runSession(session: RunnerSession, elapsedSec: number) {
  const program = createRunnerProgram(session);
  let state = createRunnerState(program);
  for (let second = 0; second < elapsedSec; second++) state = advanceRunner(program, state, 1000);
  return { program, state };
}

/** An active plan whose one session has `exercises` and is due every day. */
export function buildDailyPlanRecords(exercises: Exercise[]) {
  const plan = buildPlan({ sessions: [buildSession({ exercises })] });
  const record = { updatedAt: plan.updatedAt, deleted: false };
  return {
    plans: [plan],
    activePlan: [{ ...record, id: ACTIVE_PLAN_RECORD_ID, activePlanId: plan.id }],
    planSchedules: [
      {
        ...record,
        id: plan.id,
        startDate: '2027-01-11',
        trainingWeekdays: [0, 1, 2, 3, 4, 5, 6],
        skippedSessionIds: [],
      },
    ],
  };
}
