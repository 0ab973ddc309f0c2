import type { Grip } from '@hangboard/core';
import { useEffect, useState } from 'react';

import { useServices } from '../../../services/services-context';
import { type BoardDraft, clearBoardDraft, writeBoardDraft } from './board-draft';

const MAX_UNDO_COUNT = 200;

export interface DraftSource {
  draftKey: string;
  /** The board as it is saved, or an empty draft. */
  savedDraft: BoardDraft;
  /** Unsaved edits from an earlier visit. */
  restoredDraft: BoardDraft | undefined;
}

export interface DraftEditor {
  draft: BoardDraft;
  draftKey: string;
  isRestored: boolean;
  hasChanges: boolean;
  canUndo: boolean;
  updateDraft: (changes: Partial<Omit<BoardDraft, 'id' | 'grips'>>) => void;
  /** One call is one step of `undoGripChange`. */
  setGrips: (grips: Grip[]) => void;
  undoGripChange: () => void;
}

/** Holds the edited board, and stores each change as a draft. */
export function useBoardDraft(source: DraftSource): DraftEditor {
  const { database } = useServices();
  const [{ draftKey, savedDraft, restoredDraft }] = useState(source);
  const [{ draft, undoStack }, setState] = useState({
    draft: restoredDraft ?? savedDraft,
    undoStack: [] as Grip[][],
  });
  const hasChanges = JSON.stringify(draft) !== JSON.stringify(savedDraft);

  useEffect(() => {
    database
      .write((transaction) =>
        hasChanges
          ? writeBoardDraft(transaction, draftKey, draft)
          : clearBoardDraft(transaction, draftKey),
      )
      // The edits are still on screen, and Save reports a storage failure to the user.
      .catch((error: unknown) =>
        console.warn(`Storing the board draft "${draftKey}" failed`, error),
      );
  }, [database, draft, draftKey, hasChanges]);

  return {
    draft,
    draftKey,
    isRestored: restoredDraft !== undefined,
    hasChanges,
    canUndo: undoStack.length > 0,
    updateDraft: (changes) =>
      setState((state) => ({ ...state, draft: { ...state.draft, ...changes } })),
    setGrips: (grips) =>
      setState((state) => ({
        draft: { ...state.draft, grips },
        undoStack: [...state.undoStack, state.draft.grips].slice(-MAX_UNDO_COUNT),
      })),
    undoGripChange: () =>
      setState((state) => ({
        draft: { ...state.draft, grips: state.undoStack.at(-1) ?? state.draft.grips },
        undoStack: state.undoStack.slice(0, -1),
      })),
  };
}
