import { z } from 'zod';

import { getTimelineDurationMs, type Phase } from '../timeline';
import {
  getRunnerExercise,
  type RepIndices,
  type RunnerProgram,
  type RunnerSession,
  type SetIndices,
} from './runner-session';

/** A hang to failure that reaches this duration was left running, and is not a rep done. */
export const MAX_OPEN_ENDED_HANG_MS = 600_000;

const indexSchema = z.int().min(0);
const millisecondsSchema = z.number().min(0);

const repResultSchema = z.object({
  /** `unconfirmed` is a max-test attempt whose outcome the climber has not reported yet. */
  outcome: z.enum(['done', 'failed', 'unconfirmed']),
  hangTimeMs: millisecondsSchema,
});
export type RepResult = z.infer<typeof repResultSchema>;

export const runnerStateSchema = z.object({
  /** `paused` is the climber's pause; `interrupted` is the runner's own pause before a hang. */
  status: z.enum(['running', 'paused', 'interrupted', 'finished']),
  /** A phase of the timeline, a rest with a changed duration, or an inserted lead-in. */
  phase: z.object({
    type: z.enum(['prepare', 'hang', 'rest', 'setRest']),
    startMs: millisecondsSchema,
    durationMs: millisecondsSchema,
    exerciseIndex: indexSchema,
    setIndex: indexSchema,
    repIndex: indexSchema,
  }),
  /** Increases whenever a phase starts or restarts, and when the timeline ends. */
  phaseSequence: indexSchema,
  /** In the `finished` status, the time since the end of the timeline. */
  phaseElapsedMs: millisecondsSchema,
  /** The timeline index of the phase that follows `phase`. */
  nextPhaseIndex: indexSchema,
  /** The time spent in the `running` status. */
  activeMs: millisecondsSchema,
  /** Keyed by `formatRepKey`. A rep that was skipped or not reached has no entry. */
  repResults: z.record(z.string(), repResultSchema),
  /** Keyed by `formatSetKey`. A set at its planned load has no entry. */
  addedKgBySet: z.record(z.string(), z.number()),
});
export type RunnerState = z.infer<typeof runnerStateSchema>;

export function createRunnerState({ timeline }: RunnerProgram): RunnerState {
  const [phase] = timeline;
  if (!phase) throw new RangeError('timeline must have at least 1 phase, received 0');
  return {
    status: 'running',
    phase,
    phaseSequence: 0,
    phaseElapsedMs: 0,
    nextPhaseIndex: 1,
    activeMs: 0,
    repResults: {},
    addedKgBySet: {},
  };
}

export function formatSetKey({ exerciseIndex, setIndex }: SetIndices): string {
  return `${exerciseIndex}/${setIndex}`;
}

export function formatRepKey(indices: RepIndices): string {
  return `${formatSetKey(indices)}/${indices.repIndex}`;
}

export function findRepResult(
  state: Pick<RunnerState, 'repResults'>,
  indices: RepIndices,
): RepResult | undefined {
  return state.repResults[formatRepKey(indices)];
}

export function getSetAddedKg(
  session: RunnerSession,
  state: Pick<RunnerState, 'addedKgBySet'>,
  indices: SetIndices,
): number {
  const plannedKg = getRunnerExercise(session, indices).exercise.addedKg;
  return state.addedKgBySet[formatSetKey(indices)] ?? plannedKg;
}

/** An open-ended phase counts up until the climber ends it; its `durationMs` is an estimate. */
export function isOpenEndedPhase(session: RunnerSession, phase: Phase): boolean {
  return phase.type === 'hang' && getRunnerExercise(session, phase).exercise.isToFailure === true;
}

export function isAwaitingOutcome(state: Pick<RunnerState, 'phase' | 'repResults'>): boolean {
  const { phase } = state;
  return phase.type === 'setRest' && findRepResult(state, phase)?.outcome === 'unconfirmed';
}

/** Returns the hang in progress, or else the next one. Undefined when no hang is left. */
export function findActiveHang(
  { timeline }: RunnerProgram,
  state: Pick<RunnerState, 'phase' | 'nextPhaseIndex'>,
): Phase | undefined {
  return state.phase.type === 'hang' ? state.phase : timeline[state.nextPhaseIndex];
}

export function getPhaseRemainingMs(state: RunnerState): number {
  return Math.max(0, state.phase.durationMs - state.phaseElapsedMs);
}

export function getSessionRemainingMs({ timeline }: RunnerProgram, state: RunnerState): number {
  const nextPhase = timeline[state.nextPhaseIndex];
  const laterPhasesMs = nextPhase ? getTimelineDurationMs(timeline) - nextPhase.startMs : 0;
  return getPhaseRemainingMs(state) + laterPhasesMs;
}

/** Returns the whole seconds that the countdown shows: remaining, or elapsed if open-ended. */
export function getCountdownSec({ session }: RunnerProgram, state: RunnerState): number {
  return isOpenEndedPhase(session, state.phase)
    ? Math.floor(state.phaseElapsedMs / 1000)
    : Math.ceil(getPhaseRemainingMs(state) / 1000);
}
