import {
  addDays,
  appendSchedule,
  convertToEpochDay,
  createCheckInId,
  decodeCheckInDays,
  DEFAULT_TRAIN_HABIT,
  getLatestTargetDays,
  getNextSortIndex,
  type HabitDraft,
  type HabitFormValues,
  hasSameWeekdays,
  isHabitPaused,
  isTargetDay,
  listSchedulePeriods,
  listVisibleHabits,
  swapWithNextHabit,
  TRAIN_HABIT_ID,
} from '@hangboard/core';
import { eq } from 'drizzle-orm';

import { checkInMonths } from '../../database/check-in-tables';
import type { DatabaseReader, Transaction } from '../../database/database';
import {
  deleteRecord,
  findRecord,
  listRecordsWithTombstones,
  saveRecord,
} from '../../database/record-store';

export const HABIT_TOPICS = ['habits', 'checkIns'];

/** Returns the habits in display order, including the default train habit. */
export async function listHabits(reader: DatabaseReader): Promise<HabitDraft[]> {
  return listVisibleHabits(await listRecordsWithTombstones(reader, 'habits'));
}

export async function findHabit(reader: DatabaseReader, id: string): Promise<HabitDraft | null> {
  return (await listHabits(reader)).find((habit) => habit.id === id) ?? null;
}

/** Returns every check-in of the habit as an epoch day, ascending. */
export async function listCheckInDays({ orm }: DatabaseReader, habitId: string): Promise<number[]> {
  const months = await orm
    .select({ month: checkInMonths.month, dayMask: checkInMonths.dayMask })
    .from(checkInMonths)
    .where(eq(checkInMonths.habitId, habitId))
    .orderBy(checkInMonths.month);
  return decodeCheckInDays(months);
}

export interface CheckInKey {
  habitId: string;
  date: string;
}

/** Does nothing when the day is already checked in or the habit is deleted. */
export async function addCheckIn(
  transaction: Transaction,
  { habitId, date }: CheckInKey,
): Promise<void> {
  const id = createCheckInId(habitId, date);
  if (await findRecord(transaction, 'checkIns', id)) return;
  if (!(await findHabit(transaction, habitId))) return;
  const createdAt = new Date(transaction.nowMs).toISOString();
  await saveRecord(transaction, 'checkIns', { id, habitId, date, createdAt });
}

export function removeCheckIn(
  transaction: Transaction,
  { habitId, date }: CheckInKey,
): Promise<void> {
  return deleteRecord(transaction, 'checkIns', createCheckInId(habitId, date));
}

export function checkInTrainHabit(transaction: Transaction, date: string): Promise<void> {
  return addCheckIn(transaction, { habitId: TRAIN_HABIT_ID, date });
}

export async function createHabit(
  transaction: Transaction,
  { id, name, targetDays, today }: HabitFormValues & { id: string; today: string },
): Promise<void> {
  await saveRecord(transaction, 'habits', {
    id,
    name,
    role: id === TRAIN_HABIT_ID ? 'train' : null,
    schedules: [{ startDate: today, targetDays }],
    sortIndex: getNextSortIndex(await listHabits(transaction)),
    createdAt: new Date(transaction.nowMs).toISOString(),
  });
}

interface HabitUpdate {
  habitId: string;
  today: string;
  name?: string;
  /** Empty pauses the habit. */
  targetDays?: number[];
}

/** New target days start today, or tomorrow if today's check-in has already counted. */
async function findScheduleStartDate(
  reader: DatabaseReader,
  habit: HabitDraft,
  today: string,
): Promise<string> {
  const checkIn = await findRecord(reader, 'checkIns', createCheckInId(habit.id, today));
  const isTargetToday = isTargetDay(listSchedulePeriods(habit.schedules), convertToEpochDay(today));
  return checkIn && isTargetToday ? addDays(today, 1) : today;
}

export async function updateHabit(
  transaction: Transaction,
  { habitId, today, name, targetDays }: HabitUpdate,
): Promise<void> {
  const habit = await findHabit(transaction, habitId);
  if (!habit) throw new Error(`habitId ${habitId} names no habit`);
  const startDate = await findScheduleStartDate(transaction, habit, today);
  await saveRecord(transaction, 'habits', {
    ...habit,
    name: name ?? habit.name,
    schedules: targetDays
      ? appendSchedule(habit.schedules, { startDate, targetDays })
      : habit.schedules,
  });
}

/** Whether saving `targetDays` would change the habit's target days or end its pause. */
export function wouldChangeTargetDays(habit: HabitDraft, targetDays: readonly number[]): boolean {
  return (
    isHabitPaused(habit.schedules) ||
    !hasSameWeekdays(getLatestTargetDays(habit.schedules), targetDays)
  );
}

export async function moveHabitDown(transaction: Transaction, index: number): Promise<void> {
  for (const habit of swapWithNextHabit(await listHabits(transaction), index)) {
    await saveRecord(transaction, 'habits', habit);
  }
}

/** The check-ins stay, so that a habit recovered by a restore or a newer edit has its history. */
export async function deleteHabit(transaction: Transaction, habitId: string): Promise<void> {
  // The default train habit is not stored, and a tombstone needs a record to replace.
  if ((await findHabit(transaction, habitId)) === DEFAULT_TRAIN_HABIT) {
    await saveRecord(transaction, 'habits', DEFAULT_TRAIN_HABIT);
  }
  await deleteRecord(transaction, 'habits', habitId);
}
