import type { Medal } from '@hangboard/core';
import { StatusBar } from 'expo-status-bar';
import LottieView from 'lottie-react-native';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Overlay } from '../../ui/overlay';
import { Text } from '../../ui/text';
import { ColorSchemeContext } from '../../ui/theme';
import { COLORS_BY_SCHEME, SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { buildRevealAnimation } from './build-reveal-animation';
import { TIER_COLORS } from './medal-appearance';
import { MedalBadge } from './medal-badge';

const ANIMATION_SIZE = 280;
const MEDAL_SIZE = 148;
const COLORS = COLORS_BY_SCHEME.dark;

function AnimatedMedal({ medal }: { medal: Medal }): ReactNode {
  const [isMotionReduced, setIsMotionReduced] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
  }, []);
  const { highlight } = TIER_COLORS[medal.tier];
  const animation = useMemo(() => buildRevealAnimation(highlight, COLORS.accent), [highlight]);
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg viewBox="0 0 2 2" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="medalGlow">
            <Stop offset="0" stopColor={highlight} stopOpacity={0.4} />
            <Stop offset="1" stopColor={highlight} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={1} cy={1} r={1} fill="url(#medalGlow)" />
      </Svg>
      {!isMotionReduced && (
        <View style={StyleSheet.absoluteFill}>
          <LottieView source={animation} autoPlay loop={false} style={StyleSheet.absoluteFill} />
        </View>
      )}
      <Animated.View entering={ZoomIn.springify()}>
        <MedalBadge medal={medal} size={MEDAL_SIZE} />
      </Animated.View>
    </View>
  );
}

interface MedalRevealProps {
  medal: Medal;
  /** The number of further medals that wait for their reveal. */
  remainingCount: number;
  onContinue: () => void;
  onDismissAll: () => void;
}

/** Always dark, like the runner, so that the metal and the burst stand out. */
export function MedalReveal({
  medal,
  remainingCount,
  onContinue,
  onDismissAll,
}: MedalRevealProps): ReactNode {
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    haptics.trigger('success');
    AccessibilityInfo.announceForAccessibility(`New medal: ${medal.title}`);
  }, [haptics, medal.title]);

  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <Overlay label="New medal" onDismiss={onDismissAll}>
        <Animated.View
          entering={FadeIn}
          onAccessibilityEscape={onDismissAll}
          style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <ScrollView contentContainerStyle={styles.content}>
            <AnimatedMedal key={medal.code} medal={medal} />
            <Text variant="overline" color="accent" align="center">
              New medal
            </Text>
            <Text variant="display" align="center">
              {medal.title}
            </Text>
            <Text color="textMuted" align="center">
              {medal.condition}
            </Text>
          </ScrollView>
          <Column gap="sm" style={styles.footer}>
            {remainingCount > 0 && (
              <Button label={`Next medal (${remainingCount} more)`} onPress={onContinue} />
            )}
            <Button
              label="Nice"
              variant={remainingCount > 0 ? 'secondary' : 'primary'}
              onPress={onDismissAll}
            />
          </Column>
        </Animated.View>
      </Overlay>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs, padding: SCREEN_MARGIN },
  artwork: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: ANIMATION_SIZE,
    height: ANIMATION_SIZE,
  },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md },
});
