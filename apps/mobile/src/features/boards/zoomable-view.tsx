import type { GripPoint } from '@hangboard/core';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { type Size, useZoom, type ZoomTransform } from './use-zoom';

export interface ZoomedContent {
  /** At scale 1. */
  size: Size;
  transform: SharedValue<ZoomTransform>;
  /** A child that can be dragged must block this gesture. */
  panGesture: PanGesture;
}

interface ZoomableViewProps {
  aspectRatio: number;
  minHeight: number;
  maxHeight: number;
  /** Called for a tap that no child takes. `point` exceeds 0-1 beside the content. */
  onTap: (point: GripPoint) => void;
  /** Shown below the content, before the zoom button. */
  toolbar: ReactNode;
  children: (content: ZoomedContent) => ReactNode;
}

export function ZoomableView({
  aspectRatio,
  minHeight,
  maxHeight,
  onTap,
  toolbar,
  children,
}: ZoomableViewProps): ReactNode {
  const styles = useStyles();
  // The width within a card is assumed until the first layout.
  const cardContentWidth = useWindowDimensions().width - 2 * (SCREEN_MARGIN + SPACING.lg);
  const [width, setWidth] = useState(cardContentWidth);
  const contentHeight = Math.min(maxHeight, width / aspectRatio);
  const size = { width: contentHeight * aspectRatio, height: contentHeight };
  const height = Math.max(contentHeight, Math.min(minHeight, maxHeight));
  const { transform, gesture, panGesture, isZoomed, toggleZoom, convertToContentPoint } = useZoom(
    { width, height },
    size,
  );

  const contentStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const tap = Gesture.Tap()
    .withTestId('board-tap')
    .maxDistance(10)
    .runOnJS(true)
    .onEnd((event, isSuccess) => isSuccess && onTap(convertToContentPoint(event)));

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-y'}>
        <View
          testID="zoom-viewport"
          collapsable={false}
          onLayout={({ nativeEvent }) =>
            nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
          }
          style={[styles.viewport, { height }]}
        >
          {/* This layer is never transformed, so a tap on it has viewport coordinates. */}
          <GestureDetector gesture={tap} touchAction={isZoomed ? 'none' : 'pan-y'}>
            <View collapsable={false} style={StyleSheet.absoluteFill} />
          </GestureDetector>
          <Animated.View pointerEvents="box-none" style={[size, contentStyle]}>
            {children({ size, transform, panGesture })}
          </Animated.View>
        </View>
      </GestureDetector>
      <Row gap="sm">
        <Row gap="sm" isFlexible>
          {toolbar}
        </Row>
        <IconButton
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          backgroundColor="surfaceRaised"
          onPress={toggleZoom}
        />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignSelf: 'stretch', gap: SPACING.sm },
  viewport: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
}));
