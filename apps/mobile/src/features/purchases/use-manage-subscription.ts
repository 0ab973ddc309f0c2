import type { StoreName } from '@hangboard/core';

import { useServices } from '../../services/services-context';
import { useShowToast } from '../../ui/toasts';

export function useManageSubscription(): (store: StoreName | undefined) => void {
  const { purchases } = useServices();
  const showToast = useShowToast();
  return (store) => {
    purchases
      .manageSubscription(store)
      .catch(() => showToast({ message: "Couldn't open your subscriptions" }));
  };
}
