import {
  adjustRest,
  canCompleteHang,
  completeHang,
  getHangHand,
  getMovementCommand,
  getRunnerExercise,
  isAwaitingOutcome,
  isOpenEndedPhase,
  type RunnerSession,
  type RunnerState,
} from '@hangboard/core';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import {
  COLORS_BY_SCHEME,
  FONTS,
  MAX_FONT_SCALES,
  RADII,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { useRunnerController, useRunnerValue } from '../runner-context';
import { Countdown } from './countdown';
import { getControlFill, usePanelColors } from './phase-colors';
import { PhaseDrain } from './phase-drain';
import { RepCounters } from './rep-counters';
import { TimerHeader } from './timer-header';

const PANEL_RADIUS = 32;
const REST_STEP_SEC = 15;
const REST_TITLES = { prepare: 'Get ready', rest: 'Rest', setRest: 'Set rest' };

function formatPhaseTitle(session: RunnerSession, { status, phase }: RunnerState): string {
  if (status !== 'running') return 'Paused';
  if (phase.type !== 'hang') return REST_TITLES[phase.type];
  const command = getMovementCommand(getRunnerExercise(session, phase).exercise);
  const hand = getHangHand(session, phase);
  return hand === 'both' ? command : `${command} ${hand}`;
}

function findPanelHint(session: RunnerSession, state: RunnerState): string | undefined {
  if (state.status === 'running') {
    return isOpenEndedPhase(session, state.phase) ? 'Tap anywhere here when you let go' : undefined;
  }
  if (state.status === 'interrupted') {
    return isAwaitingOutcome(state)
      ? 'Say how the last attempt went, then resume.'
      : 'The timer stopped so that you would not miss a hang. Resume when you are ready.';
  }
  return state.phase.type === 'hang' ? 'Resume counts you in to this rep again' : undefined;
}

interface PhasePanelProps {
  isLandscape: boolean;
  isCompact: boolean;
  style: StyleProp<ViewStyle>;
}

/** The coloured part of the timer, which reads from two metres. */
export function PhasePanel({ isLandscape, isCompact, style }: PhasePanelProps): ReactNode {
  const { program, dispatch } = useRunnerController();
  const { session } = program;
  const insets = useSafeAreaInsets();
  const colors = usePanelColors();
  const phase = useRunnerValue((state) => state.phase);
  const title = useRunnerValue((state) => formatPhaseTitle(session, state));
  const hint = useRunnerValue((state) => findPanelHint(session, state));
  const isRunning = useRunnerValue((state) => state.status === 'running');
  const isInterrupted = useRunnerValue((state) => state.status === 'interrupted');
  const isOpenEnded = isOpenEndedPhase(session, phase);
  const isSetRest = phase.type === 'setRest';

  const panelStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top + SPACING.sm,
    paddingLeft: insets.left + SPACING.xl,
    paddingBottom: Math.max(isLandscape ? insets.bottom : 0, isCompact ? SPACING.md : SPACING.lg),
  };
  const content = (
    <>
      <Text
        role="heading"
        align="center"
        numberOfLines={1}
        allowFontScaling={false}
        style={[
          styles.title,
          (isCompact || isSetRest) && styles.smallTitle,
          { color: colors.text },
        ]}
      >
        {title}
      </Text>
      {!isInterrupted && <Countdown />}
      {hint !== undefined && (
        <Text
          variant="bodyStrong"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALES.condensed}
          style={[styles.hint, { color: colors.text }]}
        >
          {hint}
        </Text>
      )}
    </>
  );

  return (
    <View
      style={[styles.panel, isLandscape ? styles.landscape : styles.portrait, panelStyle, style]}
    >
      <StatusBar style={colors.text === COLORS_BY_SCHEME.dark.text ? 'light' : 'dark'} />
      <PhaseDrain />
      <TimerHeader />
      {isOpenEnded && isRunning ? (
        <Touchable onPress={() => dispatch(completeHang)} style={styles.center}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.center}>{content}</View>
      )}
      {isRunning && !isOpenEnded && canCompleteHang(session, phase) && (
        <Row justify="center" style={styles.hint}>
          <PanelButton text="Set done" onPress={() => dispatch(completeHang)} />
        </Row>
      )}
      {isSetRest && !isInterrupted && (
        <Row gap="md" justify="center">
          <PanelButton
            text={`−${REST_STEP_SEC} s`}
            label={`−${REST_STEP_SEC} s of rest`}
            onPress={() => dispatch((_, state) => adjustRest(program, state, -REST_STEP_SEC))}
          />
          <PanelButton
            text={`+${REST_STEP_SEC} s`}
            label={`+${REST_STEP_SEC} s of rest`}
            onPress={() => dispatch((_, state) => adjustRest(program, state, REST_STEP_SEC))}
          />
        </Row>
      )}
      {!isSetRest && <RepCounters />}
    </View>
  );
}

interface PanelButtonProps {
  text: string;
  label?: string;
  onPress: () => void;
}

function PanelButton({ text, label, onPress }: PanelButtonProps): ReactNode {
  const colors = usePanelColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: getControlFill(colors) }]}
    >
      <Text
        variant="bodyStrong"
        maxFontSizeMultiplier={MAX_FONT_SCALES.condensed}
        style={{ color: colors.text }}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden', paddingRight: SPACING.xl, borderBottomRightRadius: PANEL_RADIUS },
  portrait: { borderBottomLeftRadius: PANEL_RADIUS },
  landscape: { borderTopRightRadius: PANEL_RADIUS },
  center: { flex: 1, justifyContent: 'center' },
  title: {
    marginTop: SPACING.md,
    fontFamily: FONTS.condensed,
    fontSize: 52,
    lineHeight: 62,
    letterSpacing: 3,
    textTransform: 'uppercase',
  },
  smallTitle: { marginTop: 0, fontSize: 34, lineHeight: 40, letterSpacing: 2 },
  hint: { marginBottom: SPACING.sm },
  button: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.xxl,
    borderRadius: RADII.pill,
  },
});
