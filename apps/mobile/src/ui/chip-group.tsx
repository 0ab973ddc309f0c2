import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { OptionGroupProps } from './segmented-control';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { RADII, SCREEN_MARGIN, SPACING, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable } from './touchable';

interface ChipGroupProps<Value> extends OptionGroupProps<Value> {
  /** Scrolls on one line that extends through the screen margins, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
}: ChipGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isScrollable ? styles.inset : styles.wrapping]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text variant="captionStrong" color={isSelected ? 'background' : 'text'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  group: { flexDirection: 'row', columnGap: SPACING.sm },
  inset: { paddingHorizontal: SCREEN_MARGIN },
  wrapping: { flexWrap: 'wrap' },
  target: { maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE - 2 * SPACING.xs,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
  selectedChip: { backgroundColor: colors.text },
}));
