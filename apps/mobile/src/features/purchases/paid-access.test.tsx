import { buildPlan } from '@hangboard/core/testing';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildPurchase, connectStoreService, installMockStore } from '../../../test/mock-store';
import { advanceTime, press, renderApp, restartApp, typeText } from '../../../test/render-app';
import { findRecord } from '../../database/record-store';
import { savePlan } from '../plans/plan-repository';

jest.mock('expo-iap');

const HOUR_MS = 3_600_000;
const CACHE_WRITE_DELAY_MS = 1_000;
const PLAN = buildPlan();

function installFakeService({ purchases }, tier) {
  return tier && purchases.setTier(tier);
}

function installProductionService(services, tier) {
  const store = installMockStore();
  if (tier) store.ownedPurchases = [buildPurchase(tier)];
  Object.assign(services, { store, purchases: connectStoreService(services).service });
}

async function renderHome(installService, tier?) {
  const services = await renderApp({
    async prepare(phone) {
      await phone.database.write((transaction) => savePlan(transaction, PLAN, '2027-01-11'));
      await installService(phone, tier);
    },
  });
  await advanceTime(CACHE_WRITE_DELAY_MS);
  return services;
}

async function restartOffline(services, elapsedMs) {
  await act(async () => services.network.setOnline(false));
  await advanceTime(CACHE_WRITE_DELAY_MS);
  services.clock.shiftWallClock(elapsedMs);
  await restartApp(services);
}

describe.each([
  ['the fake service', installFakeService],
  ['the production service', installProductionService],
])('with %s', (_description, installService) => {
  it('acceptance 5: a free user who taps Start sees the paywall', async () => {
    await renderHome(installService);

    await press('Start session');

    expect(await screen.findByRole('button', { name: /^Subscribe for/ })).toBeOnTheScreen();
    expect(screen).toHavePathname('/paywall');
  });

  it('acceptance 5: a free user still edits a plan after closing the paywall', async () => {
    const { database } = await renderHome(installService);
    await press('Start session');
    await press('Close');

    await act(async () => router.navigate(`/plans/${PLAN.id}`));
    await press(/^Edit/);
    await typeText('Plan name', 'Spring strength');
    await press('Save plan');

    expect((await findRecord(database, 'plans', PLAN.id))?.name).toBe('Spring strength');
  });

  it('starts the tapped session after a purchase', async () => {
    await renderHome(installService);
    await press('Start session');

    await press(/^Subscribe for/);
    await advanceTime(1);

    expect(screen).toHavePathname('/workout');
  });

  it('acceptance 11: Start works after a restart in airplane mode, just within 3 days', async () => {
    await restartOffline(await renderHome(installService, 'yearly'), 71.9 * HOUR_MS);

    await press('Start session');

    expect(screen).toHavePathname('/workout');
  });

  it('asks for a connection, with no offer, just after 3 days offline', async () => {
    await restartOffline(await renderHome(installService, 'yearly'), 72.1 * HOUR_MS);

    await press('Start session');

    expect(await screen.findByText('Connect to confirm your purchase')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });
});

describe('the cached entitlement', () => {
  it('survives a failed check and a second restart', async () => {
    const services = await renderHome(installFakeService, 'yearly');
    await restartOffline(services, HOUR_MS);
    await restartOffline(services, HOUR_MS);

    await press('Start session');

    expect(screen).toHavePathname('/workout');
  });

  it('is renewed on reconnection, which starts the tapped session', async () => {
    const services = await renderHome(installFakeService, 'yearly');
    await restartOffline(services, 100 * HOUR_MS);
    await press('Start session');

    await act(async () => services.network.setOnline(true));
    await advanceTime(10);

    expect(screen).toHavePathname('/workout');
  });

  it('ends at the first check after a refund', async () => {
    const services = await renderHome(installProductionService, 'yearly');
    services.store.ownedPurchases = [];
    await restartApp(services);
    await advanceTime(10);

    await press('Start session');

    expect(screen).toHavePathname('/paywall');
  });
});

describe('the gate', () => {
  it('does not start a dismissed session after a later purchase', async () => {
    await renderHome(installFakeService);
    await press('Start session');
    await press('Close');

    await press('Settings');
    await press(/^Free/);
    await press(/^Subscribe for/);
    await advanceTime(1);

    expect(screen).toHavePathname('/settings');
  });

  it('completes a purchase by itself once the server is reachable again', async () => {
    const { store, network } = await renderHome(installProductionService);
    store.onPayment = () => network.setOnline(false);
    await press('Start session');
    await press(/^Subscribe for/);
    await screen.findByText('Payment received');

    await act(async () => network.setOnline(true));
    await advanceTime(10);

    expect(store.finishedTokens).toContain('token-yearly');
    expect(screen).toHavePathname('/workout');
  });

  it('opens when a pending payment is approved', async () => {
    const { store } = await renderHome(installProductionService);
    store.paymentError = { code: 'deferred-payment', message: 'Awaiting approval' };
    await press('Start session');
    await press(/^Subscribe for/);

    await act(async () => store.deliverPurchase(buildPurchase('yearly')));
    await advanceTime(10);

    expect(screen).toHavePathname('/workout');
  });
});
