import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/row-group';
import { SectionHeader } from '../../ui/section-header';
import { useLatestWorkoutRows } from '../workouts/history-queries';
import { WorkoutListRow } from '../workouts/workout-list-row';

const RECENT_WORKOUT_COUNT = 3;

export function RecentWorkouts(): ReactNode {
  const router = useRouter();
  const { data: rows = [] } = useLatestWorkoutRows(RECENT_WORKOUT_COUNT);
  return (
    <>
      <SectionHeader
        title="History"
        action={
          <Button
            variant="link"
            size="small"
            label="All workouts"
            onPress={() => router.push('/history')}
          />
        }
      />
      <RowGroup>
        {rows.map((row) => (
          <WorkoutListRow key={row.id} row={row} />
        ))}
      </RowGroup>
    </>
  );
}
