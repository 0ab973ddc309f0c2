import { type CheckIn, checkInSchema, encodeCheckInDate } from '@hangboard/core';
import { sql } from 'drizzle-orm';

import { checkInMonths } from './check-in-tables';
import type { Transaction } from './database';

const checkInKeySchema = checkInSchema.pick({ habitId: true, date: true });

/** Sets the bit of `checkIn`, or clears it for a tombstone. Its id fixes its habit and date. */
export async function replaceCheckInRow({ orm }: Transaction, checkIn: CheckIn): Promise<void> {
  // An unreadable record arrives as a tombstone, and may have no valid habit or date.
  if (checkIn.deleted && !checkInKeySchema.safeParse(checkIn).success) return;
  const { month, dayMask: dayBit } = encodeCheckInDate(checkIn.date);
  const newBit = checkIn.deleted ? 0 : dayBit;
  await orm
    .insert(checkInMonths)
    .values({ habitId: checkIn.habitId, month, dayMask: newBit })
    .onConflictDoUpdate({
      target: [checkInMonths.habitId, checkInMonths.month],
      set: { dayMask: sql`(${checkInMonths.dayMask} & ~${dayBit}) | ${newBit}` },
    });
}
