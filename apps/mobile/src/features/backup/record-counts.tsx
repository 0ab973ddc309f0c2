import type { RestoreStep } from '@hangboard/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stat, StatRow } from '../../ui/stat';
import { useFormatters } from '../../ui/use-formatters';
import { countRecords } from './backup-messages';

export function RecordCounts({ steps }: { steps: RestoreStep[] }): ReactNode {
  const { formatNumber } = useFormatters();
  return (
    <StatRow>
      {countRecords(steps).map(({ noun, count }) => (
        <View key={noun} style={styles.cell}>
          <Stat value={formatNumber(count)} label={count === 1 ? noun : `${noun}s`} />
        </View>
      ))}
    </StatRow>
  );
}

const styles = StyleSheet.create({ cell: { minWidth: '29%' } });
