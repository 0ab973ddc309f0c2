import { screen } from '@testing-library/react-native';

import { press, renderApp, restartApp } from '../../../test/render-app';

describe('Settings', () => {
  it("starts with the weight unit of the device's region", async () => {
    await renderApp({
      url: '/settings',
      prepare: ({ locale }) => locale.updateLocale({ weightUnit: 'lb' }),
    });

    expect(screen.getByRole('radio', { name: 'Pounds' })).toBeChecked();
  });

  it('keeps the chosen theme after a restart', async () => {
    const services = await renderApp({ url: '/settings' });

    await press('Light', 'radio');
    await restartApp(services, '/settings');

    expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
  });

  it('reports a change that could not be saved', async () => {
    const { connection } = await renderApp({ url: '/settings' });
    connection.failStatements(/^insert/);

    await press('Pounds', 'radio');

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  });
});
