import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { formatCount } from '../../ui/formatters';
import { ListRow } from '../../ui/list-row';
import { joinDetails } from '../exercises/exercise-labels';
import { useDateLabels } from '../progress/use-date-labels';
import type { WorkoutRow } from './history-queries';

export function WorkoutListRow({ row }: { row: WorkoutRow }): ReactNode {
  const router = useRouter();
  const { formatPastDate } = useDateLabels();
  return (
    <ListRow
      title={row.title}
      subtitle={joinDetails([
        formatPastDate(row.date),
        `${row.repsDone} of ${formatCount(row.repsPlanned, 'rep')}`,
        row.effort !== null && `effort ${row.effort}`,
      ])}
      onPress={() => router.push(`/workouts/${row.id}`)}
    />
  );
}
