import { describe, expect, it } from 'vitest';

import { buildExercise } from '../../test/builders';
import { buildIntervalProfile } from './interval-profile';

const SINGLE_HANG = { sets: 1, reps: 1 };

describe('buildIntervalProfile', () => {
  it('has one bar per hang', () => {
    expect(buildIntervalProfile([buildExercise({ sets: 3, reps: 6 })])).toHaveLength(18);
  });

  it('has one bar per set in a long session', () => {
    expect(buildIntervalProfile([buildExercise({ sets: 6, reps: 12 })])).toHaveLength(6);
  });

  it('has one bar per exercise in the longest session', () => {
    const exercises = Array.from({ length: 50 }, () => buildExercise({ sets: 20, reps: 30 }));
    expect(buildIntervalProfile(exercises)).toHaveLength(50);
  });

  it('scales heights to the heaviest load', () => {
    const exercises = [-35, 0].map((addedKg) => buildExercise({ ...SINGLE_HANG, addedKg }));
    expect(buildIntervalProfile(exercises).map(({ height }) => height)).toEqual([0.5, 1]);
  });

  it('keeps a lift without weight visible', () => {
    const exercise = buildExercise({ ...SINGLE_HANG, movement: 'lift' });
    expect(buildIntervalProfile([exercise])[0]?.height).toBe(0.25);
  });
});
