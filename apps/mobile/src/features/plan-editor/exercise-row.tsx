import {
  duplicateExercise,
  type Exercise,
  findExerciseGrips,
  type Grip,
  MAX_EXERCISES_PER_SESSION,
  moveExercise,
  removeExercise,
} from '@hangboard/core';
import { useRouter } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode, useState } from 'react';

import { useServices } from '../../services/services-context';
import { ActionSheet } from '../../ui/action-sheet';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { createThemedStyles } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { ExerciseDescription } from '../exercises/exercise-description';
import { formatExerciseTitle } from '../exercises/exercise-labels';
import { usePlanEditorActions } from './editor-context';

interface ExerciseRowProps {
  sessionId: string;
  exercise: Exercise;
  index: number;
  /** The number of exercises in the session. */
  exerciseCount: number;
  grips: readonly Grip[];
}

export const ExerciseRow = memo(function ExerciseRow({
  sessionId,
  exercise,
  index,
  exerciseCount,
  grips,
}: ExerciseRowProps): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const { createId } = useServices();
  const { planId, editPlan } = usePlanEditorActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const key = { sessionId, exerciseId: exercise.id };

  return (
    <Row style={styles.row}>
      <Touchable
        style={styles.description}
        onPress={() =>
          router.navigate({ pathname: `/plan-editor/${planId}/exercise`, params: key })
        }
      >
        <ExerciseDescription exercise={exercise} grips={grips} />
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        label={`Options for exercise ${index + 1}`}
        color="textMuted"
        backgroundColor={null}
        style={styles.menuButton}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title={formatExerciseTitle(exercise, findExerciseGrips(exercise, grips))}
          onDismiss={() => setIsMenuOpen(false)}
          actions={[
            exerciseCount < MAX_EXERCISES_PER_SESSION && {
              title: 'Duplicate',
              icon: Copy,
              onPress: () => editPlan((draft) => duplicateExercise(draft, key, createId)),
            },
            index > 0 && {
              title: 'Move up',
              icon: ArrowUp,
              onPress: () => editPlan((draft) => moveExercise(draft, key, -1)),
            },
            index < exerciseCount - 1 && {
              title: 'Move down',
              icon: ArrowDown,
              onPress: () => editPlan((draft) => moveExercise(draft, key, 1)),
            },
            {
              title: 'Delete exercise',
              icon: Trash,
              isDestructive: true,
              onPress: () => editPlan((draft) => removeExercise(draft, key)),
            },
          ]}
        />
      )}
    </Row>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { borderBottomWidth: 1, borderBottomColor: colors.border },
  description: { flex: 1 },
  menuButton: { marginRight: -SPACING.md },
}));
