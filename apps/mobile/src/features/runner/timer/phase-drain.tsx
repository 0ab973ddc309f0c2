import { getCountdownSec, isOpenEndedPhase } from '@hangboard/core';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useRunnerController, useRunnerValue } from '../runner-context';

/** Darkens the panel from the top as the phase passes, on the UI thread. */
export function PhaseDrain(): ReactNode {
  const { program, getState } = useRunnerController();
  const phase = useRunnerValue((state) => state.phase);
  const isRunning = useRunnerValue((state) => state.status === 'running');
  const countdownSec = useRunnerValue((state) => getCountdownSec(program, state));
  const drainedFraction = useSharedValue(0);

  // Each animation covers one second, so the drain cannot leave the countdown behind. With
  // reduced motion it moves in steps.
  useEffect(() => {
    if (isOpenEndedPhase(program.session, phase)) return drainedFraction.set(0);
    const { phaseElapsedMs } = getState();
    drainedFraction.set(phaseElapsedMs / phase.durationMs);
    if (!isRunning) return;
    const nextSecondMs = phase.durationMs - (countdownSec - 1) * 1000;
    drainedFraction.set(
      withTiming(nextSecondMs / phase.durationMs, {
        duration: nextSecondMs - phaseElapsedMs,
        easing: Easing.linear,
      }),
    );
  }, [program, getState, drainedFraction, phase, isRunning, countdownSec]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: drainedFraction.get() }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, styles.drain, animatedStyle]} />;
}

const styles = StyleSheet.create({
  drain: { backgroundColor: '#0000001F', transformOrigin: 'top', pointerEvents: 'none' },
});
