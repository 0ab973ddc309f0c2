import { isCountedMovement, type Phase } from '../timeline';
import { advanceRunner } from './advance-runner';
import {
  findHangIndex,
  getRunnerExercise,
  type RepIndices,
  type RunnerProgram,
  type RunnerSession,
  type SetIndices,
} from './runner-session';
import {
  findRepResult,
  formatSetKey,
  getPhaseRemainingMs,
  isAwaitingOutcome,
  isOpenEndedPhase,
  type RunnerState,
} from './runner-state';
import {
  enterLeadIn,
  enterPhase,
  getInsertedLeadInMs,
  recordHang,
  setRepResult,
} from './transitions';

/** An action of the climber. */
export type RunnerCommand = (program: RunnerProgram, state: RunnerState) => RunnerState;

export const pauseRunner: RunnerCommand = (_program, state) =>
  state.status === 'running' ? { ...state, status: 'paused' } : state;

/** Continues from the exact position of the climber's pause. */
export const unpauseRunner: RunnerCommand = (_program, state) =>
  state.status === 'paused' ? { ...state, status: 'running' } : state;

/** Continues with enough time to reach the board. A paused hang starts again after a lead-in. */
export const resumeRunner: RunnerCommand = (program, state) => {
  if (state.status === 'running') return state;
  const runningState: RunnerState = { ...state, status: 'running' };
  const { phase, nextPhaseIndex } = state;
  if (phase.type === 'hang') return enterLeadIn(program, runningState, nextPhaseIndex - 1);

  const hasTimeToPrepare = getPhaseRemainingMs(state) > getInsertedLeadInMs(program);
  if (isAwaitingOutcome(state) || (phase.type !== 'prepare' && hasTimeToPrepare)) {
    return runningState;
  }
  return enterLeadIn(program, runningState, nextPhaseIndex);
};

/** Leaves the current phase. A skipped hang is not a rep done. A long rest ends in the lead-in. */
export const skipPhase: RunnerCommand = (program, state) => {
  if (isAwaitingOutcome(state)) return state;
  const needsLeadIn =
    (state.phase.type === 'rest' || state.phase.type === 'setRest') &&
    program.session.leadInSec > 0 &&
    getPhaseRemainingMs(state) > getInsertedLeadInMs(program);
  return (needsLeadIn ? enterLeadIn : enterPhase)(program, state, state.nextPhaseIndex);
};

/** Returns to the lead-in of the current or last hang, and from a lead-in to the hang before. */
export const returnToPreviousHang: RunnerCommand = (program, state) => {
  const { timeline } = program;
  const hangIndex = findHangIndex(timeline, state.phase);
  if (state.phase.type !== 'prepare') return enterLeadIn(program, state, hangIndex);
  const earlierHangIndex = timeline
    .slice(0, hangIndex)
    .findLastIndex(({ type }) => type === 'hang');
  return enterLeadIn(program, state, earlierHangIndex === -1 ? hangIndex : earlierHangIndex);
};

/** True for a hang to failure, and for a set of counted reps with no rest between them. */
export function canCompleteHang(session: RunnerSession, phase: Phase): boolean {
  const { exercise } = getRunnerExercise(session, phase);
  const isContinuousSet = isCountedMovement(exercise) && exercise.restSec === 0;
  return isOpenEndedPhase(session, phase) || (phase.type === 'hang' && isContinuousSet);
}

/** Ends a hang to failure with its elapsed time, or a set of counted reps with every rep done. */
export const completeHang: RunnerCommand = (program, state) => {
  const { session } = program;
  if (!canCompleteHang(session, state.phase)) return state;
  if (isOpenEndedPhase(session, state.phase)) {
    const recordedState = recordHang(program, state, state.phaseElapsedMs);
    return enterPhase(program, recordedState, state.nextPhaseIndex);
  }

  let currentState = state;
  const { reps } = getRunnerExercise(session, state.phase).exercise;
  for (let repIndex = state.phase.repIndex; repIndex < reps; repIndex++) {
    const recordedState = recordHang(program, currentState, currentState.phase.durationMs);
    currentState = enterPhase(program, recordedState, currentState.nextPhaseIndex);
  }
  return currentState;
};

export const endRunner: RunnerCommand = (_program, state) => ({ ...state, status: 'finished' });

/** Changes the current rest by `changeSec`. A shortened rest keeps the time of a lead-in. */
export function adjustRest(
  program: RunnerProgram,
  state: RunnerState,
  changeSec: number,
): RunnerState {
  const { phase, phaseElapsedMs } = state;
  if (phase.type !== 'rest' && phase.type !== 'setRest') return state;
  // Durations stay whole seconds, so that every cue coincides with a change of the countdown.
  const shortestMs = Math.ceil(phaseElapsedMs / 1000) * 1000 + getInsertedLeadInMs(program);
  const minDurationMs = changeSec < 0 ? Math.min(shortestMs, phase.durationMs) : 0;
  const durationMs = Math.max(phase.durationMs + changeSec * 1000, minDurationMs);
  return { ...state, phase: { ...phase, durationMs } };
}

/** Switches a rep between done and failed. A rep without a result becomes done as planned. */
export function toggleRep(
  { session }: RunnerProgram,
  state: RunnerState,
  indices: RepIndices,
): RunnerState {
  const result = findRepResult(state, indices);
  return setRepResult(state, indices, {
    outcome: result?.outcome === 'done' ? 'failed' : 'done',
    hangTimeMs: result?.hangTimeMs ?? getRunnerExercise(session, indices).exercise.hangSec * 1000,
  });
}

/** Sets the load of the set at `indices` and of the later sets of its exercise. */
export function changeLoad(
  { session }: RunnerProgram,
  state: RunnerState,
  indices: SetIndices,
  addedKg: number,
): RunnerState {
  const addedKgBySet = { ...state.addedKgBySet };
  const { sets } = getRunnerExercise(session, indices).exercise;
  for (let setIndex = indices.setIndex; setIndex < sets; setIndex++) {
    addedKgBySet[formatSetKey({ exerciseIndex: indices.exerciseIndex, setIndex })] = addedKg;
  }
  return { ...state, addedKgBySet };
}

/**
 * Returns the paused state of a checkpoint written `checkpointAgeMs` ago. A rest has continued
 * since then; a hang has not, because nothing shows that it was finished.
 */
export function recoverRunner(
  program: RunnerProgram,
  state: RunnerState,
  checkpointAgeMs: number,
): RunnerState {
  const restedMs = state.phase.type === 'hang' ? 0 : Math.max(0, checkpointAgeMs);
  return pauseRunner(program, advanceRunner(program, state, restedMs, { canStartHang: false }));
}
