import type { Exercise } from '../plans';
import type { Workout } from '../workouts';

const RECOVERY_PERIOD_MS = 24 * 3_600_000;
const MIN_HARD_LOAD_PERCENT = 50;

/** True for a working set that loads the fingers with at least half of their maximum. */
function isHardExercise({ movement = 'hang', ...exercise }: Exercise): boolean {
  if (exercise.isWarmUp || exercise.isFeetDown) return false;
  const isFingerExercise = movement === 'hang' || movement === 'lift';
  return isFingerExercise && (exercise.loadPercent ?? 100) >= MIN_HARD_LOAD_PERCENT;
}

function isHardWorkout(workout: Workout): boolean {
  return workout.exercises.some(
    ({ exercise, sets }) => isHardExercise(exercise) && sets.some((set) => set.repsDone > 0),
  );
}

/** If `exercises` are hard, returns the latest hard workout that started in the last 24 h. */
export function findRecentHardWorkout(
  exercises: readonly Exercise[],
  recentWorkouts: readonly Workout[],
  nowMs: number,
): Workout | undefined {
  if (!exercises.some(isHardExercise)) return undefined;
  return recentWorkouts
    .filter((workout) => nowMs - Date.parse(workout.startedAt) < RECOVERY_PERIOD_MS)
    .filter(isHardWorkout)
    .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt))[0];
}
