import type { Exercise } from '../plans';

type PhaseType = 'prepare' | 'hang' | 'rest' | 'setRest';

export interface Phase {
  type: PhaseType;
  startMs: number;
  durationMs: number;
  /** The indices identify this hang, the hang before a rest, or the first hang for `prepare`. */
  exerciseIndex: number;
  setIndex: number;
  repIndex: number;
}

export type ExerciseTiming = Pick<Exercise, 'hangSec' | 'restSec' | 'reps' | 'sets' | 'setRestSec'>;

type PhaseIndices = Pick<Phase, 'exerciseIndex' | 'setIndex' | 'repIndex'>;

/** Returns the phases of one session in order. Phases of 0 s are omitted. */
export function buildTimeline(exercises: readonly ExerciseTiming[], leadInSec: number): Phase[] {
  const timeline: Phase[] = [];
  if (exercises.length === 0) return timeline;

  function appendPhase(type: PhaseType, durationSec: number, indices: PhaseIndices): void {
    if (durationSec === 0) return;
    const startMs = getTimelineDurationMs(timeline);
    timeline.push({ type, startMs, durationMs: durationSec * 1000, ...indices });
  }

  appendPhase('prepare', leadInSec, { exerciseIndex: 0, setIndex: 0, repIndex: 0 });
  exercises.forEach((exercise, exerciseIndex) => {
    for (let setIndex = 0; setIndex < exercise.sets; setIndex++) {
      const isLastSet = exerciseIndex === exercises.length - 1 && setIndex === exercise.sets - 1;
      for (let repIndex = 0; repIndex < exercise.reps; repIndex++) {
        const indices = { exerciseIndex, setIndex, repIndex };
        appendPhase('hang', exercise.hangSec, indices);
        if (repIndex < exercise.reps - 1) appendPhase('rest', exercise.restSec, indices);
        else if (!isLastSet) appendPhase('setRest', exercise.setRestSec, indices);
      }
    }
  });
  return timeline;
}

export function getTimelineDurationMs(timeline: readonly Phase[]): number {
  const lastPhase = timeline.at(-1);
  return lastPhase ? lastPhase.startMs + lastPhase.durationMs : 0;
}

export function calculateDurationSec(
  exercises: readonly ExerciseTiming[],
  leadInSec: number,
): number {
  return getTimelineDurationMs(buildTimeline(exercises, leadInSec)) / 1000;
}
