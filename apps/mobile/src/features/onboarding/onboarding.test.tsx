import { screen } from '@testing-library/react-native';

import { FAKE_SIGN_IN_CODE } from '../../../dev/fakes/fake-api-service';
import { press, renderApp, restartApp, typeText } from '../../../test/render-app';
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

  it('ends when a returning user signs in', async () => {
    await renderApp(NEW_INSTALL);

    await press('Sign in or restore');
    await press('Sign in');
    await typeText('Email address', 'climber@example.com');
    await press('Email me a code');
    await typeText('Sign-in code', FAKE_SIGN_IN_CODE);

    expect(await screen.findByText('No plan yet')).toBeOnTheScreen();
  });

  it('leads a returning user to the restore of a backup', async () => {
    await renderApp(NEW_INSTALL);

    await press('Sign in or restore');
    await press('Restore a backup');

    expect(screen).toHavePathname('/restore');
  });

  it('does not return after it was skipped', async () => {
    const services = await renderApp(NEW_INSTALL);

    await press('Skip');
    await restartApp(services);

    expect(screen.getByText('No plan yet')).toBeOnTheScreen();
  });
});
