import { describe, expect, it } from 'vitest';

import { buildWorkoutExercise, createTestId } from '../../test/builders';
import { calculateManualStartedAt, createManualWorkout } from './manual-workout';

const NOW_MS = Date.parse('2027-01-12T03:00:00Z');

describe('calculateManualStartedAt', () => {
  it('returns local noon for an earlier date', () => {
    const startedAt = calculateManualStartedAt('2027-01-11', NOW_MS, 'Asia/Kolkata');
    expect(startedAt).toBe('2027-01-11T06:30:00.000Z');
  });

  it('returns the current time for today, so that it is never in the future', () => {
    const startedAt = calculateManualStartedAt('2027-01-12', NOW_MS, 'Asia/Kolkata');
    expect(startedAt).toBe('2027-01-12T03:00:00.000Z');
  });
});

describe('createManualWorkout', () => {
  it('takes the duration and rep counts from the exercises', () => {
    const workout = createManualWorkout({
      id: createTestId(),
      title: 'Repeaters',
      date: '2027-01-11',
      startedAt: '2027-01-11T12:00:00.000Z',
      exercises: [buildWorkoutExercise()],
    });
    expect(workout).toMatchObject({ durationSec: 531, repsDone: 18, repsPlanned: 18 });
  });
});
