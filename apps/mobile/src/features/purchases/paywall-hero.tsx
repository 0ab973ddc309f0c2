import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '../../ui/theme';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { useDefaultBoard } from '../boards/board-queries';
import { BoardView } from '../boards/board-view';

/** Below this height the picture would push the offers off the screen. */
const MIN_WINDOW_HEIGHT = 760;
const BOARD_HEIGHT = 104;
const HIGHLIGHTED_DEPTH_MM = 20;

/** The user's own board in a glow. */
export function PaywallHero(): ReactNode {
  const colors = useColors();
  const { height, fontScale } = useWindowDimensions();
  const { data: board } = useDefaultBoard();
  if (height / fontScale < MIN_WINDOW_HEIGHT) return null;

  const gripIds = board?.grips
    .filter(({ type, depthMm }) => type === 'edge' && depthMm === HIGHLIGHTED_DEPTH_MM)
    .map(({ id }) => id);
  return (
    <View aria-hidden style={styles.hero}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="paywallGlow">
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.4} />
            <Stop offset={0.6} stopColor={colors.accent} stopOpacity={0.14} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#paywallGlow)" />
      </Svg>
      <View style={styles.board}>
        {board && <BoardView board={board} selectedGripIds={gripIds} maxHeight={BOARD_HEIGHT} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'center',
    flexGrow: 1,
    minHeight: BOARD_HEIGHT + 2 * SPACING.xxl,
    maxHeight: 240,
    marginHorizontal: -SCREEN_MARGIN,
    marginVertical: -SPACING.md,
  },
  board: { paddingHorizontal: SCREEN_MARGIN },
});
