import { buildPlan, buildSession } from '@hangboard/core/testing';
import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';
import { buildActivePlanRecords, buildGeneratedPlan } from '../support/plan-records';

const START_DATE = '2026-12-28';
const WORKOUT_DATES = [
  '2026-12-28',
  '2026-12-30',
  '2027-01-01',
  '2027-01-04',
  '2027-01-06',
  '2027-01-08',
  '2027-01-11',
  '2027-01-13',
];

const plan = buildGeneratedPlan();
const records = buildActivePlanRecords(plan, START_DATE, WORKOUT_DATES);
const shortPlan = buildGeneratedPlan({ weeks: 2, sessions: plan.sessions.slice(0, 6) });
const emptySessionPlan = buildPlan({
  sessions: [buildSession({ title: 'Session 1', exercises: [] })],
});

const STATES: ({ name: string; text: string } & Parameters<typeof openApp>[1])[] = [
  { name: 'no-plan', text: 'No plan yet' },
  { name: 'no-active-plan', text: 'No active plan', records: { plans: [plan] } },
  { name: 'training-day', text: 'Duration', tier: 'yearly', sampleData: 'month' },
  { name: 'rest-day', text: 'Nothing is due today', records, now: '2027-01-14T12:00:00Z' },
  { name: 'done-today', text: 'is logged', records, now: '2027-01-13T18:00:00Z' },
  { name: 'behind', text: 'This was due', records, now: '2027-01-18T12:00:00Z' },
  {
    name: 'finished',
    text: 'You finished',
    records: buildActivePlanRecords(shortPlan, START_DATE, WORKOUT_DATES.slice(0, 6)),
  },
  {
    name: 'empty-session',
    text: 'no exercises yet',
    records: buildActivePlanRecords(emptySessionPlan, '2027-01-15'),
  },
  {
    name: 'no-sessions',
    text: 'no sessions yet',
    records: buildActivePlanRecords(buildPlan({ sessions: [] }), '2027-01-15'),
  },
];

for (const { name, text, ...options } of STATES) {
  test(`home: ${name}`, async ({ page }) => {
    await openApp(page, options);
    await expect(page.getByText(text).first()).toBeVisible();
    await captureScreen(page, `home-${name}`);
  });
}
