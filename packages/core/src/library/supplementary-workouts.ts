import { CAUTIONS } from './cautions';
import type { LibraryExercise, LibraryWorkout } from './library-entry';
import {
  EDGE_LIFTS,
  KNEE_RAISES,
  LIGHT_NO_HANGS,
  LOCK_OFFS,
  PULL_UPS,
  RECRUITMENT_PULLS,
  SUPPORTED_HANGS,
} from './strength-exercises';
import { WORKOUT_DEFAULTS } from './workout-defaults';

const NO_HANGS = { goal: 'maxStrength', category: 'noHangs' } as const;
const PULLING = {
  goal: 'maxStrength',
  category: 'pullUps',
  warmUp: 'basic',
  caution: CAUTIONS.pulling,
} as const;

const TWO_FINGER_NO_HANGS: LibraryExercise = {
  ...LIGHT_NO_HANGS,
  reps: 2,
  note: 'Feet on the floor, and lighter still with two fingers. Keep the other fingers loose instead of curled into your palm.',
};

/** No-hangs and pulling exercises. */
export const SUPPLEMENTARY_WORKOUTS: readonly LibraryWorkout[] = [
  {
    ...WORKOUT_DEFAULTS.beginner,
    ...NO_HANGS,
    id: 'supported-hangs',
    name: 'Supported hangs',
    purpose: 'Practise the hanging position with your toes on the floor.',
    caution: CAUTIONS.light,
    basedOn: 'REI’s introduction to hangboarding, with the feet down.',
    exercises: [SUPPORTED_HANGS],
  },
  {
    ...WORKOUT_DEFAULTS.intermediate,
    ...NO_HANGS,
    id: 'daily-no-hangs',
    name: 'Daily no-hangs',
    purpose: 'Ten light pulls in ten minutes, easy enough for a rest day.',
    caution: CAUTIONS.light,
    basedOn: 'Emil Abrahamsson’s no-hang routine, on a deeper edge and without two-finger crimps.',
    warmUp: 'none',
    exercises: [
      LIGHT_NO_HANGS,
      { ...LIGHT_NO_HANGS, gripPosition: 'threeFingerDrag' },
      { ...TWO_FINGER_NO_HANGS, gripPosition: 'middleTwo' },
      { ...TWO_FINGER_NO_HANGS, gripPosition: 'frontTwo' },
    ],
  },
  {
    ...WORKOUT_DEFAULTS.intermediate,
    ...NO_HANGS,
    id: 'edge-lifts',
    name: 'Heavy edge lifts',
    purpose: 'Lift a weight from the floor by a portable edge. Nothing to mount, nothing overhead.',
    basedOn: 'The sets and rests of Eva López’s MaxHangs, applied to one-handed lifts.',
    warmUp: 'lift',
    exercises: [EDGE_LIFTS],
  },
  {
    ...WORKOUT_DEFAULTS.advanced,
    ...NO_HANGS,
    id: 'recruitment-pulls',
    name: 'Recruitment pulls',
    purpose: 'All-out one-arm pulls against the board, with your feet on the floor.',
    basedOn: 'Tyler Nelson’s recruitment pulls.',
    exercises: [
      { ...RECRUITMENT_PULLS, reps: 8, gripPosition: 'openHand' },
      { ...RECRUITMENT_PULLS, reps: 8 },
    ],
  },
  {
    ...WORKOUT_DEFAULTS.beginner,
    ...PULLING,
    id: 'first-pull-ups',
    name: 'Pull-ups and knee raises',
    purpose: 'Basic pulling and core strength on the jugs, with as much help as you need.',
    basedOn: 'Common strength practice: small sets, stopped two reps short of failure.',
    exercises: [{ ...PULL_UPS, reps: 3 }, KNEE_RAISES],
  },
  {
    ...WORKOUT_DEFAULTS.intermediate,
    ...PULLING,
    id: 'pull-ups-and-lock-offs',
    name: 'Pull-ups and lock-offs',
    purpose: 'Pull through long moves, then hold still while the other hand reaches.',
    basedOn: 'Common strength practice: dynamic sets first, then holds at three angles.',
    exercises: [{ ...PULL_UPS, reps: 6, sets: 4 }, LOCK_OFFS],
  },
  {
    ...WORKOUT_DEFAULTS.advanced,
    ...PULLING,
    id: 'weighted-pull-ups',
    name: 'Weighted pull-ups',
    purpose: 'Five sets of five with added weight, for climbers who can do twelve clean pull-ups.',
    basedOn: 'Common strength practice: five sets of five after a set at body weight.',
    exercises: [
      { ...PULL_UPS, isWarmUp: true, sets: 1, setRestSec: 120 },
      {
        ...PULL_UPS,
        sets: 5,
        setRestSec: 180,
        addedKg: 10,
        note: 'Choose a weight that leaves two reps in reserve, and lower yourself with control.',
      },
    ],
  },
];
