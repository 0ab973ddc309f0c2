import type { IdGenerator, RecordInput } from '../common';
import { type MaxTest, roundDownToIncrement } from '../loads';
import type { Exercise, GripPosition, Hand } from '../plans';
import { clampAddedKg, type WorkoutDraft } from '../workouts';
import { getHangHand, listHeldGrips } from './cue-text';
import { changeLoad } from './runner-commands';
import {
  findHangIndex,
  getRunnerExercise,
  isMaxTestAttempt,
  type RunnerProgram,
} from './runner-session';
import { findRepResult, getSetAddedKg, type RunnerState } from './runner-state';
import { enterPhase, setRepResult } from './transitions';

export const MAX_TEST_HANG_SEC = 7;
export const MAX_TEST_ATTEMPT_COUNT = 8;
export const MAX_TEST_REST_SEC = 120;

export type AttemptOutcome = 'easy' | 'hard' | 'failed';

/** The load change after an attempt, before rounding to the climber's smallest weight. */
const LOAD_STEPS_KG = {
  twoHands: { easy: 5, hard: 2, failed: -5 },
  oneHand: { easy: 2, hard: 1, failed: -2 },
};

export interface MaxTestOptions {
  leftGripId: string;
  rightGripId: string;
  gripPosition: GripPosition;
  movement: 'hang' | 'lift';
  /** True tests the left hand, then the right hand. */
  isPerHand: boolean;
  firstAttemptKg: number;
  /** The climber's smallest weight. */
  incrementKg: number;
}

/** Returns the warm-up, then one exercise of attempts for each tested hand. */
export function createMaxTestExercises(options: MaxTestOptions, createId: IdGenerator): Exercise[] {
  const { leftGripId, rightGripId, gripPosition, movement, isPerHand } = options;
  const createExercise = (overrides: Partial<Exercise>): Exercise => ({
    id: createId(),
    kind: 'strength',
    leftGripId,
    rightGripId,
    gripPosition,
    movement,
    hangSec: MAX_TEST_HANG_SEC,
    restSec: 0,
    reps: 1,
    sets: 1,
    setRestSec: MAX_TEST_REST_SEC,
    addedKg: options.firstAttemptKg,
    note: '',
    ...overrides,
  });

  const warmUpExercises = listWarmUpSteps(options).map((step) =>
    createExercise({
      isWarmUp: true,
      handMode: isPerHand ? 'alternating' : 'both',
      reps: 2,
      restSec: 20,
      setRestSec: 90,
      ...step,
    }),
  );
  const hands: Hand[] = isPerHand ? ['left', 'right'] : ['both'];
  const attemptExercises = hands.map((handMode) =>
    createExercise({ handMode, sets: MAX_TEST_ATTEMPT_COUNT }),
  );
  return [...warmUpExercises, ...attemptExercises];
}

/** Returns loads that rise toward the first attempt and stay below it. */
function listWarmUpSteps(options: MaxTestOptions): Partial<Exercise>[] {
  const { firstAttemptKg, incrementKg } = options;
  const createStep = (fraction: number): Partial<Exercise> => ({
    addedKg: roundDownToIncrement(firstAttemptKg * fraction, incrementKg),
  });
  if (options.movement === 'lift') return [createStep(0.5), createStep(0.75)];

  const feetDownStep = { isFeetDown: true, addedKg: 0, hangSec: 10, reps: 4 };
  if (firstAttemptKg <= 0) return [feetDownStep];
  const halfLoadStep = createStep(0.5);
  return [feetDownStep, createStep(0), ...(halfLoadStep.addedKg === 0 ? [] : [halfLoadStep])];
}

/**
 * Records the outcome of the attempt before the current rest and sets the next load. A hand is
 * done at its first failure after a success, at the load limit, or after the last attempt.
 */
export function reportAttemptOutcome(
  program: RunnerProgram,
  state: RunnerState,
  outcome: AttemptOutcome,
  incrementKg: number,
): RunnerState {
  const { session, timeline } = program;
  const { phase } = state;
  if (phase.type !== 'setRest' || !isMaxTestAttempt(session, phase)) return state;

  const reportedState = setRepResult(state, phase, {
    outcome: outcome === 'failed' ? 'failed' : 'done',
    hangTimeMs: MAX_TEST_HANG_SEC * 1000,
  });
  const nextKg = calculateNextLoadKg(program, state, outcome, incrementKg);
  const nextAttempt = { ...phase, setIndex: phase.setIndex + 1 };
  const nextAttemptIndex = findHangIndex(timeline, nextAttempt);
  const hasFoundMaximum = outcome === 'failed' && hasHeldEarlierAttempt(state);

  if (nextAttemptIndex !== -1 && nextKg !== undefined && !hasFoundMaximum) {
    const loadedState = changeLoad(program, reportedState, nextAttempt, nextKg);
    return { ...loadedState, nextPhaseIndex: nextAttemptIndex };
  }
  const nextHandIndex = timeline.findIndex(
    ({ exerciseIndex }) => exerciseIndex > phase.exerciseIndex,
  );
  return nextHandIndex === -1
    ? enterPhase(program, reportedState, timeline.length)
    : { ...reportedState, nextPhaseIndex: nextHandIndex };
}

function hasHeldEarlierAttempt(state: RunnerState): boolean {
  const { phase } = state;
  return Array.from({ length: phase.setIndex }, (_, setIndex) => ({ ...phase, setIndex })).some(
    (indices) => findRepResult(state, indices)?.outcome === 'done',
  );
}

/** Returns undefined when the load is already at its limit in the direction of the step. */
function calculateNextLoadKg(
  { session }: RunnerProgram,
  state: RunnerState,
  outcome: AttemptOutcome,
  incrementKg: number,
): number | undefined {
  const { phase } = state;
  const { exercise } = getRunnerExercise(session, phase);
  const isTwoHanded = getHangHand(session, phase) === 'both';
  const stepKg = LOAD_STEPS_KG[isTwoHanded ? 'twoHands' : 'oneHand'][outcome];
  const incrementCount =
    Math.sign(stepKg) * Math.max(1, Math.round(Math.abs(stepKg) / incrementKg));
  const currentKg = getSetAddedKg(session, state, phase);
  const nextKg = clampAddedKg(exercise, currentKg + incrementCount * incrementKg);
  return nextKg === currentKg ? undefined : nextKg;
}

/** True if a hand held every attempt, so that its result is only a lower bound. */
export function hasEndedBelowMaximum(workout: WorkoutDraft): boolean {
  return workout.exercises.some(
    ({ exercise, sets }) =>
      !exercise.isWarmUp && sets.length > 0 && sets.every((set) => set.repsDone > 0),
  );
}

export type MaxTestResult = Omit<RecordInput<MaxTest>, 'id' | 'bodyWeightKg'>;

/** Returns the heaviest attempt held in the log of a max-hang test, for each hand that held one. */
export function listMaxTestResults(workout: WorkoutDraft): MaxTestResult[] {
  return workout.exercises.flatMap((workoutExercise) => {
    const { isWarmUp, gripPosition, movement = 'hang' } = workoutExercise.exercise;
    const [heaviestSet] = workoutExercise.sets
      .filter((set) => set.repsDone > 0)
      .sort((first, second) => second.addedKg - first.addedKg);
    if (isWarmUp || !heaviestSet || !gripPosition) return [];

    const { hand, addedKg } = heaviestSet;
    const depthMm = listHeldGrips(workoutExercise, hand)[0]?.depthMm ?? null;
    if (depthMm === null) return [];
    return [{ date: workout.date, depthMm, gripPosition, movement, hand, addedKg }];
  });
}
