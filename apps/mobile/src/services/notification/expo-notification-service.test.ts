import { buildReminderRequests } from '@hangboard/core';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoNotificationService } from './expo-notification-service';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.example' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
// Both systems replace a scheduled request that has the identifier of a new one.
jest.mock('expo-notifications', () => {
  const requestsById = new Map();
  return {
    SchedulableTriggerInputTypes: { DATE: 'date', WEEKLY: 'weekly' },
    AndroidImportance: { HIGH: 6 },
    scheduleNotificationAsync: async (request) => requestsById.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (identifier) => requestsById.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => requestsById.clear(),
    getAllScheduledNotificationsAsync: async () => [...requestsById.values()],
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  };
});

function buildMondayRequests(overrides = {}) {
  return buildReminderRequests({
    reminder: { enabled: true, weekdays: [1], time: '18:00' },
    trainingWeekdays: [],
    nextSession: null,
    today: '2027-03-22',
    isDoneToday: false,
    ...overrides,
  });
}

function buildResponse(identifier) {
  return { notification: { request: { identifier, content: { data: { path: '/session' } } } } };
}

async function listTriggers() {
  return (await Notifications.getAllScheduledNotificationsAsync()).map(({ trigger }) => trigger);
}

let service;

beforeEach(async () => {
  jest.clearAllMocks();
  await Notifications.cancelAllScheduledNotificationsAsync();
  service = createExpoNotificationService();
});

it('acceptance 12: Monday 18:00, saved twice, is one weekly trigger in local time', async () => {
  await service.replaceReminders(buildMondayRequests());
  await service.replaceReminders(buildMondayRequests());
  expect(await listTriggers()).toEqual([
    { type: 'weekly', channelId: 'reminders', weekday: 2, hour: 18, minute: 0 },
  ]);
});

it('has the same trigger after a DST change', async () => {
  await service.replaceReminders(buildMondayRequests());
  const triggersBefore = await listTriggers();
  await service.replaceReminders(buildMondayRequests({ today: '2027-03-29' }));
  expect(await listTriggers()).toEqual(triggersBefore);
});

it('replaces the weekly trigger with single ones at the same local time', async () => {
  await service.replaceReminders(buildMondayRequests());
  await service.replaceReminders(buildMondayRequests({ isDoneToday: true }));
  const [firstTrigger] = await listTriggers();
  expect(firstTrigger).toMatchObject({ type: 'date', date: new Date(2027, 2, 29, 18).getTime() });
});

it('cancels reminders and no other notification', async () => {
  await Notifications.scheduleNotificationAsync({ identifier: 'rest-end' });
  await service.replaceReminders(buildMondayRequests());
  await service.replaceReminders([]);
  expect(await Notifications.getAllScheduledNotificationsAsync()).toEqual([
    { identifier: 'rest-end' },
  ]);
});

it('creates the channel on Android only', async () => {
  await service.replaceReminders(buildMondayRequests());
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await service.getPermission()).toBe(expectedPermission);
});

it('reports the tap that launched the app, and clears it', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse('reminder-1'));
  service.subscribeToReminderTaps(listener);
  expect(listener.mock.calls).toEqual([['/session']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it('reports taps on reminders only', () => {
  const listener = jest.fn();
  service.subscribeToReminderTaps(listener);
  const [[emitResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  emitResponse(buildResponse('rest-end'));
  emitResponse(buildResponse('reminder-1'));
  expect(listener).toHaveBeenCalledTimes(1);
});

it('shows a reminder while the app is open', async () => {
  const [[handler]] = Notifications.setNotificationHandler.mock.calls;
  expect(await handler.handleNotification(buildResponse('reminder-1').notification)).toMatchObject({
    shouldShowBanner: true,
  });
});

it("opens this app's exact alarm setting on Android 12", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
  await createExpoNotificationService().openExactAlarmSettings();
  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:app.example',
  });
});
