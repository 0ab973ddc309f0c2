import { describe, expect, it } from 'vitest';

import { buildExercise, createTestId } from '../../test/builders';
import type { Exercise } from '../plans';
import {
  createExercise,
  exerciseFormSchema,
  normalizeExercise,
  selectTiming,
} from './exercise-form';

function parseForm(overrides: Partial<Exercise>) {
  return exerciseFormSchema.safeParse(normalizeExercise(buildExercise(overrides)));
}

describe('exercise form rules', () => {
  it.each<[Partial<Exercise>, string, string]>([
    [{ hangSec: 0 }, 'hangSec', 'Enter 1 to 120 seconds'],
    [{ hangSec: 121 }, 'hangSec', 'Enter 1 to 120 seconds'],
    [{ hangSec: 7.5 }, 'hangSec', 'Enter a whole number'],
    [{ restSec: 601 }, 'restSec', 'Enter 0 to 600 seconds'],
    [{ reps: 31 }, 'reps', 'Enter 1 to 30 reps'],
    [{ sets: 0 }, 'sets', 'Enter 1 to 20 sets'],
    [{ setRestSec: 901 }, 'setRestSec', 'Enter 0 to 900 seconds'],
    [{ addedKg: -51 }, 'addedKg', 'Enter -50 to 100 kg'],
    [{ addedKg: -1, movement: 'lift' }, 'addedKg', 'A lift cannot have a negative weight'],
    [{ loadPercent: 111 }, 'loadPercent', 'Enter 10 to 110 %'],
    [{ movement: 'other' }, 'movementName', 'Enter a name'],
  ])('reports %o on its field', (overrides, field, message) => {
    expect(parseForm(overrides).error?.issues[0]).toMatchObject({ path: [field], message });
  });

  it('clears the grip of the unused hand', () => {
    expect(
      parseForm({ handMode: 'left', rightGripId: createTestId() }).data?.rightGripId,
    ).toBeNull();
  });

  it('ignores the hidden load fields of a feet-down hang', () => {
    expect(parseForm({ isFeetDown: true, addedKg: NaN, loadPercent: 0 }).data).toMatchObject({
      addedKg: 0,
      loadPercent: undefined,
    });
  });

  it('keeps the weight of a lift that was a feet-down hang', () => {
    expect(parseForm({ movement: 'lift', isFeetDown: true, addedKg: 20 }).data?.addedKg).toBe(20);
  });
});

describe('selectTiming', () => {
  const exercise = createExercise(createTestId());

  it('switches an untouched timing to 7/3 repeaters for power endurance', () => {
    expect(selectTiming(exercise, { kind: 'powerEndurance' })).toMatchObject({
      hangSec: 7,
      restSec: 3,
    });
  });

  it('switches an untouched timing to a pace for pull-ups', () => {
    expect(selectTiming(exercise, { kind: 'strength', movement: 'pullUp' }).hangSec).toBe(3);
  });

  it('keeps a timing that the user changed', () => {
    expect(selectTiming({ ...exercise, sets: 5 }, { kind: 'powerEndurance' }).hangSec).toBe(10);
  });
});
