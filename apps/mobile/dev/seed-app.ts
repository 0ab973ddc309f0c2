import {
  COLLECTION_NAMES,
  type CollectionName,
  type CollectionRecord,
  formatLocalDate,
} from '@hangboard/core';

import { enqueueRecord, putRecord } from '../src/database/record-store';
import { type Settings, updateSettings } from '../src/features/settings/settings';
import type { DevServices } from './dev-services';
import type { FakePurchaseService } from './fakes/fake-purchase-service';
import { buildSampleRecords } from './sample-data/build-sample-records';

type RecordsByCollection = { [Name in CollectionName]?: CollectionRecord<Name>[] };

export interface Seed {
  tier?: Parameters<FakePurchaseService['setTier']>[0];
  /** Onboarding counts as done unless this sets `isOnboarded: false`. */
  settings?: Partial<Settings>;
  sampleData?: 'month' | 'tenYears';
  records?: RecordsByCollection;
}

async function storeRecords(
  { database }: DevServices,
  recordsByCollection: RecordsByCollection,
): Promise<void> {
  await database.write(async (transaction) => {
    for (const collection of COLLECTION_NAMES) {
      for (const record of recordsByCollection[collection] ?? []) {
        await putRecord(transaction, collection, record);
        await enqueueRecord(transaction, collection, record.id);
      }
    }
  });
}

/** Puts the app into a known state, for the dev menu and for tests. */
export async function seedApp(services: DevServices, seed: Seed): Promise<void> {
  const { clock, database, locale, purchases } = services;
  if (seed.tier) await purchases.setTier(seed.tier);
  if (seed.sampleData) {
    const today = formatLocalDate(clock.getNowMs(), locale.getLocale().timeZone);
    await storeRecords(services, buildSampleRecords({ size: seed.sampleData, today }));
  }
  if (seed.records) await storeRecords(services, seed.records);
  await database.write((transaction) =>
    updateSettings(transaction, { isOnboarded: true, ...seed.settings }),
  );
}
