import { describe, expect, it } from 'vitest';

import { buildWidgetHabit, buildWidgetSource } from '../../test/widget-builders';
import { TRAIN_HABIT_ID } from '../habits';
import { buildWidgetState } from './build-widget-state';
import { buildWidgetTimeline } from './build-widget-timeline';

const MONDAY_TAP = { habitId: TRAIN_HABIT_ID, date: '2027-01-04', needsConfirmation: false };

function buildInput({ at = '2027-01-04T12:00Z', timeZone = 'UTC', taps = [], ...overrides } = {}) {
  return { source: buildWidgetSource(overrides), taps, nowMs: Date.parse(at), timeZone };
}

function buildState(overrides) {
  return buildWidgetState(buildInput(overrides));
}

function listStatuses(state) {
  return state.days.map(({ status }) => status).join();
}

describe('buildWidgetState', () => {
  it("names today's session", () => {
    expect(buildState().headline).toBe('Today: Max hangs · 19 min');
  });

  it('moves a missed session to the next training day', () => {
    const state = buildState({ at: '2027-01-05T12:00Z' });
    expect(state.headline).toBe('Tomorrow: Max hangs · 19 min');
    expect(listStatuses(state)).toBe('rest,rest,planned,rest,planned,rest,rest');
  });

  it('says that there is no plan', () => {
    expect(buildState({ schedule: null, nextSession: null }).headline).toBe('No plan yet');
  });

  it('offers to add a habit when there is none', () => {
    expect(buildState({ habit: null }).button).toMatchObject({ type: 'link', path: '/habits' });
  });

  it('links a free user to the paywall', () => {
    expect(buildState({ entitlement: null }).button).toEqual({
      type: 'link',
      label: 'Check in: Train',
      path: '/paywall',
    });
  });

  it("makes a subscriber's tap wait after 72 h without a check", () => {
    expect(buildState({ at: '2027-01-07T09:01Z' }).button).toMatchObject({
      type: 'checkIn',
      needsConfirmation: true,
    });
  });

  it('counts a tap as a check-in', () => {
    const state = buildState({ taps: [MONDAY_TAP] });
    expect([state.button.type, state.streak, state.days[0].status]).toEqual([
      'checkedIn',
      4,
      'done',
    ]);
  });

  it('does not mark a training day as done for another habit', () => {
    const habit = buildWidgetHabit({ role: null, checkInDates: ['2027-01-04'] });
    expect(buildState({ habit }).days[0].status).toBe('planned');
  });

  it('drops the streak after a missed target day', () => {
    expect(buildState({ at: '2027-01-05T00:00Z' }).streak).toBe(0);
  });

  it('uses the local date', () => {
    const state = buildState({ at: '2027-01-04T19:25Z', timeZone: 'Asia/Kolkata' });
    expect(state.days.find(({ isToday }) => isToday).dayOfMonth).toBe('5');
  });

  it("starts the week on the locale's first weekday", () => {
    expect(buildState({ firstWeekday: 0 }).days[0]).toMatchObject({
      initial: 'S',
      dayOfMonth: '3',
    });
  });
});

describe('buildWidgetTimeline', () => {
  it('starts each day at local midnight through a DST change', () => {
    const input = buildInput({ at: '2027-03-27T12:00Z', timeZone: 'Europe/London' });
    const [, sunday, monday] = buildWidgetTimeline(input).entries;
    expect([sunday.startMs, monday.startMs]).toEqual([
      Date.parse('2027-03-28T00:00Z'),
      Date.parse('2027-03-28T23:00Z'),
    ]);
  });

  it('omits a streak that depends on a tap on an earlier day', () => {
    const [, , wednesday] = buildWidgetTimeline(buildInput()).entries;
    expect(wednesday.checkedInState.streak).toBe(0);
  });

  it('carries the streak past a day that is checked in', () => {
    const [, , wednesday] = buildWidgetTimeline(buildInput({ taps: [MONDAY_TAP] })).entries;
    expect([wednesday.state.streak, wednesday.checkedInState.streak]).toEqual([4, 5]);
  });
});
