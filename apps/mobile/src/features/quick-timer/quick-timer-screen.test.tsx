import { screen } from '@testing-library/react-native';

import { advanceTime, press, renderApp, restartApp, typeText } from '../../../test/render-app';
import { listRecords } from '../../database/record-store';

describe('Quick timer', () => {
  it('remembers the last settings after a restart', async () => {
    const services = await renderApp({ url: '/quick-timer' });
    await typeText('Hang', '12');
    await press('Start timer');

    await restartApp(services, '/quick-timer');

    expect(screen.getByLabelText('Hang')).toHaveDisplayValue('12');
  });

  it('logs a workout without a plan', async () => {
    const { database } = await renderApp({
      url: '/quick-timer',
      tier: 'yearly',
      settings: { leadInSec: 0 },
    });
    for (const label of ['Hang', 'Reps', 'Sets']) await typeText(label, '1');

    await press('Start timer');
    await advanceTime(2_000);
    await press(/^Save/);

    expect(await listRecords(database, 'workouts')).toMatchObject([
      { title: 'Quick timer', planId: null, sessionId: null, repsDone: 1 },
    ]);
  });
});
