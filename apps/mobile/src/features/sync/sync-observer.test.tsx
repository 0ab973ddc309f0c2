import { buildPlan } from '@hangboard/core/testing';
import { act, screen } from '@testing-library/react-native';

import { applyUpload, findOrCreateAccount } from '../../../dev/fakes/fake-api-server';
import { advanceTime, flushUpdates, press, renderApp } from '../../../test/render-app';
import { signIn } from '../../../test/sign-in';
import { saveRecord } from '../../database/record-store';
import { OfflineError } from '../../services/http/http-client';

function getServerAccount({ api }) {
  return findOrCreateAccount(api.server, 'climber@example.com');
}

function uploadFromOtherPhone(services, record) {
  applyUpload(getServerAccount(services), { collection: 'plans', record }, 'other-phone');
}

async function runAndFlush(action) {
  await act(async () => void (await action()));
  await flushUpdates();
}

function savePlan({ database }, plan = buildPlan()) {
  return runAndFlush(() => database.write((transaction) => saveRecord(transaction, 'plans', plan)));
}

async function waitForUpload() {
  await advanceTime(1_000);
  await flushUpdates();
}

async function returnToForeground({ appState }) {
  await runAndFlush(() => appState.setForeground(false));
  await runAndFlush(() => appState.setForeground(true));
}

it('uploads an edit by itself', async () => {
  const services = await renderApp({ prepare: signIn });

  await savePlan(services);
  await waitForUpload();

  expect(getServerAccount(services).records.size).toBe(1);
});

it('uploads an edit by itself after a sign-in in the running app', async () => {
  const services = await renderApp();
  await runAndFlush(() => signIn(services));

  await savePlan(services);
  await waitForUpload();

  expect(getServerAccount(services).records.size).toBe(1);
});

it('shows a plan from another phone on foreground', async () => {
  const services = await renderApp({ url: '/plans', prepare: signIn });
  uploadFromOtherPhone(services, buildPlan({ name: 'From the tablet' }));

  await returnToForeground(services);

  expect(await screen.findByText('From the tablet')).toBeOnTheScreen();
});

it('shows the last sync in Settings', async () => {
  await renderApp({ url: '/settings', prepare: signIn });

  expect(await screen.findByText(/^Last synced today at/)).toBeOnTheScreen();
});

it('shows the pending changes in Settings while offline', async () => {
  const services = await renderApp({ url: '/settings', prepare: signIn });
  await runAndFlush(() => services.network.setOnline(false));

  await savePlan(services);
  await waitForUpload();

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText(/^1 change waiting/)).toBeOnTheScreen();
});

it('uploads on reconnect', async () => {
  const services = await renderApp({ prepare: signIn });
  await runAndFlush(() => services.network.setOnline(false));
  await savePlan(services);
  await advanceTime(60_000);

  await runAndFlush(() => services.network.setOnline(true));

  expect(getServerAccount(services).records.size).toBe(1);
});

it('doubles the delay between failed attempts', async () => {
  const services = await renderApp({ prepare: signIn });
  const startMs = Date.now();
  const attemptTimesSec = [];
  services.api.pullRecords = async () => {
    attemptTimesSec.push(Math.round((Date.now() - startMs) / 1_000));
    throw new OfflineError();
  };

  await returnToForeground(services);
  await advanceTime(20_000);

  expect(attemptTimesSec).toEqual([0, 2, 6, 14]);
});

it('asks for a new sign-in after a 401', async () => {
  const services = await renderApp({ prepare: signIn });
  services.api.server.accountsByToken.clear();

  await returnToForeground(services);
  await press('Sign in');

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('climber@example.com');
});

it('names a rejected record in Settings', async () => {
  const services = await renderApp({ url: '/settings', prepare: signIn });
  const plan = buildPlan({ name: 'Too long' });
  services.api.server.rejectedIds.add(plan.id);

  await savePlan(services, plan);
  await waitForUpload();

  expect(screen.getByText(/^Plan “Too long” wasn’t accepted/)).toBeOnTheScreen();
});

it('uploads a rejected record on Try again', async () => {
  const services = await renderApp({ url: '/settings', prepare: signIn });
  const plan = buildPlan();
  services.api.server.rejectedIds.add(plan.id);
  await savePlan(services, plan);
  await waitForUpload();
  services.api.server.rejectedIds.clear();

  await press('Try again');

  expect(getServerAccount(services).records.size).toBe(1);
});

it('tells the user about a conflict copy', async () => {
  const services = await renderApp({ prepare: signIn });
  const plan = buildPlan({ name: 'Mine' });
  uploadFromOtherPhone(services, { ...plan, name: 'Theirs', updatedAt: '2027-02-01T00:00:00Z' });

  await savePlan(services, plan);
  await waitForUpload();

  expect(await screen.findByText(/“Mine \(other version\)”/)).toBeOnTheScreen();
});
