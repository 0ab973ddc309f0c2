import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from './theme';
import { type ColorName, RADII, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  /** Null draws the icon alone. */
  backgroundColor?: ColorName | null;
  size?: number;
}

export function IconButton({
  icon: Icon,
  label,
  color = 'text',
  backgroundColor = 'surface',
  size = TOUCH_TARGET_SIZE,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const fill = backgroundColor && { backgroundColor: colors[backgroundColor] };
  return (
    <Touchable
      aria-label={label}
      style={[styles.circle, { width: size, height: size }, fill, style]}
      {...props}
    >
      <Icon size={size / 2} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
