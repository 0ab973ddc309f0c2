import type { IdGenerator } from '@hangboard/core';

import type { Transaction } from '../../database/database';
import { findRecord } from '../../database/record-store';
import { savePlan, savePlanCopy } from '../plans/plan-repository';
import { readActiveSchedule } from '../schedule/schedule-queries';
import { deleteDraft, type StoredDraft } from './draft-store';

export interface SaveDraftInput extends StoredDraft {
  /** What to do if the stored plan is no longer the version at `baseUpdatedAt`. */
  onConflict: 'ask' | 'keepBoth' | 'replace';
  today: string;
  createId: IdGenerator;
}

export type SaveDraftResult =
  | { status: 'conflict' }
  | {
      status: 'saved';
      planId: string;
      /** The training weekdays, if saving activated the plan. */
      activatedWeekdays: number[] | null;
    };

/** Turns a draft into a stored plan. A plan that was deleted meanwhile is restored. */
export async function saveDraft(
  transaction: Transaction,
  { plan, baseUpdatedAt, onConflict, today, createId }: SaveDraftInput,
): Promise<SaveDraftResult> {
  const storedPlan = await findRecord(transaction, 'plans', plan.id);
  const hasConflict = storedPlan !== null && storedPlan.updatedAt !== baseUpdatedAt;
  if (hasConflict && onConflict === 'ask') return { status: 'conflict' };

  // The stored `updatedAt` declares the base version, so that sync reports no second conflict.
  const replacement = { ...plan, ...(storedPlan && { updatedAt: storedPlan.updatedAt }) };
  const { id: planId } =
    hasConflict && onConflict === 'keepBoth'
      ? await savePlanCopy(transaction, { plan, today, createId })
      : await savePlan(transaction, replacement, today);
  await deleteDraft(transaction, plan.id);

  const active = storedPlan ? null : await readActiveSchedule(transaction, today);
  const activatedWeekdays = active?.plan.id === planId ? active.schedule.trainingWeekdays : null;
  return { status: 'saved', planId, activatedWeekdays };
}
