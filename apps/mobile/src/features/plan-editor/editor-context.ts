import type { PlanDraft } from '@hangboard/core';
import { createContext, use } from 'react';

import type { DraftWriter } from './use-draft-writer';

export interface PlanEditorActions {
  planId: string;
  draftWriter: DraftWriter;
  /** Consecutive edits with one `mergeKey` are one undo step. */
  editPlan: (edit: (plan: PlanDraft) => PlanDraft, mergeKey?: string) => void;
  undo: () => void;
}

export interface PlanEditorState {
  plan: PlanDraft;
  /** The stored version that the edits started from; null for a new plan. */
  baseUpdatedAt: string | null;
  hasChanges: boolean;
  canUndo: boolean;
}

export const PlanEditorActionsContext = createContext<PlanEditorActions | null>(null);
export const PlanEditorStateContext = createContext<PlanEditorState | null>(null);

/** The actions never change, so an edit does not render a component that uses only this hook. */
export function usePlanEditorActions(): PlanEditorActions {
  const actions = use(PlanEditorActionsContext);
  if (!actions) throw new Error('usePlanEditorActions requires a PlanEditorLayout');
  return actions;
}

export function usePlanEditor(): PlanEditorActions & PlanEditorState {
  const actions = usePlanEditorActions();
  const state = use(PlanEditorStateContext);
  if (!state) throw new Error('usePlanEditor requires a PlanEditorLayout');
  return { ...actions, ...state };
}
