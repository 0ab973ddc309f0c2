import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { NotificationPermission } from '../../services/notification/notification-service';
import { useServices } from '../../services/services-context';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

interface NotificationPermissionState {
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<void>;
}

/** Reads the permission again on each foreground, because the system settings can change it. */
export function useNotificationPermission(): NotificationPermissionState {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
  });
  return {
    permission,
    async requestPermission() {
      queryClient.setQueryData(PERMISSION_QUERY_KEY, await notifications.requestPermission());
    },
  };
}
