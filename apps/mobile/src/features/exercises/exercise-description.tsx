import { type Exercise, findExerciseGrips, type Grip } from '@hangboard/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';
import { useFormatters } from '../../ui/use-formatters';
import { formatExerciseDetails, formatExerciseGrips, formatExerciseTitle } from './exercise-labels';

interface ExerciseDescriptionProps {
  exercise: Exercise;
  grips: readonly Grip[];
  isNoteShown?: boolean;
}

/** An exercise in a list. Its marker has the colour of its bars in the interval profile. */
export function ExerciseDescription({
  exercise,
  grips,
  isNoteShown = false,
}: ExerciseDescriptionProps): ReactNode {
  const styles = useStyles();
  const formatters = useFormatters();
  const exerciseGrips = findExerciseGrips(exercise, grips);
  const isGripMissing = !exercise.movementName && formatExerciseGrips(exerciseGrips) === null;

  return (
    <Row gap="md" align="stretch" style={styles.row}>
      <View style={[styles.marker, exercise.isWarmUp && styles.warmUpMarker]} />
      <Column isFlexible>
        <Text variant="bodyStrong">{formatExerciseTitle(exercise, exerciseGrips)}</Text>
        <Text variant="caption" color="textMuted">
          {formatExerciseDetails(exercise, formatters)}
        </Text>
        {isGripMissing && (
          <Text variant="caption" color="accent">
            No grip chosen
          </Text>
        )}
        {isNoteShown && exercise.note !== '' && (
          <Text variant="caption" style={styles.note}>
            {exercise.note}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: SPACING.md },
  marker: { width: 4, borderRadius: RADII.pill, backgroundColor: colors.accent },
  warmUpMarker: { backgroundColor: colors.textMuted },
  note: { marginTop: SPACING.xs },
}));
