import { TRAIN_HABIT_ID } from '@hangboard/core';
import { useRouter } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';

import { formatCount } from '../../ui/formatters';
import { Text } from '../../ui/text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { MAX_FONT_SCALES, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useHabitHistory } from './habit-queries';

/** The train habit's current streak. Renders nothing when that habit is deleted. */
export function StreakChip(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const router = useRouter();
  const { data: history } = useHabitHistory(TRAIN_HABIT_ID);
  if (!history) return null;

  const { currentStreak } = history;
  return (
    <Touchable
      aria-label={`Streak: ${formatCount(currentStreak, 'day')}`}
      onPress={() => router.navigate('/habits')}
      style={styles.chip}
    >
      {currentStreak > 0 ? (
        <Flame size={20} color={colors.accent} fill={colors.accent} />
      ) : (
        <Flame size={20} color={colors.textMuted} />
      )}
      <Text variant="headline" maxFontSizeMultiplier={MAX_FONT_SCALES.condensed}>
        {currentStreak}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
