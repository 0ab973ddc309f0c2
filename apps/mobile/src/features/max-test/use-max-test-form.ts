import {
  createLoadSchema,
  createMaxTestExercises,
  findGripPair,
  findTestGrip,
  findTestGripProblem,
  type Grip,
  type GripPosition,
  type MaxTest,
  suggestFirstAttemptKg,
  type TestConditions,
  type TestGripProblem,
} from '@hangboard/core';
import { useState } from 'react';

import { useServices } from '../../services/services-context';
import type { Board } from '../boards/board-queries';
import { getInitialBodyWeightKg } from '../loads/body-weight-stepper';
import { useSmallestWeightKg } from '../loads/smallest-weight';
import { useStartWorkout } from '../runner/use-start-workout';
import { useSettings } from '../settings/settings';

export interface MaxTestFormInput {
  board: Board;
  /** Earlier results, the newest first. */
  tests: readonly MaxTest[];
  bodyWeightKg: number | null;
  initialConditions: TestConditions;
  /** Undefined selects the edge nearest to the depth of `initialConditions`. */
  initialGripId: string | undefined;
}

interface MaxTestValues {
  gripId: string | undefined;
  gripPosition: GripPosition;
  movement: 'hang' | 'lift';
  isPerHand: boolean;
  /** Null follows the suggestion. */
  enteredFirstAttemptKg: number | null;
}

interface MaxTestFormState {
  values: MaxTestValues;
  changeValues: (changes: Partial<MaxTestValues>) => void;
  grip: Grip | undefined;
  gripProblem: TestGripProblem | undefined;
  firstAttemptKg: number;
  isFirstAttemptValid: boolean;
  /** Undefined while a value is invalid. */
  startTest: (() => void) | undefined;
}

export function useMaxTestForm(input: MaxTestFormInput): MaxTestFormState {
  const { board, tests, initialConditions } = input;
  const { createId } = useServices();
  const { weightUnit } = useSettings();
  const incrementKg = useSmallestWeightKg();
  const startWorkout = useStartWorkout();
  const [values, setValues] = useState<MaxTestValues>(() => ({
    gripId: input.initialGripId ?? findTestGrip(board.grips, initialConditions.depthMm)?.id,
    gripPosition: initialConditions.gripPosition,
    movement: initialConditions.movement === 'lift' ? 'lift' : 'hang',
    isPerHand: initialConditions.hand !== 'both',
    enteredFirstAttemptKg: null,
  }));

  const grip = board.grips.find(({ id }) => id === values.gripId);
  const gripProblem = findTestGripProblem(board.grips, grip, values.isPerHand);
  const firstAttemptKg =
    values.enteredFirstAttemptKg ??
    suggestFirstAttemptKg({
      ...values,
      depthMm: grip?.depthMm ?? null,
      bodyWeightKg: input.bodyWeightKg ?? getInitialBodyWeightKg(weightUnit),
      tests,
      incrementKg,
    });
  const isFirstAttemptValid = createLoadSchema(values).safeParse(firstAttemptKg).success;

  function startTest({ id: gripId }: Grip): void {
    const options = {
      ...values,
      ...findGripPair(board.grips, gripId),
      firstAttemptKg,
      incrementKg,
    };
    const exercises = createMaxTestExercises(options, createId);
    startWorkout({ title: 'Max-hang test', boardId: board.id, exercises, isMaxTest: true });
  }

  const isValid = gripProblem === undefined && isFirstAttemptValid;
  return {
    values,
    // A load entered for other conditions can be far too heavy for the new ones.
    changeValues: (changes) =>
      setValues({
        ...values,
        enteredFirstAttemptKg: null,
        ...changes,
      }),
    grip,
    gripProblem,
    firstAttemptKg,
    isFirstAttemptValid,
    startTest: grip && isValid ? () => startTest(grip) : undefined,
  };
}
