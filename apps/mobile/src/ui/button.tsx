import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Text } from './text';
import { useColors } from './theme';
import { BUTTON_HEIGHT, type ColorName, RADII, SPACING, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', content: 'onAccent' },
  secondary: { background: 'surfaceRaised', content: 'text' },
  surface: { background: 'surface', content: 'text' },
  destructive: { background: 'errorSurface', content: 'error' },
  link: { background: null, content: 'accent' },
} satisfies Record<string, { background: ColorName | null; content: ColorName }>;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  /** `small` is a pill for headers and rows. */
  size?: 'large' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, content } = VARIANT_COLORS[variant];
  const isLarge = size === 'large';
  const fill = background ? { backgroundColor: colors[background] } : styles.unfilled;
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isLoading || disabled}
      style={[styles.base, styles[size], fill, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && Icon && <Icon size={isLarge ? 20 : 18} color={colors[content]} />}
      <Text
        variant={isLarge ? 'headline' : 'captionStrong'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  large: { minHeight: BUTTON_HEIGHT, borderRadius: RADII.button },
  small: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, borderRadius: RADII.pill },
  unfilled: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
