import type { PlanDraft } from '@hangboard/core';
import { createContext, use } from 'react';

import type { DraftWriter } from './use-draft-writer';

export interface PlanEditor extends DraftWriter {
  plan: PlanDraft;
  /** The stored version that the edits started from; null for a new plan. */
  baseUpdatedAt: string | null;
  hasChanges: boolean;
  canUndo: boolean;
  /** Consecutive edits with one `mergeKey` are one undo step. */
  editPlan: (edit: (plan: PlanDraft) => PlanDraft, mergeKey?: string) => void;
  undo: () => void;
}

export const PlanEditorContext = createContext<PlanEditor | null>(null);

export function usePlanEditor(): PlanEditor {
  const editor = use(PlanEditorContext);
  if (!editor) throw new Error('usePlanEditor requires a PlanEditorLayout');
  return editor;
}
