import type { Exercise } from '@hangboard/core';
import { buildExercise, buildGrip } from '@hangboard/core/testing';

import { createFormatters } from '../../ui/formatters';
import { formatExerciseDetails, formatExerciseTitle } from './exercise-labels';

const formatters = createFormatters({ languageTag: 'en-GB', timeZone: 'UTC' }, 'kg');
const edge = buildGrip();

describe('formatExerciseTitle', () => {
  it.each<[Partial<Exercise>, string]>([
    [{ gripPosition: 'halfCrimp' }, '20 mm edge · half crimp'],
    [
      { movement: 'lift', handMode: 'alternating' },
      'No-hang lift · 20 mm edge · alternating hands',
    ],
    [{ movement: 'other', movementName: 'Shrugs' }, 'Shrugs · 20 mm edge'],
  ])('names %o', (overrides, expectedTitle) => {
    const grips = { leftGrip: edge, rightGrip: edge };
    expect(formatExerciseTitle(buildExercise(overrides), grips)).toBe(expectedTitle);
  });

  it('names both grips when they differ', () => {
    const grips = { leftGrip: buildGrip({ type: 'jug', depthMm: null }), rightGrip: edge };
    expect(formatExerciseTitle(buildExercise(), grips)).toBe('Jug / 20 mm edge');
  });
});

describe('formatExerciseDetails', () => {
  it.each<[Partial<Exercise>, string]>([
    [{ addedKg: 7.5 }, '3 sets of 6 × 7 s · +7.5 kg'],
    [{ reps: 1, isToFailure: true }, '3 × to failure'],
    [{ movement: 'pullUp' }, '3 sets of 6 reps'],
    [{ sets: 1, isWarmUp: true, isFeetDown: true }, 'Warm-up · 6 × 7 s · feet down'],
    [{ loadPercent: 80 }, '3 sets of 6 × 7 s · 80 % of max'],
  ])('describes %o', (overrides, expectedText) => {
    expect(formatExerciseDetails(buildExercise(overrides), formatters)).toBe(expectedText);
  });
});
