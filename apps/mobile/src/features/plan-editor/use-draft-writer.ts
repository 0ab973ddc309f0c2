import { useEffect, useEffectEvent, useRef } from 'react';

import { useDatabaseMutation } from '../../database/database-hooks';
import { useServices } from '../../services/services-context';
import { deleteDraft, type StoredDraft, writeDraft } from './draft-store';

const DRAFT_WRITE_DELAY_MS = 500;

export interface DraftWriter {
  /** Performs the pending write now. */
  flushDraftWrite: () => void;
  cancelDraftWrite: () => void;
}

/**
 * Stores `draft` after a pause in editing, and at once when the app leaves the foreground, where
 * it can be terminated without notice.
 */
export function useDraftWriter(draft: StoredDraft, hasChanges: boolean): DraftWriter {
  const { appState } = useServices();
  const { mutate: storeDraft } = useDatabaseMutation(writeDraft);
  const { mutate: removeDraft } = useDatabaseMutation(deleteDraft);
  const previousPlan = useRef(draft.plan);
  const pendingTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  function cancelDraftWrite(): void {
    clearTimeout(pendingTimeout.current);
    pendingTimeout.current = undefined;
  }

  function flushDraftWrite(): void {
    if (pendingTimeout.current === undefined) return;
    cancelDraftWrite();
    storeDraft(draft);
  }

  const flushLatestDraft = useEffectEvent(flushDraftWrite);

  useEffect(() => {
    if (previousPlan.current === draft.plan) return;
    previousPlan.current = draft.plan;
    // Undoing every edit leaves nothing to recover.
    if (!hasChanges) return removeDraft(draft.plan.id);
    pendingTimeout.current = setTimeout(() => flushLatestDraft(), DRAFT_WRITE_DELAY_MS);
    return cancelDraftWrite;
  }, [draft.plan, hasChanges, removeDraft]);

  useEffect(
    () =>
      appState.subscribe((isForeground) => {
        if (!isForeground) flushLatestDraft();
      }),
    [appState],
  );

  return { flushDraftWrite, cancelDraftWrite };
}
