import { screen } from '@testing-library/react-native';

import { advanceTime, flushUpdates, press, renderApp, typeText } from '../../../test/render-app';
import { listRecords } from '../../database/record-store';

async function openTest(tier?: 'yearly') {
  const services = await renderApp({ url: '/max-test', tier, settings: { weightUnit: 'kg' } });
  await press('Enter your body weight');
  await typeText('Body weight', '65');
  await press(/^Save/);
  return services;
}

async function startTest() {
  const services = await openTest('yearly');
  await press('Start test');
  return services;
}

async function runUntilQuestion() {
  for (let minute = 0; minute < 5 && !screen.queryByText(/^Did you hold/); minute++) {
    await advanceTime(60_000);
  }
  await flushUpdates();
}

describe('the guided max-hang test', () => {
  it('stores the heaviest attempt held with the body weight', async () => {
    const { database } = await startTest();
    for (const answer of ['Held it, with more to give', 'Only just held it', /^Came off/]) {
      await runUntilQuestion();
      await press(answer);
    }
    await press('Save workout');

    expect(await listRecords(database, 'maxTests')).toMatchObject([
      { depthMm: 20, gripPosition: 'halfCrimp', hand: 'both', bodyWeightKg: 65, addedKg: 5 },
    ]);
  });

  it('says that the result may be low when no attempt failed', async () => {
    await startTest();
    await runUntilQuestion();
    await press('Held it, with more to give');
    await press('End');
    await press('End workout');
    expect(screen.getByText('You may have more in you')).toBeOnTheScreen();
  });

  it('stores no result when no attempt was held', async () => {
    const { database } = await startTest();
    await runUntilQuestion();
    await press('End');
    await press('End workout');
    await press('Save workout');
    expect(await listRecords(database, 'maxTests')).toEqual([]);
  });

  it('does not start on a grip without a known depth', async () => {
    await openTest('yearly');
    await press(/^Grip 1, left/);
    expect(screen.getByRole('button', { name: 'Start test' })).toBeDisabled();
  });

  it('opens the paywall for a free user', async () => {
    await openTest();
    await press('Start test');
    expect(screen).toHavePathname('/paywall');
  });
});
