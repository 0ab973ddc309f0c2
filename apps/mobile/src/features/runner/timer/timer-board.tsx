import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBoard } from '../../boards/board-queries';
import { BoardView } from '../../boards/board-view';
import { useRunnerController } from '../runner-context';

interface TimerBoardProps {
  gripIds: (string | null)[];
  highlightColor?: string;
  maxHeight: number;
}

/** The workout's board with `gripIds` lit. Nothing for a workout without a board. */
export function TimerBoard({ gripIds, highlightColor, maxHeight }: TimerBoardProps): ReactNode {
  const { data: board } = useBoard(useRunnerController().program.session.boardId);
  if (!board) return null;
  return (
    <View testID="timer-board">
      <BoardView
        board={board}
        selectedGripIds={gripIds}
        highlightColor={highlightColor}
        isDimmed
        maxHeight={maxHeight}
      />
    </View>
  );
}
