import { formatGrip, type GripPoint } from '@hangboard/core';
import Check from 'lucide-react-native/icons/check';
import List from 'lucide-react-native/icons/list';
import { type ReactNode, useState } from 'react';
import { Pressable, type ViewStyle } from 'react-native';

import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/row-group';
import { Sheet } from '../../ui/sheet';
import { useColors } from '../../ui/theme';
import { BoardImage, type GripHighlight } from './board-image';
import type { Board } from './board-queries';
import { formatGripHands, formatGripLabel } from './grip-labels';
import { GripRow } from './grip-row';
import type { Size } from './use-zoom';
import { ZoomableView } from './zoomable-view';

type BoardGrip = Board['grips'][number];

const DEFAULT_MIN_HEIGHT = 120;
/** A marker's size, as a fraction of the image's width. */
const MARKER_OUTLINE = { width: 0.07, height: 0.07, rotationDeg: 0 };
/** A tap selects the nearest grip within this fraction of the image's width. */
const MAX_TAP_DISTANCE = 0.06;

function getOutline(grip: BoardGrip): typeof MARKER_OUTLINE {
  return 'outline' in grip ? grip.outline : MARKER_OUTLINE;
}

function findNearestGrip(board: Board, point: GripPoint): BoardGrip | undefined {
  const calculateDistance = (grip: BoardGrip): number => {
    const { width, height, rotationDeg } = getOutline(grip);
    const angle = (rotationDeg * Math.PI) / 180;
    const [x, y] = [point.x - grip.x, (point.y - grip.y) / board.aspectRatio];
    return Math.hypot(
      Math.max(0, Math.abs(x * Math.cos(angle) + y * Math.sin(angle)) - width / 2),
      Math.max(0, Math.abs(y * Math.cos(angle) - x * Math.sin(angle)) - height / 2),
    );
  };
  const [nearestGrip] = [...board.grips].sort(
    (a, b) => calculateDistance(a) - calculateDistance(b),
  );
  return nearestGrip && calculateDistance(nearestGrip) <= MAX_TAP_DISTANCE
    ? nearestGrip
    : undefined;
}

function getTargetStyle(grip: BoardGrip, imageSize: Size): ViewStyle {
  const outline = getOutline(grip);
  const [width, height] = [outline.width * imageSize.width, outline.height * imageSize.width];
  return {
    position: 'absolute',
    left: grip.x * imageSize.width - width / 2,
    top: grip.y * imageSize.height - height / 2,
    width,
    height,
    transform: [{ rotate: `${outline.rotationDeg}deg` }],
  };
}

interface GripPickerProps {
  board: Board;
  highlight: GripHighlight;
  /** Room for a flat board to grow into when it is zoomed. */
  minHeight?: number;
  maxHeight: number;
  /** Replaces the button that opens the list of grips. */
  toolbar?: ReactNode;
  onGripPress: (gripId: string) => void;
}

/** A zoomable board whose grips can be tapped, or chosen from a list. */
export function GripPicker({
  board,
  highlight,
  minHeight = DEFAULT_MIN_HEIGHT,
  maxHeight,
  toolbar,
  onGripPress,
}: GripPickerProps): ReactNode {
  const colors = useColors();
  const [isListOpen, setIsListOpen] = useState(false);

  function selectNearestGrip(point: GripPoint): void {
    const grip = findNearestGrip(board, point);
    if (grip) onGripPress(grip.id);
  }

  function selectListedGrip(gripId: string): void {
    setIsListOpen(false);
    onGripPress(gripId);
  }

  return (
    <>
      <ZoomableView
        aspectRatio={board.aspectRatio}
        minHeight={minHeight}
        maxHeight={maxHeight}
        onTap={selectNearestGrip}
        toolbar={
          toolbar ?? (
            <Button
              variant="link"
              size="small"
              icon={List}
              label="Choose from a list"
              onPress={() => setIsListOpen(true)}
            />
          )
        }
      >
        {({ size }) => (
          <>
            <BoardImage board={board} highlight={highlight} />
            {board.grips.map((grip) => (
              <Pressable
                key={grip.id}
                role="button"
                aria-label={formatGripLabel(grip)}
                onPress={() => onGripPress(grip.id)}
                style={getTargetStyle(grip, size)}
              />
            ))}
          </>
        )}
      </ZoomableView>
      {isListOpen && (
        <Sheet title="Choose a grip" onDismiss={() => setIsListOpen(false)}>
          <RowGroup>
            {[...board.grips]
              .sort((a, b) => a.number - b.number)
              .map((grip) => (
                <GripRow
                  key={grip.id}
                  grip={grip}
                  title={formatGrip(grip)}
                  subtitle={formatGripHands(grip, [grip])}
                  hasMarker={!board.isBuiltIn}
                  trailing={
                    highlight.gripIds.includes(grip.id) && <Check size={20} color={colors.accent} />
                  }
                  onPress={() => selectListedGrip(grip.id)}
                />
              ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
