import type { Exercise, WorkoutExercise, WorkoutSet } from '@hangboard/core';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useFormatters } from '../../ui/use-formatters';
import {
  formatExerciseTitle,
  formatExerciseVolume,
  joinDetails,
} from '../exercises/exercise-labels';

const TILE_WIDTH = 58;

/** "Set 2", or "Set 2, left hand" where the hands alternate. */
export function formatSetTitle(exercise: Exercise, set: WorkoutSet): string {
  const title = `Set ${set.setIndex + 1}`;
  return exercise.handMode === 'alternating' ? `${title}, ${set.hand} hand` : title;
}

interface SetTileProps {
  exercise: Exercise;
  set: WorkoutSet;
  onPress?: () => void;
}

function SetTile({ exercise, set, onPress }: SetTileProps): ReactNode {
  const styles = useStyles();
  const formatters = useFormatters();
  const { fontScale } = useWindowDimensions();
  const isComplete = set.repsDone >= set.repsPlanned;
  const handInitial = exercise.handMode === 'alternating' ? `${set.hand[0]?.toUpperCase()} ` : '';
  const heldText =
    handInitial +
    (exercise.isToFailure
      ? `${Math.round(set.hangTimeSec)} s`
      : `${set.repsDone}/${set.repsPlanned}`);
  const loadText =
    exercise.movement === 'lift'
      ? formatters.formatWeight(set.addedKg)
      : formatters.formatAddedWeight(set.addedKg);
  const props = {
    'aria-label': `${formatSetTitle(exercise, set)}: held ${heldText}, ${loadText}`,
    style: [styles.tile, isComplete && styles.completeTile, { minWidth: TILE_WIDTH * fontScale }],
  };
  const content = (
    <>
      <Text variant="bodyStrong" color={isComplete ? 'success' : 'text'}>
        {heldText}
      </Text>
      <Text variant="caption" color="textMuted" style={styles.load}>
        {loadText}
      </Text>
    </>
  );
  if (onPress) {
    return (
      <Touchable onPress={onPress} {...props}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible role="group" {...props}>
      {content}
    </View>
  );
}

interface ExerciseResultCardProps {
  result: WorkoutExercise;
  /** A control or a badge beside the exercise's name. */
  trailing?: ReactNode;
  onSetPress?: (entryIndex: number) => void;
}

/** Shows every set of one logged exercise. */
export function ExerciseResultCard({
  result,
  trailing,
  onSetPress,
}: ExerciseResultCardProps): ReactNode {
  const styles = useStyles();
  const { exercise, sets } = result;
  return (
    <Card>
      <Row gap="sm">
        <Column isFlexible>
          <Text variant="bodyStrong">{formatExerciseTitle(exercise, result)}</Text>
          <Text variant="caption" color="textMuted">
            {joinDetails([exercise.isWarmUp && 'Warm-up', formatExerciseVolume(exercise)])}
          </Text>
        </Column>
        {trailing}
      </Row>
      <Row isWrapping style={styles.tiles}>
        {sets.map((set, entryIndex) => (
          <SetTile
            key={entryIndex}
            exercise={exercise}
            set={set}
            onPress={onSetPress && (() => onSetPress(entryIndex))}
          />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { gap: 6 },
  tile: {
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: 2,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceRaised,
  },
  completeTile: { backgroundColor: colors.successSurface },
  load: { fontSize: 12, lineHeight: 16 },
}));
