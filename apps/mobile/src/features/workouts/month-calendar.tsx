import {
  addDays,
  addMonths,
  type DateRange,
  getWeekStartDate,
  listWeekDates,
  listWeekdays,
} from '@hangboard/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCalendar } from '../../services/calendar-context';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { MAX_FONT_SCALES, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useFormatters } from '../../ui/use-formatters';

export function getMonthRange(date: string): DateRange {
  const startDate = `${date.slice(0, 'YYYY-MM-'.length)}01`;
  return { startDate, endDate: addDays(addMonths(startDate, 1), -1) };
}

function listMonthWeeks({ startDate, endDate }: DateRange, firstWeekday: number): string[][] {
  const weeks: string[][] = [];
  for (
    let date = getWeekStartDate(startDate, firstWeekday);
    date <= endDate;
    date = addDays(date, 7)
  ) {
    weeks.push(listWeekDates(date, firstWeekday));
  }
  return weeks;
}

interface DayCellProps {
  date: string;
  isMarked: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function DayCell({ date, isMarked, isSelected, onPress }: DayCellProps): ReactNode {
  const styles = useStyles();
  const { today } = useCalendar();
  const { formatDate } = useFormatters();
  const unmarkedColor = date === today ? 'accent' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDate(date, 'long') + (isMarked ? ', trained' : '')}
      disabled={date > today}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.day, isMarked && styles.markedDay]}>
          <Text
            variant={isMarked || date === today ? 'bodyStrong' : 'body'}
            color={isMarked ? 'onSuccess' : unmarkedColor}
            maxFontSizeMultiplier={MAX_FONT_SCALES.condensed}
          >
            {Number(date.slice(-2))}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

interface MonthCalendarProps {
  month: DateRange;
  onMonthChange: (month: DateRange) => void;
  markedDates?: readonly string[];
  selectedDate: string | null;
  onDatePress: (date: string) => void;
}

/** One month of days up to today. */
export function MonthCalendar({
  month,
  onMonthChange,
  markedDates = [],
  selectedDate,
  onDatePress,
}: MonthCalendarProps): ReactNode {
  const styles = useStyles();
  const { today, firstWeekday } = useCalendar();
  const { formatDate, formatWeekday } = useFormatters();
  const moveMonth = (monthCount: number): void =>
    onMonthChange(getMonthRange(addMonths(month.startDate, monthCount)));

  return (
    <Card style={styles.card}>
      <Row>
        <IconButton icon={ChevronLeft} label="Previous month" onPress={() => moveMonth(-1)} />
        <Text variant="title" align="center" style={styles.title}>
          {formatDate(month.startDate, 'monthAndYear')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          disabled={month.endDate >= today}
          onPress={() => moveMonth(1)}
        />
      </Row>
      <Row aria-hidden>
        {listWeekdays(firstWeekday).map((weekday) => (
          <Text
            key={weekday}
            variant="overline"
            color="textMuted"
            align="center"
            style={styles.title}
          >
            {formatWeekday(weekday, 'narrow')}
          </Text>
        ))}
      </Row>
      <Column role="radiogroup" aria-label="Day">
        {listMonthWeeks(month, firstWeekday).map((dates) => (
          <Row key={dates[0]}>
            {dates.map((date) =>
              date < month.startDate || date > month.endDate ? (
                <View key={date} style={styles.cell} />
              ) : (
                <DayCell
                  key={date}
                  date={date}
                  isMarked={markedDates.includes(date)}
                  isSelected={date === selectedDate}
                  onPress={() => onDatePress(date)}
                />
              ),
            )}
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  title: { flex: 1 },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', height: TOUCH_TARGET_SIZE },
  ring: { padding: 2, borderRadius: RADII.pill, borderWidth: 2, borderColor: colors.surface },
  selectedRing: { borderColor: colors.accent },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderRadius: RADII.pill,
  },
  markedDay: { backgroundColor: colors.success },
}));
