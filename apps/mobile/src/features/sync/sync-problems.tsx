import type { CollectionName } from '@hangboard/core';
import type { ReactNode } from 'react';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { formatCount } from '../../ui/formatters';
import { useSyncControls } from './sync-query';
import { type RejectedRecord, useSyncStatus } from './sync-status';

const COLLECTION_LABELS: Partial<Record<string, string>> = {
  boards: 'Board',
  boardMeasurements: 'Board measurements',
  plans: 'Plan',
  planSchedules: 'Training days',
  activePlan: 'Active plan',
  workouts: 'Workout',
  habits: 'Habit',
  checkIns: 'Check-in',
  medals: 'Medal',
  bodyWeights: 'Body weight',
  maxTests: 'Max test',
} satisfies Record<CollectionName, string>;

const CAUSES_BY_CODE: Partial<Record<string, string>> = {
  accountFull: 'doesn’t fit: your online storage is full.',
  bodyTooLarge: 'is too large to save online.',
  recordTooLarge: 'is too large to save online.',
  invalidPhoto: 'has a damaged photo. Take a new one.',
};
const DEFAULT_CAUSE = 'wasn’t accepted. Check it for odd characters and save it again.';

function describeRejection({ collection, label, errorCode }: RejectedRecord): string {
  const kind = COLLECTION_LABELS[collection] ?? 'Item';
  const subject = label === null ? kind : `${kind} “${label}”`;
  return `${subject} ${CAUSES_BY_CODE[errorCode ?? ''] ?? DEFAULT_CAUSE}`;
}

/** Reports the records that the server refused, and those that need a newer app version. */
export function SyncProblems(): ReactNode {
  const { syncNow } = useSyncControls();
  const { data: status } = useSyncStatus();
  if (!status) return null;
  const { rejectedCount, firstRejectedRecords, unreadableCount } = status;
  return (
    <>
      {rejectedCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(rejectedCount, 'change')} saved only on this phone`}
          message={firstRejectedRecords.map(describeRejection).join('\n')}
        >
          <Button variant="link" size="small" label="Try again" onPress={syncNow} />
        </Banner>
      )}
      {unreadableCount > 0 && (
        <Banner
          title="Update the app"
          message={`Update to see ${formatCount(unreadableCount, 'item')} from a newer version on your other phone.`}
        />
      )}
    </>
  );
}
