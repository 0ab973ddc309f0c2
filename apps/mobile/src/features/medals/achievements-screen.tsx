import { listEarnedMedals, listLockedMedals, type Medal } from '@hangboard/core';
import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import MedalIcon from 'lucide-react-native/icons/medal';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { LoadingState, QueryState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { usePaidAccess } from '../purchases/use-paid-access';
import { useMeasuredMedals } from './medal-queries';
import { MedalTile } from './medal-tile';

// At the default text size. A narrower column breaks the words of a medal's title.
const MIN_COLUMN_WIDTH = 96;

/** A section title, or the cells of one grid row. */
type GridItem = string | (Medal | undefined)[];

function buildSection(title: string, medals: readonly Medal[], columnCount: number): GridItem[] {
  const rows = Array.from({ length: Math.ceil(medals.length / columnCount) }, (_, rowIndex) =>
    Array.from({ length: columnCount }, (_, index) => medals[rowIndex * columnCount + index]),
  );
  return rows.length === 0 ? [] : [title, ...rows];
}

function renderGridItem({ item }: { item: GridItem }): ReactElement {
  if (typeof item === 'string') return <SectionHeader title={item} />;
  return (
    <Row gap="md" align="stretch" style={styles.row}>
      {item.map((medal, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {medal && <MedalTile medal={medal} />}
        </View>
      ))}
    </Row>
  );
}

function MedalGrid({ medals }: { medals: Medal[] }): ReactNode {
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width >= 2 * MIN_COLUMN_WIDTH * fontScale ? 2 : 1;
  const earnedMedals = listEarnedMedals(medals);
  return (
    <FlashList
      data={[
        ...buildSection('Earned', earnedMedals, columnCount),
        ...buildSection('Still to earn', listLockedMedals(medals), columnCount),
      ]}
      renderItem={renderGridItem}
      getItemType={(item) => typeof item}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom }}
      ListHeaderComponent={
        <Card style={styles.row}>
          <Row gap="sm" align="baseline" isWrapping>
            <Text variant="numeralLarge">{earnedMedals.length}</Text>
            <Text variant="bodyStrong" color="textMuted">
              of {medals.length} medals
            </Text>
          </Row>
          <ProgressBar label="Medals earned" fraction={earnedMedals.length / medals.length} />
          <Text variant="caption" color="textMuted">
            Once earned, a medal is yours for good. None asks you to skip a rest day.
          </Text>
        </Card>
      }
    />
  );
}

function MeasuredMedalGrid(): ReactNode {
  const query = useMeasuredMedals();
  return <QueryState query={query}>{(medals) => <MedalGrid medals={medals} />}</QueryState>;
}

export function AchievementsScreen(): ReactNode {
  const router = useRouter();
  const { status } = usePaidAccess();
  const isUnconfirmed = status === 'unconfirmed';
  return (
    <Screen isScrollable={status !== 'paid'} header={<ScreenHeader title="Achievements" />}>
      {status === 'paid' && <MeasuredMedalGrid />}
      {status === 'checking' && <LoadingState />}
      {(status === 'free' || isUnconfirmed) && (
        <EmptyState
          icon={MedalIcon}
          title={isUnconfirmed ? 'Connect to confirm your purchase' : 'Medals for every milestone'}
          message="Everything you earn in the meantime is recorded, and will be waiting here."
        >
          <Button
            label={isUnconfirmed ? 'Confirm purchase' : 'Unlock achievements'}
            onPress={() => router.navigate('/paywall')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.md },
  cell: { flex: 1 },
});
