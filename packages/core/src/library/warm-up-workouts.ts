import { createEdgeTarget } from '../generator/select-grip';
import { CAUTIONS } from './cautions';
import type { LibraryExercise, LibraryWorkout } from './library-entry';

const WARM_UP_WORKOUT = {
  type: 'workout',
  goal: 'warmUp',
  category: 'warmUp',
  warmUp: 'basic',
} as const;

const WARM_UP_HANGS: LibraryExercise = {
  kind: 'strength',
  isWarmUp: true,
  targetGrip: createEdgeTarget(20),
  gripPosition: 'halfCrimp',
  hangSec: 7,
  restSec: 60,
  reps: 2,
  sets: 1,
  setRestSec: 60,
  note: 'Each step should feel easier than you expected. Stop for today if anything hurts.',
};

export const WARM_UP_WORKOUTS: readonly LibraryWorkout[] = [
  {
    ...WARM_UP_WORKOUT,
    id: 'gentle-warm-up',
    name: 'Gentle warm-up',
    level: 'beginner',
    purpose: 'Wakes up your shoulders and fingers before an easy session or a trip to the wall.',
    caution: CAUTIONS.light,
    basedOn: 'Common coaching practice: large holds first, and a little more weight on each hang.',
    exercises: [
      {
        ...WARM_UP_HANGS,
        targetGrip: createEdgeTarget(30),
        isFeetDown: true,
        restSec: 20,
        reps: 4,
        note: 'Feet on the floor to take weight off. Find the half crimp: fingers bent to a right angle, thumb relaxed.',
      },
    ],
  },
  {
    ...WARM_UP_WORKOUT,
    id: 'crag-warm-up',
    name: 'Crag warm-up',
    level: 'intermediate',
    purpose: 'Prepares your fingers with a portable edge and a sling when there is no easy route.',
    caution: CAUTIONS.light,
    basedOn: 'PitchSix’s one-hand warm-up, by feel instead of with a force gauge.',
    warmUp: 'none',
    exercises: ['half', 'about 70 % of', 'about 80 % of', 'about 90 % of'].map((effort) => ({
      ...WARM_UP_HANGS,
      targetGrip: createEdgeTarget(25),
      movement: 'lift',
      handMode: 'alternating',
      hangSec: 5,
      restSec: 10,
      reps: 4,
      setRestSec: 30,
      note: `Pull against a sling under your foot with ${effort} your full effort. Build each pull slowly.`,
    })),
  },
  {
    ...WARM_UP_WORKOUT,
    id: 'repeater-warm-up',
    name: 'Repeater warm-up',
    level: 'intermediate',
    purpose: 'Gets blood into your forearms before endurance work, so the first pump comes later.',
    caution: CAUTIONS.intermediate,
    basedOn: 'The warm-up used by Giles and colleagues (2019), with the feet down.',
    exercises: [
      {
        ...WARM_UP_HANGS,
        isFeetDown: true,
        restSec: 3,
        reps: 4,
        sets: 4,
        note: 'Feet on the floor. Give your fingers more of your weight in each set.',
      },
    ],
  },
  {
    ...WARM_UP_WORKOUT,
    id: 'ramp-to-maximum',
    name: 'Ramp to maximum',
    level: 'advanced',
    purpose: 'Three measured steps towards your tested maximum, before heavy hangs or a project.',
    caution: CAUTIONS.heavy,
    basedOn: 'Entralpi’s ramp at 50, 70 and 85 % of maximum.',
    exercises: [50, 70, 85].map((loadPercent) => ({
      ...WARM_UP_HANGS,
      loadPercent,
      setRestSec: 90,
    })),
  },
];
