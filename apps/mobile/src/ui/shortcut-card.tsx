import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './card';
import { Column } from './layout';
import { Text } from './text';
import { useColors } from './theme';

interface ShortcutCardProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** A card that shares a row equally with its siblings. */
export function ShortcutCard({
  icon: Icon,
  title,
  subtitle,
  onPress,
}: ShortcutCardProps): ReactNode {
  const colors = useColors();
  return (
    <Card onPress={onPress} style={styles.card}>
      <Icon size={24} color={colors.accent} />
      <Column>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignSelf: 'stretch' },
});
