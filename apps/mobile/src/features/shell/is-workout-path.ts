const WORKOUT_PATHS = ['/workout', '/max-test'];

/** Whether `pathname` is a screen with a running timer, which nothing may cover. */
export function isWorkoutPath(pathname: string): boolean {
  return WORKOUT_PATHS.includes(pathname);
}
