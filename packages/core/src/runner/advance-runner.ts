import type { RunnerProgram } from './runner-session';
import {
  isAwaitingOutcome,
  isOpenEndedPhase,
  MAX_OPEN_ENDED_HANG_MS,
  type RunnerState,
} from './runner-state';
import { enterLeadIn, enterPhase, recordHang } from './transitions';

/** A phase cue later than this is not played, and a hang without its cue does not start. */
export const MAX_PHASE_CUE_LATENESS_MS = 2_000;

interface AdvanceOptions {
  /** False while the climber cannot hear cues. The runner then stops before the next hang. */
  canStartHang: boolean;
}

/** Returns `state` after `elapsedMs` more, across any number of phase boundaries. */
export function advanceRunner(
  program: RunnerProgram,
  state: RunnerState,
  elapsedMs: number,
  { canStartHang }: AdvanceOptions = { canStartHang: true },
): RunnerState {
  let currentState = state;
  let unspentMs = elapsedMs;

  while (currentState.status === 'running') {
    const { phase, phaseElapsedMs } = currentState;
    const isOpenEnded = isOpenEndedPhase(program.session, phase);
    const endMs = isOpenEnded ? MAX_OPEN_ENDED_HANG_MS : phase.durationMs;
    const untilEndMs = endMs - phaseElapsedMs;
    if (unspentMs < untilEndMs) return addElapsedTime(currentState, unspentMs);

    unspentMs -= untilEndMs;
    if (isOpenEnded) return interruptBefore(program, currentState, currentState.nextPhaseIndex - 1);

    const isHangAllowed = canStartHang && unspentMs <= MAX_PHASE_CUE_LATENESS_MS;
    currentState = completePhase(program, addElapsedTime(currentState, untilEndMs), isHangAllowed);
    if (currentState.status === 'finished') return { ...currentState, phaseElapsedMs: unspentMs };
  }
  return currentState;
}

function addElapsedTime(state: RunnerState, elapsedMs: number): RunnerState {
  return {
    ...state,
    phaseElapsedMs: state.phaseElapsedMs + elapsedMs,
    activeMs: state.activeMs + elapsedMs,
  };
}

function completePhase(
  program: RunnerProgram,
  state: RunnerState,
  isHangAllowed: boolean,
): RunnerState {
  const { phase, nextPhaseIndex } = state;
  const isBlocked = program.timeline[nextPhaseIndex]?.type === 'hang' && !isHangAllowed;

  if (phase.type === 'hang') {
    const recordedState = recordHang(program, state, phase.durationMs);
    return isBlocked
      ? interruptBefore(program, recordedState, nextPhaseIndex)
      : enterPhase(program, recordedState, nextPhaseIndex);
  }
  // The runner stays at the end of a rest, where the set before it can still be corrected.
  if (isBlocked || isAwaitingOutcome(state)) {
    return { ...state, status: 'interrupted', phaseElapsedMs: phase.durationMs };
  }
  return enterPhase(program, state, nextPhaseIndex);
}

function interruptBefore(
  program: RunnerProgram,
  state: RunnerState,
  hangIndex: number,
): RunnerState {
  return { ...enterLeadIn(program, state, hangIndex), status: 'interrupted' };
}
