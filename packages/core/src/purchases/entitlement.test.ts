import { describe, expect, it } from 'vitest';

import { type Entitlement, getAccessStatus, hasPaidAccess, NO_ENTITLEMENT } from './entitlement';

const CHECKED_AT = '2027-01-04T09:00:00.000Z';
const YEARLY: Entitlement = {
  tier: 'yearly',
  active: true,
  expiresAt: '2027-06-01T00:00:00.000Z',
  checkedAt: CHECKED_AT,
};

describe('hasPaidAccess', () => {
  it('denies access before the first check', () => {
    expect(hasPaidAccess(undefined, Date.parse(CHECKED_AT))).toBe(false);
  });

  it('denies access for an inactive entitlement', () => {
    expect(hasPaidAccess({ ...YEARLY, active: false }, Date.parse(CHECKED_AT))).toBe(false);
  });

  it('grants access exactly 72 h after the check', () => {
    expect(hasPaidAccess(YEARLY, Date.parse('2027-01-07T09:00:00.000Z'))).toBe(true);
  });

  it('denies access more than 72 h after the check', () => {
    expect(hasPaidAccess(YEARLY, Date.parse('2027-01-07T09:00:00.001Z'))).toBe(false);
  });

  it('applies the 72 h limit to a lifetime purchase', () => {
    const lifetime: Entitlement = { ...YEARLY, tier: 'lifetime', expiresAt: null };
    expect(hasPaidAccess(lifetime, Date.parse('2027-01-08T09:00:00.000Z'))).toBe(false);
  });

  it('grants access past expiresAt within 72 h of the check', () => {
    const entitlement = { ...YEARLY, expiresAt: '2027-01-05T00:00:00.000Z' };
    expect(hasPaidAccess(entitlement, Date.parse('2027-01-06T09:00:00.000Z'))).toBe(true);
  });

  it('grants access when checkedAt is 24 h in the future', () => {
    expect(hasPaidAccess(YEARLY, Date.parse('2027-01-03T09:00:00.000Z'))).toBe(true);
  });

  it('denies access when checkedAt is more than 24 h in the future', () => {
    expect(hasPaidAccess(YEARLY, Date.parse('2027-01-03T08:59:59.999Z'))).toBe(false);
  });
});

describe('getAccessStatus', () => {
  const weekLaterMs = Date.parse('2027-01-11T09:00:00.000Z');

  it('reports an outdated active entitlement as unconfirmed', () => {
    expect(getAccessStatus(YEARLY, weekLaterMs)).toBe('unconfirmed');
  });

  it('reports an outdated check without a purchase as free', () => {
    expect(getAccessStatus({ ...NO_ENTITLEMENT, checkedAt: CHECKED_AT }, weekLaterMs)).toBe('free');
  });
});
