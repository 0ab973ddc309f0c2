import { STORE_LABELS } from '@hangboard/core';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useDialogs } from '../../ui/dialogs';
import { useGoBack } from '../../ui/use-go-back';
import { useEntitlement } from './entitlement-query';
import { takeGatedAction } from './gated-action';
import { useManageSubscription } from './use-manage-subscription';
import { usePaidAccess } from './use-paid-access';

/**
 * Closes the paywall as soon as the user has access, or a new tier in a plan change, and then
 * runs the gated action. The cause can be a purchase, a restore or a check in the background.
 */
export function usePaywallExit(isChangingPlan: boolean): void {
  const { askConfirmation } = useDialogs();
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  const manageSubscription = useManageSubscription();
  const { hasAccess } = usePaidAccess();
  const { data: entitlement } = useEntitlement();
  const [initialTier] = useState(entitlement?.tier);
  const isDone = hasAccess && !(isChangingPlan && entitlement?.tier === initialTier);

  const leavePaywall = useEffectEvent(async () => {
    const action = takeGatedAction();
    goBack();
    action?.();

    const store = entitlement?.renewingStore;
    if (!isChangingPlan || entitlement?.tier !== 'lifetime' || !store) return;
    const shouldManage = await askConfirmation({
      title: 'Now cancel your subscription',
      message: `Lifetime is yours, but ${STORE_LABELS[store]} keeps charging for your subscription until you cancel it.`,
      confirmLabel: 'Manage subscription',
      cancelLabel: 'Later',
    });
    if (shouldManage) manageSubscription(store);
  });

  useEffect(() => {
    if (isDone && isFocused) void leavePaywall();
  }, [isDone, isFocused]);

  // Closing the paywall without a purchase discards the action.
  useEffect(() => () => void takeGatedAction(), []);
}
