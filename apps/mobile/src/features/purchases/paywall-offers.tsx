import type { EntitlementStatus, PaidTier } from '@hangboard/core';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { LoadingState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { LegalLinks } from './legal-links';
import { OfferCard } from './offer-card';
import { formatBuyLabel } from './offer-labels';
import { PaywallBenefits } from './paywall-benefits';
import { PaywallHero } from './paywall-hero';
import { PurchaseNoticeBanner } from './purchase-notice-banner';
import { usePurchaseActions } from './use-purchase-actions';

const TIER_ORDER: PaidTier[] = ['yearly', 'weekly', 'lifetime'];

interface PaywallOffersProps {
  /** The tier that a plan change replaces. It is not offered again. */
  currentTier?: EntitlementStatus['tier'];
}

export function PaywallOffers({ currentTier }: PaywallOffersProps): ReactNode {
  const { purchases } = useServices();
  const { buy, restore, isBuying, isRestoring, notice } = usePurchaseActions();
  const [selectedTier, setSelectedTier] = useState<PaidTier>();
  const offersQuery = useQuery({
    queryKey: ['offers'],
    queryFn: () => purchases.getOffers(),
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
  });
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  useEffect(() => {
    if (notice) scrollRef.current?.scrollTo({ y: 0 });
  }, [notice]);

  const offers = TIER_ORDER.filter((tier) => tier !== currentTier).flatMap(
    (tier) => offersQuery.data?.find((offer) => offer.tier === tier) ?? [],
  );
  const selectedOffer = offers.find(({ tier }) => tier === selectedTier) ?? offers[0];
  const isLoading = !selectedOffer && offersQuery.isFetching;

  const restoreButton = (
    <Button
      variant="surface"
      size="small"
      label="Restore"
      isLoading={isRestoring}
      disabled={isBuying}
      onPress={restore}
    />
  );
  const footer = selectedOffer ? (
    <Button
      label={formatBuyLabel(selectedOffer)}
      isLoading={isBuying}
      disabled={isRestoring}
      onPress={() => buy(selectedOffer.tier)}
    />
  ) : (
    !isLoading && <Button label="Try again" onPress={() => void offersQuery.refetch()} />
  );

  return (
    <Screen
      header={<ScreenHeader leaveAction="close" actions={restoreButton} />}
      footer={footer}
      scrollRef={scrollRef}
    >
      {notice ? <PurchaseNoticeBanner notice={notice} /> : <PaywallHero />}
      <Text variant="display">{currentTier ? 'Change your plan' : 'You hang. We count.'}</Text>
      <PaywallBenefits />
      {isLoading && <LoadingState message="Loading prices" />}
      {!selectedOffer && !isLoading && (
        <Banner
          tone="warning"
          title="Prices aren't available"
          message="We can't reach the store. Check your connection and try again."
        />
      )}
      {selectedOffer && (
        <Column gap="sm" role="radiogroup" aria-label="Plan">
          {offers.map((offer) => (
            <OfferCard
              key={offer.tier}
              offer={offer}
              isSelected={offer === selectedOffer}
              onSelect={() => setSelectedTier(offer.tier)}
            />
          ))}
        </Column>
      )}
      <Column>
        <Text variant="caption" color="textMuted" align="center">
          {'Subscriptions renew until you cancel.\nBuilding and sharing plans stays free.'}
        </Text>
        <LegalLinks />
      </Column>
    </Screen>
  );
}
