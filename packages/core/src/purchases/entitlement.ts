import { z } from 'zod';

import { dateTimeSchema } from '../common';
import { paidTierSchema, storeNameSchema } from './products';

const HOUR_MS = 3_600_000;
const CACHE_VALIDITY_MS = 72 * HOUR_MS;
const MAX_CLOCK_SKEW_MS = 24 * HOUR_MS;

/** The entitlement as the server reports it. */
export const entitlementStatusSchema = z.object({
  tier: z.enum(['none', ...paidTierSchema.options]),
  active: z.boolean(),
  /** Null for the tiers `none` and `lifetime`. */
  expiresAt: dateTimeSchema.nullable(),
  /** The store in which a subscription is set to renew, also beside a lifetime purchase. */
  renewingStore: storeNameSchema.optional(),
  /** The renewal payment failed, and the store retries it until `expiresAt`. */
  isInGracePeriod: z.boolean().optional(),
});
export type EntitlementStatus = z.infer<typeof entitlementStatusSchema>;

export interface Entitlement extends EntitlementStatus {
  /** The device time at which the server reported this status, as an ISO string. */
  checkedAt: string;
}

export const NO_ENTITLEMENT: EntitlementStatus = { tier: 'none', active: false, expiresAt: null };

/** `unconfirmed`: the last check found a purchase, but that check is too old to rely on. */
export type AccessStatus = 'paid' | 'unconfirmed' | 'free';

/**
 * `expiresAt` has no effect here: a subscription can renew while the phone is offline, so an
 * active entitlement applies until the next check, for at most 72 h.
 */
export function getAccessStatus(
  entitlement: Entitlement | null | undefined,
  nowMs: number,
): AccessStatus {
  if (!entitlement?.active || entitlement.tier === 'none') return 'free';
  const ageMs = nowMs - Date.parse(entitlement.checkedAt);
  return ageMs <= CACHE_VALIDITY_MS && ageMs >= -MAX_CLOCK_SKEW_MS ? 'paid' : 'unconfirmed';
}

export function hasPaidAccess(entitlement: Entitlement | null | undefined, nowMs: number): boolean {
  return getAccessStatus(entitlement, nowMs) === 'paid';
}
