import type { ScheduleStatus } from '@hangboard/core';
import { useRouter } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { useToday } from '../../services/calendar-context';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { QueryState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/screen-header';
import { useFormatters } from '../../ui/use-formatters';
import { StreakChip } from '../habits/streak-chip';
import { LoadSuggestionCard } from '../loads/load-suggestion-card';
import { QuickTimerCard } from '../quick-timer/quick-timer-card';
import { useActiveSchedule } from '../schedule/schedule-queries';
import { TipCard } from '../tips/tip-card';
import { PlanStatusCard } from './plan-status-card';
import { WeekStrip } from './week-strip';

const TITLES: Record<ScheduleStatus, string> = {
  empty: "Let's hang",
  trainingDay: 'Time to hang',
  restDay: 'Rest day',
  doneToday: 'Done today',
  behind: 'Back to it',
  finished: 'Plan done',
};

export function HomeScreen(): ReactNode {
  const router = useRouter();
  const today = useToday();
  const { formatDate } = useFormatters();
  const activeQuery = useActiveSchedule();

  const header = (
    <TabHeader
      overline={formatDate(today, 'long')}
      title={activeQuery.data === undefined ? 'Home' : TITLES[activeQuery.data?.status ?? 'empty']}
      actions={
        <>
          <StreakChip />
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => router.navigate('/settings')}
          />
        </>
      }
    />
  );

  return (
    <Screen isTab header={header}>
      <QueryState query={activeQuery}>
        {(active) => (
          <>
            <WeekStrip plannedDates={active?.upcomingSessions.map(({ date }) => date) ?? []} />
            <PlanStatusCard active={active} />
            <LoadSuggestionCard />
            <Row gap="md" align="stretch">
              <QuickTimerCard />
              <TipCard />
            </Row>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
