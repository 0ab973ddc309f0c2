import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';

import { useDatabaseMutation, useLocalValue } from '../../database/database-hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs';
import { deleteDraft, DRAFT_INDEX } from './draft-store';
import { useOpenPlanEditor } from './use-open-plan-editor';

/** Offers each unsaved draft, or only that of the plan `planId`. */
export function DraftBanners({ planId }: { planId?: string }): ReactNode {
  const { data: drafts } = useLocalValue(DRAFT_INDEX);
  const { mutate: discardDraft } = useDatabaseMutation(deleteDraft);
  const { askConfirmation } = useDialogs();
  const openPlanEditor = useOpenPlanEditor();

  async function confirmDiscard(draftPlanId: string): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Discard this draft?',
      message: "Its changes haven't been saved.",
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) discardDraft(draftPlanId);
  }

  return drafts
    ?.filter((draft) => planId === undefined || draft.planId === planId)
    .map((draft) => (
      <Banner
        key={draft.planId}
        tone="warning"
        icon={PencilLine}
        title="Unsaved draft"
        message={draft.name.trim() || 'Plan without a name'}
      >
        <Button
          variant="link"
          size="small"
          label="Continue editing"
          onPress={() => openPlanEditor({ planId: draft.planId })}
        />
        <Button
          variant="link"
          size="small"
          label="Discard draft"
          onPress={() => void confirmDiscard(draft.planId)}
        />
      </Banner>
    ));
}
