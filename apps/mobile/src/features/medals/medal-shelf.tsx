import { listEarnedMedals, listLockedMedals, type Medal } from '@hangboard/core';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { usePaidAccess } from '../purchases/use-paid-access';
import { MedalBadge } from './medal-badge';
import { useMedals } from './medal-queries';

const SHELF_MEDAL_COUNT = 4;

/** The newest earned medals, then one locked medal for each metric. */
function listShelfMedals(medals: readonly Medal[]): Medal[] {
  const lockedMedals = listLockedMedals(medals);
  const nextMedals = lockedMedals.filter(
    ({ metric }, index) => lockedMedals.findIndex((medal) => medal.metric === metric) === index,
  );
  return [...listEarnedMedals(medals), ...nextMedals].slice(0, SHELF_MEDAL_COUNT);
}

/** The entry to Achievements. Medals earned while free appear after a purchase. */
export function MedalShelf(): ReactNode {
  const colors = useColors();
  const router = useRouter();
  const { status, requireAccess } = usePaidAccess();
  const { data: storedMedals } = useMedals();
  if (!storedMedals) return null;

  const isFree = status === 'free';
  const medals = isFree
    ? storedMedals.map((medal) => ({ ...medal, earnedAt: null }))
    : storedMedals;
  const earnedCount = listEarnedMedals(medals).length;
  const countText = isFree ? `${medals.length} to earn` : `${earnedCount} of ${medals.length}`;
  const TrailingIcon = isFree ? Lock : ChevronRight;
  return (
    <Card
      accessibilityHint="Opens Achievements"
      onPress={() => requireAccess(() => router.navigate('/achievements'))}
    >
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="overline" color="textMuted">
          Medals · {countText}
        </Text>
        <TrailingIcon size={20} color={colors.textMuted} />
      </Row>
      <Row justify="space-around">
        {listShelfMedals(medals).map((medal) => (
          <MedalBadge key={medal.code} medal={medal} size={60} />
        ))}
      </Row>
    </Card>
  );
}
