import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { type ColorName, RADII, SPACING } from './tokens';

const TONES = {
  info: { icon: Info, color: 'textMuted', background: 'surfaceRaised' },
  success: { icon: CircleCheck, color: 'success', background: 'successSurface' },
  warning: { icon: TriangleAlert, color: 'accent', background: 'accentSurface' },
  error: { icon: CircleAlert, color: 'error', background: 'errorSurface' },
} satisfies Record<string, { icon: LucideIcon; color: ColorName; background: ColorName }>;

interface BannerProps {
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  title?: string;
  message: string;
  /** Small buttons below the message. */
  children?: ReactNode;
}

export function Banner({ tone = 'info', icon, title, message, children }: BannerProps): ReactNode {
  const colors = useColors();
  const { color, background } = TONES[tone];
  const Icon = icon ?? TONES[tone].icon;
  return (
    <Row
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      gap="md"
      align="flex-start"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon size={22} color={colors[color]} />
      <Column gap="xs" isFlexible>
        {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
        <Text variant={title === undefined ? 'body' : 'caption'}>{message}</Text>
        {children ? (
          <Row isWrapping style={styles.actions}>
            {children}
          </Row>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.lg, borderRadius: RADII.button },
  actions: { marginTop: SPACING.xs, columnGap: SPACING.lg, rowGap: SPACING.sm },
});
