import { createEarnedMedal } from '@hangboard/core';
import { buildWorkout } from '@hangboard/core/testing';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import LottieView from 'lottie-react-native';

import { advanceTime, flushUpdates, press, renderApp, restartApp } from '../../../test/render-app';
import { signIn } from '../../../test/sign-in';
import { syncFromOtherPhone } from '../../../test/sync-from-other-phone';
import { listRecords } from '../../database/record-store';
import { saveWorkout } from '../workouts/workout-repository';
import { awardMedal } from './medal-repository';

async function write({ database }, callback) {
  await act(() => database.write(callback));
  await flushUpdates();
}

function saveFirstWorkout(services) {
  return write(services, (transaction) => saveWorkout(transaction, buildWorkout()));
}

async function navigateTo(path) {
  act(() => router.navigate(path));
  await flushUpdates();
}

async function startWorkout() {
  await press(/^Start/);
  expect(screen).toHavePathname('/workout');
}

describe('the reveal', () => {
  it("acceptance 8: the first saved workout earns a medal with today's date", async () => {
    await renderApp({ url: '/quick-timer', tier: 'yearly' });
    await startWorkout();
    await advanceTime(20_000);
    await press(/^End/);
    await press(/^End/);
    await press('Save workout');
    expect(screen.getByRole('heading', { name: 'First workout' })).toBeOnTheScreen();

    await press('Nice');
    await navigateTo('/achievements');
    expect(screen.getByLabelText(/^First workout\..* on 11 Jan 2027$/)).toBeOnTheScreen();
  });

  it('plays an animation', async () => {
    await saveFirstWorkout(await renderApp({ tier: 'yearly' }));
    expect(screen.UNSAFE_getByType(LottieView).props).toMatchObject({
      autoPlay: true,
      loop: false,
    });
  });

  it('does not cover a running workout', async () => {
    const services = await renderApp({ url: '/quick-timer', tier: 'yearly' });
    await startWorkout();
    await write(services, (transaction) => awardMedal(transaction, 'firstSharedPlan'));
    expect(screen.queryByText('New medal')).toBeNull();
  });

  it('shows several medals in turn', async () => {
    const services = await renderApp({ tier: 'yearly' });
    await write(services, async (transaction) => {
      await awardMedal(transaction, 'firstCustomBoard');
      await awardMedal(transaction, 'firstSharedPlan');
    });
    await press('Next medal (1 more)');
    expect(screen.getByText('Good beta')).toBeOnTheScreen();
  });

  it('follows a workout that is saved while a medal check is running', async () => {
    const services = await renderApp({ tier: 'yearly' });
    act(() => services.appState.setForeground(false));
    await act(() => {
      services.appState.setForeground(true);
      return services.database.write((transaction) => saveWorkout(transaction, buildWorkout()));
    });
    expect(await screen.findByText('New medal')).toBeOnTheScreen();
  });

  it('shows once', async () => {
    const services = await renderApp({ tier: 'yearly' });
    await saveFirstWorkout(services);
    await press('Nice');
    await restartApp(services);
    expect(screen.queryByText('New medal')).toBeNull();
  });

  it('closes when the disk is full', async () => {
    const services = await renderApp({ tier: 'yearly' });
    await saveFirstWorkout(services);
    services.connection.failStatements(/^insert/);
    await press('Nice');
    expect(screen.queryByText('New medal')).toBeNull();
  });

  it('waits for a purchase', async () => {
    const services = await renderApp();
    await saveFirstWorkout(services);
    expect(screen.queryByText('New medal')).toBeNull();

    await act(() => services.purchases.setTier('yearly'));
    expect(await screen.findByText('New medal')).toBeOnTheScreen();
  });

  it('is left out for history that arrives by sync', async () => {
    const services = await renderApp({ tier: 'yearly', prepare: signIn });
    await syncFromOtherPhone(services, 'workouts', buildWorkout());
    expect(await listRecords(services.database, 'medals')).toMatchObject([
      { code: 'firstWorkout' },
    ]);
    expect(screen.queryByText('New medal')).toBeNull();
  });
});

describe('Achievements', () => {
  it("keeps the account's earlier date of a medal that this phone earned again", async () => {
    const records = { workouts: [buildWorkout()] };
    const services = await renderApp({
      url: '/achievements',
      tier: 'yearly',
      records,
      prepare: signIn,
    });
    const medal = createEarnedMedal('firstWorkout', Date.parse('2020-05-01T10:00:00Z'));
    await syncFromOtherPhone(services, 'medals', medal);
    expect(screen.getByLabelText(/^First workout\..* on 1 May 2020$/)).toBeOnTheScreen();
  });

  it('shows the condition and progress of a locked medal', async () => {
    await renderApp({
      url: '/achievements',
      tier: 'yearly',
      records: { workouts: [buildWorkout()] },
    });
    expect(
      screen.getByLabelText('10 workouts. Save 10 workouts. Locked, 1 of 10'),
    ).toBeOnTheScreen();
  });

  it('opens the paywall from Progress for a free user', async () => {
    await renderApp({ url: '/progress' });
    await press(/^Medals/);
    expect(screen).toHavePathname('/paywall');
  });

  it('shows no medals to a free user who follows a link', async () => {
    await renderApp({ url: '/achievements', records: { workouts: [buildWorkout()] } });
    expect(screen.getByRole('button', { name: 'Unlock achievements' })).toBeOnTheScreen();
    expect(screen.queryByText('First workout')).toBeNull();
  });
});
