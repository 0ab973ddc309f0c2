import { createEdgeTarget, JUG_TARGET } from '../generator/select-grip';
import { CAUTIONS } from './cautions';
import {
  AEROBIC_CAPACITY,
  AEROBIC_POWER,
  ANAEROBIC_CAPACITY,
  BEGINNER_REPEATERS,
  BEGINNER_SUBMAXIMAL_HANGS,
  DESCENDING_REPEATERS,
  HEAVY_INTERVALS,
  INTERMITTENT_HANGS,
  REPEATERS,
  SUBMAXIMAL_HANGS,
  SUPPORTED_MINUTES,
} from './endurance-exercises';
import type { LibraryExercise, LibraryWorkout } from './library-entry';
import { KNEE_RAISES, PULL_UPS } from './strength-exercises';
import { WORKOUT_DEFAULTS } from './workout-defaults';

const BEGINNER = { ...WORKOUT_DEFAULTS.beginner, goal: 'powerEndurance' } as const;
const INTERMEDIATE = { ...WORKOUT_DEFAULTS.intermediate, goal: 'powerEndurance' } as const;
const ADVANCED = { ...WORKOUT_DEFAULTS.advanced, goal: 'powerEndurance' } as const;

const DESCENDING_SETS: readonly LibraryExercise[] = [
  { ...DESCENDING_REPEATERS, loadPercent: 62 },
  { ...REPEATERS, sets: 1, loadPercent: 67 },
  { ...REPEATERS, sets: 1, reps: 5, loadPercent: 72 },
];

/** Rests for the remainder of the minute after `exercise`. */
function fillMinute(exercise: LibraryExercise): LibraryExercise {
  return { ...exercise, sets: 1, setRestSec: 60 - exercise.reps * exercise.hangSec };
}

const CIRCUIT_EDGE_HANG: LibraryExercise = { ...BEGINNER_REPEATERS, reps: 1, restSec: 0 };
const CIRCUIT_JUG_HANG: LibraryExercise = { ...CIRCUIT_EDGE_HANG, targetGrip: JUG_TARGET };

export const ENDURANCE_WORKOUTS: readonly LibraryWorkout[] = [
  {
    ...BEGINNER,
    id: 'easy-repeaters',
    name: 'Easy repeaters',
    category: 'repeaters',
    purpose: 'Ten seconds on and five off, with assistance, in two grip positions.',
    basedOn: 'Mark and Mike Anderson’s beginner routine, shortened.',
    exercises: [BEGINNER_REPEATERS, { ...BEGINNER_REPEATERS, gripPosition: 'halfCrimp' }],
  },
  {
    ...INTERMEDIATE,
    id: 'classic-repeaters',
    name: 'Repeaters 7/3',
    category: 'repeaters',
    purpose: 'The classic: six hangs a minute, five times.',
    basedOn: 'The 7/3 repeaters that Beastmaker made popular, on one edge.',
    exercises: [REPEATERS],
  },
  {
    ...INTERMEDIATE,
    id: 'intermittent-hangs',
    name: 'IntHangs',
    category: 'repeaters',
    purpose: 'A lot of work in little time, with only a minute between sets.',
    basedOn: 'Eva López’s IntHangs.',
    exercises: [INTERMITTENT_HANGS],
  },
  {
    ...ADVANCED,
    id: 'descending-repeaters',
    name: 'Repeaters 7-6-5',
    category: 'repeaters',
    purpose: 'Each set has one hang fewer and a little more weight, in two grip positions.',
    basedOn: 'Mark and Mike Anderson’s advanced routine, on two grips instead of six.',
    exercises: [
      ...DESCENDING_SETS,
      ...DESCENDING_SETS.map((exercise) => ({ ...exercise, gripPosition: 'openHand' as const })),
    ],
  },
  {
    ...ADVANCED,
    id: 'heavy-intervals',
    name: 'Heavy intervals',
    category: 'repeaters',
    purpose: 'Three long, hard sets with eight minutes of rest: three good goes on a project.',
    basedOn:
      'The high-intensity protocol studied by Devise and colleagues (2022), at a lower load on a 20 mm edge.',
    exercises: [HEAVY_INTERVALS],
  },
  {
    ...BEGINNER,
    id: 'ten-minute-circuit',
    name: 'Ten-task circuit',
    goal: 'both',
    category: 'endurance',
    purpose: 'A new task every minute: hangs, pull-ups and knee raises on the big holds.',
    basedOn: 'The format of Metolius’s 10-minute sequence, on jugs and a large edge only.',
    exercises: [
      { ...CIRCUIT_JUG_HANG, hangSec: 15 },
      { ...PULL_UPS, reps: 2 },
      CIRCUIT_EDGE_HANG,
      { ...KNEE_RAISES, reps: 5 },
      { ...CIRCUIT_EDGE_HANG, hangSec: 15 },
      { ...PULL_UPS, reps: 3 },
      { ...CIRCUIT_EDGE_HANG, gripPosition: 'halfCrimp' as const },
      { ...KNEE_RAISES, reps: 5 },
      { ...PULL_UPS, reps: 3 },
      { ...CIRCUIT_JUG_HANG, hangSec: 25 },
    ].map(fillMinute),
  },
  {
    ...BEGINNER,
    id: 'easy-long-hangs',
    name: 'Easy long hangs',
    category: 'endurance',
    purpose: 'Four assisted hangs of 25 seconds, to get used to a mild pump.',
    basedOn: 'Eva López’s SubHangs for beginners.',
    exercises: [{ ...BEGINNER_SUBMAXIMAL_HANGS, hangSec: 25, sets: 4 }],
  },
  {
    ...INTERMEDIATE,
    id: 'minute-on-minute-off',
    name: 'Minute on, minute off',
    category: 'endurance',
    purpose: 'Ten long holds with your feet on a chair: a pumpy pitch without a partner.',
    basedOn: 'The 60/60 workout attributed to Zlagboard.',
    warmUp: 'basic',
    exercises: [{ ...SUPPORTED_MINUTES, targetGrip: createEdgeTarget(20), sets: 10 }],
  },
  {
    ...INTERMEDIATE,
    id: 'anaerobic-capacity',
    name: 'Anaerobic capacity',
    category: 'endurance',
    purpose: 'Short, fairly heavy sets, for sequences of a dozen hard moves.',
    basedOn: 'Lattice Training’s repeaters at 70 % of maximum.',
    exercises: [ANAEROBIC_CAPACITY],
  },
  {
    ...INTERMEDIATE,
    id: 'aerobic-power',
    name: 'Aerobic power',
    category: 'endurance',
    purpose: 'Two-minute sets that teach you to keep going with a deep pump.',
    basedOn: 'Lattice Training’s repeaters at 50 % of maximum.',
    exercises: [AEROBIC_POWER],
  },
  {
    ...INTERMEDIATE,
    id: 'aerobic-capacity',
    name: 'Aerobic capacity',
    category: 'endurance',
    purpose: 'Long, light sets that help you recover on the wall and between goes.',
    caution: CAUTIONS.light,
    basedOn: 'Lattice Training’s repeaters at 30 % of maximum.',
    warmUp: 'basic',
    exercises: [AEROBIC_CAPACITY],
  },
  {
    ...ADVANCED,
    id: 'weighted-subhangs',
    name: 'Weighted SubHangs',
    category: 'endurance',
    purpose: 'Five half-minute hangs under load.',
    basedOn: 'Eva López’s SubHangs.',
    exercises: [{ ...SUBMAXIMAL_HANGS, sets: 5 }],
  },
];
