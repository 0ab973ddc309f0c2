import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PHASE_COLORS } from '../../ui/tokens';
import { BoardImage, type GripHighlight } from './board-image';
import type { Board } from './board-queries';
import { GripPicker } from './grip-picker';

const DEFAULT_MAX_HEIGHT = 180;

interface BoardViewProps {
  board: Board;
  /** Null and undefined entries are ignored, so an exercise's two grip ids can be passed as they are. */
  selectedGripIds?: GripHighlight['gripIds'];
  highlightColor?: string;
  /** Fades everything but the selected grips. */
  isDimmed?: boolean;
  /** Makes the board zoomable, and adds a list of its grips. */
  onGripPress?: (gripId: string) => void;
  maxHeight?: number;
}

function UnmemoizedBoardView({
  board,
  selectedGripIds = [],
  highlightColor = PHASE_COLORS.hang.background,
  isDimmed = false,
  onGripPress,
  maxHeight = DEFAULT_MAX_HEIGHT,
}: BoardViewProps): ReactNode {
  const highlight = { gripIds: selectedGripIds, color: highlightColor, isDimmed };
  if (onGripPress) {
    return (
      <GripPicker
        key={board.id}
        board={board}
        highlight={highlight}
        maxHeight={maxHeight}
        onGripPress={onGripPress}
      />
    );
  }
  return (
    <View style={[styles.frame, { maxWidth: maxHeight * board.aspectRatio }]}>
      <View style={{ aspectRatio: board.aspectRatio }}>
        <BoardImage board={board} highlight={highlight} />
      </View>
    </View>
  );
}

/** Compares `selectedGripIds` by value, so that a caller can build the array on each render. */
function arePropsEqual(previous: BoardViewProps, next: BoardViewProps): boolean {
  return (
    previous.board === next.board &&
    previous.selectedGripIds?.join() === next.selectedGripIds?.join() &&
    previous.highlightColor === next.highlightColor &&
    previous.isDimmed === next.isDimmed &&
    previous.onGripPress === next.onGripPress &&
    previous.maxHeight === next.maxHeight
  );
}

/** A board at the full width of its parent, or centred when `maxHeight` limits it. */
export const BoardView = memo(UnmemoizedBoardView, arePropsEqual);

const styles = StyleSheet.create({ frame: { width: '100%', alignSelf: 'center' } });
