import path from 'node:path';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { type Seed, seedApp } from '../dev/seed-app';
import { ServicesContext } from '../src/services/services-context';
import { createTestServices, type TestServices } from './create-test-services';

/** A Monday. */
const DEFAULT_NOW = '2027-01-11T09:00:00Z';
const ROUTES_DIRECTORY = path.join(__dirname, '../src/app');

interface RenderAppOptions extends Seed {
  url?: string;
  now?: string;
  /** Runs after seeding and before the first render. */
  prepare?: (services: TestServices) => unknown;
}

/** Advances the fake timers, and lets promises and renders complete. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending reads, writes and the renders that they cause complete, in no simulated time. */
export async function flushUpdates(): Promise<void> {
  // Each render can start the queries of the components that it mounts.
  for (let round = 0; round < 6; round++) await advanceTime(0);
}

/** Waits for the control with `name` and presses it. A dialog's control wins over a screen's. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls[controls.length - 1]);
  await flushUpdates();
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Starts the app on `services`, as after a process restart if it was running. */
async function launchApp(services: TestServices, url = '/'): Promise<void> {
  function Wrapper({ children }: { children: ReactNode }) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }
  renderRouter(ROUTES_DIRECTORY, { initialUrl: url, wrapper: Wrapper });
  await flushUpdates();
}

/** Terminates the running app and launches it again with the same storage. */
export async function restartApp(services: TestServices, url = '/'): Promise<void> {
  screen.unmount();
  await launchApp(services, url);
}

/** Renders the real routes on a new phone, with fake timers. */
export async function renderApp({
  url,
  now = DEFAULT_NOW,
  prepare,
  ...seed
}: RenderAppOptions = {}): Promise<TestServices> {
  jest.useFakeTimers({ now: Date.parse(now) });
  const services = await createTestServices();
  await seedApp(services, seed);
  await prepare?.(services);
  await launchApp(services, url);
  return services;
}
