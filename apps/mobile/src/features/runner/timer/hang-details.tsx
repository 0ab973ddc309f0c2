import { findActiveHang } from '@hangboard/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GripPositionIllustration } from '../../../ui/grip-position-illustration';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { MAX_FONT_SCALES, PHASE_COLORS } from '../../../ui/tokens';
import { joinDetails } from '../../exercises/exercise-labels';
import { useRunnerController, useRunnerValue } from '../runner-context';
import { TimerBoard } from './timer-board';
import { useHangSetup } from './use-hang-setup';

/** The grip and load of the hang in progress, or of the next one. */
export function HangDetails({ isCompact }: { isCompact: boolean }): ReactNode {
  const { program } = useRunnerController();
  const phaseType = useRunnerValue((state) => state.phase.type);
  const hang = useRunnerValue((state) => findActiveHang(program, state) ?? state.phase);
  const { exercise, heldGripIds, title, loadLabel } = useHangSetup(hang);

  return (
    <Column gap={isCompact ? 'sm' : 'md'}>
      <TimerBoard
        gripIds={heldGripIds}
        highlightColor={PHASE_COLORS[phaseType === 'rest' ? 'rest' : 'hang'].background}
        maxHeight={isCompact ? 84 : 140}
      />
      <Row gap="sm" justify="center">
        {exercise.gripPosition && (
          <GripPositionIllustration position={exercise.gripPosition} size={isCompact ? 40 : 52} />
        )}
        <Text
          variant="title"
          align="center"
          numberOfLines={2}
          style={[styles.title, isCompact && styles.compactTitle]}
        >
          {joinDetails([title, loadLabel])}
        </Text>
      </Row>
      {phaseType === 'prepare' && exercise.note !== '' && (
        <Text
          variant="caption"
          color="textMuted"
          align="center"
          numberOfLines={isCompact ? 2 : 3}
          maxFontSizeMultiplier={MAX_FONT_SCALES.condensed}
        >
          {exercise.note}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  compactTitle: { fontSize: 20, lineHeight: 24 },
});
