import { screen } from '@testing-library/react-native';

import { press, renderApp, restartApp } from '../../../test/render-app';
import { listRecords } from '../../database/record-store';

describe('Library', () => {
  it('lists only the plans of the chosen level', async () => {
    await renderApp({ url: '/library' });

    await press('Advanced', 'radio');

    expect(screen.getByText('Boulder peak')).toBeOnTheScreen();
    expect(screen.queryByText('First steps')).toBeNull();
  });

  it('stores an editable copy for a free user on Get plan', async () => {
    const { database } = await renderApp({ url: '/library/max-hangs' });

    await press('Get plan');

    expect(await listRecords(database, 'plans')).toMatchObject([
      { name: 'Max hangs', source: 'library', weeks: 8 },
    ]);
  });

  it('uses the grip that the user chose instead of the suggested one', async () => {
    await renderApp({ url: '/library/first-steps' });

    await press(/^Grip 10, left/);

    expect(screen.getByText('10 · 20 mm edge')).toBeOnTheScreen();
  });

  it('lets the user try again after a failed save', async () => {
    const { connection, database } = await renderApp({ url: '/library/max-hangs' });
    connection.failStatements(/^insert/);
    await press('Get plan');
    connection.failStatements(null);

    await press('OK');
    await press('Get plan');

    expect(await listRecords(database, 'plans')).toHaveLength(1);
  });

  it('shows the paywall when a free user starts a workout', async () => {
    await renderApp({ url: '/library/first-hangs' });

    await press('Start workout');

    expect(screen.getByRole('button', { name: /^Subscribe for/ })).toBeOnTheScreen();
  });

  it('offers the last started workout in the quick timer', async () => {
    const services = await renderApp({ url: '/library/first-hangs' });
    await press('Start workout');

    await restartApp(services, '/quick-timer');

    expect(screen.getByRole('button', { name: /^First hangs/ })).toBeOnTheScreen();
  });
});
