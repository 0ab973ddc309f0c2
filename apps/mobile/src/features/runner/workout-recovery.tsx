import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../../services/services-context';
import { ignoreFailure } from './controller/ignore-failure';
import { readCheckpoint } from './runner-repository';

/** At launch, locks the app to portrait and opens a workout that a termination left unsaved. */
export function WorkoutRecovery(): null {
  const { database, screen } = useServices();

  useEffect(() => {
    ignoreFailure(screen.setRotationAllowed(false));
    ignoreFailure(
      readCheckpoint(database).then((checkpoint) => {
        if (checkpoint) router.navigate('/workout');
      }),
    );
  }, [database, screen]);

  return null;
}
