import type { PlanDraft } from '@hangboard/core';
import { useEffect, useState } from 'react';

import { useDatabaseMutation } from '../../database/database-hooks';
import { useServices } from '../../services/services-context';
import { deleteDraft, writeDraft } from './draft-store';

const DRAFT_WRITE_DELAY_MS = 500;

export interface DraftWriter {
  /** Stores `plan` after a pause in editing, in place of any pending write. */
  scheduleWrite: (plan: PlanDraft) => void;
  /** Performs the pending write now. */
  flushWrite: () => void;
  cancelWrite: () => void;
  /** Cancels the pending write and deletes the stored draft. */
  discardDraft: () => void;
}

function createDraftWriter(
  storePlan: (plan: PlanDraft) => void,
  removeDraft: () => void,
): DraftWriter {
  let pendingWrite: { plan: PlanDraft; timeout: ReturnType<typeof setTimeout> } | undefined;

  function cancelWrite(): void {
    clearTimeout(pendingWrite?.timeout);
    pendingWrite = undefined;
  }

  function flushWrite(): void {
    if (pendingWrite) storePlan(pendingWrite.plan);
    cancelWrite();
  }

  return {
    cancelWrite,
    flushWrite,
    scheduleWrite(plan) {
      cancelWrite();
      pendingWrite = { plan, timeout: setTimeout(flushWrite, DRAFT_WRITE_DELAY_MS) };
    },
    discardDraft() {
      cancelWrite();
      removeDraft();
    },
  };
}

/**
 * Returns the writer of one draft; its arguments must not change. A pending write is performed at
 * once when the app leaves the foreground, where it can be terminated without notice.
 */
export function useDraftWriter(planId: string, baseUpdatedAt: string | null): DraftWriter {
  const { appState } = useServices();
  const { mutate: storeDraft } = useDatabaseMutation(writeDraft);
  const { mutate: removeDraft } = useDatabaseMutation(deleteDraft);
  const [writer] = useState(() =>
    createDraftWriter(
      (plan) => storeDraft({ plan, baseUpdatedAt }),
      () => removeDraft(planId),
    ),
  );

  useEffect(
    () =>
      appState.subscribe((isForeground) => {
        if (!isForeground) writer.flushWrite();
      }),
    [appState, writer],
  );
  useEffect(() => writer.cancelWrite, [writer]);

  return writer;
}
