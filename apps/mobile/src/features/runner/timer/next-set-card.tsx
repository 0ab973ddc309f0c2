import {
  changeLoad,
  createLoadSchema,
  getHangHand,
  isMaxTestAttempt,
  MAX_TEST_ATTEMPT_COUNT,
  type Phase,
} from '@hangboard/core';
import { type ReactNode, useState } from 'react';

import { useDatabaseQuery } from '../../../database/database-hooks';
import { Card } from '../../../ui/card';
import { GripPositionIllustration } from '../../../ui/grip-position-illustration';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { useFormatters } from '../../../ui/use-formatters';
import { joinDetails } from '../../exercises/exercise-labels';
import { AddedWeightStepper } from '../../loads/added-weight-stepper';
import { formatLoad } from '../../progress/series-labels';
import { findLastResult } from '../../workouts/workout-repository';
import { useRunnerController } from '../runner-context';
import { TimerBoard } from './timer-board';
import { useHangSetup } from './use-hang-setup';

/** Returns "Last time: 5 of 6 at +5 kg" for the same set of the latest comparable workout. */
function useLastResultText(hang: Phase): string | undefined {
  const { session } = useRunnerController().program;
  const formatters = useFormatters();
  const { exercise, grips } = useHangSetup(hang);
  const { data: lastResult } = useDatabaseQuery({
    queryKey: ['lastResult', exercise, grips],
    topics: ['workouts'],
    read: (reader) => findLastResult(reader, exercise, grips),
    enabled: !session.isMaxTest,
  });

  const hand = getHangHand(session, hang);
  const set = lastResult?.sets.findLast(
    (loggedSet) => loggedSet.hand === hand && loggedSet.setIndex <= hang.setIndex,
  );
  if (!set) return undefined;
  const result = exercise.isToFailure
    ? `${set.hangTimeSec} s`
    : `${set.repsDone} of ${set.repsPlanned}`;
  const load = exercise.isFeetDown ? '' : ` at ${formatLoad(exercise, set.addedKg, formatters)}`;
  return `Last time: ${result}${load}`;
}

export function NextSetCard({ hang, isCompact }: { hang: Phase; isCompact: boolean }): ReactNode {
  const { program, dispatch } = useRunnerController();
  const { exercise, heldGripIds, addedKg, title, loadLabel } = useHangSetup(hang);
  const lastResultText = useLastResultText(hang);
  // A typed value outside the limits shows with its error and never reaches the log.
  const [invalidKg, setInvalidKg] = useState<number | null>(null);
  const setLabel = isMaxTestAttempt(program.session, hang)
    ? `Attempt ${hang.setIndex + 1} of up to ${MAX_TEST_ATTEMPT_COUNT}`
    : `Set ${hang.setIndex + 1} of ${exercise.sets}`;

  function changeWeight(weightKg: number): void {
    const isValid = createLoadSchema(exercise).safeParse(weightKg).success;
    setInvalidKg(isValid ? null : weightKg);
    if (isValid) dispatch((_, state) => changeLoad(program, state, hang, weightKg));
  }

  return (
    <Card style={{ gap: SPACING.xs }}>
      <Row gap="sm">
        <Column isFlexible>
          <Text variant="overline" color="textMuted">
            {joinDetails(['Next', exercise.isWarmUp && 'Warm-up', setLabel])}
          </Text>
          <Text variant="headline">{joinDetails([title, loadLabel])}</Text>
          {lastResultText !== undefined && (
            <Text variant="caption" color="textMuted">
              {lastResultText}
            </Text>
          )}
        </Column>
        {exercise.gripPosition && (
          <GripPositionIllustration position={exercise.gripPosition} size={48} />
        )}
      </Row>
      {!exercise.isFeetDown && (
        <AddedWeightStepper
          exercise={exercise}
          valueKg={invalidKg ?? addedKg}
          onChangeKg={changeWeight}
          isInvalid={invalidKg !== null}
        />
      )}
      <TimerBoard gripIds={heldGripIds} maxHeight={isCompact ? 72 : 92} />
      {exercise.note !== '' && (
        <Text variant="caption" color="textMuted">
          {exercise.note}
        </Text>
      )}
    </Card>
  );
}
