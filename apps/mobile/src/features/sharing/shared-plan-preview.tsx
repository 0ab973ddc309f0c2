import {
  calculateDurationSec,
  findExerciseGrips,
  formatBoardName,
  type ShareSnapshot,
} from '@hangboard/core';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../services/services-context';
import { Card } from '../../ui/card';
import { ChipGroup } from '../../ui/chip-group';
import { formatDuration } from '../../ui/formatters';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/tokens';
import { useFormatters } from '../../ui/use-formatters';
import { useBoard } from '../boards/board-queries';
import { BoardView } from '../boards/board-view';
import { formatExerciseDetails, formatExerciseTitle } from '../exercises/exercise-labels';
import { IntervalProfile } from '../exercises/interval-profile';
import { useSettings } from '../settings/settings';
import { PlanOverviewCard } from './plan-overview-card';

interface SharedPlanPreviewProps {
  code: string;
  snapshot: ShareSnapshot;
}

export function SharedPlanPreview({ code, snapshot }: SharedPlanPreviewProps): ReactNode {
  const { plan, customBoard } = snapshot;
  const { serverUrl } = useServices();
  const { leadInSec } = useSettings();
  const formatters = useFormatters();
  const { data: builtInBoard } = useBoard(customBoard ? null : plan.boardId);
  const [selectedWeek, setSelectedWeek] = useState(1);

  const board = customBoard ?? builtInBoard;
  const sessions = plan.sessions.filter(({ week }) => week === selectedWeek);
  const weekOptions = Array.from({ length: plan.weeks }, (_, index) => ({
    value: index + 1,
    label: `Week ${index + 1}`,
  }));

  return (
    <>
      <PlanOverviewCard plan={plan} boardName={board ? formatBoardName(board) : undefined}>
        {builtInBoard && <BoardView board={builtInBoard} />}
        {customBoard && (
          <Image
            source={{ uri: `${serverUrl}/shares/${code}/photo` }}
            accessibilityLabel={`Photo of ${customBoard.name}`}
            contentFit="contain"
            style={[styles.photo, { aspectRatio: Math.max(customBoard.aspectRatio, 1.5) }]}
          />
        )}
      </PlanOverviewCard>
      {plan.weeks > 1 && (
        <ChipGroup
          label="Week"
          options={weekOptions}
          value={selectedWeek}
          onChange={setSelectedWeek}
          isScrollable
        />
      )}
      {sessions.length === 0 && (
        <Text color="textMuted" align="center">
          A rest week
        </Text>
      )}
      {sessions.map(({ id, title, exercises }) => (
        <Card key={id}>
          <Text variant="headline">
            {title} · {formatDuration(calculateDurationSec(exercises, leadInSec))}
          </Text>
          <IntervalProfile exercises={exercises} />
          {exercises.map((exercise) => (
            <Column key={exercise.id}>
              <Text variant="captionStrong">
                {formatExerciseTitle(exercise, findExerciseGrips(exercise, board?.grips ?? []))}
              </Text>
              <Text variant="caption" color="textMuted">
                {formatExerciseDetails(exercise, formatters)}
              </Text>
            </Column>
          ))}
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', borderRadius: RADII.field } });
