import { filterLibrary, type LibraryFilter } from '@hangboard/core';
import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { LibraryCard } from './library-card';
import { LibraryFilters } from './library-filters';

function CardSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

export function LibraryScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const { type } = useLocalSearchParams<{ type?: string }>();
  const [filter, setFilter] = useState<LibraryFilter>({ type: type === 'workout' ? type : 'plan' });

  const emptyState = (
    <EmptyState icon={SearchX} title="Nothing matches" message="Try another level, goal or length.">
      <Button
        variant="secondary"
        label="Clear filters"
        onPress={() => setFilter({ type: filter.type })}
      />
    </EmptyState>
  );

  return (
    <Screen header={<ScreenHeader title="Ready-made" />} isScrollable={false}>
      <FlashList
        data={filterLibrary(filter)}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <LibraryCard entry={item} />}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={<LibraryFilters filter={filter} onChange={setFilter} />}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: SPACING.xl + insets.bottom,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  separator: { height: SPACING.md },
});
