import { maxTestSchema } from '@hangboard/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { ErrorState, LoadingState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useBoard, useDefaultBoard } from '../boards/board-queries';
import { useBodyWeight, useMaxTests } from '../loads/load-queries';
import { MaxTestForm } from './max-test-form';

const STANDARD_CONDITIONS = {
  depthMm: 20,
  gripPosition: 'halfCrimp',
  movement: 'hang',
  hand: 'both',
} as const;

const conditionParametersSchema = maxTestSchema
  .pick({ gripPosition: true, movement: true, hand: true })
  .extend({ depthMm: z.coerce.number() });

/** Sets up a guided test, starting from the route's conditions or else those of the last test. */
export function MaxTestScreen(): ReactNode {
  const parameters = useLocalSearchParams<{ boardId?: string; gripId?: string }>();
  const requestedBoardQuery = useBoard(parameters.boardId);
  const defaultBoardQuery = useDefaultBoard();
  const bodyWeightQuery = useBodyWeight();
  const testsQuery = useMaxTests();
  const queries = [requestedBoardQuery, defaultBoardQuery, bodyWeightQuery, testsQuery];

  const board = requestedBoardQuery.data ?? defaultBoardQuery.data;
  const { data: tests } = testsQuery;
  if (!board || !tests || bodyWeightQuery.data === undefined) {
    return (
      <Screen header={<ScreenHeader title="Max-hang test" />}>
        {queries.some((query) => query.isError) ? (
          <ErrorState onRetry={() => queries.forEach((query) => void query.refetch())} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }
  return (
    <MaxTestForm
      key={board.id}
      board={board}
      tests={tests}
      initialGripId={parameters.gripId}
      bodyWeightKg={bodyWeightQuery.data}
      initialConditions={
        conditionParametersSchema.safeParse(parameters).data ?? tests[0] ?? STANDARD_CONDITIONS
      }
    />
  );
}
