import {
  correctExerciseLoad,
  correctWorkoutSet,
  type SetCorrection,
  type SetLocation,
  type WorkoutDraft,
} from '@hangboard/core';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';

import { IconButton } from '../../ui/icon-button';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { formatExerciseTitle } from '../exercises/exercise-labels';
import { ExerciseResultCard, formatSetTitle } from './exercise-result-card';
import { SetSheet } from './set-sheet';

interface SetEditorProps {
  workout: WorkoutDraft;
  onChange: (workout: WorkoutDraft) => void;
  onRemoveExercise?: (exerciseIndex: number) => void;
}

/** Shows every set of `workout`; a tap on one opens it for correction. */
export function SetEditor({ workout, onChange, onRemoveExercise }: SetEditorProps): ReactNode {
  const [location, setLocation] = useState<SetLocation | null>(null);
  const editedResult = location && workout.exercises[location.exerciseIndex];
  const editedSet = location && editedResult?.sets[location.entryIndex];

  function applyCorrection(correction: SetCorrection, isLoadForAllSets: boolean): void {
    if (!location) return;
    const corrected = correctWorkoutSet(workout, location, correction);
    onChange(isLoadForAllSets ? correctExerciseLoad(corrected, location) : corrected);
    setLocation(null);
  }

  return (
    <>
      <SectionHeader
        title="Sets"
        action={
          workout.exercises.length > 0 && (
            <Text variant="caption" color="textMuted">
              Tap a set to correct it
            </Text>
          )
        }
      />
      {workout.exercises.map((result, exerciseIndex) => (
        <ExerciseResultCard
          key={exerciseIndex}
          result={result}
          onSetPress={(entryIndex) => setLocation({ exerciseIndex, entryIndex })}
          trailing={
            onRemoveExercise && (
              <IconButton
                icon={Trash}
                color="textMuted"
                label={`Remove ${formatExerciseTitle(result.exercise, result)}`}
                onPress={() => onRemoveExercise(exerciseIndex)}
              />
            )
          }
        />
      ))}
      {editedResult && editedSet && (
        <SetSheet
          title={formatSetTitle(editedResult.exercise, editedSet)}
          exerciseName={formatExerciseTitle(editedResult.exercise, editedResult)}
          exercise={editedResult.exercise}
          set={editedSet}
          onSubmit={applyCorrection}
          onDismiss={() => setLocation(null)}
        />
      )}
    </>
  );
}
