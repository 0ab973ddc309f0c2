import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';

/** Asks for the notification permission here, because a prompt must not interrupt a workout. */
export function RestAlertRow(): ReactNode {
  const { links, notifications } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: notifications.getPermission,
    networkMode: 'always',
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
  });

  async function allowNotifications(): Promise<void> {
    if (permission === 'denied') await links.openSystemSettings();
    else await notifications.requestPermission();
    await refetch();
  }

  return (
    <ListRow
      title="End-of-rest alert"
      subtitle="A notification if your phone stops the cues in a long rest"
      value={permission === 'granted' ? 'On' : undefined}
      trailing={
        permission !== undefined &&
        permission !== 'granted' && (
          <Button
            variant="secondary"
            size="small"
            label="Allow"
            aria-label="Allow the end-of-rest alert"
            onPress={() => void allowNotifications()}
          />
        )
      }
    />
  );
}
