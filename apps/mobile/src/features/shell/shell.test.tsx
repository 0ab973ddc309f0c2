import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { flushUpdates, press, renderApp } from '../../../test/render-app';
import { NewerDatabaseError } from '../../database/migrate-database';
import { StartupGate } from './startup-gate';
import { redirectSystemPath } from './workout-link-guard';

async function renderStartup(loadServices) {
  jest.useFakeTimers();
  render(
    <StartupGate loadServices={loadServices}>
      <Text>Started</Text>
    </StartupGate>,
  );
  await flushUpdates();
}

describe('startup', () => {
  it('can be retried after the database fails to open', async () => {
    await renderStartup(jest.fn().mockRejectedValueOnce(new Error('I/O')).mockResolvedValue({}));

    await press('Restart');

    expect(screen.getByText('Started')).toBeOnTheScreen();
  });

  it('asks for an update when the database is from a newer version', async () => {
    await renderStartup(() => Promise.reject(new NewerDatabaseError('user_version is 2')));

    expect(screen.getByText('Update the app')).toBeOnTheScreen();
  });
});

describe('the error boundary', () => {
  it('leads from a screen that throws to Home', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const { locale, appState } = await renderApp({ url: '/settings' });
    locale.updateLocale({ languageTag: 'not a language tag' });
    act(() => appState.setForeground(true));
    locale.updateLocale({ languageTag: 'en-GB' });

    await press('Restart');

    expect(screen.getByText('No plan yet')).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});

describe('an unknown link', () => {
  it('leads to Home', async () => {
    await renderApp({ url: '/no-such-screen' });

    await press('Go to Home');

    expect(screen.getByText('No plan yet')).toBeOnTheScreen();
  });
});

describe('a link from the widget', () => {
  it('is followed outside a workout', async () => {
    await renderApp({ url: '/import' });

    expect(redirectSystemPath({ path: 'hangboard://habits' })).toBe('hangboard://habits');
  });

  it('is ignored during a workout', async () => {
    await renderApp({ url: '/max-test', tier: 'yearly' });

    expect(redirectSystemPath({ path: 'hangboard://habits' })).toBeNull();
  });
});
