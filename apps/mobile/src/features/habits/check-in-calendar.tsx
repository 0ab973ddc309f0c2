import {
  addDays,
  addMonths,
  countDaysBetween,
  getWeekday,
  type HabitDayStatus,
  isCheckedInStatus,
  listHabitDayStatuses,
  listWeekdays,
} from '@hangboard/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useCalendar } from '../../services/calendar-context';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { type Colors, MAX_FONT_SCALES, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useFormatters } from '../../ui/use-formatters';
import { DAY_STATUS_APPEARANCES } from './day-status-appearance';
import type { HabitHistory } from './habit-queries';
import { useToggleCheckIn } from './use-toggle-check-in';

const LEGEND_STATUSES = ['done', 'extra', 'missed'] as const;

function getStatusStyle(status: HabitDayStatus, colors: Colors): ViewStyle {
  const { fill, outline } = DAY_STATUS_APPEARANCES[status];
  const backgroundColor = colors[fill ?? 'surface'];
  return { backgroundColor, borderColor: outline ? colors[outline] : backgroundColor };
}

/** One month of a habit. A tap on a day adds or removes its check-in. */
export function CheckInCalendar({ history }: { history: HabitHistory }): ReactNode {
  const colors = useColors();
  const { today, firstWeekday } = useCalendar();
  const { formatDate, formatWeekday } = useFormatters();
  const toggleCheckIn = useToggleCheckIn();
  const [monthOffset, setMonthOffset] = useState(0);

  const startDate = addMonths(`${today.slice(0, 7)}-01`, monthOffset);
  const leadingDayCount = (getWeekday(startDate) - firstWeekday + 7) % 7;
  const statuses = listHabitDayStatuses({
    schedules: history.habit.schedules,
    checkInDays: history.checkInDays,
    startDate,
    dayCount: countDaysBetween(startDate, addMonths(startDate, 1)),
    currentDate: today,
  });

  function renderDay(status: HabitDayStatus, dayIndex: number): ReactNode {
    const date = addDays(startDate, dayIndex);
    const appearance = DAY_STATUS_APPEARANCES[status];
    const isCheckedIn = isCheckedInStatus(status);
    const todayStyle = date === today && { borderWidth: 2, borderColor: colors.accent };
    return (
      <Touchable
        key={date}
        role="checkbox"
        aria-checked={isCheckedIn}
        aria-label={`${formatDate(date, 'long')}, ${appearance.label}`}
        disabled={status === 'future'}
        onPress={() => toggleCheckIn({ habitId: history.habit.id, date }, isCheckedIn)}
        style={styles.column}
      >
        <View style={[styles.day, getStatusStyle(status, colors), todayStyle]}>
          <Text
            variant="bodyStrong"
            color={appearance.text}
            maxFontSizeMultiplier={MAX_FONT_SCALES.condensed}
          >
            {dayIndex + 1}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <Card>
      <Row gap="sm">
        <Text variant="title" style={styles.month}>
          {formatDate(startDate, 'monthAndYear')}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          backgroundColor="surfaceRaised"
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          backgroundColor="surfaceRaised"
          disabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </Row>
      <Row isWrapping style={styles.days}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <Text
            key={weekday}
            aria-hidden
            variant="overline"
            color="textMuted"
            align="center"
            style={styles.column}
          >
            {formatWeekday(weekday, 'narrow')}
          </Text>
        ))}
        {Array.from({ length: leadingDayCount }, (_, columnIndex) => (
          <View key={columnIndex} style={styles.column} />
        ))}
        {statuses.map(renderDay)}
      </Row>
      <Row aria-hidden gap="lg" isWrapping>
        {LEGEND_STATUSES.map((status) => (
          <Row key={status} gap="sm">
            <View style={[styles.swatch, getStatusStyle(status, colors)]} />
            <Text variant="caption" color="textMuted">
              {DAY_STATUS_APPEARANCES[status].label}
            </Text>
          </Row>
        ))}
      </Row>
      <Text variant="caption" color="textMuted">
        Tap a day to add or undo a check-in. Only target days count towards the streak.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  month: { flex: 1 },
  days: { marginHorizontal: -SPACING.xs },
  // Just under a seventh, so that rounding never wraps the last column.
  column: { width: '14.28%', padding: 2 },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    height: TOUCH_TARGET_SIZE - 4,
    borderRadius: RADII.field,
    borderWidth: 1.5,
  },
  swatch: { width: 16, height: 16, borderRadius: 5, borderWidth: 1.5 },
});
