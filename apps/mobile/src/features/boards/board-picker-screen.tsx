import { useRouter } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';

import { useDatabaseMutation } from '../../database/database-hooks';
import { useServices } from '../../services/services-context';
import { IconButton } from '../../ui/icon-button';
import { QueryState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { BoardList } from './board-list';
import { setDefaultBoard, useDefaultBoard } from './board-queries';

export function BoardPickerScreen({ footer }: { footer?: ReactNode }): ReactNode {
  const router = useRouter();
  const { haptics } = useServices();
  const defaultBoardQuery = useDefaultBoard();
  const { mutate: saveDefaultBoard } = useDatabaseMutation(setDefaultBoard);

  function selectBoard(boardId: string): void {
    haptics.trigger('selection');
    saveDefaultBoard(boardId);
  }

  const addButton = (
    <IconButton icon={Camera} label="Add my board" onPress={() => router.navigate('/boards/new')} />
  );
  return (
    <Screen
      isScrollable={false}
      footer={footer}
      header={<ScreenHeader title="Choose your board" actions={addButton} />}
    >
      <QueryState query={defaultBoardQuery}>
        {(board) => <BoardList selectedBoardId={board.id} onSelect={selectBoard} />}
      </QueryState>
    </Screen>
  );
}
