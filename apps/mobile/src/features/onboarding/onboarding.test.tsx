import { screen } from '@testing-library/react-native';

import { press, renderApp, restartApp } from '../../../test/render-app';
import { readDefaultBoard } from '../boards/board-queries';

const NEW_INSTALL = { settings: { isOnboarded: false } };

async function openBoardStep() {
  await press('Next');
  await press('Next');
  await press('Choose my board');
}

describe('Onboarding', () => {
  it('leads through three cards and the board picker to Home', async () => {
    await renderApp(NEW_INSTALL);

    await openBoardStep();
    await press('Continue');

    expect(screen.getByText('No plan yet')).toBeOnTheScreen();
  });

  it('makes the chosen board the default', async () => {
    const { database } = await renderApp(NEW_INSTALL);

    await openBoardStep();
    await press(/Beastmaker 2000/, 'radio');
    await press('Continue');

    expect(await readDefaultBoard(database)).toMatchObject({ name: '2000' });
  });

  it('does not return after it was skipped', async () => {
    const services = await renderApp(NEW_INSTALL);

    await press('Skip');
    await restartApp(services);

    expect(screen.getByText('No plan yet')).toBeOnTheScreen();
  });
});
