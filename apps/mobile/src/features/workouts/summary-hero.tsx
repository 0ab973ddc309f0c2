import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

const RING_RADIUS = 45;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const SHORT_WINDOW_HEIGHT = 700;

interface SummaryHeroProps {
  overline: string;
  heldFraction: number;
  hasRecord: boolean;
}

/** A ring that fills with the share of reps held, above the screen's title. */
export function SummaryHero({ overline, heldFraction, hasRecord }: SummaryHeroProps): ReactNode {
  const colors = useColors();
  const size = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 72 : 120;
  const color = hasRecord ? colors.accent : colors.success;
  const Icon = hasRecord ? Trophy : Check;
  const ring = { cx: 50, cy: 50, r: RING_RADIUS, strokeWidth: 7 };
  return (
    <Column gap="xs" align="center" style={styles.hero}>
      <Animated.View
        aria-hidden
        entering={ZoomIn.duration(300)}
        style={[styles.badge, { width: size, height: size }]}
      >
        <Svg viewBox="0 0 100 100" width={size} height={size} style={styles.ring}>
          <Circle {...ring} stroke={colors.border} fill="none" />
          {heldFraction > 0 && (
            <Circle
              {...ring}
              stroke={color}
              fill="none"
              strokeLinecap="round"
              strokeDasharray={[RING_LENGTH * heldFraction, RING_LENGTH]}
              transform="rotate(-90 50 50)"
            />
          )}
        </Svg>
        <Icon size={size * 0.42} color={color} />
      </Animated.View>
      <Text variant="overline" color="accent" align="center">
        {overline}
      </Text>
      <Text variant="display" align="center">
        Session done
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: SPACING.xl, paddingBottom: SPACING.xs },
  badge: { alignItems: 'center', justifyContent: 'center', marginBottom: SPACING.md },
  ring: { position: 'absolute' },
});
