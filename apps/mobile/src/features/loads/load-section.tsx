import { SMALLEST_WEIGHT_OPTIONS } from '@hangboard/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDatabaseMutation } from '../../database/database-hooks';
import { Column } from '../../ui/layout';
import { RowGroup } from '../../ui/row-group';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useFormatters } from '../../ui/use-formatters';
import { BodyWeightLink, MaxTestsLink } from './measurement-links';
import { saveSmallestWeight, useSmallestWeight } from './smallest-weight';

export function LoadSection(): ReactNode {
  const { weightUnit, formatNumber } = useFormatters();
  const smallestWeight = useSmallestWeight();
  const saveMutation = useDatabaseMutation(saveSmallestWeight);
  const label = `Smallest weight (${weightUnit})`;
  return (
    <RowGroup title="Loads">
      <BodyWeightLink />
      <MaxTestsLink />
      <Column gap="sm" style={styles.row}>
        <Column>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="caption" color="textMuted">
            The lightest plate you own. Loads round down to it.
          </Text>
        </Column>
        <SegmentedControl
          label={label}
          options={SMALLEST_WEIGHT_OPTIONS[weightUnit].map((value) => ({
            value,
            label: formatNumber(value),
          }))}
          value={smallestWeight}
          onChange={(weight) => saveMutation.mutate({ unit: weightUnit, weight })}
        />
      </Column>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: SPACING.md, paddingBottom: SPACING.lg } });
