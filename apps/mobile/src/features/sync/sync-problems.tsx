import type { CollectionName } from '@hangboard/core';
import type { ReactNode } from 'react';

import { Banner } from '../../ui/banner';
import { formatCount } from '../../ui/formatters';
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

function describeRejection({ collection, label, message }: RejectedRecord): string {
  const kind = COLLECTION_LABELS[collection] ?? 'Item';
  return `${label === null ? kind : `${kind} “${label}”`}: ${message}`;
}

/** Reports the records that the server refused, and those that need a newer app version. */
export function SyncProblems(): ReactNode {
  const { data: status } = useSyncStatus();
  if (!status) return null;
  const { rejectedCount, firstRejectedRecords, unreadableCount } = status;
  return (
    <>
      {rejectedCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(rejectedCount, 'change')} saved only on this phone`}
          message={[
            ...firstRejectedRecords.map(describeRejection),
            'Edit it, or tap Sync now to try again.',
          ].join('\n')}
        />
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
