import { buildPlan } from '@hangboard/core/testing';
import { act, screen } from '@testing-library/react-native';

import { advanceTime, flushUpdates, press, renderApp, typeText } from '../../../test/render-app';
import { signIn } from '../../../test/sign-in';
import { listRecords } from '../../database/record-store';

const EMAIL = 'climber@example.com';

async function openCodeStep(options = {}) {
  const services = await renderApp({ url: '/settings', ...options });
  await press(/^Sign in/);
  await typeText('Email address', ' Climber@Example.com ');
  await press('Email me a code');
  return services;
}

async function setOnline({ network }, isOnline) {
  act(() => network.setOnline(isOnline));
  await flushUpdates();
}

function renderSignedIn() {
  return renderApp({ url: '/settings', records: { plans: [buildPlan()] }, prepare: signIn });
}

describe('sign-in', () => {
  it('signs in with a pasted code and returns to Settings', async () => {
    await openCodeStep();

    await typeText('Sign-in code', '123 456 is your sign-in code');

    expect(screen).toHavePathname('/settings');
    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  it('replaces typed digits with an autofilled code', async () => {
    await openCodeStep();
    await typeText('Sign-in code', '99');

    await typeText('Sign-in code', '99123456');

    expect(screen).toHavePathname('/settings');
  });

  it('shows a field error for an incomplete address', async () => {
    await renderApp({ url: '/sign-in' });

    await typeText('Email address', 'climber@');
    await press('Email me a code');

    expect(screen.getByText(/^Enter your email address/)).toBeOnTheScreen();
  });

  it('reports a wrong code', async () => {
    await openCodeStep();

    await typeText('Sign-in code', '000000');

    expect(screen.getByText('Sign-in failed, try again.')).toBeOnTheScreen();
  });

  it('retries the same code after the connection returns', async () => {
    const services = await openCodeStep();
    await setOnline(services, false);
    await typeText('Sign-in code', '123456');
    expect(screen.getByText("You're offline")).toBeOnTheScreen();

    await setOnline(services, true);
    await press('Sign in');

    expect(screen).toHavePathname('/settings');
  });

  it('accepts a new code after the first one expired', async () => {
    const { api } = await openCodeStep();
    api.server.emailsByChallenge.clear();
    await advanceTime(30_000);

    await press('Send a new code');
    await typeText('Sign-in code', '123456');

    expect(screen).toHavePathname('/settings');
  });

  it('asks before switching to another account', async () => {
    await renderApp({ url: '/sign-in', prepare: signIn });

    await typeText('Email address', 'friend@example.com');
    await press('Email me a code');

    expect(screen.getByText('Switch account?')).toBeOnTheScreen();
  });
});

describe('sign-out and deletion', () => {
  it('revokes the token at sign-out', async () => {
    const { api } = await renderSignedIn();

    await press('Sign out');
    await press('Sign out');

    expect(api.server.accountsByToken.size).toBe(0);
  });

  it.each([
    ['Delete online only', 1],
    ['Delete online and on this phone', 0],
  ])('deletes the account with "%s", which leaves %i plans', async (choice, planCount) => {
    const { api, database } = await renderSignedIn();

    await press('Delete account');
    await press(choice);

    expect(api.server.accountsByEmail.size).toBe(0);
    expect(await listRecords(database, 'plans')).toHaveLength(planCount);
  });

  it('erases nothing when the deletion cannot reach the server', async () => {
    const services = await renderSignedIn();
    await setOnline(services, false);

    await press('Delete account');
    await press('Delete online and on this phone');

    expect(screen.getByText('Couldn’t delete your account')).toBeOnTheScreen();
    expect(await listRecords(services.database, 'plans')).toHaveLength(1);
  });
});

it('discards a token that the keychain kept from an earlier install', async () => {
  const { tokenStore } = await renderApp({
    prepare: (services) => services.tokenStore.writeToken('earlier-install'),
  });

  expect(await tokenStore.readToken()).toBeNull();
});
