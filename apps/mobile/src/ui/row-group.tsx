import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from './layout';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { RADII, SPACING } from './tokens';

interface RowGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ title, footnote, children }: RowGroupProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap="sm">
      {title !== undefined && (
        <Text variant="overline" color="textMuted" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.card}>
        {rows.map((row, rowIndex) => (
          <View key={row.key} style={rowIndex > 0 && styles.divider}>
            {row}
          </View>
        ))}
      </View>
      {footnote !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  title: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
  card: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  footnote: { paddingHorizontal: SPACING.xs },
}));
