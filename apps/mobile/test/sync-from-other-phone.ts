import type { CollectionName, SyncedRecord } from '@hangboard/core';
import { act } from '@testing-library/react-native';

import { applyUpload, findOrCreateAccount } from '../dev/fakes/fake-api-server';
import type { TestServices } from './create-test-services';
import { flushUpdates } from './render-app';

/** Uploads `record` as another phone would, then makes the signed-in app sync by a reconnect. */
export async function syncFromOtherPhone(
  { api, network }: TestServices,
  collection: CollectionName,
  record: SyncedRecord,
): Promise<void> {
  const account = findOrCreateAccount(api.server, 'climber@example.com');
  applyUpload(account, { collection, record }, 'other-phone');
  for (const isOnline of [false, true]) {
    act(() => network.setOnline(isOnline));
    await flushUpdates();
  }
}
