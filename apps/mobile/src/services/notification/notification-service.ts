import type { ReminderRequest } from '@hangboard/core';

/** `undetermined`: a request shows the system prompt. `denied`: only system settings can grant. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface NotificationService {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Leaves exactly `requests` scheduled as reminders. Other notifications are not affected. */
  replaceReminders: (requests: readonly ReminderRequest[]) => Promise<void>;
  /**
   * Calls `listener` with the path of each tapped reminder, including one that launched the app.
   * Returns the unsubscribe function.
   */
  subscribeToReminderTaps: (listener: (path: string) => void) => () => void;
  /** Null where delivery is exact without a further permission. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
