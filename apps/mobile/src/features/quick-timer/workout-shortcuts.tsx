import { findLibraryEntry, LIBRARY_WORKOUTS } from '@hangboard/core';
import { useRouter } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactNode } from 'react';

import { useLocalValue } from '../../database/database-hooks';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { LAST_LIBRARY_WORKOUT } from '../library/last-library-workout';

export function WorkoutShortcuts(): ReactNode {
  const router = useRouter();
  const lastEntryId = useLocalValue(LAST_LIBRARY_WORKOUT).data?.entryId;
  const lastEntry = lastEntryId === undefined ? undefined : findLibraryEntry(lastEntryId);
  return (
    <RowGroup>
      {lastEntry && (
        <ListRow
          icon={History}
          title={lastEntry.name}
          subtitle="Your last ready-made workout"
          onPress={() => router.navigate(`/library/${lastEntry.id}`)}
        />
      )}
      <ListRow
        icon={LibraryBig}
        title="Ready-made workouts"
        subtitle={`${LIBRARY_WORKOUTS.length} to choose from, or set your own below`}
        onPress={() => router.navigate('/library?type=workout')}
      />
    </RowGroup>
  );
}
