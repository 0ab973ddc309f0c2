import { REMINDER_ID_PREFIX, type ReminderRequest, type ReminderTrigger } from '@hangboard/core';
import dayjs from 'dayjs';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, NotificationService } from './notification-service';

const CHANNEL_ID = 'reminders';
const ANDROID_12_API_LEVEL = 31;

function isReminder({ identifier }: Notifications.NotificationRequest): boolean {
  return identifier.startsWith(REMINDER_ID_PREFIX);
}

// Android 13 and later can report `denied` before the first prompt, so `status` is not used.
function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Training reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function convertTrigger(trigger: ReminderTrigger): Notifications.NotificationTriggerInput {
  const { hour, minute } = trigger;
  if (trigger.type === 'date') {
    return {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      channelId: CHANNEL_ID,
      date: dayjs(trigger.date).hour(hour).minute(minute).valueOf(),
    };
  }
  return {
    type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
    channelId: CHANNEL_ID,
    // expo-notifications numbers Sunday as 1.
    weekday: trigger.weekday + 1,
    hour,
    minute,
  };
}

async function replaceReminders(requests: readonly ReminderRequest[]): Promise<void> {
  if (requests.length > 0) await createChannel();
  // A request replaces the scheduled one with its identifier, so an interruption drops none.
  for (const { id, title, body, path, trigger } of requests) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { path } },
      trigger: convertTrigger(trigger),
    });
  }
  for (const scheduled of await Notifications.getAllScheduledNotificationsAsync()) {
    if (isReminder(scheduled) && !requests.some(({ id }) => id === scheduled.identifier)) {
      await Notifications.cancelScheduledNotificationAsync(scheduled.identifier);
    }
  }
}

function subscribeToReminderTaps(listener: (path: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (!response || !isReminder(response.notification.request)) return;
    Notifications.clearLastNotificationResponse();
    const path = response.notification.request.content.data?.path;
    if (typeof path === 'string') listener(path);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}

export function createExpoNotificationService(): NotificationService {
  // In the foreground the runner gives its own cues, so only reminders are shown.
  Notifications.setNotificationHandler({
    handleNotification: ({ request }) =>
      Promise.resolve({
        shouldShowBanner: isReminder(request),
        shouldShowList: isReminder(request),
        shouldPlaySound: isReminder(request),
        shouldSetBadge: false,
      }),
  });
  const needsExactAlarmPermission =
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android shows no prompt until the app has a channel.
      await createChannel();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    replaceReminders,
    subscribeToReminderTaps,
    openExactAlarmSettings: needsExactAlarmPermission ? openExactAlarmSettings : null,
  };
}
