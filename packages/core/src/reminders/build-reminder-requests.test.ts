import { describe, expect, it } from 'vitest';

import { buildReminderRequests } from './build-reminder-requests';
import { formatTimeOfDay, reminderSchema } from './reminder';

const REMINDER = { enabled: true, weekdays: [1], time: '18:00' };

function buildRequests(overrides = {}) {
  return buildReminderRequests({
    reminder: REMINDER,
    trainingWeekdays: [2, 4],
    nextSession: { title: 'Max hangs', planName: 'Winter', durationMin: 19, path: '/session' },
    today: '2027-01-04',
    isDoneToday: false,
    ...overrides,
  });
}

describe('buildReminderRequests', () => {
  it('names the next session and links to it', () => {
    expect(buildRequests()).toEqual([
      {
        id: 'reminder-1',
        title: 'Next up: Max hangs',
        body: 'Winter · 19 min',
        path: '/session',
        trigger: { type: 'weekly', weekday: 1, hour: 18, minute: 0 },
      },
    ]);
  });

  it('returns nothing while the reminder is off', () => {
    expect(buildRequests({ reminder: { ...REMINDER, enabled: false } })).toEqual([]);
  });

  it('follows the training days until the user chooses days', () => {
    const requests = buildRequests({ reminder: { ...REMINDER, weekdays: null } });
    expect(requests.map(({ trigger }) => trigger.weekday)).toEqual([2, 4]);
  });

  it('links to Home when no session is due', () => {
    expect(buildRequests({ nextSession: null })).toMatchObject([{ path: '/' }]);
  });

  it("omits today's reminder after today's workout", () => {
    const requests = buildRequests({ isDoneToday: true });
    expect(requests.map(({ trigger }) => trigger.date)).toEqual([
      '2027-01-11',
      '2027-01-18',
      '2027-01-25',
      '2027-02-01',
    ]);
  });

  it("keeps the other days weekly after today's workout", () => {
    const requests = buildRequests({ isDoneToday: true, today: '2027-01-05' });
    expect(requests).toMatchObject([{ trigger: { type: 'weekly', weekday: 1 } }]);
  });
});

describe('the reminder time', () => {
  it('is stored with two digits each', () => {
    const time = formatTimeOfDay({ hour: 7, minute: 5 });
    expect(reminderSchema.parse({ ...REMINDER, time }).time).toBe('07:05');
  });

  it('is rejected past 23:59', () => {
    expect(reminderSchema.safeParse({ ...REMINDER, time: '24:00' }).success).toBe(false);
  });
});
