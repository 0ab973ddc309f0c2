import { type Grip, MAX_EXERCISES_PER_SESSION, type Session } from '@hangboard/core';
import { useRouter } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { IntervalProfile } from '../exercises/interval-profile';
import { formatSessionSummary } from '../plans/plan-labels';
import { useSettings } from '../settings/settings';
import { CopyExercisesSheet } from './copy-exercises-sheet';
import { usePlanEditorActions } from './editor-context';
import { ExerciseRow } from './exercise-row';
import { SessionMenu } from './session-menu';

interface SessionProps {
  session: Session;
  grips: readonly Grip[];
}

function AddButtons({ session, grips }: SessionProps): ReactNode {
  const router = useRouter();
  const { planId } = usePlanEditorActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (session.exercises.length >= MAX_EXERCISES_PER_SESSION) {
    return (
      <Text variant="caption" color="textMuted">
        A session can have at most {MAX_EXERCISES_PER_SESSION} exercises.
      </Text>
    );
  }
  return (
    <Row gap="sm" isWrapping>
      <Button
        variant={session.exercises.length === 0 ? 'primary' : 'secondary'}
        size="small"
        icon={Plus}
        label="Add exercise"
        style={styles.addButton}
        onPress={() =>
          router.navigate({
            pathname: `/plan-editor/${planId}/exercise`,
            params: { sessionId: session.id },
          })
        }
      />
      <Button
        variant="secondary"
        size="small"
        icon={ListPlus}
        label="Add workout"
        style={styles.addButton}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CopyExercisesSheet
          session={session}
          grips={grips}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

interface SessionEditorCardProps extends SessionProps {
  isExpanded: boolean;
  /** Receives the id of the session to expand, or null to collapse this one. */
  onExpand: (sessionId: string | null) => void;
  /** Receives the offset of the card in its parent. */
  onLayout?: (y: number) => void;
}

export const SessionEditorCard = memo(function SessionEditorCard({
  session,
  grips,
  isExpanded,
  onExpand,
  onLayout,
}: SessionEditorCardProps): ReactNode {
  const colors = useColors();
  const { leadInSec } = useSettings();
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const hasExercises = session.exercises.length > 0;

  return (
    <Card onLayout={onLayout && (({ nativeEvent }) => onLayout(nativeEvent.layout.y))}>
      <Row gap="sm">
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => onExpand(isExpanded ? null : session.id)}
          style={styles.header}
        >
          <Column isFlexible>
            <Text variant="headline">{session.title}</Text>
            <Text variant="caption" color="textMuted">
              {formatSessionSummary(session, leadInSec)}
            </Text>
          </Column>
          <Chevron size={20} color={colors.textMuted} />
        </Touchable>
        <SessionMenu session={session} />
      </Row>
      {hasExercises && <IntervalProfile exercises={session.exercises} height={22} />}
      {isExpanded && hasExercises && (
        <View>
          {session.exercises.map((exercise, index) => (
            <ExerciseRow
              key={exercise.id}
              sessionId={session.id}
              exercise={exercise}
              index={index}
              exerciseCount={session.exercises.length}
              grips={grips}
            />
          ))}
        </View>
      )}
      {isExpanded && <AddButtons session={session} grips={grips} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  header: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
  },
  addButton: { flexGrow: 1 },
});
