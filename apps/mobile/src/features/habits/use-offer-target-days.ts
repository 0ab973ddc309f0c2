import { isHabitPaused, TRAIN_HABIT_ID } from '@hangboard/core';

import { useDatabaseMutation } from '../../database/database-hooks';
import { useToday } from '../../services/calendar-context';
import { useServices } from '../../services/services-context';
import { useDialogs } from '../../ui/dialogs';
import { findHabit, updateHabit, wouldChangeTargetDays } from './habit-repository';
import { useFormatWeekdays } from './use-format-weekdays';

/** Returns a function that offers to set the train habit's target days, if they differ. */
export function useOfferTargetDays(): (trainingWeekdays: number[]) => Promise<void> {
  const { database } = useServices();
  const { askConfirmation } = useDialogs();
  const today = useToday();
  const formatWeekdays = useFormatWeekdays();
  const { mutate: saveHabit } = useDatabaseMutation(updateHabit);

  return async (targetDays) => {
    const habit = await findHabit(database, TRAIN_HABIT_ID);
    if (!habit || !wouldChangeTargetDays(habit, targetDays)) return;
    const effect = isHabitPaused(habit.schedules) ? 'resume and count' : 'count';
    const isConfirmed = await askConfirmation({
      title: 'Match your streak to this plan?',
      message: `“${habit.name}” will ${effect} your training days: ${formatWeekdays(targetDays)}. Your streak so far stays.`,
      confirmLabel: 'Use training days',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) saveHabit({ habitId: habit.id, today, targetDays });
  };
}
