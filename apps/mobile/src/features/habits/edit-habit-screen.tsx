import { getLatestTargetDays, hasSameWeekdays, isHabitPaused } from '@hangboard/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useToday } from '../../services/calendar-context';
import { QueryState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { HabitForm } from './habit-form';
import { useHabits } from './habit-queries';
import { updateHabit } from './habit-repository';
import { MissingHabit } from './missing-habit';

export function EditHabitScreen(): ReactNode {
  const today = useToday();
  const { id: habitId } = useLocalSearchParams<{ id: string }>();
  const query = useHabits();
  const habit = query.data?.find(({ id }) => id === habitId);
  if (!habit) {
    return (
      <Screen header={<ScreenHeader title="Edit habit" leaveAction="close" />}>
        <QueryState query={query}>{() => <MissingHabit />}</QueryState>
      </Screen>
    );
  }

  const savedTargetDays = getLatestTargetDays(habit.schedules);
  return (
    <HabitForm
      title="Edit habit"
      initialValues={{ name: habit.name, targetDays: savedTargetDays }}
      targetDaysHint={
        isHabitPaused(habit.schedules)
          ? 'This habit is paused. Changing its days resumes it.'
          : 'New days apply from now on. Your streak so far stays.'
      }
      saveValues={(transaction, { name, targetDays }) =>
        updateHabit(transaction, {
          habitId,
          today,
          name,
          targetDays: hasSameWeekdays(targetDays, savedTargetDays) ? undefined : targetDays,
        })
      }
    />
  );
}
