import type { Exercise, TestConditions } from '@hangboard/core';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDatabaseQuery } from '../../database/database-hooks';
import { useToday } from '../../services/calendar-context';
import { ErrorState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { SPACING } from '../../ui/tokens';
import { useBoard } from '../boards/board-queries';
import { BoardView } from '../boards/board-view';
import { useSettings } from '../settings/settings';
import { BodyWeightSheet } from './body-weight-sheet';
import {
  EXERCISE_LOAD_TOPICS,
  type ExerciseLoad,
  type ExerciseLoads,
  getInitialAddedKg,
  readExerciseLoads,
} from './exercise-loads';
import { MaxTestSheet } from './max-test-sheet';
import { MissingLoadsSheet } from './missing-loads-sheet';
import { useOpenMaxTest } from './use-open-max-test';

interface LoadPromptProps {
  exercises: readonly Exercise[];
  boardId: string | null;
  /** Receives `exercises` with the `addedKg` at which each starts. */
  onResolved: (exercises: Exercise[]) => void;
  onCancel: () => void;
}

function SessionBoard({
  boardId,
  exercises,
}: Pick<LoadPromptProps, 'boardId' | 'exercises'>): ReactNode {
  const { data: board } = useBoard(boardId);
  const gripIds = exercises.flatMap(({ leftGripId, rightGripId }) => [leftGripId, rightGripId]);
  return board ? (
    <View aria-hidden style={styles.board}>
      <BoardView board={board} selectedGripIds={gripIds} />
    </View>
  ) : null;
}

/** Turns percentages into loads. It shows a screen only when it has to ask for something. */
export function LoadPrompt({
  exercises,
  boardId,
  onResolved,
  onCancel,
}: LoadPromptProps): ReactNode {
  const openMaxTest = useOpenMaxTest();
  const today = useToday();
  const { weightUnit } = useSettings();
  const [enteredConditions, setEnteredConditions] = useState<TestConditions | null>(null);
  const [hasAsked, setHasAsked] = useState(false);
  const input = { exercises, boardId, date: today, weightUnit };
  const { data, isError, refetch } = useDatabaseQuery({
    queryKey: ['exerciseLoads', input],
    topics: EXERCISE_LOAD_TOPICS,
    read: (reader) => readExerciseLoads(reader, input),
  });

  const hasStatus = (status: ExerciseLoad['resolution']['status']): boolean =>
    data?.loads.some((load) => load.resolution.status === status) ?? false;
  const isResolved = data?.loads.every((load) => load.resolution.status === 'resolved') ?? false;
  // After an answer the sheet stays, so that the climber sees the loads before the timer starts.
  if (data && !isResolved && !hasAsked) setHasAsked(true);
  const canStart = isResolved && !hasAsked;

  const startWithResolvedLoads = useEffectEvent(() => {
    const loads = data?.loads ?? [];
    onResolved(loads.map((load) => ({ ...load.exercise, addedKg: getInitialAddedKg(load) })));
  });
  useEffect(() => {
    if (canStart) startWithResolvedLoads();
  }, [canStart]);

  if (!data && isError) {
    return (
      <Sheet title="Set your loads" onDismiss={onCancel}>
        <ErrorState onRetry={() => void refetch()} />
      </Sheet>
    );
  }
  if (!data || canStart) return null;

  function renderSheet({ context, loads }: ExerciseLoads): ReactNode {
    if (enteredConditions) {
      return (
        <MaxTestSheet
          conditions={enteredConditions}
          bodyWeightKg={context.bodyWeightKg}
          onDismiss={() => setEnteredConditions(null)}
        />
      );
    }
    if (hasStatus('bodyWeightMissing')) {
      return (
        <BodyWeightSheet
          date={today}
          initialWeightKg={null}
          onDismiss={onCancel}
          onSaved={() => void refetch()}
        />
      );
    }
    return (
      <MissingLoadsSheet
        loads={loads}
        onSubmit={onResolved}
        onCancel={onCancel}
        onEnterMaximum={setEnteredConditions}
        onTakeTest={(conditions, gripId) => {
          onCancel();
          openMaxTest(conditions, boardId && gripId ? { boardId, gripId } : undefined);
        }}
      />
    );
  }

  return (
    <Screen>
      <SessionBoard boardId={boardId} exercises={exercises} />
      {renderSheet(data)}
    </Screen>
  );
}

const styles = StyleSheet.create({ board: { paddingTop: SPACING.xxxl } });
