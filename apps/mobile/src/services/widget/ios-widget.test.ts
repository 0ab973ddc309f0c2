import { TRAIN_HABIT_ID } from '@hangboard/core';
import { buildWidgetHabit, buildWidgetSource } from '@hangboard/core/testing';
import { getCalendars } from 'expo-localization';

import { loadIosWidgetRuntime } from '../../../test/ios-widget-runtime';
import { COLORS_BY_SCHEME } from '../../ui/tokens';
import { IosWidgetLayout } from './ios-widget-layout';
import { createIosWidgetService } from './ios-widget-service';

const mockAppGroup = { timeline: [] };

jest.mock('expo-widgets', () => ({
  createWidget: () => ({
    updateTimeline: (entries) => (mockAppGroup.timeline = entries),
    getTimeline: async () => mockAppGroup.timeline,
  }),
}));
// The compiled layout takes these from the extension's runtime instead.
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('expo-localization', () => ({ getLocales: () => [{}], getCalendars: jest.fn() }));

const DEVICE_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;
const MONDAY_TAP = { habitId: TRAIN_HABIT_ID, date: '2027-01-04', needsConfirmation: false };

let runtime;
let service;

beforeAll(() => {
  runtime = loadIosWidgetRuntime(IosWidgetLayout);
});

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-04T12:00') });
  getCalendars.mockReturnValue([{ timeZone: DEVICE_TIME_ZONE, firstWeekday: 2 }]);
  mockAppGroup.timeline = [];
  service = createIosWidgetService();
});

function updateWidget(overrides = {}, importedTaps = []) {
  const content = { source: buildWidgetSource(overrides), palettes: COLORS_BY_SCHEME };
  return service.update(content, importedTaps);
}

function getDisplayedEntry() {
  return mockAppGroup.timeline.findLast(({ date }) => date <= new Date());
}

function listNodes(node) {
  return node?.type ? [node, ...[node.props.children ?? []].flat().flatMap(listNodes)] : [];
}

function renderNodes(environment = {}) {
  return listNodes(runtime.render(getDisplayedEntry().props, environment));
}

function renderTexts() {
  return renderNodes().flatMap(({ props }) => props.text ?? []);
}

function pressButton() {
  const entry = getDisplayedEntry();
  const { target } = renderNodes().find(({ type }) => type === 'Button').props;
  entry.props = { ...entry.props, ...runtime.press(entry.props, { target }) };
}

it('shows the next session, the streak, the week and the button', async () => {
  await updateWidget();
  expect(renderTexts().join(' ')).toBe(
    'Today: Max hangs · 19 min 3 M 4 T 5 W 6 T 7 F 8 S 9 S 10 Check in: Train',
  );
});

it('uses only views that the extension can draw', async () => {
  await updateWidget();
  expect(new Set(renderNodes().map(({ type }) => type))).toEqual(
    new Set(['VStackView', 'HStackView', 'TextView', 'ImageView', 'SpacerView', 'Button']),
  );
});

it.each(['light', 'dark'])('has the %s background', async (colorScheme) => {
  await updateWidget();
  const [root] = renderNodes({ colorScheme });
  expect(JSON.stringify(root.props.modifiers)).toContain(COLORS_BY_SCHEME[colorScheme].surface);
});

it('shows a press at once, with the longer streak', async () => {
  await updateWidget();
  pressButton();
  expect(renderTexts()).toContain('Checked in: Train');
  expect(renderTexts()[1]).toBe('4');
});

it('shows Monday unchecked after a check-in on Sunday, and a press writes Monday once', async () => {
  jest.setSystemTime(new Date('2027-01-03T20:00'));
  await updateWidget({
    date: '2027-01-03',
    habit: buildWidgetHabit({ checkInDates: ['2027-01-03'] }),
  });
  expect(renderTexts()).toContain('Checked in: Train');

  jest.setSystemTime(new Date('2027-01-04T00:00'));
  pressButton();
  expect(await service.listTaps()).toEqual([MONDAY_TAP]);
});

it('dates a press by the device, when the timeline is from another time zone', async () => {
  jest.setSystemTime(new Date('2027-01-03T12:00'));
  await updateWidget({ date: '2027-01-03' });
  mockAppGroup.timeline = mockAppGroup.timeline.slice(0, 1);
  jest.setSystemTime(new Date('2027-01-04T01:00'));
  pressButton();
  expect(await service.listTaps()).toMatchObject([{ date: '2027-01-04' }]);
});

it('keeps the presses of several days through an update', async () => {
  await updateWidget();
  pressButton();
  jest.setSystemTime(new Date('2027-01-06T08:00'));
  pressButton();
  await updateWidget({ date: '2027-01-06' });
  expect(await service.listTaps()).toMatchObject([{ date: '2027-01-04' }, { date: '2027-01-06' }]);
});

it('forgets a press once it is imported', async () => {
  await updateWidget();
  pressButton();
  await updateWidget({}, [MONDAY_TAP]);
  expect(await service.listTaps()).toEqual([]);
});

it.each([
  ['a free user', { entitlement: null }, 'hangboard://paywall'],
  ['a user without habits', { habit: null }, 'hangboard://habits'],
])('links %s to the app', async (_, overrides, expectedUrl) => {
  await updateWidget(overrides);
  expect(renderNodes().find(({ type }) => type === 'LinkView').props.destination).toBe(expectedUrl);
});

it('stores no null, which the app group cannot hold', async () => {
  await updateWidget({ habit: null, schedule: null, nextSession: null, entitlement: null });
  expect(renderTexts()).toContain('No plan yet');
  expect(JSON.stringify(mockAppGroup.timeline)).not.toContain('null');
});

it('asks for the app after the last day of the timeline', async () => {
  await updateWidget();
  jest.setSystemTime(new Date('2027-01-18T00:00'));
  expect(renderTexts()).toEqual(['Open the app to see your week']);
});
