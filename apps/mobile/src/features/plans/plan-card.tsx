import { formatBoardName, type Plan } from '@hangboard/core';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/card';
import { formatCount } from '../../ui/formatters';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { useBoard } from '../boards/board-queries';
import { joinDetails } from '../exercises/exercise-labels';
import { IntervalProfile } from '../exercises/interval-profile';
import { PlanMenu } from './plan-menu';

interface PlanCardProps {
  plan: Plan;
  /** Set for the active plan only. */
  doneSessionCount?: number;
}

export function PlanCard({ plan, doneSessionCount }: PlanCardProps): ReactNode {
  const router = useRouter();
  const { data: board } = useBoard(plan.boardId);
  const isActive = doneSessionCount !== undefined;
  const sessionCount = plan.sessions.length;
  const firstSession = plan.sessions.find(({ exercises }) => exercises.length > 0);

  return (
    <View>
      <Card isHighlighted={isActive} onPress={() => router.navigate(`/plans/${plan.id}`)}>
        <Column style={styles.heading}>
          {isActive && (
            <Text variant="overline" color="accent">
              Active plan
            </Text>
          )}
          <Text variant="title">{plan.name}</Text>
          <Text variant="caption" color="textMuted">
            {joinDetails([
              formatCount(plan.weeks, 'week'),
              formatCount(sessionCount, 'session'),
              board && formatBoardName(board),
            ])}
          </Text>
        </Column>
        {firstSession && <IntervalProfile exercises={firstSession.exercises} height={22} />}
        {isActive && sessionCount > 0 && (
          <Column gap="sm">
            <Text variant="caption" color="textMuted">
              {doneSessionCount} of {sessionCount} done
            </Text>
            <ProgressBar
              label="Sessions done"
              fraction={doneSessionCount / sessionCount}
              color="success"
            />
          </Column>
        )}
      </Card>
      <View style={styles.menu}>
        <PlanMenu plan={plan} isActive={isActive} backgroundColor="surfaceRaised" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: TOUCH_TARGET_SIZE + SPACING.sm },
  menu: { position: 'absolute', top: SPACING.lg, right: SPACING.lg },
});
