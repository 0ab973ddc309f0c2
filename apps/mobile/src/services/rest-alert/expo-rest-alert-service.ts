import { Mutex } from 'async-mutex';
import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import type { RestAlertService } from './rest-alert-service';

const NOTIFICATION_ID = 'rest-end';
const CHANNEL_ID = 'rest-end';

export function createExpoRestAlertService(): RestAlertService {
  // Keeps the calls in order, so that a cancellation cannot overtake the alert that it cancels.
  const mutex = new Mutex();

  return {
    schedule: (delayMs) =>
      mutex.runExclusive(async () => {
        await setNotificationChannelAsync(CHANNEL_ID, {
          name: 'End of a rest',
          importance: AndroidImportance.HIGH,
        });
        await scheduleNotificationAsync({
          identifier: NOTIFICATION_ID,
          content: {
            title: 'Rest is over',
            body: 'Open the timer for your next hang.',
            sound: true,
          },
          trigger: {
            type: SchedulableTriggerInputTypes.TIME_INTERVAL,
            // iOS rejects an interval of 0 s.
            seconds: Math.max(1, Math.round(delayMs / 1000)),
            channelId: CHANNEL_ID,
          },
        });
      }),

    cancel: () =>
      mutex.runExclusive(async () => {
        await cancelScheduledNotificationAsync(NOTIFICATION_ID);
        await dismissNotificationAsync(NOTIFICATION_ID);
      }),
  };
}
