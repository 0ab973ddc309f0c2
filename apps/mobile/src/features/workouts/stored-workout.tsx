import type { Workout } from '@hangboard/core';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { EmptyState } from '../../ui/empty-state';
import { QueryState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useWorkout } from './history-queries';

/** Renders the workout that the route's `id` names, or a screen that says why it cannot. */
export function StoredWorkout({
  children,
}: {
  children: (workout: Workout) => ReactNode;
}): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useWorkout(id);
  if (query.data) return children(query.data);
  return (
    <Screen header={<ScreenHeader />}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon={SearchX}
            title="Workout not found"
            message="It has been deleted, here or on another phone."
          />
        )}
      </QueryState>
    </Screen>
  );
}
