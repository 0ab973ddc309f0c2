import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { SPACING } from './tokens';
import { Touchable } from './touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Muted text at the end of the row. */
  value?: string;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  value,
  trailing,
  isDestructive = false,
  disabled,
  onPress,
}: ListRowProps): ReactNode {
  const colors = useColors();
  const hasChevron = onPress !== undefined && trailing === undefined;
  const content = (
    <>
      {Icon && <Icon size={22} color={isDestructive ? colors.error : colors.accent} />}
      <Column isFlexible>
        <Text variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {value !== undefined && (
        <Text color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {hasChevron ? <ChevronRight size={20} color={colors.textMuted} /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: SPACING.md,
  },
  value: { maxWidth: '50%' },
});
