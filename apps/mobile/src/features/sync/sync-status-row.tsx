import { formatLocalDate } from '@hangboard/core';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { useCalendar } from '../../services/calendar-context';
import { formatCount } from '../../ui/formatters';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { useFormatters } from '../../ui/use-formatters';
import { type SyncActivity, useSyncControls } from './sync-query';
import { type SyncStatus, useSyncStatus } from './sync-status';

function describeSync(
  activity: SyncActivity,
  { pendingCount, rejectedCount }: SyncStatus,
): { icon: LucideIcon; title: string } {
  if (activity === 'offline') return { icon: CloudOff, title: "You're offline" };
  if (activity === 'failed') return { icon: CloudAlert, title: 'Couldn’t sync. Trying again soon' };
  if (activity === 'syncing' || pendingCount > 0) return { icon: CloudUpload, title: 'Syncing…' };
  if (rejectedCount > 0) return { icon: CloudAlert, title: 'Partly synced' };
  return { icon: CloudCheck, title: 'Everything is synced' };
}

export function SyncStatusRow(): ReactNode {
  const { today, timeZone } = useCalendar();
  const { formatDate, formatTime } = useFormatters();
  const { activity, syncNow } = useSyncControls();
  const { data: status } = useSyncStatus();
  if (!status) return null;

  function formatLastSync(timestampMs: number | null): string {
    if (timestampMs === null) return 'Not synced yet';
    const date = formatLocalDate(timestampMs, timeZone);
    const day = date === today ? 'today' : formatDate(date, 'withYear');
    return `Last synced ${day} at ${formatTime(timestampMs)}`;
  }

  const lines = [
    status.pendingCount > 0 && `${formatCount(status.pendingCount, 'change')} waiting`,
    formatLastSync(status.lastSyncedAtMs),
  ];
  return (
    <ListRow
      {...describeSync(activity, status)}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={
        <IconButton
          icon={RefreshCw}
          label="Sync now"
          disabled={activity === 'syncing'}
          onPress={syncNow}
        />
      }
    />
  );
}
