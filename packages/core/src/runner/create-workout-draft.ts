import type { Hand } from '../plans';
import { getRepHand } from '../timeline';
import { calculateWorkoutTotals, type WorkoutDraft, type WorkoutSet } from '../workouts';
import {
  getRunnerExercise,
  isMaxTestAttempt,
  type RunnerSession,
  type SetIndices,
} from './runner-session';
import { findRepResult, getSetAddedKg, type RunnerState } from './runner-state';

/** Returns the log of `session` as far as `state` has come, without effort or note. */
export function createWorkoutDraft(session: RunnerSession, state: RunnerState): WorkoutDraft {
  const exercises = session.exercises.map((runnerExercise, exerciseIndex) => ({
    ...runnerExercise,
    sets: listLoggedSetIndices(session, state, exerciseIndex).flatMap((indices) =>
      createWorkoutSets(session, state, indices),
    ),
  }));
  const { repsDone, repsPlanned } = calculateWorkoutTotals(exercises);
  return {
    id: session.id,
    planId: session.planId,
    sessionId: session.sessionId,
    title: session.title,
    boardId: session.boardId,
    boardName: session.boardName,
    startedAt: session.startedAt,
    date: session.date,
    isDeload: session.isDeload,
    isMaxTest: session.isMaxTest,
    durationSec: Math.round(state.activeMs / 1000),
    repsDone,
    repsPlanned,
    effort: null,
    note: '',
    bodyWeightKg: null,
    exercises,
  };
}

/** Every planned set is logged, except the attempts that a max-hang test did not need. */
function listLoggedSetIndices(
  session: RunnerSession,
  state: RunnerState,
  exerciseIndex: number,
): SetIndices[] {
  const { sets } = getRunnerExercise(session, { exerciseIndex }).exercise;
  return Array.from({ length: sets }, (_, setIndex) => ({ exerciseIndex, setIndex })).filter(
    (indices) =>
      !isMaxTestAttempt(session, indices) || findRepResult(state, { ...indices, repIndex: 0 }),
  );
}

/** Returns one entry for each hand that has a rep in the set. */
function createWorkoutSets(
  session: RunnerSession,
  state: RunnerState,
  indices: SetIndices,
): WorkoutSet[] {
  const { exercise } = getRunnerExercise(session, indices);
  const { setIndex } = indices;
  const addedKg = getSetAddedKg(session, state, indices);
  const setsByHand = new Map<Hand, WorkoutSet>();

  for (let repIndex = 0; repIndex < exercise.reps; repIndex++) {
    const hand = getRepHand(exercise, setIndex, repIndex);
    const emptySet = { setIndex, hand, repsPlanned: 0, repsDone: 0, addedKg, hangTimeSec: 0 };
    const set = setsByHand.get(hand) ?? emptySet;
    setsByHand.set(hand, set);

    set.repsPlanned += 1;
    const result = findRepResult(state, { ...indices, repIndex });
    if (result?.outcome === 'done') {
      set.repsDone += 1;
      set.hangTimeSec += Math.floor(result.hangTimeMs / 1000);
    }
  }
  return [...setsByHand.values()];
}
