import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useDatabaseMutation, useDatabaseQuery } from '../../../database/database-hooks';
import { readLocalValue } from '../../../database/local-values';
import { findRecord } from '../../../database/record-store';
import { useServices } from '../../../services/services-context';
import { QueryState } from '../../../ui/query-state';
import { Screen } from '../../../ui/screen';
import { ScreenHeader } from '../../../ui/screen-header';
import { useShowToast } from '../../../ui/toasts';
import { useDiscardPrompt } from '../../../ui/use-discard-prompt';
import { useGoBack } from '../../../ui/use-go-back';
import { BoardNotFound } from '../board-not-found';
import { deleteUnusedPhotos } from '../photo-cleanup';
import {
  BOARD_DRAFTS,
  clearBoardDraft,
  convertToDraft,
  createEmptyDraft,
  NEW_BOARD_KEY,
} from './board-draft';
import { CropStep } from './crop-step';
import { MarkingStep } from './marking-step';
import { PhotoSourceStep } from './photo-source-step';
import { type DraftSource, useBoardDraft } from './use-board-draft';
import { usePhotoImport } from './use-photo-import';

function BoardEditor({ source }: { source: DraftSource }): ReactNode {
  const services = useServices();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const editor = useBoardDraft(source);
  const photoImport = usePhotoImport((photo) => editor.updateDraft({ photo }));
  const { photoToCrop } = photoImport;
  const { photo } = editor.draft;
  const { mutateAsync: clearDraft } = useDatabaseMutation(clearBoardDraft);

  const { allowLeaving } = useDiscardPrompt(editor.hasChanges || photoToCrop !== null, () => {
    // The mutation reports its own failure to the user.
    clearDraft(editor.draftKey).then(
      () => deleteUnusedPhotos(services),
      () => undefined,
    );
  });

  function leaveAfterSave(): void {
    void deleteUnusedPhotos(services);
    services.haptics.trigger('success');
    showToast({ message: 'Board saved' });
    allowLeaving();
    goBack();
  }

  function renderStep(): ReactNode {
    if (photoToCrop)
      return <CropStep key={photoToCrop.uri} photo={photoToCrop} photoImport={photoImport} />;
    if (!photo) return <PhotoSourceStep photoImport={photoImport} />;
    return (
      <MarkingStep
        editor={editor}
        photo={photo}
        photoImport={photoImport}
        onSaved={leaveAfterSave}
      />
    );
  }

  return (
    <>
      {/* The swipe back of iOS would take the drags of markers, and of crop handles at the edge. */}
      <Stack.Screen options={{ gestureEnabled: !photoToCrop, fullScreenGestureEnabled: false }} />
      {renderStep()}
    </>
  );
}

/** Edits the custom board that the route names, or a new one when it names none. */
export function BoardEditorScreen(): ReactNode {
  const { id: boardId } = useLocalSearchParams<{ id?: string }>();
  const { createId } = useServices();
  const [visitId] = useState(createId);
  const draftKey = boardId ?? NEW_BOARD_KEY;

  // Each visit reads once, so that a change by sync does not replace what is being edited.
  const sourceQuery = useDatabaseQuery({
    queryKey: ['boardDraftSource', visitId],
    topics: [],
    async read(reader): Promise<DraftSource | null> {
      const board = boardId === undefined ? undefined : await findRecord(reader, 'boards', boardId);
      if (board === null) return null;
      const drafts = await readLocalValue(reader, BOARD_DRAFTS);
      const savedDraft = board ? convertToDraft(board) : createEmptyDraft(createId());
      return { draftKey, savedDraft, restoredDraft: drafts?.[draftKey] };
    },
  });

  if (sourceQuery.data) return <BoardEditor source={sourceQuery.data} />;
  return (
    <Screen header={<ScreenHeader />}>
      <QueryState query={sourceQuery}>{() => <BoardNotFound />}</QueryState>
    </Screen>
  );
}
