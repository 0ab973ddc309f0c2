import { useLocalSearchParams, useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';

import { useDatabaseMutation } from '../../database/database-hooks';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs';
import { IconButton } from '../../ui/icon-button';
import { QueryState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useShowToast } from '../../ui/toasts';
import { useGoBack } from '../../ui/use-go-back';
import { BlockingPlansSheet } from './blocking-plans-sheet';
import { BoardDetails } from './board-details';
import { BoardNotFound } from './board-not-found';
import { setDefaultBoard, useBoard, useDefaultBoard } from './board-queries';
import { type BlockingPlans, deleteCustomBoard, usePlansUsingBoard } from './board-repository';
import { clearBoardDraft } from './editor/board-draft';
import { deleteUnusedPhotos } from './photo-cleanup';

export function BoardDetailsScreen(): ReactNode {
  const { id: boardId } = useLocalSearchParams<{ id: string }>();
  const router = useRouter();
  const services = useServices();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const { askConfirmation } = useDialogs();
  const boardQuery = useBoard(boardId);
  const isDefault = useDefaultBoard().data?.id === boardId;
  const { data: plans = [] } = usePlansUsingBoard(boardId);
  const [blockingPlans, setBlockingPlans] = useState<BlockingPlans>([]);
  const { mutate: saveDefaultBoard } = useDatabaseMutation(setDefaultBoard);
  const deletion = useDatabaseMutation(async (transaction) => {
    await clearBoardDraft(transaction, boardId);
    return deleteCustomBoard(transaction, boardId);
  });

  function finishDeletion(result: BlockingPlans): void {
    if (result.length > 0) return setBlockingPlans(result);
    void deleteUnusedPhotos(services);
    showToast({ message: 'Board deleted' });
    goBack();
  }

  async function deleteBoard(): Promise<void> {
    if (plans.length > 0) return setBlockingPlans(plans);
    const isConfirmed = await askConfirmation({
      title: 'Delete this board?',
      message: 'Its photo and grips are deleted too. Your logged workouts stay.',
      confirmLabel: 'Delete board',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: finishDeletion });
  }

  const openEditor = (): void => router.navigate(`/boards/${boardId}/edit`);
  const actions = boardQuery.data?.isBuiltIn === false && (
    <>
      <IconButton icon={Trash2} label="Delete board" onPress={() => void deleteBoard()} />
      <IconButton icon={Pencil} label="Edit board" onPress={openEditor} />
    </>
  );
  const footer = isDefault ? (
    <Banner tone="success" message="New plans use this board." />
  ) : (
    <Button label="Use for new plans" onPress={() => saveDefaultBoard(boardId)} />
  );

  return (
    <Screen header={<ScreenHeader actions={actions} />} footer={boardQuery.data && footer}>
      <QueryState query={boardQuery}>
        {(board) =>
          board ? (
            <BoardDetails board={board} onEdit={openEditor} />
          ) : (
            deletion.isIdle && <BoardNotFound />
          )
        }
      </QueryState>
      <BlockingPlansSheet
        subject="board"
        plans={blockingPlans}
        onDismiss={() => setBlockingPlans([])}
      />
    </Screen>
  );
}
