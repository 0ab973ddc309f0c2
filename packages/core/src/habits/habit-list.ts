import { createDeterministicId } from '../common';
import type { Habit, HabitDraft } from './habit';

export const TRAIN_HABIT_ID = createDeterministicId('habit', 'train');

/**
 * The train habit until the user edits it. It is never stored, so a new phone has no version that
 * could win over the account's or a backup's.
 */
export const DEFAULT_TRAIN_HABIT: HabitDraft = {
  id: TRAIN_HABIT_ID,
  name: 'Train',
  role: 'train',
  schedules: [{ startDate: '1970-01-01', targetDays: [1, 3, 5] }],
  sortIndex: 0,
  createdAt: '1970-01-01T00:00:00.000Z',
};

function compareHabits(first: HabitDraft, second: HabitDraft): number {
  // Two phones can assign the same sortIndex; the id gives both the same order.
  return first.sortIndex - second.sortIndex || (first.id < second.id ? -1 : 1);
}

/** Returns the user's habits in display order. `storedHabits` includes tombstones. */
export function listVisibleHabits(storedHabits: readonly Habit[]): HabitDraft[] {
  const habits: HabitDraft[] = storedHabits.filter((habit) => !habit.deleted);
  if (!storedHabits.some((habit) => habit.id === TRAIN_HABIT_ID)) habits.push(DEFAULT_TRAIN_HABIT);
  return habits.sort(compareHabits);
}

/** Returns the `sortIndex` that puts a new habit after `sortedHabits`. */
export function getNextSortIndex(sortedHabits: readonly HabitDraft[]): number {
  return (sortedHabits.at(-1)?.sortIndex ?? -1) + 1;
}

/**
 * Swaps the habit at `index` with the one after it, and returns the habits to save. The default
 * train habit keeps its `sortIndex`, so that reordering never stores it.
 */
export function swapWithNextHabit(
  sortedHabits: readonly HabitDraft[],
  index: number,
): HabitDraft[] {
  const [habit, nextHabit] = sortedHabits.slice(index, index + 2);
  if (!habit || !nextHabit) return [];
  const reorderedHabits = [...sortedHabits];
  reorderedHabits.splice(index, 2, nextHabit, habit);
  const trainIndex = reorderedHabits.findIndex(({ id }) => id === TRAIN_HABIT_ID);
  return reorderedHabits.flatMap((reorderedHabit, newIndex) => {
    const sortIndex = newIndex - Math.max(trainIndex, 0);
    return sortIndex === reorderedHabit.sortIndex ? [] : [{ ...reorderedHabit, sortIndex }];
  });
}
