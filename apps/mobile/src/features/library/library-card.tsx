import { expandFirstSession, type LibraryEntry } from '@hangboard/core';
import { useRouter } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { IntervalProfile } from '../exercises/interval-profile';
import { formatEntryFocus, formatEntrySummary } from './library-labels';

const COMPACT_WIDTH = 208;

interface LibraryCardProps {
  entry: LibraryEntry;
  /** A narrow card without the purpose, for a horizontal shelf. */
  isCompact?: boolean;
}

export function LibraryCard({ entry, isCompact = false }: LibraryCardProps): ReactNode {
  const router = useRouter();
  const exercises = useMemo(() => expandFirstSession(entry), [entry]);
  return (
    <Card
      onPress={() => router.navigate(`/library/${entry.id}`)}
      style={isCompact && styles.compact}
    >
      <IntervalProfile exercises={exercises} height={32} />
      <Column gap="xs">
        <Text variant={isCompact ? 'bodyStrong' : 'title'}>{entry.name}</Text>
        <Text variant={isCompact ? 'caption' : 'captionStrong'} color="textMuted">
          {formatEntrySummary(entry)}
          {!isCompact && ` · ${formatEntryFocus(entry)}`}
        </Text>
        {!isCompact && (
          <Text variant="caption" color="textMuted">
            {entry.purpose}
          </Text>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  compact: { width: COMPACT_WIDTH },
});
