import { type CustomBoard, customBoardSchema, gripSchema, idSchema } from '@hangboard/core';
import { z } from 'zod';

import type { Transaction } from '../../../database/database';
import { type LocalValue, readLocalValue, writeLocalValue } from '../../../database/local-values';

const boardDraftSchema = z.object({
  id: idSchema,
  name: z.string(),
  maker: z.string(),
  photo: customBoardSchema.pick({ photoFileName: true, aspectRatio: true }).nullable(),
  grips: z.array(gripSchema),
});
export type BoardDraft = z.infer<typeof boardDraftSchema>;
export type DraftPhoto = NonNullable<BoardDraft['photo']>;

/** The key of the draft of a board that was never saved. Other drafts have their board's id. */
export const NEW_BOARD_KEY = 'new';

/** Unsaved edits by key. They survive termination, which Android may cause to run the camera. */
export const BOARD_DRAFTS: LocalValue<Record<string, BoardDraft>> = {
  key: 'boardDrafts',
  schema: z.record(z.string(), boardDraftSchema),
};

export function createEmptyDraft(id: string): BoardDraft {
  return { id, name: '', maker: '', photo: null, grips: [] };
}

export function convertToDraft({
  id,
  name,
  maker,
  photoFileName,
  aspectRatio,
  grips,
}: CustomBoard): BoardDraft {
  return { id, name, maker: maker ?? '', photo: { photoFileName, aspectRatio }, grips };
}

export async function writeBoardDraft(
  transaction: Transaction,
  key: string,
  draft: BoardDraft,
): Promise<void> {
  const drafts = await readLocalValue(transaction, BOARD_DRAFTS);
  await writeLocalValue(transaction, BOARD_DRAFTS, { ...drafts, [key]: draft });
}

export async function clearBoardDraft(transaction: Transaction, key: string): Promise<void> {
  const drafts = (await readLocalValue(transaction, BOARD_DRAFTS)) ?? {};
  if (!(key in drafts)) return;
  const otherEntries = Object.entries(drafts).filter(([draftKey]) => draftKey !== key);
  await writeLocalValue(transaction, BOARD_DRAFTS, Object.fromEntries(otherEntries));
}
