import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from './tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...props
}: StackProps): ReactNode {
  const layout = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...props} />;
}

interface RowProps extends StackProps {
  isWrapping?: boolean;
}

export function Row({ align = 'center', isWrapping, style, ...props }: RowProps): ReactNode {
  return (
    <Column align={align} style={[styles.row, isWrapping && styles.wrapping, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
