import { getLatestTargetDays, isHabitPaused } from '@hangboard/core';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { useDatabaseMutation } from '../../database/database-hooks';
import { useToday } from '../../services/calendar-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { QueryState } from '../../ui/query-state';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Stat, StatRow } from '../../ui/stat';
import { Text } from '../../ui/text';
import { useFormatters } from '../../ui/use-formatters';
import { useGoBack } from '../../ui/use-go-back';
import { CheckInCalendar } from './check-in-calendar';
import { type HabitHistory, useHabitHistory } from './habit-queries';
import { deleteHabit, updateHabit } from './habit-repository';
import { MissingHabit } from './missing-habit';
import { StreakStats } from './streak-stats';
import { useFormatWeekdays } from './use-format-weekdays';

function HabitDetails({ history }: { history: HabitHistory }): ReactNode {
  const today = useToday();
  const goBack = useGoBack();
  const { askConfirmation } = useDialogs();
  const { formatNumber } = useFormatters();
  const formatWeekdays = useFormatWeekdays();
  const { mutate: saveHabit } = useDatabaseMutation(updateHabit);
  const { mutate: removeHabit } = useDatabaseMutation(deleteHabit);
  const { habit } = history;
  const targetDays = getLatestTargetDays(habit.schedules);
  const isPaused = isHabitPaused(habit.schedules);
  const isTrainHabit = habit.role === 'train';

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete “${habit.name}”?`,
      message: isTrainHabit
        ? 'Home will show no streak. Your workouts and medals stay.'
        : 'Its streak and calendar go with it. Your medals stay.',
      confirmLabel: 'Delete habit',
      isDestructive: true,
    });
    if (isConfirmed) removeHabit(habit.id, { onSuccess: goBack });
  }

  return (
    <>
      <Column>
        <Text variant="overline" color="accent">
          {formatWeekdays(targetDays)}
        </Text>
        <Text variant="display">{habit.name}</Text>
        {isTrainHabit && <Text color="textMuted">Saving a workout checks this in for you.</Text>}
      </Column>
      {isPaused && (
        <Banner icon={Pause} title="Paused" message="Your streak waits until you come back.">
          <Button
            size="small"
            label="Resume habit"
            onPress={() => saveHabit({ habitId: habit.id, today, targetDays })}
          />
        </Banner>
      )}
      <Card>
        <StatRow>
          <StreakStats {...history} />
          <Stat value={formatNumber(history.checkInDays.length)} label="Check-ins" />
        </StatRow>
      </Card>
      <CheckInCalendar history={history} />
      <RowGroup>
        {!isPaused && (
          <ListRow
            icon={Pause}
            title="Pause habit"
            subtitle="Injured or away? Keep your streak."
            trailing={null}
            onPress={() => saveHabit({ habitId: habit.id, today, targetDays: [] })}
          />
        )}
        <ListRow
          icon={Trash2}
          title="Delete habit"
          isDestructive
          trailing={null}
          onPress={() => void confirmDeletion()}
        />
      </RowGroup>
    </>
  );
}

export function HabitDetailScreen(): ReactNode {
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useHabitHistory(id);
  const editButton = query.data && (
    <IconButton
      icon={Pencil}
      label="Edit habit"
      onPress={() => router.navigate(`/habits/${id}/edit`)}
    />
  );
  return (
    <Screen header={<ScreenHeader actions={editButton} />}>
      <QueryState query={query}>
        {(history) => (history ? <HabitDetails history={history} /> : <MissingHabit />)}
      </QueryState>
    </Screen>
  );
}
