import { type AccessStatus, getAccessStatus, hasPaidAccess } from '@hangboard/core';
import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '../../services/services-context';
import { ENTITLEMENT_QUERY_KEY, useEntitlement } from './entitlement-query';
import { setGatedAction } from './gated-action';

interface PaidAccess {
  hasAccess: boolean;
  /** `checking`: the user may have paid, and a check is under way. Show no offer yet. */
  status: AccessStatus | 'checking';
  /** Runs `action` now, or opens the paywall and runs it after a purchase. */
  requireAccess: (action: () => void) => void;
}

export function usePaidAccess(): PaidAccess {
  const { clock } = useServices();
  const queryClient = useQueryClient();
  const router = useRouter();
  const isRestoring = useIsRestoring();
  const { data: entitlement, isFetching, isFetched } = useEntitlement();

  const requireAccess = useCallback(
    (action: () => void) => {
      if (hasPaidAccess(queryClient.getQueryData(ENTITLEMENT_QUERY_KEY), clock.getNowMs())) {
        action();
      } else {
        setGatedAction(action);
        // Unlike `push`, `navigate` opens one paywall for a double tap.
        router.navigate('/paywall');
      }
    },
    [clock, queryClient, router],
  );

  const status = getAccessStatus(entitlement, clock.getNowMs());
  const isChecking = isRestoring || !isFetched || (status === 'unconfirmed' && isFetching);
  return { hasAccess: status === 'paid', status: isChecking ? 'checking' : status, requireAccess };
}
