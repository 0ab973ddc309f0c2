import { findActiveHang } from '@hangboard/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GripPositionIllustration } from '../../../ui/grip-position-illustration';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { MAX_FONT_SCALES, PHASE_COLORS } from '../../../ui/tokens';
import { useRunnerController, useRunnerValue } from '../runner-context';
import { TimerBoard } from './timer-board';
import { useHangSetup } from './use-hang-setup';

/** The grip and load of the hang in progress, or of the next one. */
export function HangDetails({ isCompact }: { isCompact: boolean }): ReactNode {
  const { program } = useRunnerController();
  const phaseType = useRunnerValue((state) => state.phase.type);
  const hang = useRunnerValue((state) => findActiveHang(program, state) ?? state.phase);
  const { exercise, heldGripIds, gripLabel, formLabel, loadLabel } = useHangSetup(hang);

  return (
    <Column gap={isCompact ? 'sm' : 'md'}>
      <TimerBoard
        gripIds={heldGripIds}
        highlightColor={PHASE_COLORS[phaseType === 'rest' ? 'rest' : 'hang'].background}
        maxHeight={isCompact ? 84 : 140}
      />
      <Row gap="md" justify="center">
        {exercise.gripPosition && (
          <GripPositionIllustration position={exercise.gripPosition} size={isCompact ? 40 : 52} />
        )}
        <Column style={loadLabel === null ? styles.centeredLabels : styles.stretchedLabels}>
          <Text variant="title" numberOfLines={2} style={isCompact && styles.compactTitle}>
            {gripLabel}
          </Text>
          {formLabel !== '' && (
            <Text
              variant={isCompact ? 'captionStrong' : 'bodyStrong'}
              color="textMuted"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALES.condensed}
            >
              {formLabel}
            </Text>
          )}
        </Column>
        {loadLabel !== null && (
          <Text variant="numeral" style={isCompact && styles.compactTitle}>
            {loadLabel}
          </Text>
        )}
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
  centeredLabels: { flexShrink: 1 },
  stretchedLabels: { flex: 1 },
  compactTitle: { fontSize: 20, lineHeight: 24 },
});
