import type { PaidTier } from '@hangboard/core';

import type { Offer } from '../../services/purchase/purchase-service';

const WEEKS_PER_YEAR = 52;

export const TIER_LABELS: Record<PaidTier, string> = {
  yearly: 'Yearly',
  weekly: 'Weekly',
  lifetime: 'Lifetime',
};

export function describeBilling({ tier, price, currency }: Offer, languageTag: string): string {
  if (tier === 'lifetime') return 'Pay once';
  if (tier === 'weekly') return 'Billed every week';
  if (price === null || currency === '') return 'Billed every year';
  const format = new Intl.NumberFormat(languageTag, { style: 'currency', currency });
  return `${format.format(price / WEEKS_PER_YEAR)} a week, billed yearly`;
}

export function formatBuyLabel({ tier, displayPrice }: Offer): string {
  if (tier === 'lifetime') return `Buy for ${displayPrice}`;
  return `Subscribe for ${displayPrice} a ${tier === 'weekly' ? 'week' : 'year'}`;
}
