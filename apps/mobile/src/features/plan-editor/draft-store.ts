import { dateTimeSchema, idSchema, planFieldsSchema } from '@hangboard/core';
import { z } from 'zod';

import type { DatabaseReader, Transaction } from '../../database/database';
import {
  clearLocalValue,
  type LocalValue,
  readLocalValue,
  writeLocalValue,
} from '../../database/local-values';

const storedDraftSchema = z.object({
  /** The name is validated on Save, so a draft keeps whatever was typed. */
  plan: planFieldsSchema.extend({ name: z.string() }),
  /** The version that the edits started from; null for a plan that was never saved. */
  baseUpdatedAt: dateTimeSchema.nullable(),
});
export type StoredDraft = z.infer<typeof storedDraftSchema>;

const draftIndexSchema = z.array(z.object({ planId: idSchema, name: z.string() }));

/** Lists the drafts, so that screens can offer them without parsing every plan. */
export const DRAFT_INDEX: LocalValue<z.infer<typeof draftIndexSchema>> = {
  key: 'planDrafts',
  schema: draftIndexSchema,
};

function getDraftValue(planId: string): LocalValue<StoredDraft> {
  return { key: `planDraft:${planId}`, schema: storedDraftSchema };
}

export function readDraft(reader: DatabaseReader, planId: string): Promise<StoredDraft | null> {
  return readLocalValue(reader, getDraftValue(planId));
}

async function listOtherDrafts(
  reader: DatabaseReader,
  planId: string,
): Promise<z.infer<typeof draftIndexSchema>> {
  const entries = (await readLocalValue(reader, DRAFT_INDEX)) ?? [];
  return entries.filter((entry) => entry.planId !== planId);
}

export async function writeDraft(transaction: Transaction, draft: StoredDraft): Promise<void> {
  const { id: planId, name } = draft.plan;
  const otherEntries = await listOtherDrafts(transaction, planId);
  await writeLocalValue(transaction, getDraftValue(planId), draft);
  await writeLocalValue(transaction, DRAFT_INDEX, [{ planId, name }, ...otherEntries]);
}

export async function deleteDraft(transaction: Transaction, planId: string): Promise<void> {
  await clearLocalValue(transaction, getDraftValue(planId));
  await writeLocalValue(transaction, DRAFT_INDEX, await listOtherDrafts(transaction, planId));
}
