import { copyShareSnapshot, type Plan, type ShareSnapshot } from '@hangboard/core';

import { saveRecord } from '../../database/record-store';
import type { Services } from '../../services/services';
import { savePlan } from '../plans/plan-repository';

interface ImportRequest {
  code: string;
  snapshot: ShareSnapshot;
  today: string;
}

/** Stores an independent copy of the shared plan, with its custom board if it has one. */
export async function importShare(
  { api, clock, createId, database, photoStore }: Services,
  { code, snapshot, today }: ImportRequest,
): Promise<Plan> {
  const createdAt = new Date(clock.getNowMs()).toISOString();
  const { plan, customBoard } = copyShareSnapshot(snapshot, createId, createdAt);
  if (!customBoard) return database.write((transaction) => savePlan(transaction, plan, today));

  // The photo is written first, so that no stored board lacks it.
  await photoStore.writePhoto(customBoard.photoFileName, await api.downloadSharePhoto(code));
  try {
    return await database.write(async (transaction) => {
      await saveRecord(transaction, 'boards', customBoard);
      return savePlan(transaction, plan, today);
    });
  } catch (error) {
    await photoStore.deletePhoto(customBoard.photoFileName);
    throw error;
  }
}
