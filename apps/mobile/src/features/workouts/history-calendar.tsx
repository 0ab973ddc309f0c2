import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToday } from '../../services/calendar-context';
import { formatCount, formatDuration } from '../../ui/formatters';
import { ListRow } from '../../ui/list-row';
import { QueryState } from '../../ui/query-state';
import { RowGroup } from '../../ui/row-group';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { useFormatters } from '../../ui/use-formatters';
import { useWorkoutRows, type WorkoutRow } from './history-queries';
import { getMonthRange, MonthCalendar } from './month-calendar';
import { WorkoutListRow } from './workout-list-row';

function formatMonthTotals(rows: readonly WorkoutRow[]): string {
  if (rows.length === 0) return 'No workouts this month';
  const hangTimeSec = rows.reduce((sum, row) => sum + row.hangTimeSec, 0);
  return `${formatCount(rows.length, 'workout')} · ${formatDuration(hangTimeSec)} hanging`;
}

/** A month with its training days, above the workouts of the month or of the selected day. */
export function HistoryCalendar(): ReactNode {
  const router = useRouter();
  const today = useToday();
  const insets = useSafeAreaInsets();
  const { formatDate } = useFormatters();
  const [month, setMonth] = useState(() => getMonthRange(today));
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const rowsQuery = useWorkoutRows(month);
  const newWorkoutDate = selectedDate ?? (month.endDate < today ? month.endDate : today);

  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
    >
      <MonthCalendar
        month={month}
        onMonthChange={(nextMonth) => {
          setMonth(nextMonth);
          setSelectedDate(null);
        }}
        markedDates={rowsQuery.data?.map((row) => row.date)}
        selectedDate={selectedDate}
        onDatePress={(date) => setSelectedDate(date === selectedDate ? null : date)}
      />
      <QueryState query={rowsQuery}>
        {(rows) => (
          <RowGroup
            title={selectedDate ? formatDate(selectedDate, 'long') : formatMonthTotals(rows)}
          >
            {rows
              .filter((row) => selectedDate === null || row.date === selectedDate)
              .map((row) => (
                <WorkoutListRow key={row.id} row={row} />
              ))}
            <ListRow
              icon={Plus}
              title={selectedDate ? 'Add a workout on this day' : 'Add a workout'}
              trailing={null}
              onPress={() => router.push(`/workouts/new?date=${newWorkoutDate}`)}
            />
          </RowGroup>
        )}
      </QueryState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
