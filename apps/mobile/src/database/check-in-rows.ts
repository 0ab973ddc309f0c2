import type { CheckIn } from '@hangboard/core';
import { eq } from 'drizzle-orm';

import { checkIns } from './check-in-tables';
import type { Transaction } from './database';

export async function replaceCheckInRow({ orm }: Transaction, checkIn: CheckIn): Promise<void> {
  await orm.delete(checkIns).where(eq(checkIns.id, checkIn.id));
  if (checkIn.deleted) return;
  await orm
    .insert(checkIns)
    .values({ id: checkIn.id, habitId: checkIn.habitId, date: checkIn.date });
}
