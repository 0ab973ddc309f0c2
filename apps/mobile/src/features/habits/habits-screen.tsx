import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { QueryState } from '../../ui/query-state';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/screen-header';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { HabitCard } from './habit-card';
import { type HabitSummary, useHabitSummaries } from './habit-queries';

function formatTodayProgress(summaries: readonly HabitSummary[]): string {
  const doneCount = summaries.filter(({ todayStatus }) => todayStatus === 'done').length;
  const dueCount = doneCount + summaries.filter(({ todayStatus }) => todayStatus === 'open').length;
  return dueCount === 0 ? 'Nothing due today' : `${doneCount} of ${dueCount} done today`;
}

// FlashList renders every row again when `renderItem` changes, so this is no closure.
function renderHabit({ item }: { item: HabitSummary }): ReactElement {
  return (
    <View style={styles.item}>
      <HabitCard summary={item} />
    </View>
  );
}

function HabitList({ summaries }: { summaries: HabitSummary[] }): ReactNode {
  const router = useRouter();
  return (
    <FlashList
      data={summaries}
      keyExtractor={({ habit }) => habit.id}
      renderItem={renderHabit}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListFooterComponent={
        <RowGroup>
          {summaries.length === 1 && (
            <ListRow
              icon={Plus}
              title="Add another habit"
              subtitle="Stretching, rest days, skin care"
              onPress={() => router.navigate('/habits/new')}
            />
          )}
          <ListRow
            icon={LayoutGrid}
            title="Check in from your home screen"
            subtitle="Add the week widget"
            onPress={() => router.navigate('/widget')}
          />
        </RowGroup>
      }
    />
  );
}

export function HabitsScreen(): ReactNode {
  const router = useRouter();
  const query = useHabitSummaries();
  const habitCount = query.data?.length ?? 0;

  const header = (
    <TabHeader
      title="Habits"
      overline={query.data && formatTodayProgress(query.data)}
      actions={
        <>
          {habitCount > 1 && (
            <IconButton
              icon={ArrowUpDown}
              label="Reorder habits"
              onPress={() => router.navigate('/habits/reorder')}
            />
          )}
          <IconButton
            icon={Plus}
            label="Add habit"
            onPress={() => router.navigate('/habits/new')}
          />
        </>
      }
    />
  );
  return (
    <Screen isTab isScrollable={habitCount === 0} header={header}>
      <QueryState query={query}>
        {(summaries) =>
          summaries.length > 0 ? (
            <HabitList summaries={summaries} />
          ) : (
            <EmptyState
              icon={CalendarCheck}
              title="No habits yet"
              message="Pick something to keep up, choose its days and watch the streak grow."
            >
              <Button label="Add a habit" onPress={() => router.navigate('/habits/new')} />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl },
  item: { paddingBottom: SPACING.md },
});
