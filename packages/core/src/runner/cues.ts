import type { WeightUnit } from '../common';
import { isCountedMovement } from '../timeline';
import { advanceRunner, MAX_PHASE_CUE_LATENESS_MS } from './advance-runner';
import { formatChangeAnnouncement, formatHangCue, formatRestCue } from './cue-text';
import { getRunnerExercise, type RunnerProgram } from './runner-session';
import {
  getPhaseRemainingMs,
  isAwaitingOutcome,
  isOpenEndedPhase,
  type RunnerState,
} from './runner-state';

export type BeepName = 'tick' | 'hang' | 'rest' | 'setDone' | 'warning' | 'finish';

export interface Cue {
  /** A `phase` cue marks a boundary. A `count` is only worth hearing on time. */
  type: 'phase' | 'count' | 'notice';
  speech?: string;
  beep?: BeepName;
}

export interface ScheduledBeep {
  name: BeepName;
  offsetMs: number;
}

/** A rest at least this long announces changes and warns before its end. */
const LONG_REST_MS = 20_000;
export const REST_WARNING_SEC = 10;

const COUNT_SEC = 3;
const ANNOUNCEMENT_SEC = 2;
const OPEN_ENDED_NOTICE_INTERVAL_SEC = 10;
const MAX_COUNT_LATENESS_MS = 300;

/**
 * Returns the cue that became due between `previousState` and `state`, if any. Cues lie on the
 * whole seconds of a phase. At most one is returned: missed cues are never replayed.
 */
export function findDueCue(
  program: RunnerProgram,
  previousState: RunnerState | undefined,
  state: RunnerState,
  weightUnit: WeightUnit,
): Cue | undefined {
  if (state.status === 'paused' || state.status === 'interrupted') return undefined;

  const isNewPhase = state.phaseSequence !== previousState?.phaseSequence;
  if (isNewPhase && state.phaseElapsedMs <= MAX_PHASE_CUE_LATENESS_MS) {
    return createPhaseCue(program, state);
  }
  if (state.status === 'finished') return undefined;

  const elapsedSec = Math.floor(state.phaseElapsedMs / 1000);
  if (!isNewPhase && previousState.phaseElapsedMs >= elapsedSec * 1000) return undefined;

  const cue =
    state.phase.type === 'hang'
      ? findHangCue(program, state, elapsedSec)
      : findRestCue(program, state, elapsedSec, weightUnit);
  const latenessMs = state.phaseElapsedMs - elapsedSec * 1000;
  return cue?.type === 'count' && latenessMs > MAX_COUNT_LATENESS_MS ? undefined : cue;
}

/** Cues, phase boundaries and countdown changes all lie on the whole seconds of a phase. */
export function getNextSecondDelayMs(state: RunnerState): number {
  return Math.ceil(1000 - (state.phaseElapsedMs % 1000));
}

/** Returns the beeps of the `durationMs` after `state`, if the climber issues no command. */
export function listUpcomingBeeps(
  program: RunnerProgram,
  state: RunnerState,
  durationMs: number,
): ScheduledBeep[] {
  const beeps: ScheduledBeep[] = [];
  let currentState = state;
  let offsetMs = 0;
  while (currentState.status === 'running') {
    const delayMs = getNextSecondDelayMs(currentState);
    offsetMs += delayMs;
    if (offsetMs >= durationMs) break;
    const nextState = advanceRunner(program, currentState, delayMs);
    // The weight unit affects only speech.
    const name = findDueCue(program, currentState, nextState, 'kg')?.beep;
    if (name) beeps.push({ name, offsetMs });
    currentState = nextState;
  }
  return beeps;
}

/** Returns the time until the end of the current long rest, or of one after the current hang. */
export function findLongRestEndDelayMs(
  { session, timeline }: RunnerProgram,
  state: RunnerState,
): number | undefined {
  if (state.status !== 'running' || isOpenEndedPhase(session, state.phase)) return undefined;
  const isHang = state.phase.type === 'hang';
  const rest = isHang ? timeline[state.nextPhaseIndex] : state.phase;
  if (!rest || rest.type === 'hang' || rest.durationMs < LONG_REST_MS) return undefined;
  return getPhaseRemainingMs(state) + (isHang ? rest.durationMs : 0);
}

function createPhaseCue({ session, timeline }: RunnerProgram, state: RunnerState): Cue {
  const { phase } = state;
  if (state.status === 'finished') {
    return { type: 'phase', speech: session.isMaxTest ? 'Test done' : 'Set done', beep: 'finish' };
  }
  if (phase.type === 'hang') {
    return { type: 'phase', speech: formatHangCue(session, phase), beep: 'hang' };
  }
  const speech = formatRestCue(session, phase, timeline[state.nextPhaseIndex]);
  const beep = ({ prepare: 'warning', rest: 'rest', setRest: 'setDone' } as const)[phase.type];
  return { type: 'phase', speech, beep };
}

function findHangCue(
  { session }: RunnerProgram,
  { phase }: RunnerState,
  elapsedSec: number,
): Cue | undefined {
  if (isOpenEndedPhase(session, phase)) {
    const isNoticeDue = elapsedSec % OPEN_ENDED_NOTICE_INTERVAL_SEC === 0;
    return isNoticeDue ? { type: 'notice', speech: `${elapsedSec} seconds` } : undefined;
  }
  if (isCountedMovement(getRunnerExercise(session, phase).exercise)) return undefined;
  const remainingSec = phase.durationMs / 1000 - elapsedSec;
  return remainingSec <= COUNT_SEC ? { type: 'count', beep: 'tick' } : undefined;
}

function findRestCue(
  { session, timeline }: RunnerProgram,
  state: RunnerState,
  elapsedSec: number,
  weightUnit: WeightUnit,
): Cue | undefined {
  if (isAwaitingOutcome(state)) {
    const isPromptDue = elapsedSec === ANNOUNCEMENT_SEC;
    return isPromptDue ? { type: 'notice', speech: 'Did you hold it?' } : undefined;
  }

  const remainingSec = state.phase.durationMs / 1000 - elapsedSec;
  if (remainingSec <= COUNT_SEC) return { type: 'count', speech: `${remainingSec}`, beep: 'tick' };

  const nextHang = timeline[state.nextPhaseIndex];
  if (!nextHang || state.phase.durationMs < LONG_REST_MS) return undefined;
  if (remainingSec === REST_WARNING_SEC) {
    return { type: 'notice', speech: `${REST_WARNING_SEC} seconds`, beep: 'warning' };
  }
  if (elapsedSec !== ANNOUNCEMENT_SEC) return undefined;
  const speech = formatChangeAnnouncement(session, state, nextHang, weightUnit);
  return speech === undefined ? undefined : { type: 'notice', speech };
}
