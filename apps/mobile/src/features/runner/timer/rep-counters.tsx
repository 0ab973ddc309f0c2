import { findActiveHang, getRunnerExercise, isMaxTestAttempt } from '@hangboard/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { RADII } from '../../../ui/tokens';
import { useRunnerController, useRunnerValue } from '../runner-context';
import { usePanelColors } from './phase-colors';

const MAX_DOT_COUNT = 8;
const MAX_DOT_SIZE = 14;

/** The set and rep of the hang in progress, or of the next one. */
export function RepCounters(): ReactNode {
  const { program } = useRunnerController();
  const { text: color } = usePanelColors();
  const hang = useRunnerValue((state) => findActiveHang(program, state) ?? state.phase);
  const isHanging = useRunnerValue((state) => state.phase.type === 'hang');
  const { sets, reps } = getRunnerExercise(program.session, hang).exercise;
  const filledDotCount = hang.repIndex + (isHanging ? 1 : 0);

  if (isMaxTestAttempt(program.session, hang)) {
    return (
      <Text variant="numeral" align="center" style={{ color }}>
        Attempt {hang.setIndex + 1}
      </Text>
    );
  }
  return (
    <Row gap="md">
      <Text variant="numeral" aria-label={`Set ${hang.setIndex + 1} of ${sets}`} style={{ color }}>
        Set {hang.setIndex + 1}/{sets}
      </Text>
      <Row gap="xs" justify="center" isFlexible>
        {reps > 1 &&
          reps <= MAX_DOT_COUNT &&
          Array.from({ length: reps }, (_, repIndex) => (
            <View
              key={repIndex}
              style={[
                styles.dot,
                { borderColor: color },
                repIndex < filledDotCount && { backgroundColor: color },
              ]}
            />
          ))}
      </Row>
      <Text variant="numeral" aria-label={`Rep ${hang.repIndex + 1} of ${reps}`} style={{ color }}>
        Rep {hang.repIndex + 1}/{reps}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: {
    flex: 1,
    maxWidth: MAX_DOT_SIZE,
    aspectRatio: 1,
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
});
