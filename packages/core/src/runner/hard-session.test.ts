import { describe, expect, it } from 'vitest';

import { buildExercise, buildWorkout, buildWorkoutExercise } from '../../test/builders';
import { findRecentHardWorkout } from './hard-session';

const hardExercises = [buildExercise()];
const workout = buildWorkout({ startedAt: '2027-01-04T09:00:00.000Z' });
const NEXT_MORNING_MS = Date.parse('2027-01-05T08:59:00.000Z');

describe('findRecentHardWorkout', () => {
  it('finds a hard workout from within 24 h', () => {
    expect(findRecentHardWorkout(hardExercises, [workout], NEXT_MORNING_MS)).toBe(workout);
  });

  it('ignores a workout from 24 h ago', () => {
    const nowMs = Date.parse('2027-01-05T09:00:00.000Z');
    expect(findRecentHardWorkout(hardExercises, [workout], nowMs)).toBeUndefined();
  });

  it.each([
    { isWarmUp: true },
    { isFeetDown: true },
    { loadPercent: 40 },
    { movement: 'pullUp' },
  ] as const)('gives no note before a session of %o', (overrides) => {
    const exercises = [buildExercise(overrides)];
    expect(findRecentHardWorkout(exercises, [workout], NEXT_MORNING_MS)).toBeUndefined();
  });

  it('ignores a recent warm-up', () => {
    const exercises = [buildWorkoutExercise(buildExercise({ isWarmUp: true }))];
    const warmUp = { ...workout, exercises };
    expect(findRecentHardWorkout(hardExercises, [warmUp], NEXT_MORNING_MS)).toBeUndefined();
  });
});
