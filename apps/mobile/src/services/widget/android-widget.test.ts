import { TRAIN_HABIT_ID } from '@hangboard/core';
import { buildWidgetHabit, buildWidgetSource } from '@hangboard/core/testing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCalendars } from 'expo-localization';
import { AppRegistry, NativeModules, Platform } from 'react-native';

import { COLORS_BY_SCHEME } from '../../ui/tokens';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-localization', () => ({ getLocales: () => [{}], getCalendars: jest.fn() }));

const WIDGET_INFO = { widgetName: 'WeekWidget', widgetId: 1, width: 320, height: 160 };
const MONDAY_TAP = { habitId: TRAIN_HABIT_ID, date: '2027-01-04', needsConfirmation: false };

let service;
let runHeadlessTask;
let drawnTrees;

// The library picks its native module on import, so the module is replaced before that.
beforeAll(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  NativeModules.AndroidWidget = {
    getWidgetInfo: async () => [WIDGET_INFO],
    drawWidgetById: (trees) => (drawnTrees = trees),
  };
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((_, getTask) => {
    runHeadlessTask = getTask();
  });
  jest.requireActual('../../features/widget/register-widget-task').registerWidgetTask();
  service = jest.requireActual('./android-widget-service').androidWidgetService;
});

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-04T12:00Z') });
  setTimeZone('Europe/London');
  await AsyncStorage.clear();
});

function setTimeZone(timeZone) {
  getCalendars.mockReturnValue([{ timeZone, firstWeekday: 2 }]);
}

async function updateWidget(overrides = {}, importedTaps = []) {
  const content = { source: buildWidgetSource(overrides), palettes: COLORS_BY_SCHEME };
  await service.update(content, importedTaps);
  // The library draws after its promise has resolved.
  await jest.advanceTimersByTimeAsync(0);
}

function redrawWidget() {
  return runHeadlessTask({ ...WIDGET_INFO, widgetAction: 'WIDGET_UPDATE' });
}

function listNodes(node = drawnTrees.light) {
  return [node, ...(node.children ?? []).flatMap((child) => listNodes(child))];
}

function listTexts() {
  return listNodes().flatMap(({ props }) => props.text ?? []);
}

function getButtonProps() {
  return listNodes().findLast(({ props }) => props.clickAction).props;
}

function pressButton({ clickAction, clickActionData } = getButtonProps()) {
  return runHeadlessTask({
    ...WIDGET_INFO,
    widgetAction: 'WIDGET_CLICK',
    clickAction,
    clickActionData: JSON.stringify(clickActionData),
  });
}

it('shows the next session, the streak, the week and the button', async () => {
  await updateWidget();
  expect(listTexts().join(' ')).toBe(
    'Today: Max hangs · 19 min 3 M 4 T 5 W 6 T 7 F 8 S 9 S 10 Check in: Train',
  );
});

it.each(['light', 'dark'])('has the %s background', async (colorScheme) => {
  await updateWidget();
  expect(drawnTrees[colorScheme].props.backgroundColor).toBe(COLORS_BY_SCHEME[colorScheme].surface);
});

it('shows a press at once, with the longer streak', async () => {
  await updateWidget();
  await pressButton();
  expect(listTexts()).toContain('Checked in: Train');
  expect(listTexts()[1]).toBe('4');
});

it('shows Monday unchecked after a check-in on Sunday, and a double press writes Monday once', async () => {
  jest.setSystemTime(Date.parse('2027-01-03T20:00Z'));
  await updateWidget({
    date: '2027-01-03',
    habit: buildWidgetHabit({ checkInDates: ['2027-01-03'] }),
  });
  jest.setSystemTime(Date.parse('2027-01-04T00:00Z'));
  await redrawWidget();
  expect(listTexts()).toContain('Check in: Train');

  const button = getButtonProps();
  await Promise.all([pressButton(button), pressButton(button)]);
  expect(await service.listTaps()).toEqual([MONDAY_TAP]);
});

it('dates a press by the current time zone, not by the drawn widget', async () => {
  await updateWidget();
  setTimeZone('Pacific/Auckland');
  await pressButton();
  expect(await service.listTaps()).toMatchObject([{ date: '2027-01-05' }]);
});

it('keeps a press that races with an update', async () => {
  await updateWidget();
  await Promise.all([pressButton(), updateWidget()]);
  expect(await service.listTaps()).toEqual([MONDAY_TAP]);
});

it('forgets a press once it is imported', async () => {
  await updateWidget();
  await pressButton();
  await updateWidget({}, [MONDAY_TAP]);
  expect(await service.listTaps()).toEqual([]);
});

it('makes a press wait for confirmation after 72 h without a check', async () => {
  await updateWidget();
  jest.setSystemTime(Date.parse('2027-01-08T12:00Z'));
  await pressButton();
  expect(await service.listTaps()).toMatchObject([{ needsConfirmation: true }]);
});

it.each([
  ['a free user', { entitlement: null }, 'hangboard://paywall'],
  ['a user without habits', { habit: null }, 'hangboard://habits'],
])('links %s to the app', async (_, overrides, uri) => {
  await updateWidget(overrides);
  expect(getButtonProps()).toMatchObject({ clickAction: 'OPEN_URI', clickActionData: { uri } });
});

it('says that there is no plan', async () => {
  await updateWidget({ schedule: null, nextSession: null });
  expect(listTexts()).toContain('No plan yet');
});

it('asks for the app before its first launch', async () => {
  await redrawWidget();
  expect(listTexts()).toEqual(['Open the app to see your week']);
});
