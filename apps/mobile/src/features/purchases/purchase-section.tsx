import { type Entitlement, formatLocalDate, STORE_LABELS } from '@hangboard/core';
import { useRouter } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useCalendar } from '../../services/calendar-context';
import { Banner } from '../../ui/banner';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { useColors } from '../../ui/theme';
import { useFormatters } from '../../ui/use-formatters';
import { useEntitlement } from './entitlement-query';
import { LegalLinks } from './legal-links';
import { TIER_LABELS } from './offer-labels';
import { PurchaseNoticeBanner } from './purchase-notice-banner';
import { useManageSubscription } from './use-manage-subscription';
import { usePaidAccess } from './use-paid-access';
import { usePurchaseActions } from './use-purchase-actions';

function useTermDescription(entitlement: Entitlement | undefined): string {
  const { timeZone } = useCalendar();
  const { formatDate } = useFormatters();
  if (!entitlement?.expiresAt) return 'Yours for good';
  const date = formatDate(formatLocalDate(Date.parse(entitlement.expiresAt), timeZone), 'withYear');
  if (entitlement.isInGracePeriod) return `Payment failed. Update it by ${date}`;
  return entitlement.renewingStore ? `Renews on ${date}` : `Ends on ${date}`;
}

function TierRow(): ReactNode {
  const router = useRouter();
  const { status } = usePaidAccess();
  const { data: entitlement } = useEntitlement();
  const termDescription = useTermDescription(entitlement);
  const openPaywall = (): void => router.navigate('/paywall');

  if (status === 'checking') return <ListRow icon={BadgeCheck} title="Checking your purchase" />;
  if (status === 'free' || !entitlement || entitlement.tier === 'none') {
    return (
      <ListRow
        icon={LockOpen}
        title="Free"
        subtitle="Unlock the timer, check-ins and medals"
        onPress={openPaywall}
      />
    );
  }
  return (
    <ListRow
      icon={BadgeCheck}
      title={TIER_LABELS[entitlement.tier]}
      subtitle={status === 'paid' ? termDescription : 'Connect to confirm your purchase'}
      onPress={status === 'paid' ? undefined : openPaywall}
    />
  );
}

export function PurchaseSection(): ReactNode {
  const colors = useColors();
  const router = useRouter();
  const { hasAccess } = usePaidAccess();
  const { data: entitlement } = useEntitlement();
  const { restore, isRestoring, notice } = usePurchaseActions();
  const manageSubscription = useManageSubscription();
  const renewingStore = entitlement?.renewingStore;
  const isSubscriber = entitlement?.tier === 'weekly' || entitlement?.tier === 'yearly';
  const isNoticeOutdated = notice?.offersSignIn && hasAccess;

  return (
    <>
      <RowGroup title="Purchase">
        <TierRow />
        {isSubscriber && hasAccess && (
          <ListRow
            icon={ArrowLeftRight}
            title="Change plan"
            onPress={() => router.navigate('/paywall?mode=changePlan')}
          />
        )}
        {(isSubscriber || renewingStore) && (
          <ListRow
            icon={CreditCard}
            title="Manage subscription"
            onPress={() => manageSubscription(renewingStore)}
          />
        )}
        <ListRow
          icon={RotateCcw}
          title="Restore purchases"
          trailing={isRestoring ? <ActivityIndicator aria-hidden color={colors.accent} /> : null}
          disabled={isRestoring}
          onPress={restore}
        />
      </RowGroup>
      {entitlement?.tier === 'lifetime' && renewingStore && (
        <Banner
          tone="warning"
          title="Your subscription still renews"
          message={`You own Lifetime, so cancel the subscription in ${STORE_LABELS[renewingStore]}.`}
        />
      )}
      {notice && !isNoticeOutdated && <PurchaseNoticeBanner notice={notice} />}
      <LegalLinks />
    </>
  );
}
