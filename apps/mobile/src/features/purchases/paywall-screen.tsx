import { Stack, useLocalSearchParams } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { LoadingState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useEntitlement } from './entitlement-query';
import { PaywallOffers } from './paywall-offers';
import { usePaidAccess } from './use-paid-access';
import { usePaywallExit } from './use-paywall-exit';

function PaywallContent({ isChangingPlan }: { isChangingPlan: boolean }): ReactNode {
  const { status } = usePaidAccess();
  const { data: entitlement, refetch } = useEntitlement();
  const header = <ScreenHeader leaveAction="close" />;

  if (status === 'free') return <PaywallOffers />;
  if (status === 'paid' && isChangingPlan) return <PaywallOffers currentTier={entitlement?.tier} />;
  if (status === 'unconfirmed') {
    return (
      <Screen header={header} footer={<Button label="Try again" onPress={() => void refetch()} />}>
        <EmptyState
          icon={WifiOff}
          title="Connect to confirm your purchase"
          message="We haven't been able to check it for three days. A moment online is enough."
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <LoadingState message="Checking your purchase" />
    </Screen>
  );
}

export function PaywallScreen(): ReactNode {
  const isChangingPlan = useLocalSearchParams<{ mode?: string }>().mode === 'changePlan';
  usePaywallExit(isChangingPlan);
  return (
    <>
      <Stack.Screen options={{ animation: 'slide_from_bottom' }} />
      <PaywallContent isChangingPlan={isChangingPlan} />
    </>
  );
}
