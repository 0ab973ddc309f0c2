import { TRAIN_HABIT_ID } from '@hangboard/core';
import { buildCheckIns, buildHabit, buildTrainHabit } from '@hangboard/core/testing';
import { act, screen } from '@testing-library/react-native';

import { advanceTime, flushUpdates, press, renderApp, restartApp } from '../../../test/render-app';
import { signIn } from '../../../test/sign-in';
import { syncFromOtherPhone } from '../../../test/sync-from-other-phone';
import { listRecords } from '../../database/record-store';

const FRIDAY_TAP = { habitId: TRAIN_HABIT_ID, date: '2027-01-08', needsConfirmation: false };

function launchWithTaps(taps, seed = { tier: 'yearly' }) {
  return renderApp({ ...seed, prepare: ({ widget }) => (widget.taps = taps) });
}

async function listCheckInDates({ database }) {
  return (await listRecords(database, 'checkIns')).map(({ date }) => date);
}

describe('a tap made while the app was closed', () => {
  it('becomes one check-in on the day of the tap', async () => {
    const services = await launchWithTaps([FRIDAY_TAP, FRIDAY_TAP]);
    expect(await listCheckInDates(services)).toEqual(['2027-01-08']);
    expect(services.widget.taps).toEqual([]);
  });

  it('counts although the subscription has since ended', async () => {
    const services = await launchWithTaps([FRIDAY_TAP], {});
    expect(await listCheckInDates(services)).toEqual(['2027-01-08']);
  });

  it('waits until the purchase is confirmed if the last check was too old', async () => {
    const services = await renderApp({ tier: 'yearly' });
    await advanceTime(1_000);
    act(() => services.network.setOnline(false));
    services.clock.shiftWallClock(4 * 86_400_000);
    services.widget.taps = [{ ...FRIDAY_TAP, date: '2027-01-15', needsConfirmation: true }];
    await restartApp(services);
    expect(await listCheckInDates(services)).toEqual([]);

    act(() => services.network.setOnline(true));
    await flushUpdates();
    expect(await listCheckInDates(services)).toEqual(['2027-01-15']);
  });

  it('survives a failed write', async () => {
    const services = await renderApp({ tier: 'yearly' });
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    services.widget.taps = [FRIDAY_TAP];
    services.connection.failStatements(/insert/);
    await restartApp(services);
    warn.mockRestore();

    services.connection.failStatements(null);
    act(() => services.appState.setForeground(false));
    act(() => services.appState.setForeground(true));
    await flushUpdates();
    expect(await listCheckInDates(services)).toEqual(['2027-01-08']);
  });

  it('is dropped when its habit has been deleted', async () => {
    const records = { habits: [buildTrainHabit({ deleted: true })] };
    const services = await launchWithTaps([FRIDAY_TAP], { tier: 'yearly', records });
    expect([await listCheckInDates(services), services.widget.taps]).toEqual([[], []]);
  });
});

describe('the widget', () => {
  it('gets a check-in made in the app, with the streak before it', async () => {
    const records = { checkIns: buildCheckIns(['2027-01-06', '2027-01-08']) };
    const { widget } = await renderApp({ url: '/habits', tier: 'yearly', records });
    await press('Check in: Train', 'checkbox');
    expect(widget.source.habit).toMatchObject({
      previousStreak: 2,
      checkInDates: ['2027-01-06', '2027-01-08', '2027-01-11'],
    });
  });

  it('gets a new first habit that arrives by sync', async () => {
    const services = await renderApp({ prepare: signIn });
    await syncFromOtherPhone(services, 'habits', buildHabit({ sortIndex: -1 }));
    expect(services.widget.source.habit.name).toBe('Stretch');
  });

  it('gets a new purchase', async () => {
    const { purchases, widget } = await renderApp();
    await act(() => purchases.setTier('lifetime'));
    await flushUpdates();
    expect(widget.source.entitlement).toMatchObject({ tier: 'lifetime', active: true });
  });

  it('has a guide for a launcher that cannot add it', async () => {
    await renderApp({
      url: '/habits',
      prepare: ({ widget }) => (widget.requestPin = async () => false),
    });
    await press(/^Check in from your home screen/);
    await press('Add to home screen');
    expect(screen.getByText(/Follow the steps above/)).toBeOnTheScreen();
  });
});
