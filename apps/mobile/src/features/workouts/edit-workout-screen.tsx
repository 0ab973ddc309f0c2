import type { ReactNode } from 'react';

import { StoredWorkout } from './stored-workout';
import { WorkoutEditor } from './workout-editor';

export function EditWorkoutScreen(): ReactNode {
  return (
    <StoredWorkout>
      {(workout) => <WorkoutEditor title="Edit workout" initialWorkout={workout} />}
    </StoredWorkout>
  );
}
