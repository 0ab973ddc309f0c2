import { FlashList } from '@shopify/flash-list';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../../ui/empty-state';
import { QueryState } from '../../ui/query-state';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { useFormatters } from '../../ui/use-formatters';
import { useLatestWorkoutRows, type WorkoutRow } from './history-queries';
import { WorkoutListRow } from './workout-list-row';

const PAGE_SIZE = 60;

function isSameMonth(row: WorkoutRow, otherRow: WorkoutRow | undefined): boolean {
  return otherRow?.date.startsWith(row.date.slice(0, 'YYYY-MM'.length)) ?? false;
}

interface HistoryItemProps {
  row: WorkoutRow;
  isFirstOfMonth: boolean;
  isLastOfMonth: boolean;
}

function HistoryItem({ row, isFirstOfMonth, isLastOfMonth }: HistoryItemProps): ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  return (
    <View style={styles.item}>
      {isFirstOfMonth && (
        <Text variant="overline" color="textMuted" role="heading" style={styles.month}>
          {formatDate(row.date, 'monthAndYear')}
        </Text>
      )}
      <View style={[styles.card, isFirstOfMonth && styles.top, isLastOfMonth && styles.bottom]}>
        <View style={!isFirstOfMonth && styles.divider}>
          <WorkoutListRow row={row} />
        </View>
      </View>
    </View>
  );
}

/** Every workout, the newest first. Earlier ones load as the list scrolls. */
export function HistoryList(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [limit, setLimit] = useState(PAGE_SIZE);
  return (
    <QueryState query={useLatestWorkoutRows(limit)}>
      {(rows) =>
        rows.length === 0 ? (
          <View style={[styles.item, styles.empty]}>
            <EmptyState
              icon={CalendarDays}
              title="No workouts yet"
              message="Saved sessions appear here. Trained without the app? Add it with the plus."
            />
          </View>
        ) : (
          <FlashList
            data={rows}
            keyExtractor={(row) => row.id}
            renderItem={({ item, index }) => (
              <HistoryItem
                row={item}
                isFirstOfMonth={!isSameMonth(item, rows[index - 1])}
                isLastOfMonth={!isSameMonth(item, rows[index + 1])}
              />
            )}
            // Doubling keeps the total number of rows read linear in the distance scrolled.
            onEndReached={() => rows.length === limit && setLimit(limit * 2)}
            onEndReachedThreshold={2}
            contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.xl }}
          />
        )
      }
    </QueryState>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { paddingHorizontal: SCREEN_MARGIN },
  empty: { flex: 1 },
  month: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  card: { paddingHorizontal: SPACING.lg, backgroundColor: colors.surface },
  top: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  bottom: {
    marginBottom: SPACING.md,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
