import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './layout';
import { Text } from './text';
import { SPACING } from './tokens';

interface StatProps {
  value: string;
  unit?: string;
  label: string;
}

export function Stat({ value, unit, label }: StatProps): ReactNode {
  return (
    <Column accessible style={styles.stat}>
      <Row gap="xs" align="baseline">
        <Text variant="numeral">{value}</Text>
        {unit !== undefined && (
          <Text variant="captionStrong" color="textMuted">
            {unit}
          </Text>
        )}
      </Row>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Column>
  );
}

/** Lays out `Stat` elements side by side, and wraps them when the text is large. */
export function StatRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row align="flex-start" isWrapping style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, flexShrink: 1 },
  row: { columnGap: SPACING.md, rowGap: SPACING.sm },
});
