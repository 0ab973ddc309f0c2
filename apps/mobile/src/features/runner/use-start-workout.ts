import { useRouter } from 'expo-router';

import { usePaidAccess } from '../purchases/use-paid-access';
import { useWorkoutLaunch, type WorkoutRequest } from './workout-launch-context';

/** Returns the one way to start a workout. Without paid access it starts after a purchase. */
export function useStartWorkout(): (request: WorkoutRequest) => void {
  const router = useRouter();
  const { requireAccess } = usePaidAccess();
  const { setRequest } = useWorkoutLaunch();

  return (request) =>
    requireAccess(() => {
      setRequest(request);
      // Two runners would share one checkpoint, so even a double tap must open only one.
      router.navigate('/workout', { dangerouslySingular: true });
    });
}
