import { createDeterministicId, NAME_MAX_LENGTH } from '../common';
import type { Habit } from '../habits';
import { copyPlan, type Plan } from '../plans';
import { calculateNextUpdatedAt } from '../records';
import { calculateRecordVersion, hashContent } from './record-version';

const COPY_NAME_SUFFIX = ' (other version)';
const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

/** Keeps the edit `loser` as a plan of its own. The same edit always gives the same copy. */
export function createConflictCopy(winner: Plan, loser: Plan): Plan | undefined {
  const isSameEdit = hashContent({ ...loser, updatedAt: winner.updatedAt }) === hashContent(winner);
  if (loser.deleted || isSameEdit) return undefined;

  const loserVersion = calculateRecordVersion(loser);
  let idCount = 0;
  const createId = (): string =>
    createDeterministicId('conflictCopy', loserVersion, String(idCount++));
  const truncatedName = loser.name
    .slice(0, NAME_MAX_LENGTH - COPY_NAME_SUFFIX.length)
    .replace(TRAILING_HIGH_SURROGATE_PATTERN, '');
  return { ...loser, ...copyPlan(loser, createId), name: truncatedName + COPY_NAME_SUFFIX };
}

/**
 * Adds the past schedules that only `loser` has. Otherwise an edit of the train habit on a new
 * phone would erase the account's target days and pauses, and so change past streaks.
 * Returns `winner` itself when there is nothing to add.
 */
export function mergeHabits(winner: Habit, loser: Habit): Habit {
  const startDates = winner.schedules.map(({ startDate }) => startDate);
  const missingSchedules = loser.schedules.filter(
    ({ startDate }) =>
      !startDates.includes(startDate) && startDates.some((date) => startDate < date),
  );
  if (missingSchedules.length === 0) return winner;
  return {
    ...winner,
    updatedAt: calculateNextUpdatedAt(0, winner.updatedAt),
    schedules: [...winner.schedules, ...missingSchedules].sort((first, second) =>
      first.startDate.localeCompare(second.startDate),
    ),
  };
}
