import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCalendar } from '../../services/calendar-context';
import type { Offer } from '../../services/purchase/purchase-service';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { describeBilling, TIER_LABELS } from './offer-labels';

interface OfferCardProps {
  offer: Offer;
  isSelected: boolean;
  onSelect: () => void;
}

export function OfferCard({ offer, isSelected, onSelect }: OfferCardProps): ReactNode {
  const colors = useColors();
  const { languageTag } = useCalendar();
  const title = TIER_LABELS[offer.tier];
  const billing = describeBilling(offer, languageTag);
  const Icon = isSelected ? CircleCheck : Circle;
  return (
    <Card
      role="radio"
      aria-label={`${title}, ${offer.displayPrice}, ${billing}`}
      aria-checked={isSelected}
      isHighlighted={isSelected}
      onPress={onSelect}
      style={styles.card}
    >
      <Icon size={24} color={isSelected ? colors.accent : colors.textMuted} />
      <Column isFlexible>
        <Text variant="headline">{title}</Text>
        <Text variant="caption" color="textMuted">
          {billing}
        </Text>
      </Column>
      <Text variant="numeral" align="right" style={styles.price}>
        {offer.displayPrice}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  price: { maxWidth: '50%' },
});
