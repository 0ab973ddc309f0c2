import type { PlanDraft } from '@hangboard/core';
import { useRouter } from 'expo-router';
import { useRef } from 'react';

import { useDatabaseMutation } from '../../database/database-hooks';
import { writeDraft } from './draft-store';

/** Returns a function that opens a new plan in the editor. It becomes a plan only on Save. */
export function useOpenPlanDraft(): (plan: PlanDraft) => void {
  const router = useRouter();
  const { mutate: storeDraft } = useDatabaseMutation(writeDraft);
  const isOpening = useRef(false);

  return function openPlanDraft(plan) {
    if (isOpening.current) return;
    isOpening.current = true;
    storeDraft(
      { plan, baseUpdatedAt: null },
      {
        onSuccess: () => router.push(`/plan-editor/${plan.id}`),
        onSettled: () => (isOpening.current = false),
      },
    );
  };
}
