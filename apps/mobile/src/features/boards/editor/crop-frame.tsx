import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import type { CropArea, Photo } from '../../../services/photo-picker/photo-picker-service';
import { COLORS_BY_SCHEME, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { type Corner, CornerBracket, CORNERS } from './corner-bracket';
import { applyCropDrag, type CropDrag } from './crop-area';

// The frame lies on a photo, so its colours do not follow the theme.
const { accent: BRACKET_COLOR, scrim: SCRIM_COLOR, text: BORDER_COLOR } = COLORS_BY_SCHEME.dark;
/** The handles extend this far beyond the photo. Android ignores touches outside a parent. */
const HANDLE_MARGIN = TOUCH_TARGET_SIZE / 2;
const ACCESSIBILITY_STEP = 0.05;

interface CropFrameProps {
  photo: Photo;
  area: CropArea;
  onChange: (area: CropArea) => void;
}

/** Fits `photo` into the available space, under a frame that is moved and resized by dragging. */
export function CropFrame({ photo, area, onChange }: CropFrameProps): ReactNode {
  const [space, setSpace] = useState({ width: 0, height: 0 });
  const [drag, setDrag] = useState<CropDrag | null>(null);
  const scale = Math.max(
    0,
    Math.min(
      (space.width - 2 * HANDLE_MARGIN) / photo.widthPx,
      (space.height - 2 * HANDLE_MARGIN) / photo.heightPx,
    ),
  );
  const [width, height] = [photo.widthPx * scale, photo.heightPx * scale];
  const visibleArea = drag ? applyCropDrag(area, drag) : area;
  const insets = {
    left: visibleArea.left * width,
    top: visibleArea.top * height,
    right: (1 - visibleArea.right) * width,
    bottom: (1 - visibleArea.bottom) * height,
  };

  function createDragGesture(corner: Corner | null): PanGesture {
    const convertToDrag = (event: { translationX: number; translationY: number }): CropDrag => ({
      corner,
      x: event.translationX / width,
      y: event.translationY / height,
    });
    return Gesture.Pan()
      .withTestId(corner ? `crop-${corner.vertical}-${corner.horizontal}` : 'crop-area')
      .minDistance(0)
      .runOnJS(true)
      .onUpdate((event) => setDrag(convertToDrag(event)))
      .onEnd((event) => onChange(applyCropDrag(area, convertToDrag(event))))
      .onFinalize(() => setDrag(null));
  }

  /** A positive `step` moves `corner` toward the centre. */
  function moveCorner(corner: Corner, step: number): void {
    const x = corner.horizontal === 'left' ? step : -step;
    onChange(applyCropDrag(area, { corner, x, y: corner.vertical === 'top' ? step : -step }));
  }

  const scrimWidths = {
    borderLeftWidth: insets.left,
    borderTopWidth: insets.top,
    borderRightWidth: insets.right,
    borderBottomWidth: insets.bottom,
  };
  return (
    <View
      testID="crop-space"
      onLayout={(event) => setSpace(event.nativeEvent.layout)}
      style={styles.space}
    >
      <View style={styles.handleBounds}>
        <View style={{ width, height }}>
          <Image
            source={{ uri: photo.uri }}
            accessibilityLabel=""
            contentFit="fill"
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.scrim, scrimWidths]} />
          <GestureDetector gesture={createDragGesture(null)}>
            <View style={[styles.frame, insets]} />
          </GestureDetector>
        </View>
        {CORNERS.map((corner) => {
          const { horizontal, vertical } = corner;
          const percent = Math.round((insets[horizontal] / width) * 100) || 0;
          return (
            <GestureDetector key={horizontal + vertical} gesture={createDragGesture(corner)}>
              <View
                accessible
                role="slider"
                aria-label={`Crop, ${vertical} ${horizontal} corner`}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={percent}
                accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
                onAccessibilityAction={({ nativeEvent }) =>
                  moveCorner(
                    corner,
                    nativeEvent.actionName === 'increment'
                      ? ACCESSIBILITY_STEP
                      : -ACCESSIBILITY_STEP,
                  )
                }
                style={[
                  styles.handle,
                  { [horizontal]: insets[horizontal], [vertical]: insets[vertical] },
                ]}
              >
                <CornerBracket corner={corner} color={BRACKET_COLOR} inset={HANDLE_MARGIN - 3} />
              </View>
            </GestureDetector>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  handleBounds: { padding: HANDLE_MARGIN },
  scrim: { position: 'absolute', inset: 0, borderColor: SCRIM_COLOR },
  frame: { position: 'absolute', borderWidth: 1, borderColor: BORDER_COLOR },
  handle: { position: 'absolute', width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
});
