import { findLibraryEntry } from '@hangboard/core';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { SectionHeader } from '../../ui/section-header';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { LibraryCard } from './library-card';

const FEATURED_PLAN_IDS = [
  'first-steps',
  'max-hangs',
  'repeater-cycle',
  'all-round-base',
  'boulder-peak',
];

export function LibraryShelf(): ReactNode {
  const router = useRouter();
  const entries = FEATURED_PLAN_IDS.flatMap((id) => findLibraryEntry(id) ?? []);
  return (
    <Column gap="sm">
      <SectionHeader
        title="Ready-made plans"
        action={
          <Button
            variant="link"
            size="small"
            label="See all"
            onPress={() => router.navigate('/library')}
          />
        }
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.shelf}
        contentContainerStyle={styles.cards}
      >
        {entries.map((entry) => (
          <LibraryCard key={entry.id} entry={entry} isCompact />
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  shelf: { marginHorizontal: -SCREEN_MARGIN },
  cards: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
