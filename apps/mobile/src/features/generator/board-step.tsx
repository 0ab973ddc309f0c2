import { formatBoardName } from '@hangboard/core';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import type { Board } from '../boards/board-queries';
import { BoardView } from '../boards/board-view';
import { StepHeading } from './step-heading';

const BOARD_MAX_HEIGHT = 220;

interface BoardStepProps {
  board: Board;
  onChooseAnother: () => void;
}

export function BoardStep({ board, onChooseAnother }: BoardStepProps): ReactNode {
  return (
    <>
      <StepHeading title="Is this your board?" hint="Every hang gets a grip that suits it." />
      <Card isHighlighted>
        <BoardView board={board} maxHeight={BOARD_MAX_HEIGHT} />
        <Text variant="headline">{formatBoardName(board)}</Text>
      </Card>
      <Button variant="secondary" label="Choose another board" onPress={onChooseAnother} />
    </>
  );
}
