import {
  DEFAULT_TRAIN_HABIT,
  getLatestTargetDays,
  type HabitDraft,
  type HabitFormValues,
  TRAIN_HABIT_ID,
} from '@hangboard/core';
import { type ReactNode, useState } from 'react';

import { useToday } from '../../services/calendar-context';
import { useServices } from '../../services/services-context';
import { HabitForm } from './habit-form';
import { useHabits } from './habit-queries';
import { createHabit, findHabit } from './habit-repository';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const TRAIN_SUGGESTION = {
  name: DEFAULT_TRAIN_HABIT.name,
  targetDays: getLatestTargetDays(DEFAULT_TRAIN_HABIT.schedules),
};
const OTHER_SUGGESTIONS: HabitFormValues[] = [
  { name: 'Stretch', targetDays: EVERY_DAY },
  { name: 'Rest day', targetDays: [0, 4] },
  { name: 'Skin care', targetDays: EVERY_DAY },
  { name: 'Antagonists', targetDays: [2, 6] },
  { name: 'Core', targetDays: [2, 4] },
  { name: 'Finger mobility', targetDays: EVERY_DAY },
  { name: 'Sleep 8 hours', targetDays: EVERY_DAY },
];

function listUnusedSuggestions(habits: readonly HabitDraft[]): HabitFormValues[] {
  const usedNames = habits.map(({ name }) => name.toLowerCase());
  const hasTrainHabit = habits.some(({ id }) => id === TRAIN_HABIT_ID);
  const suggestions = hasTrainHabit ? OTHER_SUGGESTIONS : [TRAIN_SUGGESTION, ...OTHER_SUGGESTIONS];
  return suggestions.filter(({ name }) => !usedNames.includes(name.toLowerCase()));
}

export function NewHabitScreen(): ReactNode {
  const today = useToday();
  const { createId } = useServices();
  // One id for the whole screen, so that a repeated save cannot add a second habit.
  const [newId] = useState(createId);
  const { data: habits } = useHabits();
  return (
    <HabitForm
      title="New habit"
      initialValues={{ name: '', targetDays: EVERY_DAY }}
      suggestions={habits && listUnusedSuggestions(habits)}
      targetDaysHint="Only these days count towards the streak. Other days never break it."
      saveValues={async (transaction, values) => {
        const restoresTrainHabit =
          values.name.toLowerCase() === TRAIN_SUGGESTION.name.toLowerCase() &&
          !(await findHabit(transaction, TRAIN_HABIT_ID));
        const id = restoresTrainHabit ? TRAIN_HABIT_ID : newId;
        await createHabit(transaction, { ...values, id, today });
      }}
    />
  );
}
