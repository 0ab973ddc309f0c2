import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from './layout';
import { Text } from './text';
import { createThemedStyles, useColors } from './theme';
import { RADII, SPACING } from './tokens';

interface EmptyStateProps {
  icon?: LucideIcon;
  illustration?: ReactNode;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Column gap="lg" justify="center" style={styles.container}>
      {illustration}
      {Icon && (
        <View style={styles.iconCircle}>
          <Icon size={32} color={colors.accent} />
        </View>
      )}
      <Column gap="sm">
        <Text variant="title" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </Column>
      {children ? <Column gap="md">{children}</Column> : null}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, paddingTop: SPACING.md },
  iconCircle: {
    alignSelf: 'center',
    padding: SPACING.xl,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSurface,
  },
}));
