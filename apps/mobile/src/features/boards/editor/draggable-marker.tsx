import type { Grip, GripPoint } from '@hangboard/core';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { formatGripLabel } from '../grip-labels';
import { GripMarker } from '../grip-marker';
import type { ZoomedContent } from '../zoomable-view';

const MARKER_SIZE = 26;
/** Larger targets would cover the neighbouring grips. Zoom and the grip list give more room. */
const TARGET_SIZE = 34;
const DRAGGED_SCALE = 1.3;
/** Less than the distance at which the screen starts to scroll. */
const DRAG_MIN_DISTANCE = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }, { name: 'delete', label: 'Delete grip' }];

interface DraggableMarkerProps {
  grip: Grip;
  content: ZoomedContent;
  onPress: () => void;
  onMove: (point: GripPoint) => void;
  onDelete: () => void;
}

/** A marker that keeps its size on screen at every zoom. */
export function DraggableMarker({
  grip,
  content,
  onPress,
  onMove,
  onDelete,
}: DraggableMarkerProps): ReactNode {
  const { size, transform, panGesture } = content;
  const { x, y } = grip;
  const point = useSharedValue({ x, y });
  const touchStart = useSharedValue({ x: 0, y: 0 });
  const isDragged = useSharedValue(false);
  useEffect(() => point.set({ x, y }), [point, x, y]);

  // Window coordinates mean the same on both platforms inside a scaled view.
  function calculatePoint({
    absoluteX,
    absoluteY,
  }: {
    absoluteX: number;
    absoluteY: number;
  }): GripPoint {
    'worklet';
    const { scale } = transform.get();
    return {
      x: Math.min(1, Math.max(0, x + (absoluteX - touchStart.get().x) / (size.width * scale))),
      y: Math.min(1, Math.max(0, y + (absoluteY - touchStart.get().y) / (size.height * scale))),
    };
  }

  const drag = Gesture.Pan()
    .withTestId(`marker-drag-${grip.number}-${grip.side}`)
    .minDistance(DRAG_MIN_DISTANCE)
    .maxPointers(1)
    .blocksExternalGesture(panGesture)
    .onBegin((event) => touchStart.set({ x: event.absoluteX, y: event.absoluteY }))
    .onStart(() => isDragged.set(true))
    .onUpdate((event) => point.set(calculatePoint(event)))
    .onEnd((event, isSuccess) => {
      isDragged.set(false);
      if (isSuccess) scheduleOnRN(onMove, calculatePoint(event));
      else point.set({ x, y });
    });
  const longPress = Gesture.LongPress()
    .withTestId(`marker-long-press-${grip.number}-${grip.side}`)
    .runOnJS(true)
    .onStart(() => onDelete());
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd((_, isSuccess) => isSuccess && onPress());

  const animatedStyle = useAnimatedStyle(() => ({
    left: `${point.get().x * 100}%`,
    top: `${point.get().y * 100}%`,
    transform: [{ scale: (isDragged.get() ? DRAGGED_SCALE : 1) / transform.get().scale }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(drag, longPress, tap)}>
      <Animated.View
        accessible
        role="button"
        aria-label={formatGripLabel(grip)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' ? onDelete() : onPress()
        }
        style={[styles.target, animatedStyle]}
      >
        <GripMarker number={grip.number} size={MARKER_SIZE} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    marginLeft: -TARGET_SIZE / 2,
    marginTop: -TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    width: TARGET_SIZE,
    height: TARGET_SIZE,
  },
});
