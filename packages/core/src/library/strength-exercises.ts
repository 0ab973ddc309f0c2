import { createEdgeTarget, JUG_TARGET } from '../generator/select-grip';
import type { LibraryExercise } from './library-entry';

const LARGE_OPEN_HAND = {
  kind: 'strength',
  targetGrip: createEdgeTarget(30),
  gripPosition: 'openHand',
} as const;

const STANDARD_HALF_CRIMP = {
  kind: 'strength',
  targetGrip: createEdgeTarget(20),
  gripPosition: 'halfCrimp',
} as const;

const SINGLE_HANG = { restSec: 0, reps: 1, setRestSec: 180 } as const;

export const INTRODUCTORY_HANGS: LibraryExercise = {
  ...LARGE_OPEN_HAND,
  hangSec: 10,
  restSec: 60,
  reps: 4,
  sets: 3,
  setRestSec: 180,
  note: 'Take weight off with a foot on a chair or in a band until 10 seconds feels comfortable. End the session after a set that you cannot finish.',
};

export const SUPPORTED_HANGS: LibraryExercise = {
  ...INTRODUCTORY_HANGS,
  isFeetDown: true,
  restSec: 30,
  setRestSec: 120,
  note: 'Toes on the floor to take weight off. Sink until your fingers carry a little over half of you, with your shoulders engaged.',
};

export const BEGINNER_MAX_HANGS: LibraryExercise = {
  ...LARGE_OPEN_HAND,
  ...SINGLE_HANG,
  hangSec: 12,
  sets: 3,
  note: 'Let go with about 5 seconds in reserve. If you have less, take weight off with a foot on a chair, a band or a pulley.',
};

export const WEIGHTED_MAX_HANGS: LibraryExercise = {
  ...STANDARD_HALF_CRIMP,
  ...SINGLE_HANG,
  hangSec: 10,
  sets: 4,
  loadPercent: 85,
  note: 'Finish each hang with about 3 seconds in reserve. Change the weight between sets to keep that margin.',
};

export const SHORT_MAX_HANGS: LibraryExercise = {
  ...WEIGHTED_MAX_HANGS,
  hangSec: 5,
  sets: 5,
  setRestSec: 240,
  loadPercent: 95,
  note: 'Load your fingers slowly and step off with control. Stop the session when a hang has no reserve left.',
};

export const SMALL_EDGE_HANGS: LibraryExercise = {
  ...STANDARD_HALF_CRIMP,
  ...SINGLE_HANG,
  targetGrip: createEdgeTarget(15),
  hangSec: 10,
  sets: 4,
  note: 'Body weight on the smallest edge that leaves you 3 seconds in reserve. Move to a deeper edge when the reserve is gone.',
};

export const MINIMUM_EDGE_HANGS: LibraryExercise = {
  ...SMALL_EDGE_HANGS,
  targetGrip: createEdgeTarget(10),
};

export const SEVEN_FIFTY_THREE: LibraryExercise = {
  ...STANDARD_HALF_CRIMP,
  hangSec: 7,
  restSec: 53,
  reps: 3,
  sets: 3,
  setRestSec: 240,
  loadPercent: 92,
  note: 'Use a load that you could hold for 10 seconds. Take weight off if your fingers start to open.',
};

export const ONE_ARM_HANGS: LibraryExercise = {
  ...STANDARD_HALF_CRIMP,
  handMode: 'alternating',
  hangSec: 5,
  restSec: 10,
  reps: 2,
  sets: 5,
  setRestSec: 180,
  loadPercent: 90,
  note: 'Take weight off with a pulley. Keep the shoulder engaged and the elbow soft, and step down before you twist or sag.',
};

export const RECRUITMENT_PULLS: LibraryExercise = {
  ...STANDARD_HALF_CRIMP,
  handMode: 'alternating',
  isFeetDown: true,
  hangSec: 4,
  restSec: 45,
  reps: 6,
  sets: 1,
  setRestSec: 180,
  note: 'Feet stay on the floor. Build the pull over 2 seconds, hold it, then ease off. Never snatch at the edge.',
};

export const DENSITY_HANGS: LibraryExercise = {
  ...STANDARD_HALF_CRIMP,
  ...SINGLE_HANG,
  targetGrip: createEdgeTarget(25),
  isToFailure: true,
  hangSec: 30,
  sets: 2,
  note: 'Aim for 20 to 40 seconds, and tap as soon as your fingers open or your shoulders sag. Take weight off if you last less than 20.',
};

export const SMALL_EDGE_DENSITY_HANGS: LibraryExercise = {
  ...DENSITY_HANGS,
  targetGrip: createEdgeTarget(15),
};

export const BEGINNER_DENSITY_HANGS: LibraryExercise = {
  ...LARGE_OPEN_HAND,
  ...SINGLE_HANG,
  hangSec: 20,
  sets: 2,
  note: 'Take weight off with a foot on a chair so that only the last few seconds are hard. Step down if your shoulders sag.',
};

export const EDGE_LIFTS: LibraryExercise = {
  ...STANDARD_HALF_CRIMP,
  movement: 'lift',
  handMode: 'alternating',
  hangSec: 7,
  restSec: 15,
  reps: 2,
  sets: 5,
  setRestSec: 150,
  loadPercent: 85,
  note: 'Stand tall with a straight arm and lift with your legs. Put the weight down before your fingers open.',
};

export const LIGHT_NO_HANGS: LibraryExercise = {
  ...STANDARD_HALF_CRIMP,
  isFeetDown: true,
  hangSec: 10,
  restSec: 50,
  reps: 3,
  sets: 1,
  setRestSec: 50,
  note: 'Feet stay on the floor to take weight off. Pull until you feel a light strain in your forearms, and no more.',
};

export const PULL_UPS: LibraryExercise = {
  kind: 'strength',
  targetGrip: JUG_TARGET,
  movement: 'pullUp',
  hangSec: 4,
  restSec: 0,
  reps: 5,
  sets: 3,
  setRestSec: 150,
  note: 'Smooth up and slow down, with two reps in reserve. A foot on a chair or in a band will take weight off.',
};

export const LOCK_OFFS: LibraryExercise = {
  ...PULL_UPS,
  movement: 'lockOff',
  hangSec: 5,
  restSec: 25,
  reps: 3,
  note: 'One hold each with your elbows at about 60, 90 and 120 degrees. Skip any angle that hurts.',
};

export const KNEE_RAISES: LibraryExercise = {
  ...PULL_UPS,
  movement: 'legRaise',
  reps: 6,
  setRestSec: 90,
  note: 'Lift your knees to your chest without swinging. Raise one leg at a time to take weight off.',
};

/** Returns one ladder as an exercise for each of `stepsSec`, followed by a long rest. */
export function createLadder(
  stepsSec: readonly number[],
  overrides: Partial<LibraryExercise> = {},
): LibraryExercise[] {
  return stepsSec.map((hangSec, stepIndex) => ({
    ...STANDARD_HALF_CRIMP,
    ...SINGLE_HANG,
    hangSec,
    sets: 1,
    setRestSec: stepIndex === stepsSec.length - 1 ? 180 : 30,
    note: 'The same load on every step: one that you could hold for 15 seconds. Take weight off if the longest step is a fight.',
    ...overrides,
  }));
}

export function repeatExercises(
  exercises: readonly LibraryExercise[],
  roundCount: number,
): LibraryExercise[] {
  return Array.from({ length: roundCount }, () => exercises).flat();
}
