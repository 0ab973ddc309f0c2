import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, press, renderApp, restartApp, typeText } from '../../../test/render-app';

describe('the timer settings', () => {
  it('plays the test cue at the chosen volume', async () => {
    const { speech, beeps } = await renderApp({ url: '/settings' });
    fireEvent(screen.getByLabelText('Volume'), 'slidingComplete', 0.4);
    await flushUpdates();
    await press('Test sound');
    expect(speech.utterances).toMatchObject([{ text: 'Hang', volume: 0.4 }]);
    expect(beeps.playedBeeps).toMatchObject([{ name: 'hang', volume: 0.4 }]);
  });

  it('only beeps once the voice is off', async () => {
    const { speech, beeps } = await renderApp({ url: '/settings' });
    fireEvent(screen.getByLabelText('Voice'), 'valueChange', false);
    await flushUpdates();
    await press('Test sound');
    expect([speech.utterances.length, beeps.playedBeeps.length]).toEqual([0, 1]);
  });

  it('keeps the lead-in across a restart', async () => {
    const services = await renderApp({ url: '/settings' });
    await typeText('Lead-in', '3');
    await restartApp(services, '/settings');
    expect(screen.getByLabelText('Lead-in')).toHaveDisplayValue('3');
  });

  it('states the limits of a lead-in that is too long', async () => {
    await renderApp({ url: '/settings' });
    await typeText('Lead-in', '11');
    expect(screen.getByText('Enter 0 to 10 whole seconds')).toBeOnTheScreen();
  });
});
