import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from './theme';
import { RADII, SPACING } from './tokens';
import { Touchable } from './touchable';

const BORDER_WIDTH = 2;

interface CardProps extends ViewProps {
  /** Makes the whole card one control, so it must then contain no other. */
  onPress?: () => void;
  isHighlighted?: boolean;
}

export function Card({ onPress, isHighlighted, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, isHighlighted && styles.highlighted, style];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...props} />;
  return <View style={cardStyle} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg - BORDER_WIDTH,
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.accent },
}));
