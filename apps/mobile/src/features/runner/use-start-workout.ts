import { useRouter } from 'expo-router';

import { useWorkoutLaunch, type WorkoutRequest } from './workout-launch-context';

/** Returns the one way to start a workout. */
export function useStartWorkout(): (request: WorkoutRequest) => void {
  const router = useRouter();
  const { setRequest } = useWorkoutLaunch();

  return (request) => {
    setRequest(request);
    // Unlike `push`, `navigate` opens one runner for a double tap.
    router.navigate('/workout');
  };
}
