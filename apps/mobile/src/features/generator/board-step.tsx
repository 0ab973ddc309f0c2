import { formatBoardName, hasTwoHandedGrip } from '@hangboard/core';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '../../ui/banner';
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
  const router = useRouter();
  return (
    <>
      <StepHeading title="Is this your board?" hint="Every hang gets a grip that suits it." />
      <Card isHighlighted>
        <BoardView board={board} maxHeight={BOARD_MAX_HEIGHT} />
        <Text variant="headline">{formatBoardName(board)}</Text>
      </Card>
      {!hasTwoHandedGrip(board.grips) && (
        <Banner
          title="One hand at a time"
          message="This board has no grip or pair for both hands, so your plan will use no-hangs: you stand and lift by the grip."
        >
          {!board.isBuiltIn && (
            <Button
              variant="link"
              size="small"
              label="Mark grips for both hands"
              onPress={() => router.navigate(`/boards/${board.id}/edit`)}
            />
          )}
        </Banner>
      )}
      <Button variant="secondary" label="Choose another board" onPress={onChooseAnother} />
    </>
  );
}
