import type { Plan } from '@hangboard/core';
import { buildPlan, buildSession, buildWorkout } from '@hangboard/core/testing';
import { screen } from 'expo-router/testing-library';

import { press, renderApp } from '../../../test/render-app';
import { readActiveSchedule } from '../schedule/schedule-queries';
import { activatePlan } from '../schedule/schedule-repository';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const THURSDAY = '2027-01-14';

/** Trained on Monday and Thursday. */
const twoSessionPlan = buildPlan({
  sessionsPerWeek: 2,
  sessions: [buildSession(), buildSession({ title: 'Max hangs' })],
});

function openHome(today: string, workoutDates: string[] = [], plan: Plan = twoSessionPlan) {
  const workouts = workoutDates.map((date, index) =>
    buildWorkout({ date, planId: plan.id, sessionId: plan.sessions[index].id }),
  );
  return renderApp({
    now: `${today}T12:00:00Z`,
    tier: 'yearly',
    records: { plans: [plan], workouts },
    prepare: ({ database }) =>
      database.write((transaction) =>
        activatePlan(transaction, { planId: plan.id, today: MONDAY }),
      ),
  });
}

describe('states', () => {
  it('says that there is no plan yet', async () => {
    await renderApp();
    expect(screen.getByText('No plan yet')).toBeOnTheScreen();
  });

  it.each([
    ['Time to hang', MONDAY, []],
    ['Done today', MONDAY, [MONDAY]],
    ['Rest day', TUESDAY, [MONDAY]],
    ['Back to it', TUESDAY, []],
    ['Plan done', THURSDAY, [MONDAY, THURSDAY]],
  ])('shows "%s" on %s after workouts on %j', async (expectedTitle, today, workoutDates) => {
    await openHome(today, workoutDates);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('advises a light session on the day after a workout', async () => {
    const sessions = Array.from({ length: 5 }, () => buildSession());
    await openHome(TUESDAY, [MONDAY], buildPlan({ sessionsPerWeek: 5, sessions }));
    expect(screen.getByText(/^You trained yesterday/)).toBeOnTheScreen();
  });

  it('marks done and planned days', async () => {
    await openHome(TUESDAY, [MONDAY]);
    expect(screen.getByLabelText(/^Monday.*, done$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Thursday.*, planned$/)).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('starts the timer with one tap', async () => {
    await openHome(MONDAY);
    await press('Start session');
    expect(screen).toHavePathname('/workout');
  });

  it('skips a missed session', async () => {
    await openHome(TUESDAY);
    await press('Skip this session');
    expect(screen.getByText('Max hangs')).toBeOnTheScreen();
  });

  it('opens a session without exercises in the editor', async () => {
    const sessions = [buildSession(), buildSession({ week: 2, exercises: [] })];
    await openHome(TUESDAY, [MONDAY], buildPlan({ weeks: 2, sessions }));
    await press('Add exercises');
    expect(screen.getByRole('tab', { name: /^Week 2/ })).toBeSelected();
    expect(screen.getByRole('button', { name: 'Add exercise' })).toBeOnTheScreen();
  });

  it('starts the successor of a finished plan 48 h after the last workout', async () => {
    const { database } = await openHome(THURSDAY, [MONDAY, THURSDAY]);
    await press('Generate a new plan');
    for (const name of [/^Beginner/, /^Max strength/, /^4 weeks/, /^2 days/]) await press(name);
    await press('Build my plan');
    await press('Save plan');
    expect(await readActiveSchedule(database, THURSDAY)).toMatchObject({
      plan: { source: 'generated' },
      nextSession: { date: '2027-01-16' },
    });
  });

  it('repeats a finished plan on its next training day', async () => {
    const { database } = await openHome(THURSDAY, [MONDAY, THURSDAY]);
    await press('Repeat plan');
    expect(await readActiveSchedule(database, THURSDAY)).toMatchObject({
      plan: { name: 'Winter strength (2)' },
      nextSession: { session: { title: 'Repeaters' }, date: '2027-01-18' },
    });
  });
});
