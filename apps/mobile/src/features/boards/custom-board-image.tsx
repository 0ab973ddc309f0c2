import type { CustomBoard } from '@hangboard/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GripHighlight } from './board-image';
import { BoardPhoto } from './board-photo';
import { getMarkerPosition, GripMarker } from './grip-marker';

const MARKER_SIZE_RANGE = { min: 12, max: 24 };
const MARKERS_PER_IMAGE_WIDTH = 15;

interface CustomBoardImageProps {
  board: CustomBoard;
  highlight?: GripHighlight;
}

/** The photo with drawn grip numbers. Fills its parent, which has the photo's aspect ratio. */
export function CustomBoardImage({ board, highlight }: CustomBoardImageProps): ReactNode {
  const [width, setWidth] = useState(Infinity);
  const size = Math.min(
    MARKER_SIZE_RANGE.max,
    Math.max(MARKER_SIZE_RANGE.min, width / MARKERS_PER_IMAGE_WIDTH),
  );
  const dimmedStyle = highlight?.isDimmed && styles.dimmed;
  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={StyleSheet.absoluteFill}
    >
      <View style={[StyleSheet.absoluteFill, dimmedStyle]}>
        <BoardPhoto fileName={board.photoFileName} />
      </View>
      {board.grips.map((grip) => {
        const isSelected = highlight?.gripIds.includes(grip.id);
        return (
          <View
            key={grip.id}
            testID="grip-marker"
            style={[getMarkerPosition(grip, size), isSelected ? styles.selected : dimmedStyle]}
          >
            <GripMarker
              number={grip.number}
              size={size}
              highlightColor={isSelected ? highlight?.color : undefined}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.4 },
  selected: { zIndex: 1, transform: [{ scale: 1.15 }] },
});
