import type { Phase } from '../timeline';
import { isMaxTestAttempt, type RepIndices, type RunnerProgram } from './runner-session';
import { formatRepKey, type RepResult, type RunnerState } from './runner-state';

/** A lead-in inside a workout lasts at least this long, so that its full count is heard. */
const MIN_INSERTED_LEAD_IN_SEC = 4;

export function getInsertedLeadInMs({ session }: RunnerProgram): number {
  return Math.max(session.leadInSec, MIN_INSERTED_LEAD_IN_SEC) * 1000;
}

function startPhase(state: RunnerState, phase: Phase, nextPhaseIndex: number): RunnerState {
  const phaseSequence = state.phaseSequence + 1;
  return { ...state, phase, phaseSequence, phaseElapsedMs: 0, nextPhaseIndex };
}

/** Starts the phase at `phaseIndex`. An index past the end of the timeline finishes the workout. */
export function enterPhase(
  { timeline }: RunnerProgram,
  state: RunnerState,
  phaseIndex: number,
): RunnerState {
  const phase = timeline[phaseIndex];
  if (phase) return startPhase(state, phase, phaseIndex + 1);
  return { ...startPhase(state, state.phase, timeline.length), status: 'finished' };
}

/** Starts a lead-in before the hang at `hangIndex`. */
export function enterLeadIn(
  program: RunnerProgram,
  state: RunnerState,
  hangIndex: number,
): RunnerState {
  const hang = program.timeline[hangIndex];
  if (!hang) return enterPhase(program, state, hangIndex);
  const leadIn: Phase = { ...hang, type: 'prepare', durationMs: getInsertedLeadInMs(program) };
  return startPhase(state, leadIn, hangIndex);
}

export function setRepResult(
  state: RunnerState,
  indices: RepIndices,
  result: RepResult,
): RunnerState {
  return { ...state, repResults: { ...state.repResults, [formatRepKey(indices)]: result } };
}

/** Records the current hang as held for `hangTimeMs`. */
export function recordHang(
  { session }: RunnerProgram,
  state: RunnerState,
  hangTimeMs: number,
): RunnerState {
  const outcome = isMaxTestAttempt(session, state.phase) ? 'unconfirmed' : 'done';
  return setRepResult(state, state.phase, { outcome, hangTimeMs });
}
