import { TRAIN_HABIT_ID } from '@hangboard/core';
import { buildCheckIns, buildHabit, buildTrainHabit } from '@hangboard/core/testing';
import { act, screen } from '@testing-library/react-native';

import { advanceTime, flushUpdates, press, renderApp, typeText } from '../../../test/render-app';
import { listRecords } from '../../database/record-store';
import { listHabits } from './habit-repository';

// Tests start on Monday 2027-01-11. These are the three target days before it.
const LAST_WEEK = buildCheckIns(['2027-01-04', '2027-01-06', '2027-01-08']);

function renderHabits(options = {}) {
  return renderApp({ url: '/habits', tier: 'yearly', ...options });
}

async function returnAfterDays({ appState, clock }, dayCount) {
  act(() => appState.setForeground(false));
  clock.shiftWallClock(dayCount * 86_400_000);
  act(() => appState.setForeground(true));
  await flushUpdates();
}

function getTrainCard() {
  return screen.getByRole('button', { name: 'Train' });
}

function expectStreak(currentStreak, bestStreak = currentStreak) {
  expect(getTrainCard()).toHaveTextContent(
    new RegExp(`\\D${currentStreak}daysCurrent streak${bestStreak}daysBest streak`),
  );
}

function getCheckbox(name = 'Train') {
  return screen.getByRole('checkbox', { name: `Check in: ${name}` });
}

async function listCheckInDates({ database }) {
  return (await listRecords(database, 'checkIns')).map(({ date }) => date);
}

async function listHabitNames({ database }) {
  return (await listHabits(database)).map(({ name }) => name);
}

describe('checking in', () => {
  it('acceptance 7: three target days give a streak of 3, and a skipped one resets it', async () => {
    const services = await renderHabits();
    for (const dayCount of [0, 2, 2]) {
      await returnAfterDays(services, dayCount);
      await press('Check in: Train', 'checkbox');
    }
    expectStreak(3);

    await returnAfterDays(services, 4);
    expectStreak(0, 3);
  });

  it('opens the paywall for a free user and writes nothing', async () => {
    const services = await renderHabits({ tier: undefined });
    await press('Check in: Train', 'checkbox');
    expect(screen).toHavePathname('/paywall');
    expect(await listCheckInDates(services)).toEqual([]);
  });

  it('is undone by a second press', async () => {
    await renderHabits();
    await press('Check in: Train', 'checkbox');
    await press('Check in: Train', 'checkbox');
    expect(getCheckbox()).not.toBeChecked();
  });

  it('is reported when the disk is full', async () => {
    const { connection } = await renderHabits();
    connection.failStatements(/^insert/);
    await press('Check in: Train', 'checkbox');
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  });

  it('repairs the streak for a past day', async () => {
    await renderHabits({ records: { checkIns: LAST_WEEK.slice(0, 2) } });
    await press('Train');
    await press('Friday 8 January, Missed', 'checkbox');
    await press('Back');
    expectStreak(3);
  });

  it('is not possible for a future day', async () => {
    await renderHabits({ url: `/habits/${TRAIN_HABIT_ID}` });
    expect(screen.getByRole('checkbox', { name: /12 January/ })).toBeDisabled();
  });

  it('shows on Home as the streak', async () => {
    await renderHabits({ url: '/', records: { checkIns: LAST_WEEK } });
    expect(screen.getByRole('button', { name: 'Streak: 3 days' })).toBeOnTheScreen();
  });
});

describe('today', () => {
  const records = { checkIns: buildCheckIns(['2027-01-11']) };

  it('changes at local midnight while the app is open', async () => {
    await renderHabits({ now: '2027-01-11T23:59:30Z', records });
    await advanceTime(29_999);
    await flushUpdates();
    expect(getCheckbox()).toBeChecked();

    await advanceTime(1);
    await flushUpdates();
    expect(getCheckbox()).not.toBeChecked();
  });

  it('changes on return to the foreground', async () => {
    await returnAfterDays(await renderHabits({ records }), 1);
    expect(getCheckbox()).not.toBeChecked();
  });

  it.each([
    ['Asia/Kolkata', '2027-01-11T19:24:00Z', '2027-01-12'],
    ['America/Los_Angeles', '2027-01-11T02:00:00Z', '2027-01-10'],
  ])('follows travel to %s', async (timeZone, now, expectedDate) => {
    const services = await renderHabits({ now });
    services.locale.updateLocale({ timeZone });
    await advanceTime(60_000);
    await flushUpdates();
    await press('Check in: Train', 'checkbox');
    expect(await listCheckInDates(services)).toEqual([expectedDate]);
  });
});

describe('managing habits, which is free', () => {
  it('adds a suggestion with its target days', async () => {
    await renderApp({ url: '/habits' });
    await press('Add habit');
    await press('Core', 'radio');
    await press('Save habit');
    expect(screen.getByRole('button', { name: 'Core' })).toHaveTextContent(/Tue, Thu/);
  });

  it('refuses a blank name', async () => {
    await renderApp({ url: '/habits/new' });
    await typeText('Name', '   ');
    await press('Save habit');
    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  it('keeps the typed name when the save fails', async () => {
    const { connection } = await renderApp({ url: '/habits/new' });
    await typeText('Name', 'Yoga');
    connection.failStatements(/insert/);
    await press('Save habit');
    await press('OK');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Yoga');
  });

  it('keeps the streak when the target days change', async () => {
    await renderApp({ url: '/habits', records: { checkIns: LAST_WEEK } });
    await press('Train');
    await press('Edit habit');
    await press('Tuesday', 'checkbox');
    await press('Save habit');
    await press('Back');
    expect(screen.getByText('Mon, Tue, Wed, Fri')).toBeOnTheScreen();
    expectStreak(3);
  });

  it('continues a streak of 3 with 4 after a pause of 7 days', async () => {
    const services = await renderHabits({ records: { checkIns: LAST_WEEK } });
    await press('Train');
    await press(/^Pause habit/);
    await returnAfterDays(services, 7);
    await press('Resume habit');
    await press('Back');
    await press('Check in: Train', 'checkbox');
    expectStreak(4);
  });

  it('reorders', async () => {
    const services = await renderApp({ url: '/habits', records: { habits: [buildHabit()] } });
    await press('Reorder habits');
    await press('Move Stretch up');
    expect(await listHabitNames(services)).toEqual(['Stretch', 'Train']);
  });

  it('deletes only after a confirmation', async () => {
    const services = await renderApp({ url: '/habits' });
    await press('Train');
    await press('Delete habit');
    expect(await listHabitNames(services)).toEqual(['Train']);

    await press('Delete habit');
    expect(screen.getByText('No habits yet')).toBeOnTheScreen();
  });

  it('offers a deleted train habit again, with its role', async () => {
    const records = { habits: [buildTrainHabit({ deleted: true })] };
    const { database } = await renderApp({ url: '/habits/new', records });
    await press('Train', 'radio');
    await press('Save habit');
    expect(await listHabits(database)).toMatchObject([{ id: TRAIN_HABIT_ID, role: 'train' }]);
  });

  it("stores no train habit that could replace an account's", async () => {
    const { database } = await renderHabits();
    await press('Check in: Train', 'checkbox');
    expect(await listRecords(database, 'habits')).toEqual([]);
  });
});
