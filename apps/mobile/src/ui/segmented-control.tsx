import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { createThemedStyles, useActiveColorScheme, useColors } from './theme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface OptionGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const selectedColor = useActiveColorScheme() === 'dark' ? colors.background : colors.surface;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: selectedColor }]}
          >
            <Text variant="bodyStrong" color={isSelected ? 'text' : 'textMuted'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADII.field + 3,
    backgroundColor: colors.surfaceRaised,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.field,
  },
}));
