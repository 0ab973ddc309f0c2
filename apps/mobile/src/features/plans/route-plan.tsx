import { useLocalSearchParams, useRouter } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { QueryState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { type ScheduledPlan, useScheduledPlan } from '../schedule/schedule-queries';

/** Renders the screen `children` for the route's plan `id`, or a screen that says why it cannot. */
export function RoutePlan({
  children,
}: {
  children: (scheduledPlan: ScheduledPlan) => ReactNode;
}): ReactNode {
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useScheduledPlan(id);
  if (query.data) return children(query.data);
  return (
    <Screen header={<ScreenHeader />}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon={CalendarX}
            title="This plan is gone"
            message="It was deleted. The workouts you logged with it are still in Progress."
          >
            <Button label="See my plans" onPress={() => router.dismissTo('/plans')} />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
