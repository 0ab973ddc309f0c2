import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '../../ui/theme';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { useDefaultBoard } from '../boards/board-queries';
import { BoardView } from '../boards/board-view';

/** Below this height the picture would push the offers off the screen. */
const MIN_WINDOW_HEIGHT = 760;
const BOARD_HEIGHT = 88;

/** The user's own board in a glow. */
export function PaywallHero(): ReactNode {
  const colors = useColors();
  const { height, fontScale } = useWindowDimensions();
  const { data: board } = useDefaultBoard();
  if (height / fontScale < MIN_WINDOW_HEIGHT) return null;

  return (
    <View aria-hidden style={styles.hero}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="paywallGlow">
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.7} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#paywallGlow)" />
      </Svg>
      <View style={styles.board}>
        {board && <BoardView board={board} maxHeight={BOARD_HEIGHT} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'center',
    height: BOARD_HEIGHT + 2 * SPACING.xl,
    marginHorizontal: -SCREEN_MARGIN,
    marginBottom: -SPACING.lg,
  },
  board: { paddingHorizontal: SCREEN_MARGIN },
});
