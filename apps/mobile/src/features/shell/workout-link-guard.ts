import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { isWorkoutPath } from './is-workout-path';

// expo-router calls `redirectSystemPath` outside React.
let isWorkoutOpen = false;

/** Tells `redirectSystemPath` whether a workout is on screen. */
export function WorkoutLinkGuard(): null {
  const pathname = usePathname();
  useEffect(() => {
    isWorkoutOpen = isWorkoutPath(pathname);
    return () => {
      isWorkoutOpen = false;
    };
  }, [pathname]);
  return null;
}

/** Returns null during a workout, so that the widget or a link cannot cover the timer. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return isWorkoutOpen ? null : path;
}
