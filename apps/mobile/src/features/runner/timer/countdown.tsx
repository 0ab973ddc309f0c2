import {
  getCountdownSec,
  getRunnerExercise,
  isCountedMovement,
  type RunnerProgram,
  type RunnerState,
} from '@hangboard/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { formatClockTime } from '../../../ui/formatters';
import { FONTS } from '../../../ui/tokens';
import { useRunnerController, useRunnerValue } from '../runner-context';
import { usePanelColors } from './phase-colors';

const MAX_FONT_SIZE = 290;

// Metrics of Barlow Condensed Bold, as fractions of the font size.
const DIGIT_WIDTH = 0.5;
const DIGIT_HEIGHT_WITH_MARGIN = 0.92;
const LINE_HEIGHT = 1.2;
const DIGIT_CENTER_FROM_LINE_TOP = 0.65;

/** Returns the seconds of the phase, or the rep number while counted reps are in progress. */
function formatCountdown(program: RunnerProgram, state: RunnerState): string {
  const { phase } = state;
  const { exercise } = getRunnerExercise(program.session, phase);
  if (phase.type === 'hang' && isCountedMovement(exercise) && !exercise.isToFailure) {
    return `${phase.repIndex + 1}`;
  }
  const countdownSec = getCountdownSec(program, state);
  return countdownSec < 60 ? `${countdownSec}` : formatClockTime(countdownSec);
}

/** The largest numerals that fit the space that the panel leaves. */
export function Countdown(): ReactNode {
  const { program } = useRunnerController();
  const { text: color } = usePanelColors();
  const text = useRunnerValue((state) => formatCountdown(program, state));
  const [{ width, height }, setSize] = useState({ width: 280, height: 160 });

  const fontSize = Math.max(
    1,
    Math.min(MAX_FONT_SIZE, height / DIGIT_HEIGHT_WITH_MARGIN, width / (text.length * DIGIT_WIDTH)),
  );
  // The line is taller than its digits and overflows the box, because a shorter one clips on iOS.
  const lineStyle = {
    color,
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT,
    top: height / 2 - fontSize * DIGIT_CENTER_FROM_LINE_TOP,
  };
  return (
    <View style={styles.box} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <Text role="timer" allowFontScaling={false} style={[styles.numerals, lineStyle]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, pointerEvents: 'none' },
  numerals: {
    position: 'absolute',
    left: 0,
    right: 0,
    fontFamily: FONTS.condensed,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
});
