import type { GripPoint } from '@hangboard/core';
import { useState } from 'react';
import { type ComposedGesture, Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 6;
const TOGGLED_SCALE = 2.2;

export interface Size {
  width: number;
  height: number;
}

/** The content is scaled about its centre, which is then `x` and `y` from the viewport's centre. */
export interface ZoomTransform {
  scale: number;
  x: number;
  y: number;
}

const IDENTITY: ZoomTransform = { scale: 1, x: 0, y: 0 };

interface Zoom {
  transform: SharedValue<ZoomTransform>;
  gesture: ComposedGesture;
  panGesture: PanGesture;
  isZoomed: boolean;
  toggleZoom: () => void;
  /** Converts a point of the viewport to fractions of the content, which exceed 0-1 outside it. */
  convertToContentPoint: (viewportPoint: { x: number; y: number }) => GripPoint;
}

/** Pinch to zoom and drag to pan, for `content` that is centred in `viewport`. */
export function useZoom(viewport: Size, content: Size): Zoom {
  const transform = useSharedValue(IDENTITY);
  const [isZoomed, setIsZoomed] = useState(false);

  function clampTransform({ scale, x, y }: ZoomTransform): ZoomTransform {
    'worklet';
    const maxX = Math.max(0, (content.width * scale - viewport.width) / 2);
    const maxY = Math.max(0, (content.height * scale - viewport.height) / 2);
    return { scale, x: Math.min(maxX, Math.max(-maxX, x)), y: Math.min(maxY, Math.max(-maxY, y)) };
  }

  const pinch = Gesture.Pinch()

    .onChange(({ scaleChange, focalX, focalY }) => {
      const previous = transform.get();
      const scale = Math.min(MAX_SCALE, Math.max(1, previous.scale * scaleChange));
      // The content under the fingers stays under them.
      const ratio = scale / previous.scale;
      const x = previous.x * ratio + (focalX - viewport.width / 2) * (1 - ratio);
      const y = previous.y * ratio + (focalY - viewport.height / 2) * (1 - ratio);
      transform.set(clampTransform({ scale, x, y }));
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, transform.get().scale > 1));

  // At scale 1 a drag scrolls the screen.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }));
    });

  return {
    transform,
    gesture: Gesture.Simultaneous(pinch, pan),
    panGesture: pan,
    isZoomed,
    toggleZoom() {
      // Boards are symmetric, so the left half shows nearly every grip.
      const target = isZoomed
        ? IDENTITY
        : clampTransform({ scale: TOGGLED_SCALE, x: Infinity, y: 0 });
      transform.set(withTiming({ ...target }));
      setIsZoomed(!isZoomed);
    },
    convertToContentPoint(viewportPoint) {
      const { scale, x, y } = transform.get();
      return {
        x: 0.5 + (viewportPoint.x - viewport.width / 2 - x) / (content.width * scale),
        y: 0.5 + (viewportPoint.y - viewport.height / 2 - y) / (content.height * scale),
      };
    },
  };
}
