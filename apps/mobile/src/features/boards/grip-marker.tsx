import type { GripPoint } from '@hangboard/core';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';

import { FONTS, RADII } from '../../ui/tokens';

// Markers lie on a photo, so their colours do not follow the theme.
const MARKER_COLORS = ['#FF8F5E', '#5CCBEB', '#FFD45C', '#66D9A0', '#CDA9FF', '#FF9EC4', '#C3E36B'];
const NUMBER_COLOR = '#140A05';
const RING_COLOR = '#FFFFFF';

/** Returns the style that centres a square of `size` points on `point` of its parent. */
export function getMarkerPosition({ x, y }: GripPoint, size: number): ViewStyle {
  return {
    position: 'absolute',
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: size,
    height: size,
    marginLeft: -size / 2,
    marginTop: -size / 2,
  };
}

interface GripMarkerProps {
  number: number;
  size: number;
  /** Draws a second ring in this colour. */
  highlightColor?: string;
}

/** The numbered disc that marks a grip on a photo. The grips of a pair share a colour. */
export function GripMarker({ number, size, highlightColor }: GripMarkerProps): ReactNode {
  const discStyle = {
    width: size,
    height: size,
    backgroundColor: MARKER_COLORS[(number - 1) % MARKER_COLORS.length],
  };
  return (
    <View style={[styles.disc, discStyle]}>
      {highlightColor !== undefined && (
        <View style={[styles.highlight, { borderColor: highlightColor }]} />
      )}
      <Text
        allowFontScaling={false}
        style={[styles.number, { fontSize: size * 0.62, lineHeight: size * 0.74 }]}
      >
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: RING_COLOR,
    boxShadow: '0 1px 3px #00000073',
  },
  highlight: {
    position: 'absolute',
    inset: -7,
    borderRadius: RADII.pill,
    borderWidth: 3.5,
    boxShadow: `0 0 0 1.5px ${NUMBER_COLOR}99`,
  },
  number: { fontFamily: FONTS.condensed, color: NUMBER_COLOR, userSelect: 'none' },
});
