import type { ReminderRequest } from '@hangboard/core';

import type {
  NotificationPermission,
  NotificationService,
} from '../../src/services/notification/notification-service';

export interface FakeNotificationService extends NotificationService {
  permission: NotificationPermission;
  /** The user's answer to the system prompt. */
  promptResult: NotificationPermission;
  reminders: readonly ReminderRequest[];
  tapReminder: (reminder: ReminderRequest) => void;
}

export function createFakeNotificationService(): FakeNotificationService {
  const tapListeners = new Set<(path: string) => void>();
  const service: FakeNotificationService = {
    permission: 'undetermined',
    promptResult: 'granted',
    reminders: [],
    tapReminder: ({ path }) => tapListeners.forEach((listener) => listener(path)),
    getPermission: async () => service.permission,
    async requestPermission() {
      if (service.permission === 'undetermined') service.permission = service.promptResult;
      return service.permission;
    },
    async replaceReminders(requests) {
      service.reminders = requests;
    },
    subscribeToReminderTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    openExactAlarmSettings: null,
  };
  return service;
}
