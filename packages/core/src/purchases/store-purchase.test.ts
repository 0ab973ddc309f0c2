import { describe, expect, it } from 'vitest';

import { resolveEntitlement, type StorePurchase } from './store-purchase';

const NOW_MS = Date.parse('2027-01-04T09:00:00.000Z');
const WEEKLY: StorePurchase = {
  store: 'googlePlay',
  tier: 'weekly',
  state: 'active',
  expiresAt: new Date('2027-01-08T09:00:00.000Z'),
  willRenew: true,
};
const LIFETIME: StorePurchase = {
  store: 'appStore',
  tier: 'lifetime',
  state: 'active',
  expiresAt: null,
  willRenew: false,
};

describe('resolveEntitlement', () => {
  it('returns the tier none without purchases', () => {
    expect(resolveEntitlement([], NOW_MS)).toEqual({
      tier: 'none',
      active: false,
      expiresAt: null,
    });
  });

  it('prefers the purchase that lasts longest', () => {
    expect(resolveEntitlement([WEEKLY, LIFETIME], NOW_MS).tier).toBe('lifetime');
  });

  it('reports a subscription that still renews beside a lifetime purchase', () => {
    expect(resolveEntitlement([WEEKLY, LIFETIME], NOW_MS).renewingStore).toBe('googlePlay');
  });

  it('falls back to the subscription when the lifetime purchase is refunded', () => {
    const refunded: StorePurchase = { ...LIFETIME, state: 'inactive' };
    expect(resolveEntitlement([WEEKLY, refunded], NOW_MS).tier).toBe('weekly');
  });

  it('ends a subscription at expiresAt, whatever its stored state', () => {
    expect(resolveEntitlement([WEEKLY], Date.parse('2027-01-08T09:00:00.000Z')).active).toBe(false);
  });

  it('grants nothing for a subscription without expiresAt', () => {
    expect(resolveEntitlement([{ ...WEEKLY, expiresAt: null }], NOW_MS).active).toBe(false);
  });

  it('grants nothing for a pending payment', () => {
    expect(resolveEntitlement([{ ...LIFETIME, state: 'pending' }], NOW_MS).active).toBe(false);
  });
});
