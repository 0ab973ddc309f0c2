import { formatBoardName } from '@hangboard/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Board } from './board-queries';
import { BuiltInBoardImage } from './built-in-board-image';
import { CustomBoardImage } from './custom-board-image';
import { formatGripLabel } from './grip-labels';

export interface GripHighlight {
  gripIds: readonly (string | null | undefined)[];
  color: string;
  /** Fades everything but the highlighted grips. */
  isDimmed: boolean;
}

interface BoardImageProps {
  board: Board;
  highlight: GripHighlight;
}

/** Fills its parent, which has the board's aspect ratio. */
export function BoardImage({ board, highlight }: BoardImageProps): ReactNode {
  const selectedGrips = board.grips.filter((grip) => highlight.gripIds.includes(grip.id));
  const label = [formatBoardName(board), ...selectedGrips.map(formatGripLabel)].join('. ');
  return (
    <View accessible role="img" aria-label={label} style={styles.image}>
      {board.isBuiltIn ? (
        <BuiltInBoardImage board={board} highlight={highlight} />
      ) : (
        <CustomBoardImage board={board} highlight={highlight} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
