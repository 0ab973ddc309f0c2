import { findBuiltInBoard } from '@hangboard/boards';
import type { CustomBoard, Grip, Plan } from '@hangboard/core';
import type { UseQueryResult } from '@tanstack/react-query';

import type { DatabaseReader, Transaction } from '../../database/database';
import { useDatabaseQuery } from '../../database/database-hooks';
import { deleteRecord, findRecord, listRecords, saveRecord } from '../../database/record-store';
import { setDefaultBoard } from './board-queries';

export type GripMeasurement = Pick<Grip, 'depthMm' | 'fingerCount'>;
type CustomBoardInput = Omit<CustomBoard, 'createdAt' | 'updatedAt' | 'deleted'>;

/** The plans that prevented a write. An empty list means that the write happened. */
export type BlockingPlans = Pick<Plan, 'id' | 'name'>[];

async function listPlansUsingBoard(reader: DatabaseReader, boardId: string): Promise<Plan[]> {
  const plans = await listRecords(reader, 'plans');
  return plans
    .filter((plan) => plan.boardId === boardId)
    .sort((a, b) => a.name.localeCompare(b.name));
}

export function usePlansUsingBoard(boardId: string): UseQueryResult<Plan[]> {
  return useDatabaseQuery({
    queryKey: ['plansUsingBoard', boardId],
    topics: ['plans'],
    read: (reader) => listPlansUsingBoard(reader, boardId),
  });
}

export function filterPlansUsingGrips(plans: Plan[], gripIds: (string | null)[]): Plan[] {
  return plans.filter((plan) =>
    plan.sessions.some(({ exercises }) =>
      exercises.some(
        ({ leftGripId, rightGripId }) =>
          gripIds.includes(leftGripId) || gripIds.includes(rightGripId),
      ),
    ),
  );
}

/** Refuses to remove a grip that a plan uses. A new board becomes the default board. */
export async function saveCustomBoard(
  transaction: Transaction,
  board: CustomBoardInput,
): Promise<BlockingPlans> {
  const storedBoard = await findRecord(transaction, 'boards', board.id);
  const removedGripIds = (storedBoard?.grips ?? [])
    .map(({ id }) => id)
    .filter((gripId) => !board.grips.some(({ id }) => id === gripId));
  const blockingPlans = filterPlansUsingGrips(
    await listPlansUsingBoard(transaction, board.id),
    removedGripIds,
  );
  if (blockingPlans.length > 0) return blockingPlans;

  const createdAt = new Date(transaction.nowMs).toISOString();
  await saveRecord(transaction, 'boards', { createdAt, ...storedBoard, ...board });
  if (!storedBoard) await setDefaultBoard(transaction, board.id);
  return [];
}

/** Refuses to delete a board that a plan uses. */
export async function deleteCustomBoard(
  transaction: Transaction,
  boardId: string,
): Promise<BlockingPlans> {
  const blockingPlans = await listPlansUsingBoard(transaction, boardId);
  if (blockingPlans.length === 0) await deleteRecord(transaction, 'boards', boardId);
  return blockingPlans;
}

/** Stores `measurement` for every grip with `gripNumber` on a built-in board. */
export async function saveGripMeasurement(
  transaction: Transaction,
  {
    boardId,
    gripNumber,
    measurement,
  }: { boardId: string; gripNumber: number; measurement: GripMeasurement },
): Promise<void> {
  const catalogGrips =
    findBuiltInBoard(boardId)?.grips.filter(({ number }) => number === gripNumber) ?? [];
  const record = await findRecord(transaction, 'boardMeasurements', boardId);
  const otherGrips =
    record?.grips.filter((grip) => !catalogGrips.some(({ id }) => id === grip.id)) ?? [];
  // A grip without an entry follows later corrections of the catalog.
  const measuredGrips = catalogGrips
    .filter((grip) => !isSameMeasurement(grip, measurement))
    .map(({ id }) => ({ id, depthMm: measurement.depthMm, fingerCount: measurement.fingerCount }));
  await saveRecord(transaction, 'boardMeasurements', {
    ...record,
    id: boardId,
    grips: [...otherGrips, ...measuredGrips],
  });
}

export function isSameMeasurement(first: GripMeasurement, second: GripMeasurement): boolean {
  return first.depthMm === second.depthMm && first.fingerCount === second.fingerCount;
}
