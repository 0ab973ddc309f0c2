import { z } from 'zod';

import { type CustomBoard, customBoardSchema } from '../boards';
import type { IdGenerator, RecordInput } from '../common';
import { checkPlanRules, copyPlan, type PlanDraft, planFieldsSchema } from '../plans';

const SHARE_FORMAT_VERSION = 1;

/** What a share makes public. Parsing drops every field that is not listed here. */
export const shareSnapshotSchema = z.object({
  formatVersion: z.literal(SHARE_FORMAT_VERSION),
  plan: planFieldsSchema
    .omit({ id: true, source: true, archivedSessions: true, createdAt: true })
    .superRefine(checkPlanRules),
  /** Null when `plan.boardId` is a built-in board. */
  customBoard: customBoardSchema
    .omit({ id: true, updatedAt: true, deleted: true, createdAt: true })
    .nullable(),
});
export type ShareSnapshot = z.infer<typeof shareSnapshotSchema>;

export function createShareSnapshot(
  plan: PlanDraft,
  customBoard: ShareSnapshot['customBoard'],
): ShareSnapshot {
  return shareSnapshotSchema.parse({ formatVersion: SHARE_FORMAT_VERSION, plan, customBoard });
}

export type ShareSnapshotResult =
  { status: 'valid'; snapshot: ShareSnapshot } | { status: 'needsAppUpdate' | 'invalid' };

const newerFormatSchema = z.object({ formatVersion: z.number().gt(SHARE_FORMAT_VERSION) });

export function parseShareSnapshot(value: unknown): ShareSnapshotResult {
  const result = shareSnapshotSchema.safeParse(value);
  if (result.success) return { status: 'valid', snapshot: result.data };
  return { status: newerFormatSchema.safeParse(value).success ? 'needsAppUpdate' : 'invalid' };
}

interface ImportedShare {
  plan: PlanDraft;
  /** Its `photoFileName` is new: the caller stores the share's photo under that name. */
  customBoard: RecordInput<CustomBoard> | null;
}

/** Returns an independent copy of `snapshot`, in which every id is new. */
export function copyShareSnapshot(
  snapshot: ShareSnapshot,
  createId: IdGenerator,
  createdAt: string,
): ImportedShare {
  const plan = copyPlan(
    { ...snapshot.plan, id: '', source: 'imported', archivedSessions: [], createdAt },
    createId,
  );
  if (!snapshot.customBoard) return { plan, customBoard: null };

  const newGripIds = new Map<string | null, string>();
  const grips = snapshot.customBoard.grips.map((grip) => {
    const id = createId();
    newGripIds.set(grip.id, id);
    return { ...grip, id };
  });
  const sessions = plan.sessions.map((session) => ({
    ...session,
    exercises: session.exercises.map((exercise) => ({
      ...exercise,
      leftGripId: newGripIds.get(exercise.leftGripId) ?? null,
      rightGripId: newGripIds.get(exercise.rightGripId) ?? null,
    })),
  }));
  const boardId = createId();
  const photoFileName = `${createId()}.jpg`;
  return {
    plan: { ...plan, boardId, sessions },
    customBoard: { ...snapshot.customBoard, id: boardId, photoFileName, grips, createdAt },
  };
}
