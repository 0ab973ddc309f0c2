import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { usePlanEditorActions } from './editor-context';

/** A board can be deleted while only a draft uses it. */
export function MissingBoardBanner(): ReactNode {
  const router = useRouter();
  const { planId } = usePlanEditorActions();
  return (
    <Banner tone="error" message="This plan's board is no longer on this phone.">
      <Button
        variant="link"
        size="small"
        label="Choose a board"
        onPress={() => router.navigate(`/plan-editor/${planId}/board`)}
      />
    </Banner>
  );
}
