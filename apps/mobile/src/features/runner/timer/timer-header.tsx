import {
  findActiveHang,
  getRunnerExercise,
  getSessionRemainingMs,
  type RunnerProgram,
  type RunnerState,
} from '@hangboard/core';
import type { LucideIcon } from 'lucide-react-native';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatClockTime } from '../../../ui/formatters';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { MAX_FONT_SCALES, RADII, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { useSettings, useUpdateSettings } from '../../settings/settings';
import { useRunnerController, useRunnerValue } from '../runner-context';
import { getControlFill, usePanelColors } from './phase-colors';
import { useEndPrompt } from './use-end-prompt';

function formatSessionProgress(program: RunnerProgram, state: RunnerState): string {
  const { session } = program;
  const hang = findActiveHang(program, state) ?? state.phase;
  const { isWarmUp } = getRunnerExercise(session, hang).exercise;
  // The number of attempts, and with it the time left, is unknown in a test.
  if (session.isMaxTest) return isWarmUp ? `${session.title} · Warm-up` : session.title;

  const timeLeft = `${formatClockTime(Math.ceil(getSessionRemainingMs(program, state) / 1000))} left`;
  const exerciseCount = session.exercises.length;
  if (isWarmUp) return `Warm-up · ${timeLeft}`;
  if (exerciseCount === 1) return timeLeft;
  return `Exercise ${hang.exerciseIndex + 1} of ${exerciseCount} · ${timeLeft}`;
}

export function TimerHeader(): ReactNode {
  const askToEnd = useEndPrompt();
  const { isVoiceEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Row gap="xs">
      <HeaderButton icon={X} label="End" onPress={askToEnd} />
      <SessionProgress />
      <HeaderButton
        icon={isVoiceEnabled ? Volume2 : VolumeX}
        label={isVoiceEnabled ? 'Turn voice off' : 'Turn voice on'}
        onPress={() => updateSettings({ isVoiceEnabled: !isVoiceEnabled })}
      />
    </Row>
  );
}

function SessionProgress(): ReactNode {
  const { program } = useRunnerController();
  const { text: color } = usePanelColors();
  const progress = useRunnerValue((state) => formatSessionProgress(program, state));
  return (
    <Text
      variant="bodyStrong"
      align="center"
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_FONT_SCALES.condensed}
      style={[styles.progress, { color }]}
    >
      {progress}
    </Text>
  );
}

interface HeaderButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

function HeaderButton({ icon: Icon, label, onPress }: HeaderButtonProps): ReactNode {
  const colors = usePanelColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: getControlFill(colors) }]}
    >
      <Icon size={22} color={colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, fontVariant: ['tabular-nums'] },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADII.pill,
  },
});
