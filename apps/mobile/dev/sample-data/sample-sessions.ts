import { type BuiltInBoard, findBuiltInBoard, INITIAL_BOARD_ID } from '@hangboard/boards';
import { type Exercise, roundDownToIncrement, type Session } from '@hangboard/core';

import { createSampleId } from './sample-values';

const SMALLEST_WEIGHT_KG = 1.25;
const NOMINAL_BODY_WEIGHT_KG = 70;
const GRIP_NUMBERS = { jug: 1, edge15Mm: 4, edge30Mm: 5, edge45Mm: 6, edge20Mm: 10 };

type ExerciseTemplate = Partial<Exercise> & { gripNumber: number };

interface SessionTemplate {
  title: string;
  /** They add up to 20 logged sets, at today's loads. */
  exercises: ExerciseTemplate[];
}

const WARM_UP: ExerciseTemplate[] = [
  { gripNumber: GRIP_NUMBERS.jug, isWarmUp: true, reps: 2, sets: 3, setRestSec: 30 },
  { gripNumber: GRIP_NUMBERS.edge45Mm, isWarmUp: true, reps: 2, sets: 3, setRestSec: 45 },
];
const MAX_HANG = { hangSec: 10, reps: 1, restSec: 0, setRestSec: 120 };
const REPEATER = { kind: 'powerEndurance', hangSec: 7, restSec: 3, reps: 6 } as const;

export const MAX_HANGS: SessionTemplate = {
  title: 'Max hangs, 20 mm',
  exercises: [
    ...WARM_UP,
    {
      ...MAX_HANG,
      gripNumber: GRIP_NUMBERS.edge20Mm,
      gripPosition: 'halfCrimp',
      sets: 5,
      addedKg: 21,
    },
    {
      ...MAX_HANG,
      gripNumber: GRIP_NUMBERS.edge20Mm,
      gripPosition: 'openHand',
      sets: 5,
      addedKg: 13,
    },
    {
      ...MAX_HANG,
      gripNumber: GRIP_NUMBERS.edge15Mm,
      gripPosition: 'halfCrimp',
      sets: 4,
      addedKg: 8,
    },
  ],
};

export const REPEATERS: SessionTemplate = {
  title: 'Repeaters 7/3',
  exercises: [
    ...WARM_UP,
    {
      ...REPEATER,
      gripNumber: GRIP_NUMBERS.edge20Mm,
      gripPosition: 'halfCrimp',
      sets: 5,
      addedKg: 1,
    },
    {
      ...REPEATER,
      gripNumber: GRIP_NUMBERS.edge30Mm,
      gripPosition: 'threeFingerDrag',
      sets: 5,
      addedKg: -4,
    },
    {
      ...REPEATER,
      gripNumber: GRIP_NUMBERS.edge45Mm,
      gripPosition: 'openHand',
      sets: 4,
      addedKg: 8,
    },
  ],
};

const LIFT = {
  gripNumber: GRIP_NUMBERS.edge20Mm,
  gripPosition: 'halfCrimp',
  movement: 'lift',
  hangSec: 7,
  reps: 1,
  sets: 7,
  setRestSec: 60,
} as const;

export const ONE_HAND_LIFTS: SessionTemplate = {
  title: 'One-hand lifts',
  exercises: [
    ...WARM_UP,
    { ...LIFT, handMode: 'left', addedKg: 42 },
    { ...LIFT, handMode: 'right', addedKg: 45 },
  ],
};

export function getSampleBoard(): BuiltInBoard {
  const board = findBuiltInBoard(INITIAL_BOARD_ID);
  if (!board) throw new Error(`The catalog has no board with id ${INITIAL_BOARD_ID}`);
  return board;
}

function findGripId(gripNumber: number, side: 'left' | 'right'): string | null {
  const { grips } = getSampleBoard();
  return grips.find((grip) => grip.number === gripNumber && grip.side === side)?.id ?? null;
}

function scaleAddedKg(template: ExerciseTemplate, strengthFraction: number): number {
  if (template.addedKg === undefined) return 0;
  const carriedKg = template.movement === 'lift' ? 0 : NOMINAL_BODY_WEIGHT_KG;
  const addedKg = (carriedKg + template.addedKg) * strengthFraction - carriedKg;
  return roundDownToIncrement(addedKg, SMALLEST_WEIGHT_KG);
}

/** Returns a session with ids derived from `key`, and total loads scaled by `strengthFraction`. */
export function buildSampleSession(
  template: SessionTemplate,
  key: string,
  strengthFraction: number,
): Omit<Session, 'week'> {
  const exercises = template.exercises.map((exerciseTemplate, exerciseIndex): Exercise => {
    const { gripNumber, ...fields } = exerciseTemplate;
    return {
      id: createSampleId('exercise', key, exerciseIndex),
      kind: 'strength',
      leftGripId: findGripId(gripNumber, 'left'),
      rightGripId: findGripId(gripNumber, 'right'),
      hangSec: 10,
      restSec: 10,
      reps: 1,
      sets: 1,
      setRestSec: 120,
      note: '',
      ...fields,
      addedKg: scaleAddedKg(exerciseTemplate, strengthFraction),
    };
  });
  return { id: createSampleId('session', key), title: template.title, exercises };
}
