import { ACTIVE_PLAN_RECORD_ID } from '@hangboard/core';

import type { Transaction } from '../../database/database';
import { readLocalValue } from '../../database/local-values';
import { findRecord } from '../../database/record-store';
import { DEFAULT_BOARD_ID, setDefaultBoard } from '../boards/board-queries';

/** The default board does not sync, so a phone without one takes the board of the active plan. */
export async function adoptDefaultBoard(transaction: Transaction): Promise<void> {
  if ((await readLocalValue(transaction, DEFAULT_BOARD_ID)) !== null) return;
  const activePlan = await findRecord(transaction, 'activePlan', ACTIVE_PLAN_RECORD_ID);
  if (!activePlan?.activePlanId) return;
  const plan = await findRecord(transaction, 'plans', activePlan.activePlanId);
  if (plan) await setDefaultBoard(transaction, plan.boardId);
}
