import type { RestoreStep } from '@hangboard/core';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Stat, StatRow } from '../../ui/stat';
import { useFormatters } from '../../ui/use-formatters';
import { countRecords } from './backup-messages';

export function RecordCounts({ steps }: { steps: RestoreStep[] }): ReactNode {
  const { formatNumber } = useFormatters();
  // Three columns, or two when the text is large.
  const minWidth = useWindowDimensions().fontScale > 1.2 ? '46%' : '29%';
  return (
    <StatRow>
      {countRecords(steps).map(({ noun, count }) => (
        <View key={noun} style={{ minWidth }}>
          <Stat value={formatNumber(count)} label={count === 1 ? noun : `${noun}s`} />
        </View>
      ))}
    </StatRow>
  );
}
