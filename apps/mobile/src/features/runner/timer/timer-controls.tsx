import {
  isAwaitingOutcome,
  pauseRunner,
  resumeRunner,
  returnToPreviousHang,
  skipPhase,
} from '@hangboard/core';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/layout';
import { useColors } from '../../../ui/theme';
import { RADII, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { useRunnerController, useRunnerValue } from '../runner-context';

const BUTTON_SIZES = { regular: { main: 76, side: 58 }, compact: { main: 60, side: 48 } };

export function TimerControls({ isCompact }: { isCompact: boolean }): ReactNode {
  const colors = useColors();
  const { program, dispatch } = useRunnerController();
  const isRunning = useRunnerValue((state) => state.status === 'running');
  const isOutcomePending = useRunnerValue(isAwaitingOutcome);
  const { main, side } = BUTTON_SIZES[isCompact ? 'compact' : 'regular'];
  const MainIcon = isRunning ? Pause : Play;

  return (
    <Row gap="xxl" justify="center" style={styles.controls}>
      <IconButton
        icon={SkipBack}
        label="Previous"
        backgroundColor="surfaceRaised"
        size={side}
        // Repeating attempts would exceed the limit that keeps a test safe.
        disabled={program.session.isMaxTest}
        onPress={() => dispatch(returnToPreviousHang)}
      />
      <Touchable
        aria-label={isRunning ? 'Pause' : 'Resume'}
        disabled={!isRunning && isOutcomePending}
        onPress={() => dispatch(isRunning ? pauseRunner : resumeRunner)}
        style={[styles.main, { width: main, height: main, backgroundColor: colors.text }]}
      >
        <MainIcon size={main * 0.42} color={colors.background} fill={colors.background} />
      </Touchable>
      <IconButton
        icon={SkipForward}
        label="Skip"
        backgroundColor="surfaceRaised"
        size={side}
        disabled={isOutcomePending}
        onPress={() => dispatch(skipPhase)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: SPACING.md },
  main: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
