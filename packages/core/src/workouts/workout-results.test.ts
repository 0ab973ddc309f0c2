import { describe, expect, it } from 'vitest';

import { buildExercise, buildWorkout, buildWorkoutExercise } from '../../test/builders';
import { correctWorkoutSet, createPlannedSets } from './workout-results';

const SECOND_SET = { exerciseIndex: 0, entryIndex: 1 };

describe('createPlannedSets', () => {
  it('splits the reps of a set between alternating hands', () => {
    const sets = createPlannedSets(buildExercise({ handMode: 'alternating', reps: 5, sets: 1 }));
    expect(sets).toMatchObject([
      { hand: 'left', repsPlanned: 3, hangTimeSec: 21 },
      { hand: 'right', repsPlanned: 2, hangTimeSec: 14 },
    ]);
  });

  it('alternates single reps across sets', () => {
    const sets = createPlannedSets(buildExercise({ handMode: 'alternating', reps: 1, sets: 3 }));
    expect(sets.map((set) => set.hand)).toEqual(['left', 'right', 'left']);
  });
});

describe('correctWorkoutSet', () => {
  it('changes the load of only the given set', () => {
    const workout = correctWorkoutSet(buildWorkout(), SECOND_SET, { addedKg: 7.5 });
    expect(workout.exercises[0].sets.map((set) => set.addedKg)).toEqual([0, 7.5, 0]);
  });

  it("recounts the workout's reps", () => {
    expect(correctWorkoutSet(buildWorkout(), SECOND_SET, { repsDone: 4 }).repsDone).toBe(16);
  });

  it('scales the hang time with the reps done', () => {
    const workout = correctWorkoutSet(buildWorkout(), SECOND_SET, { repsDone: 4 });
    expect(workout.exercises[0].sets[1].hangTimeSec).toBe(28);
  });

  it('restores the planned hang time to a set that had no rep', () => {
    const emptied = correctWorkoutSet(buildWorkout(), SECOND_SET, { repsDone: 0 });
    const workout = correctWorkoutSet(emptied, SECOND_SET, { repsDone: 2 });
    expect(workout.exercises[0].sets[1].hangTimeSec).toBe(14);
  });

  it('keeps the measured time of a to-failure set when its load changes', () => {
    const exercise = buildWorkoutExercise(buildExercise({ isToFailure: true, reps: 1 }));
    exercise.sets[1].hangTimeSec = 34;
    const workout = buildWorkout({ exercises: [exercise] });
    const corrected = correctWorkoutSet(workout, SECOND_SET, { addedKg: 5 });
    expect(corrected.exercises[0].sets[1].hangTimeSec).toBe(34);
  });
});
