import { NO_ENTITLEMENT } from '@hangboard/core';
import { act, screen } from '@testing-library/react-native';

import { advanceTime, press, renderApp, typeText } from '../../../test/render-app';
import { signIn } from '../../../test/sign-in';

const LIFETIME = { tier: 'lifetime', active: true, expiresAt: null } as const;

describe('Paywall', () => {
  it('shows three offers and selects the yearly one', async () => {
    await renderApp({ url: '/paywall' });

    expect(await screen.findAllByRole('radio')).toHaveLength(3);
    expect(
      screen.getByRole('radio', { name: 'Yearly, €19.99, €0.38 a week, billed yearly' }),
    ).toBeChecked();
  });

  it('buys the selected offer', async () => {
    const { purchases } = await renderApp({ url: '/paywall' });

    await press(/Lifetime/, 'radio');
    await press('Buy for €49.99');

    expect((await purchases.getPurchases()).tier).toBe('lifetime');
  });

  it.each([
    [{ type: 'pending' }, 'Payment pending'],
    [{ type: 'unconfirmed' }, 'Payment received'],
    [{ type: 'unavailable' }, 'The store is unavailable'],
    [{ type: 'alreadyOwned', entitlement: NO_ENTITLEMENT }, 'You already own this'],
    [{ type: 'refused', message: 'Your card was declined.' }, 'Your card was declined.'],
  ])('explains the outcome %j', async (outcome, expected) => {
    const { purchases } = await renderApp({ url: '/paywall' });
    purchases.buyOutcome = outcome;

    await press(/^Subscribe for/);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('says nothing when the user cancels the payment', async () => {
    const { purchases } = await renderApp({ url: '/paywall' });
    purchases.buyOutcome = { type: 'cancelled' };

    await press(/^Subscribe for/);

    expect(screen).toHavePathname('/paywall');
    expect(screen.queryByText(/payment|purchase|unavailable/i)).not.toBeOnTheScreen();
  });

  it('loads the prices on retry after the store was unavailable', async () => {
    const { purchases } = await renderApp({
      url: '/paywall',
      prepare: (services) =>
        jest.spyOn(services.purchases, 'getOffers').mockRejectedValue(new Error('unavailable')),
    });
    expect(await screen.findByText("Prices aren't available")).toBeOnTheScreen();
    jest.mocked(purchases.getOffers).mockRestore();

    await press('Try again');

    expect(await screen.findAllByRole('radio')).toHaveLength(3);
  });

  it('closes after restoring a purchase', async () => {
    const { purchases } = await renderApp({ url: '/paywall' });
    purchases.restorableTier = 'lifetime';

    await press('Restore');

    expect(screen).toHavePathname('/');
    expect(screen.getByText('Purchase restored')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await renderApp({ url: '/paywall' });

    await press('Restore');

    expect(screen.getByText('No purchase found')).toBeOnTheScreen();
  });

  it("closes after a sign-in finds the other store's purchase", async () => {
    const { purchases } = await renderApp({ url: '/paywall' });
    await press('Restore');
    await press('Sign in');
    jest.spyOn(purchases, 'getPurchases').mockResolvedValue(LIFETIME);

    await typeText('Email address', 'climber@example.com');
    await press('Email me a code');
    await typeText('Sign-in code', '123456');

    expect(screen).toHavePathname('/');
  });

  it('shows no offer while the launch check is pending', async () => {
    await renderApp({
      url: '/paywall',
      prepare: ({ purchases }) =>
        jest.spyOn(purchases, 'getPurchases').mockReturnValue(new Promise(() => undefined)),
    });

    expect(screen.getByText('Checking your purchase')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });

  it('keeps the offers on screen while a failed check is repeated', async () => {
    await renderApp({
      url: '/paywall',
      prepare: ({ purchases }) =>
        jest
          .spyOn(purchases, 'getPurchases')
          .mockRejectedValueOnce(new Error('unreachable'))
          .mockReturnValue(new Promise(() => undefined)),
    });
    await screen.findAllByRole('radio');

    await advanceTime(61_000);

    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });

  it("links to the server's terms and privacy notice", async () => {
    const { links } = await renderApp({ url: '/paywall' });

    await press('Terms of use', 'link');
    await press('Privacy notice', 'link');

    expect(links.openedUrls).toEqual([
      'https://hangboard.example/terms',
      'https://hangboard.example/privacy',
    ]);
  });
});

describe('Purchase settings', () => {
  it('shows the tier and its renewal date', async () => {
    await renderApp({ url: '/settings', tier: 'weekly' });

    expect(await screen.findByText('Weekly')).toBeOnTheScreen();
    expect(screen.getByText('Renews on 18 Jan 2027')).toBeOnTheScreen();
  });

  it('shows the end date of a cancelled subscription', async () => {
    const entitlement = {
      tier: 'yearly',
      active: true,
      expiresAt: '2027-03-01T12:00:00Z',
    } as const;

    await renderApp({
      url: '/settings',
      prepare: ({ purchases }) => purchases.setEntitlement(entitlement),
    });

    expect(await screen.findByText('Ends on 1 Mar 2027')).toBeOnTheScreen();
  });

  it("opens the store's subscription settings", async () => {
    const { purchases } = await renderApp({ url: '/settings', tier: 'yearly' });

    await press('Manage subscription');

    expect(purchases.manageSubscriptionCount).toBe(1);
  });

  it('tells a subscriber who buys lifetime to cancel the subscription', async () => {
    await renderApp({ url: '/settings', tier: 'yearly' });

    await press('Change plan');
    await press(/Lifetime/, 'radio');
    await press('Buy for €49.99');

    expect(screen.getByText('Now cancel your subscription')).toBeOnTheScreen();
  });

  it('restarts a pending launch check at sign-in', async () => {
    const services = await renderApp({
      url: '/settings',
      prepare: ({ purchases }) =>
        jest
          .spyOn(purchases, 'getPurchases')
          .mockReturnValueOnce(new Promise(() => undefined))
          .mockResolvedValue(LIFETIME),
    });

    await act(() => signIn(services));

    expect(await screen.findByText('Lifetime')).toBeOnTheScreen();
  });

  it("picks up the account's purchase at sign-in", async () => {
    const services = await renderApp({ url: '/settings' });
    await screen.findByText('Free');
    jest.spyOn(services.purchases, 'getPurchases').mockResolvedValue(LIFETIME);

    await act(() => signIn(services));

    expect(await screen.findByText('Lifetime')).toBeOnTheScreen();
  });
});
