import { findLibraryEntry } from '@hangboard/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useLocalValue } from '../../database/database-hooks';
import { QueryState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useDefaultBoard } from '../boards/board-queries';
import { NotFoundScreen } from '../shell/not-found-screen';
import { LAST_LIBRARY_WORKOUT } from './last-library-workout';
import { LibraryPlanDetails } from './library-plan-details';
import { LibraryWorkoutDetails } from './library-workout-details';

export function LibraryEntryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const boardQuery = useDefaultBoard();
  const lastWorkoutQuery = useLocalValue(LAST_LIBRARY_WORKOUT);
  const entry = findLibraryEntry(id);
  const board = boardQuery.data;

  if (!entry) return <NotFoundScreen />;
  if (!board || lastWorkoutQuery.isPending) {
    return (
      <Screen header={<ScreenHeader />}>
        <QueryState query={boardQuery}>{() => null}</QueryState>
      </Screen>
    );
  }
  // Grip choices belong to one entry on one board.
  const key = `${entry.id}/${board.id}`;
  if (entry.type === 'plan') return <LibraryPlanDetails key={key} entry={entry} board={board} />;

  const lastWorkout = lastWorkoutQuery.data;
  const initialChoices = lastWorkout?.entryId === entry.id ? lastWorkout.choices : {};
  return (
    <LibraryWorkoutDetails key={key} entry={entry} board={board} initialChoices={initialChoices} />
  );
}
