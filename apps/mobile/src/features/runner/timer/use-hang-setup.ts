import {
  type Exercise,
  type ExerciseGrips,
  getHangHand,
  getRunnerExercise,
  getSetAddedKg,
  type Phase,
} from '@hangboard/core';

import { useFormatters } from '../../../ui/use-formatters';
import {
  formatExerciseGrips,
  formatExerciseLoad,
  formatExerciseTitle,
  formatMovement,
  GRIP_POSITION_LABELS,
  HAND_MODE_LABELS,
  joinDetails,
} from '../../exercises/exercise-labels';
import { useRunnerController, useRunnerValue } from '../runner-context';

interface HangSetup {
  exercise: Exercise;
  grips: ExerciseGrips;
  /** The grips of the hands that carry this rep. */
  heldGripIds: (string | null)[];
  addedKg: number;
  /** "20 mm edge · half crimp · left hand" */
  title: string;
  /** "20 mm edge", or the movement when the exercise has no grip. */
  gripLabel: string;
  /** "Left hand · Half crimp", or an empty string. */
  formLabel: string;
  /** Null at body weight. */
  loadLabel: string | null;
}

/** Returns what the climber has to set up for `hang`. */
export function useHangSetup(hang: Phase): HangSetup {
  const { session } = useRunnerController().program;
  const formatters = useFormatters();
  const addedKg = useRunnerValue((state) => getSetAddedKg(session, state, hang));
  const { exercise, ...grips } = getRunnerExercise(session, hang);
  const hand = getHangHand(session, hang);
  const usesLeft = hand !== 'right';
  const usesRight = hand !== 'left';
  const repExercise = { ...exercise, handMode: hand, addedKg, loadPercent: undefined };
  const heldGrips = {
    leftGrip: usesLeft ? grips.leftGrip : null,
    rightGrip: usesRight ? grips.rightGrip : null,
  };
  const gripLabel = formatExerciseGrips(heldGrips);
  const isHang = (exercise.movement ?? 'hang') === 'hang';

  return {
    exercise,
    grips,
    heldGripIds: [usesLeft ? exercise.leftGripId : null, usesRight ? exercise.rightGripId : null],
    addedKg,
    title: formatExerciseTitle(repExercise, heldGrips),
    gripLabel: gripLabel ?? formatMovement(exercise),
    formLabel: joinDetails([
      hand !== 'both' && HAND_MODE_LABELS[hand],
      exercise.gripPosition && GRIP_POSITION_LABELS[exercise.gripPosition],
      !isHang && gripLabel !== null && formatMovement(exercise),
    ]),
    loadLabel: formatExerciseLoad(repExercise, formatters),
  };
}
