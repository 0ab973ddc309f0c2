import { listWeekdays } from '@hangboard/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCalendar } from '../services/calendar-context';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { MAX_FONT_SCALES, RADII, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable } from './touchable';
import { useFormatters } from './use-formatters';

interface WeekdayPickerProps {
  /** 0-6, with Sunday = 0. */
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactNode {
  const styles = useStyles();
  const { firstWeekday } = useCalendar();
  const { formatWeekday } = useFormatters();

  function toggleWeekday(weekday: number): void {
    if (value.includes(weekday)) onChange(value.filter((selected) => selected !== weekday));
    else onChange([...value, weekday].sort((first, second) => first - second));
  }

  return (
    <View style={styles.week}>
      {listWeekdays(firstWeekday).map((weekday) => {
        const isSelected = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={formatWeekday(weekday, 'long')}
            onPress={() => toggleWeekday(weekday)}
            style={styles.target}
          >
            <View style={[styles.day, isSelected && styles.selectedDay]}>
              <Text
                variant="bodyStrong"
                color={isSelected ? 'onAccent' : 'textMuted'}
                maxFontSizeMultiplier={MAX_FONT_SCALES.condensed}
              >
                {formatWeekday(weekday, 'narrow')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  week: { flexDirection: 'row', marginHorizontal: -2 },
  target: { flex: 1, paddingHorizontal: 2 },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceRaised,
  },
  selectedDay: { backgroundColor: colors.accent },
}));
