import type { Medal } from '@hangboard/core';
import { type ReactNode, useId } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Defs, LinearGradient, Polygon, Stop } from 'react-native-svg';

import { useColors } from '../../ui/theme';
import { FONTS } from '../../ui/tokens';
import { type MedalColors, METRIC_ICONS, TIER_COLORS } from './medal-appearance';

/** Returns a hexagon with a corner at the top, centred in the 100 x 100 view box. */
function listHexagonPoints(radius: number): string {
  return Array.from({ length: 6 }, (_, cornerIndex) => {
    const angle = (cornerIndex * Math.PI) / 3;
    return `${(50 + radius * Math.sin(angle)).toFixed(2)},${(50 - radius * Math.cos(angle)).toFixed(2)}`;
  }).join(' ');
}

const RIM_POINTS = listHexagonPoints(46);
const FACE_POINTS = listHexagonPoints(38);

function formatEngraving({ metric, threshold }: Medal): string | null {
  if (threshold === 1) return null;
  if (metric !== 'hangMinuteCount') return String(threshold);
  return threshold < 60 ? `${threshold} min` : `${threshold / 60} h`;
}

export function MedalBadge({ medal, size }: { medal: Medal; size: number }): ReactNode {
  const colors = useColors();
  const gradientId = useId().replace(/\W/g, '');
  const isEarned = medal.earnedAt !== null;
  const { highlight, shadow, engraving }: MedalColors = isEarned
    ? TIER_COLORS[medal.tier]
    : {
        highlight: colors.surfaceRaised,
        shadow: colors.surfaceRaised,
        engraving: colors.textMuted,
      };
  const Icon = METRIC_ICONS[medal.metric];
  const engravedText = formatEngraving(medal);
  const rimPaint = `url(#rim${gradientId})`;

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={`rim${gradientId}`} x1="0" y1="0" x2="0.8" y2="1">
            <Stop offset="0" stopColor={highlight} />
            <Stop offset="1" stopColor={shadow} />
          </LinearGradient>
          {/* Lit from the opposite side, so that the face looks recessed. */}
          <LinearGradient id={`face${gradientId}`} x1="1" y1="0.9" x2="-0.5" y2="-0.5">
            <Stop offset="0" stopColor={highlight} />
            <Stop offset="1" stopColor={shadow} />
          </LinearGradient>
        </Defs>
        <Polygon
          points={RIM_POINTS}
          fill={rimPaint}
          stroke={rimPaint}
          strokeWidth={8}
          strokeLinejoin="round"
        />
        <Polygon
          points={FACE_POINTS}
          fill={`url(#face${gradientId})`}
          stroke={engraving}
          strokeOpacity={0.25}
          strokeWidth={1.2}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.face}>
        <Icon size={size * (engravedText ? 0.24 : 0.38)} color={engraving} strokeWidth={2.25} />
        {engravedText !== null && (
          <Text
            allowFontScaling={false}
            style={[
              styles.engraving,
              {
                color: engraving,
                fontSize: size * (engravedText.length > 4 ? 0.21 : 0.27),
                lineHeight: size * 0.3,
              },
            ]}
          >
            {engravedText}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  engraving: { fontFamily: FONTS.condensed },
});
