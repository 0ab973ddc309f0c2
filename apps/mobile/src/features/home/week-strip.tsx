import { addDays, getWeekday, getWeekStartDate, listWeekDates } from '@hangboard/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDatabaseQuery } from '../../database/database-hooks';
import { useCalendar } from '../../services/calendar-context';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { MAX_FONT_SCALES, RADII, SPACING } from '../../ui/tokens';
import { useFormatters } from '../../ui/use-formatters';
import { listWorkoutDates } from '../workouts/workout-repository';

interface DayProps {
  date: string;
  isToday: boolean;
  isDone: boolean;
  isPlanned: boolean;
}

function Day({ date, isToday, isDone, isPlanned }: DayProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { formatDate, formatWeekday } = useFormatters();
  const label = [
    formatDate(date, 'long'),
    isToday && 'today',
    isDone ? 'done' : isPlanned && 'planned',
  ];

  return (
    <View accessible role="img" aria-label={label.filter(Boolean).join(', ')} style={styles.day}>
      <Text
        variant="overline"
        color={isToday ? 'accent' : 'textMuted'}
        maxFontSizeMultiplier={MAX_FONT_SCALES.condensed}
      >
        {formatWeekday(getWeekday(date), 'narrow')}
      </Text>
      <View
        style={[
          styles.mark,
          isToday && !isPlanned && styles.todayMark,
          isPlanned && (isToday ? styles.dueMark : styles.plannedMark),
          isDone && styles.doneMark,
        ]}
      >
        {isDone ? (
          <Check size={20} strokeWidth={2.5} color={colors.onSuccess} />
        ) : (
          <Text
            variant="captionStrong"
            color={isToday || isPlanned ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={MAX_FONT_SCALES.condensed}
          >
            {Number(date.slice(-2))}
          </Text>
        )}
      </View>
    </View>
  );
}

/** This week's seven days. Any workout marks its day as done, also one without a plan. */
export function WeekStrip({ plannedDates }: { plannedDates: readonly string[] }): ReactNode {
  const styles = useStyles();
  const { today, firstWeekday } = useCalendar();
  const startDate = getWeekStartDate(today, firstWeekday);
  const { data: workoutDates = [] } = useDatabaseQuery({
    queryKey: ['weekWorkoutDates', startDate],
    topics: ['workouts'],
    read: (reader) => listWorkoutDates(reader, startDate, addDays(startDate, 6)),
  });

  return (
    <Card style={styles.week}>
      {listWeekDates(today, firstWeekday).map((date) => (
        <Day
          key={date}
          date={date}
          isToday={date === today}
          isDone={workoutDates.includes(date)}
          isPlanned={plannedDates.includes(date)}
        />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  week: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.sm,
  },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 38,
    aspectRatio: 1,
    borderRadius: RADII.pill,
  },
  todayMark: { backgroundColor: colors.surfaceRaised },
  dueMark: { borderWidth: 2, borderColor: colors.accent },
  plannedMark: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.textMuted },
  doneMark: { borderWidth: 0, backgroundColor: colors.success },
}));
