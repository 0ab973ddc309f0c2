import { calculateManualStartedAt, localDateSchema } from '@hangboard/core';
import { useLocalSearchParams } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';

import { useDatabaseMutation } from '../../database/database-hooks';
import { useCalendar } from '../../services/calendar-context';
import { useServices } from '../../services/services-context';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { useDefaultBoard } from '../boards/board-queries';
import { useDateLabels } from '../progress/use-date-labels';
import { useActiveSchedule } from '../schedule/schedule-queries';
import { useSettings } from '../settings/settings';
import { useLatestWorkoutRows } from './history-queries';
import { createPastWorkout, type WorkoutSource } from './past-workouts';
import { WorkoutEditor } from './workout-editor';

const OFFERED_SESSION_COUNT = 3;
const SEARCHED_WORKOUT_COUNT = 20;

/** Asks what a past workout was based on, then opens it in the editor. */
export function NewWorkoutScreen(): ReactNode {
  const { createId, clock } = useServices();
  const { today, timeZone } = useCalendar();
  const { weightUnit } = useSettings();
  const { formatPastDate } = useDateLabels();
  const requestedDate = localDateSchema.safeParse(useLocalSearchParams().date).data;
  const date = requestedDate !== undefined && requestedDate < today ? requestedDate : today;
  const { data: schedule } = useActiveSchedule();
  const { data: board } = useDefaultBoard();
  const { data: rows = [] } = useLatestWorkoutRows(SEARCHED_WORKOUT_COUNT);
  const { data: draft, mutate: createDraft } = useDatabaseMutation(
    (reader, source: WorkoutSource) =>
      createPastWorkout(reader, {
        source,
        weightUnit,
        id: createId(),
        date,
        startedAt: calculateManualStartedAt(date, clock.getNowMs(), timeZone),
      }),
  );
  if (draft) return <WorkoutEditor title="Add a workout" initialWorkout={draft} />;

  const distinctRows = rows.filter((row) => rows.find(({ title }) => title === row.title) === row);
  return (
    <Screen header={<ScreenHeader title="Add a workout" leaveAction="close" />}>
      <Text variant="display">What did you train?</Text>
      <Text color="textMuted">
        Pick the closest match. You can change the date and every set next.
      </Text>
      {schedule?.nextSession && (
        <RowGroup title={schedule.plan.name}>
          {schedule.upcomingSessions.slice(0, OFFERED_SESSION_COUNT).map(({ session }, index) => (
            <ListRow
              key={session.id}
              title={session.title}
              subtitle={`Week ${session.week}${index === 0 ? ' · next in your plan' : ''}`}
              onPress={() => createDraft({ type: 'session', plan: schedule.plan, session })}
            />
          ))}
        </RowGroup>
      )}
      {distinctRows.length > 0 && (
        <RowGroup title="The same as before">
          {distinctRows.map((row) => (
            <ListRow
              key={row.id}
              title={row.title}
              subtitle={`As on ${formatPastDate(row.date)}`}
              onPress={() => createDraft({ type: 'workout', workoutId: row.id })}
            />
          ))}
        </RowGroup>
      )}
      {board && (
        <RowGroup>
          <ListRow
            icon={PencilLine}
            title="Start from scratch"
            subtitle="Enter the exercises yourself"
            onPress={() => createDraft({ type: 'empty', boardId: board.id })}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
