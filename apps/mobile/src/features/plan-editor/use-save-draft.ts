import { useRouter } from 'expo-router';
import { useRef } from 'react';

import { useDatabaseMutation } from '../../database/database-hooks';
import { useToday } from '../../services/calendar-context';
import { useServices } from '../../services/services-context';
import { useDialogs } from '../../ui/dialogs';
import { useDiscardPrompt } from '../../ui/use-discard-prompt';
import { useGoBack } from '../../ui/use-go-back';
import { useOfferTargetDays } from '../habits/use-offer-target-days';
import { usePlanEditor } from './editor-context';
import { saveDraft, type SaveDraftInput, type SaveDraftResult } from './save-draft';

/** Handles both ways out of the editor: returns its Save action, and asks before a discard. */
export function useSaveDraft(): { save: () => void; isSaving: boolean } {
  const router = useRouter();
  const goBack = useGoBack();
  const today = useToday();
  const { createId } = useServices();
  const { askChoice } = useDialogs();
  const offerTargetDays = useOfferTargetDays();
  const { plan, baseUpdatedAt, hasChanges, draftWriter } = usePlanEditor();
  const { mutate: storePlan, isPending: isSaving } = useDatabaseMutation(saveDraft);
  const isSubmitted = useRef(false);
  const { allowLeaving } = useDiscardPrompt(hasChanges, draftWriter.discardDraft);

  async function resolveConflict(): Promise<void> {
    isSubmitted.current = false;
    const choice = await askChoice({
      title: 'This plan changed while you were editing',
      message: 'A newer version was saved, perhaps on another phone.',
      options: [
        { value: 'keepBoth', label: 'Keep both versions', variant: 'primary' },
        { value: 'replace', label: 'Replace it with mine', variant: 'destructive' },
      ],
      cancelLabel: 'Keep editing',
    });
    if (choice) submit(choice);
  }

  function handleResult(result: SaveDraftResult): void {
    if (result.status === 'conflict') return void resolveConflict();
    allowLeaving();
    if (baseUpdatedAt !== null && result.planId === plan.id) return goBack();
    // The screens that led to a new plan, such as the generator, must not stay behind it.
    router.dismissTo('/plans');
    router.push(`/plans/${result.planId}`);
    if (result.activatedWeekdays) void offerTargetDays(result.activatedWeekdays);
  }

  function submit(onConflict: SaveDraftInput['onConflict']): void {
    if (isSubmitted.current) return;
    if (baseUpdatedAt !== null && !hasChanges) return goBack();
    isSubmitted.current = true;
    // The draft is written first, so that it survives a failed save and cannot follow a good one.
    draftWriter.flushWrite();
    storePlan(
      { plan: { ...plan, name: plan.name.trim() }, baseUpdatedAt, onConflict, today, createId },
      { onSuccess: handleResult, onError: () => (isSubmitted.current = false) },
    );
  }

  return { save: () => submit('ask'), isSaving };
}
