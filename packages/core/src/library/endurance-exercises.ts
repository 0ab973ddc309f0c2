import { createEdgeTarget } from '../generator/select-grip';
import type { LibraryExercise } from './library-entry';

const LARGE_OPEN_HAND = {
  kind: 'powerEndurance',
  targetGrip: createEdgeTarget(30),
  gripPosition: 'openHand',
} as const;

export const REPEATERS: LibraryExercise = {
  kind: 'powerEndurance',
  targetGrip: createEdgeTarget(20),
  gripPosition: 'halfCrimp',
  hangSec: 7,
  restSec: 3,
  reps: 6,
  sets: 5,
  setRestSec: 180,
  loadPercent: 65,
  note: 'The last set should be hard but complete. Take weight off if you drop before its last hang.',
};

export const BEGINNER_REPEATERS: LibraryExercise = {
  ...LARGE_OPEN_HAND,
  hangSec: 10,
  restSec: 5,
  reps: 5,
  sets: 2,
  setRestSec: 120,
  note: 'Take weight off with a foot on a chair, a band or a pulley, so that you finish every hang with good form.',
};

export const DESCENDING_REPEATERS: LibraryExercise = {
  ...REPEATERS,
  reps: 7,
  sets: 1,
  note: 'A steady first set on this grip. The next one is shorter and heavier.',
};

export const INTERMITTENT_HANGS: LibraryExercise = {
  ...REPEATERS,
  hangSec: 10,
  restSec: 5,
  reps: 4,
  sets: 4,
  setRestSec: 60,
  loadPercent: 62,
  note: 'Only the last hang of the last set should come near failure. Take weight off between sets if it comes sooner.',
};

export const SUBMAXIMAL_HANGS: LibraryExercise = {
  ...REPEATERS,
  hangSec: 30,
  restSec: 0,
  reps: 1,
  sets: 4,
  setRestSec: 120,
  note: 'Breathe steadily and keep your shoulders engaged. Step down as soon as they sag.',
};

export const BEGINNER_SUBMAXIMAL_HANGS: LibraryExercise = {
  ...LARGE_OPEN_HAND,
  hangSec: 20,
  restSec: 0,
  reps: 1,
  sets: 3,
  setRestSec: 90,
  note: 'Take weight off with a foot on a chair so that you could hold on for 10 seconds more. Breathe steadily.',
};

export const ANAEROBIC_CAPACITY: LibraryExercise = {
  ...REPEATERS,
  reps: 5,
  sets: 6,
  loadPercent: 70,
  note: 'Expect to lose power rather than get pumped. Take weight off if you miss a hang before the last set.',
};

export const AEROBIC_POWER: LibraryExercise = {
  ...REPEATERS,
  reps: 12,
  sets: 6,
  setRestSec: 240,
  loadPercent: 50,
  note: 'Expect a deep pump by the end of each set. Most climbers need a pulley to get this light.',
};

export const AEROBIC_CAPACITY: LibraryExercise = {
  ...REPEATERS,
  reps: 18,
  sets: 5,
  setRestSec: 240,
  loadPercent: 30,
  note: 'A light pump that never builds. Use a pulley, or stand on a scale to judge how much your feet carry.',
};

export const SUPPORTED_MINUTES: LibraryExercise = {
  ...LARGE_OPEN_HAND,
  isFeetDown: true,
  hangSec: 60,
  restSec: 0,
  reps: 1,
  sets: 6,
  setRestSec: 60,
  note: 'Feet on a chair to take weight off. Your hands carry a third to a half of you: a pump that you can talk through.',
};

export const HEAVY_INTERVALS: LibraryExercise = {
  ...REPEATERS,
  hangSec: 10,
  restSec: 6,
  reps: 8,
  sets: 3,
  setRestSec: 480,
  loadPercent: 70,
  note: 'End a set at the first hang that you cannot finish, and mark the rest as missed.',
};
