import { ACTIVE_PLAN_RECORD_ID } from '@hangboard/core';
import { buildPlan, buildSession, buildWorkout } from '@hangboard/core/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, press, renderApp, typeText } from '../../../test/render-app';
import { signIn } from '../../../test/sign-in';
import { syncFromOtherPhone } from '../../../test/sync-from-other-phone';
import { putRecord } from '../../database/record-store';
import { updateReminder } from './reminder-repository';

const RECORD_FIELDS = { updatedAt: '2027-01-04T09:00:00.000Z', deleted: false };
const sessions = [buildSession({ title: 'Max hangs' }), buildSession({ title: 'Repeaters' })];
const plan = buildPlan({ sessions, sessionsPerWeek: 2 });
const schedule = {
  ...RECORD_FIELDS,
  id: plan.id,
  startDate: '2027-01-11',
  trainingWeekdays: [1, 4],
  skippedSessionIds: [],
};
const records = {
  plans: [plan],
  planSchedules: [schedule],
  activePlan: [{ ...RECORD_FIELDS, id: ACTIVE_PLAN_RECORD_ID, activePlanId: plan.id }],
};

async function toggleReminder(isOn) {
  fireEvent(screen.getByLabelText('Session reminder'), 'valueChange', isOn);
  await flushUpdates();
}

async function turnOnReminder(promptResult = 'granted') {
  const services = await renderApp({ url: '/settings', records });
  services.notifications.promptResult = promptResult;
  await toggleReminder(true);
  return services;
}

async function storeRecord({ database }, collection, record) {
  await act(() => database.write((transaction) => putRecord(transaction, collection, record)));
  await flushUpdates();
}

async function returnToForeground({ appState }) {
  act(() => appState.setForeground(false));
  act(() => appState.setForeground(true));
  await flushUpdates();
}

function listTriggers({ notifications }) {
  return notifications.reminders.map(({ trigger }) => trigger);
}

describe('the settings', () => {
  it('ask for no permission before the toggle is turned on', async () => {
    const { notifications } = await renderApp({ url: '/settings', records });
    expect(notifications.permission).toBe('undetermined');
  });

  it("default to the active plan's training days", async () => {
    const services = await turnOnReminder();
    expect(listTriggers(services).map(({ weekday }) => weekday)).toEqual([1, 4]);
  });

  it('acceptance 12: schedule the chosen day and time', async () => {
    const services = await turnOnReminder();
    await press('Thursday', 'checkbox');
    expect(listTriggers(services)).toEqual([{ type: 'weekly', weekday: 1, hour: 18, minute: 0 }]);
  });

  it('change the time', async () => {
    const services = await turnOnReminder();
    await press(/^Time/);
    await typeText('Hour', '7');
    await press('Increase Minute');
    await press('Save time');
    expect(listTriggers(services)[0]).toMatchObject({ hour: 7, minute: 5 });
  });

  it('refuse an hour that does not exist', async () => {
    await turnOnReminder();
    await press(/^Time/);
    await typeText('Hour', '24');
    expect(screen.getByText('Enter 0 to 23')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save time' })).toBeDisabled();
  });

  it('report a change that could not be saved', async () => {
    const { connection } = await turnOnReminder();
    connection.failStatements(/^insert/);
    await toggleReminder(false);
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  });

  it('cancel every reminder when turned off', async () => {
    const services = await turnOnReminder();
    await toggleReminder(false);
    expect(listTriggers(services)).toEqual([]);
  });
});

describe('a denied permission', () => {
  it('leads to the system settings', async () => {
    const { links } = await turnOnReminder('denied');
    const openSystemSettings = jest.spyOn(links, 'openSystemSettings');
    await press('Open settings');
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('that is granted there starts the reminders on return', async () => {
    const services = await turnOnReminder('denied');
    services.notifications.permission = 'granted';
    await returnToForeground(services);
    expect(listTriggers(services)).toHaveLength(2);
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

describe('a reminder', () => {
  function renderWithReminder() {
    return renderApp({
      records,
      prepare({ database, notifications }) {
        notifications.permission = 'granted';
        return database.write((transaction) => updateReminder(transaction, { enabled: true }));
      },
    });
  }

  it('opens the session that it names', async () => {
    const { notifications } = await renderWithReminder();
    const [reminder] = notifications.reminders;
    act(() => notifications.tapReminder(reminder));
    await flushUpdates();
    expect(reminder.title).toBe('Next up: Max hangs');
    expect(screen).toHavePathname(`/plans/${plan.id}/sessions/${sessions[0].id}`);
  });

  it.each([
    ['saved', 'workouts', buildWorkout({ planId: plan.id, sessionId: sessions[0].id })],
    ['skipped', 'planSchedules', { ...schedule, skippedSessionIds: [sessions[0].id] }],
    ['removed', 'plans', { ...plan, sessions: sessions.slice(1) }],
  ])('names the following session once the first is %s', async (_, collection, record) => {
    const services = await renderWithReminder();
    await storeRecord(services, collection, record);
    expect(services.notifications.reminders[0].title).toBe('Next up: Repeaters');
  });

  it('follows training days that arrive by sync', async () => {
    const services = await renderWithReminder();
    await act(() => signIn(services));
    const newSchedule = {
      ...schedule,
      updatedAt: '2027-01-10T09:00:00.000Z',
      trainingWeekdays: [2],
    };
    await syncFromOtherPhone(services, 'planSchedules', newSchedule);
    expect(listTriggers(services)).toMatchObject([{ weekday: 2 }]);
  });

  it('is not sent on the day of a saved workout', async () => {
    const services = await renderWithReminder();
    const workout = buildWorkout({
      date: '2027-01-11',
      planId: plan.id,
      sessionId: sessions[0].id,
    });
    await storeRecord(services, 'workouts', workout);
    expect(listTriggers(services)[0]).toMatchObject({ type: 'date', date: '2027-01-18' });
  });

  it('that cannot be scheduled is reported', async () => {
    const services = await renderWithReminder();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest
      .spyOn(services.notifications, 'replaceReminders')
      .mockRejectedValueOnce(new Error('limit'));
    await returnToForeground(services);
    expect(screen.getByText(/^Couldn't set your reminders/)).toBeOnTheScreen();
  });
});
