import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

const SYMBOL_SIZE = 56;
const MAX_BAR_HEIGHT = 30;
const EMPTY_BAR_HEIGHT = 4;

/** A small bar chart. `barHeights` are fractions of the full height, and 0 draws a grey stub. */
export function AnswerSymbol({ barHeights }: { barHeights: readonly number[] }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      {barHeights.map((barHeight, barIndex) => (
        <View
          key={barIndex}
          style={[
            styles.bar,
            barHeight === 0 ? styles.empty : { height: barHeight * MAX_BAR_HEIGHT },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    paddingHorizontal: SPACING.sm,
    paddingBottom: (SYMBOL_SIZE - MAX_BAR_HEIGHT) / 2,
    borderRadius: RADII.button,
    backgroundColor: colors.accentSurface,
  },
  bar: { flex: 1, maxWidth: 8, borderRadius: 2, backgroundColor: colors.accent },
  empty: { height: EMPTY_BAR_HEIGHT, opacity: 0.5, backgroundColor: colors.textMuted },
}));
