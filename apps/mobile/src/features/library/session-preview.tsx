import { calculateDurationSec, type Exercise, findExerciseGrips } from '@hangboard/core';
import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { formatDuration } from '../../ui/formatters';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useFormatters } from '../../ui/use-formatters';
import type { Board } from '../boards/board-queries';
import { formatExerciseDetails, formatExerciseTitle } from '../exercises/exercise-labels';
import { IntervalProfile } from '../exercises/interval-profile';
import { useSettings } from '../settings/settings';
import { groupExerciseLines } from './group-exercise-lines';

interface SessionPreviewProps {
  title: string;
  exercises: readonly Exercise[];
  board: Board;
}

export function SessionPreview({ title, exercises, board }: SessionPreviewProps): ReactNode {
  const formatters = useFormatters();
  const { leadInSec } = useSettings();
  const workingExercises = exercises.filter(({ isWarmUp }) => !isWarmUp);
  const listedExercises = workingExercises.length > 0 ? workingExercises : exercises;
  const warmUpCount = exercises.length - listedExercises.length;
  const groups = groupExerciseLines(
    listedExercises.map((exercise) => ({
      title: formatExerciseTitle(exercise, findExerciseGrips(exercise, board.grips)),
      details: formatExerciseDetails(exercise, formatters),
      note: exercise.note,
    })),
  );

  return (
    <Card>
      <Column>
        <Text variant="headline">{title}</Text>
        <Text variant="caption" color="textMuted">
          {formatDuration(calculateDurationSec(exercises, leadInSec))}
          {warmUpCount > 0 && ' with warm-up'}
        </Text>
      </Column>
      <IntervalProfile exercises={exercises} height={36} />
      {groups.map((group, groupIndex) => (
        <Column key={groupIndex}>
          <Text variant="bodyStrong">{group.title}</Text>
          <Text>{group.details}</Text>
          {group.note !== undefined && (
            <Text variant="caption" color="textMuted">
              {group.note}
            </Text>
          )}
        </Column>
      ))}
    </Card>
  );
}
