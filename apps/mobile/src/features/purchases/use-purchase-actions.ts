import type { PaidTier } from '@hangboard/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { PurchaseOutcome } from '../../services/purchase/purchase-service';
import { useServices } from '../../services/services-context';
import { useShowToast } from '../../ui/toasts';
import { useStoreEntitlement } from './entitlement-query';

export interface PurchaseNotice {
  tone: 'info' | 'error';
  title: string;
  message: string;
  /** The user's account may hold the purchase that the store does not know. */
  offersSignIn?: boolean;
}

interface PurchaseActions {
  buy: (tier: PaidTier) => void;
  restore: () => void;
  isBuying: boolean;
  isRestoring: boolean;
  /** Why the last action gave no access. */
  notice: PurchaseNotice | null;
}

const NOTICES = {
  pending: {
    tone: 'info',
    title: 'Payment pending',
    message: 'Everything unlocks by itself once the payment is approved.',
  },
  unconfirmed: {
    tone: 'info',
    title: 'Payment received',
    message: "We can't confirm it just now. It unlocks by itself soon, so don't pay again.",
  },
  alreadyOwned: {
    tone: 'info',
    title: 'You already own this',
    message: "It isn't active at the moment. Check your payment method in the store, then restore.",
  },
  unavailable: {
    tone: 'error',
    title: 'The store is unavailable',
    message: 'Check your connection and try again.',
  },
  nothingToRestore: {
    tone: 'info',
    title: 'No purchase found',
    message:
      'Use the store account that you paid with. Paid on another kind of phone? Sign in on both with the same email.',
    offersSignIn: true,
  },
} satisfies Record<string, PurchaseNotice>;

function createBuyNotice(outcome: PurchaseOutcome): PurchaseNotice | null {
  switch (outcome.type) {
    case 'purchased':
    case 'cancelled':
      return null;
    case 'refused':
      return { tone: 'error', title: "Purchase didn't go through", message: outcome.message };
    case 'alreadyOwned':
      return outcome.entitlement.active ? null : NOTICES.alreadyOwned;
    default:
      return NOTICES[outcome.type];
  }
}

export function usePurchaseActions(): PurchaseActions {
  const { purchases } = useServices();
  const showToast = useShowToast();
  const storeEntitlement = useStoreEntitlement();
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);
  const sharedOptions = {
    networkMode: 'always',
    onMutate: () => setNotice(null),
    onError: () => setNotice(NOTICES.unavailable),
  } as const;

  const purchase = useMutation({
    ...sharedOptions,
    mutationFn: (tier: PaidTier) => purchases.buy(tier),
    async onSuccess(outcome) {
      setNotice(createBuyNotice(outcome));
      if ('entitlement' in outcome) await storeEntitlement(outcome.entitlement);
      if (outcome.type === 'alreadyOwned' && outcome.entitlement.active) {
        showToast({ message: "You already own this, so you weren't charged" });
      }
    },
  });

  const restoration = useMutation({
    ...sharedOptions,
    mutationFn: () => purchases.restore(),
    async onSuccess(entitlement) {
      if (!entitlement) return;
      await storeEntitlement(entitlement);
      if (entitlement.active) showToast({ message: 'Purchase restored' });
      else setNotice(NOTICES.nothingToRestore);
    },
  });

  return {
    buy: purchase.mutate,
    restore: () => restoration.mutate(),
    isBuying: purchase.isPending,
    isRestoring: restoration.isPending,
    notice,
  };
}
