import type { TargetGrip } from '../plans';
import { type ExerciseDraft, UNASSIGNED_EXERCISE_FIELDS } from './drafts';
import { DEEPEST_EDGE_TARGET, JUG_TARGET } from './select-grip';

const WARM_UP_FIELDS = {
  ...UNASSIGNED_EXERCISE_FIELDS,
  kind: 'strength',
  isWarmUp: true,
  gripPosition: 'openHand',
  sets: 1,
  setRestSec: 60,
} as const;

const JUG_WARM_UP: ExerciseDraft = {
  ...WARM_UP_FIELDS,
  targetGrip: JUG_TARGET,
  hangSec: 10,
  restSec: 20,
  reps: 4,
  note: 'Get your pulse up first. Keep your shoulders engaged, and leave your toes on the floor for the first two hangs to take weight off.',
};

const DEEPEST_EDGE_WARM_UP: ExerciseDraft = {
  ...WARM_UP_FIELDS,
  targetGrip: DEEPEST_EDGE_TARGET,
  isFeetDown: true,
  hangSec: 7,
  restSec: 20,
  reps: 4,
  note: 'Feet on the floor to take weight off. Bend your knees so that each hang is a little heavier than the last.',
};

export const BASIC_WARM_UP: readonly ExerciseDraft[] = [JUG_WARM_UP, DEEPEST_EDGE_WARM_UP];

interface WorkingGrip extends Pick<ExerciseDraft, 'gripPosition'> {
  targetGrip: TargetGrip;
}

/** Returns the basic warm-up, followed by a ramp on the grip of the first working set. */
export function buildRampedWarmUp({ targetGrip, gripPosition }: WorkingGrip): ExerciseDraft[] {
  const ramp: ExerciseDraft = {
    ...WARM_UP_FIELDS,
    targetGrip,
    gripPosition,
    hangSec: 5,
    restSec: 45,
    reps: 4,
    setRestSec: 120,
    note: 'Build up on your working edge: about 50, 70, 80 and 90 % of the load to come. Use your feet for the lighter hangs. Stop for today if anything hurts.',
  };
  return [...BASIC_WARM_UP, ramp];
}

/** Returns a warm-up without hangs, for a session of lifts. */
export function buildLiftWarmUp({ targetGrip, gripPosition }: WorkingGrip): ExerciseDraft[] {
  return [
    {
      ...WARM_UP_FIELDS,
      targetGrip,
      gripPosition,
      movement: 'lift',
      handMode: 'alternating',
      hangSec: 7,
      restSec: 10,
      reps: 4,
      sets: 4,
      setRestSec: 75,
      note: 'Get your pulse up first. Then lift about 40, 60, 75 and 90 % of the load to come, one step in each set.',
    },
  ];
}
