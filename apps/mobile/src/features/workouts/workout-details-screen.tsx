import {
  isLongBreak,
  listSeriesResults,
  type Workout,
  type WorkoutExercise,
} from '@hangboard/core';
import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash-2';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import { useDatabaseMutation } from '../../database/database-hooks';
import { deleteRecord } from '../../database/record-store';
import { useToday } from '../../services/calendar-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SectionHeader } from '../../ui/section-header';
import { Stat, StatRow } from '../../ui/stat';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { useShowToast } from '../../ui/toasts';
import { useFormatters } from '../../ui/use-formatters';
import { useGoBack } from '../../ui/use-go-back';
import { joinDetails } from '../exercises/exercise-labels';
import { NextTimeSuggestions } from '../loads/next-time-suggestions';
import { usePersonalRecords } from '../progress/record-queries';
import { useDateLabels } from '../progress/use-date-labels';
import { useStartWorkout } from '../runner/use-start-workout';
import { EFFORT_LABELS } from './effort-fields';
import { ExerciseResultCard } from './exercise-result-card';
import { useLatestWorkoutRows } from './history-queries';
import { StoredWorkout } from './stored-workout';
import { WorkoutStats } from './workout-stats';

function RecordBadge(): ReactNode {
  const colors = useColors();
  return (
    <Row gap="xs">
      <Trophy size={16} color={colors.accent} />
      <Text variant="captionStrong" color="accent">
        Record
      </Text>
    </Row>
  );
}

function LoggedExercises({ workout }: { workout: Workout }): ReactNode {
  const { data: records = [] } = usePersonalRecords();
  const recordSets = listSeriesResults(workout)
    .filter(({ seriesKey }) =>
      records.some((record) => record.seriesKey === seriesKey && record.workoutId === workout.id),
    )
    .map(({ set }) => set);
  const holdsRecord = ({ sets }: WorkoutExercise): boolean =>
    sets.some((set) => recordSets.includes(set));
  return workout.exercises.map((result, exerciseIndex) => (
    <ExerciseResultCard
      key={exerciseIndex}
      result={result}
      trailing={holdsRecord(result) && <RecordBadge />}
    />
  ));
}

function EffortCard({ workout: { effort, bodyWeightKg, note } }: { workout: Workout }): ReactNode {
  const { formatWeight } = useFormatters();
  return (
    <Card>
      <StatRow>
        <Stat
          value={effort === null ? '–' : String(effort)}
          unit={effort === null ? 'Not rated' : EFFORT_LABELS[effort - 1]}
          label="Effort"
        />
        <Stat
          value={bodyWeightKg === null ? '–' : formatWeight(bodyWeightKg)}
          label="Body weight"
        />
      </StatRow>
      {note.trim() !== '' && <Text selectable>{note}</Text>}
    </Card>
  );
}

function WorkoutDetails({ workout }: { workout: Workout }): ReactNode {
  const router = useRouter();
  const today = useToday();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const startWorkout = useStartWorkout();
  const { askConfirmation } = useDialogs();
  const { formatPastDate } = useDateLabels();
  const isLatest = useLatestWorkoutRows(1).data?.[0]?.id === workout.id;
  const deleteMutation = useDatabaseMutation((transaction) =>
    deleteRecord(transaction, 'workouts', workout.id),
  );

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Delete this workout?',
      message: 'It leaves your history, charts and records. A check-in for that day stays.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps "Workout not found" from showing. The app reports a failed write itself.
    goBack();
    const isDeleted = await deleteMutation.mutateAsync().then(
      () => true,
      () => false,
    );
    if (isDeleted) showToast({ message: 'Workout deleted' });
  }

  function repeatWorkout(): void {
    if (workout.isMaxTest) return router.push('/max-test');
    const { title, boardId, isDeload } = workout;
    const exercises = workout.exercises.map((result) => result.exercise);
    startWorkout({ title, boardId, exercises, isDeload });
  }

  const actions = (
    <>
      <IconButton icon={Trash} label="Delete workout" onPress={() => void confirmDeletion()} />
      <IconButton
        icon={Pencil}
        label="Edit workout"
        onPress={() => router.push(`/workouts/${workout.id}/edit`)}
      />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader actions={actions} />}
      footer={<Button icon={Repeat} label="Repeat workout" onPress={repeatWorkout} />}
    >
      <Column>
        <Text variant="overline" color="accent">
          {joinDetails([formatPastDate(workout.date), workout.isDeload && 'Deload'])}
        </Text>
        <Text variant="display">{workout.title}</Text>
        {workout.boardName !== null && <Text color="textMuted">{workout.boardName}</Text>}
      </Column>
      <WorkoutStats workout={workout} />
      <EffortCard workout={workout} />
      <SectionHeader title="Sets" />
      <LoggedExercises workout={workout} />
      {isLatest && !isLongBreak(workout.date, today) && <NextTimeSuggestions workout={workout} />}
    </Screen>
  );
}

export function WorkoutDetailsScreen(): ReactNode {
  return <StoredWorkout>{(workout) => <WorkoutDetails workout={workout} />}</StoredWorkout>;
}
