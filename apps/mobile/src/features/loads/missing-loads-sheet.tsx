import { createLoadSchema, type Exercise, type TestConditions } from '@hangboard/core';
import Gauge from 'lucide-react-native/icons/gauge';
import { type ReactNode, useState } from 'react';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import type { Formatters } from '../../ui/formatters';
import { RowGroup } from '../../ui/row-group';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useFormatters } from '../../ui/use-formatters';
import { formatExerciseTitle, joinDetails } from '../exercises/exercise-labels';
import { formatTestConditions } from '../progress/series-labels';
import { AddedWeightStepper } from './added-weight-stepper';
import { type ExerciseLoad, getInitialAddedKg } from './exercise-loads';

interface MissingLoadsSheetProps {
  loads: readonly ExerciseLoad[];
  onSubmit: (exercises: Exercise[]) => void;
  onCancel: () => void;
  onTakeTest: (conditions: TestConditions, gripId: string | null) => void;
  onEnterMaximum: (conditions: TestConditions) => void;
}

/** The guided test covers hangs and lifts; the maximum of another movement can only be entered. */
const GUIDED_MOVEMENTS: readonly TestConditions['movement'][] = ['hang', 'lift'];

function listMissingTests({
  exercise,
  resolution,
}: ExerciseLoad): { conditions: TestConditions; gripId: string | null }[] {
  if (resolution.status !== 'testMissing') return [];
  const { conditions } = resolution;
  const gripId = conditions.hand === 'right' ? exercise.rightGripId : exercise.leftGripId;
  return [{ conditions, gripId }];
}

function explainLoad({ resolution }: ExerciseLoad, formatters: Formatters): string | undefined {
  if (resolution.status === 'untestable') {
    return 'No test can match. In your plan, give this exercise a grip of known depth and a grip position that fits it.';
  }
  if (resolution.status === 'outOfRange') {
    const load = formatters.formatAddedWeight(resolution.addedKg);
    return `That works out at ${load}, which is beyond what the app can log. Pick a load or another grip.`;
  }
  return undefined;
}

/** Lists the exercises that are planned as percentages, for the climber to set their loads. */
export function MissingLoadsSheet({
  loads,
  onSubmit,
  onCancel,
  onTakeTest,
  onEnterMaximum,
}: MissingLoadsSheetProps): ReactNode {
  const formatters = useFormatters();
  const [typedKgById, setTypedKgById] = useState<Record<string, number>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [missingTest] = loads.flatMap(listMissingTests);

  const getAddedKg = (load: ExerciseLoad): number =>
    typedKgById[load.exercise.id] ?? getInitialAddedKg(load);
  const isValid = (load: ExerciseLoad): boolean =>
    load.exercise.loadPercent === undefined ||
    createLoadSchema(load.exercise).safeParse(getAddedKg(load)).success;

  function submitLoads(): void {
    setIsSubmitted(true);
    if (!loads.every(isValid)) return;
    onSubmit(loads.map((load) => ({ ...load.exercise, addedKg: getAddedKg(load) })));
  }

  return (
    <Sheet
      title="Set your loads"
      onDismiss={onCancel}
      footer={<Button label="Start with these loads" onPress={submitLoads} />}
    >
      {missingTest && (
        <Banner
          tone="warning"
          icon={Gauge}
          title="This session works from your maximum"
          message={`You have no test yet for ${formatTestConditions(missingTest.conditions)}. Add one, or set today's loads below.`}
        >
          {GUIDED_MOVEMENTS.includes(missingTest.conditions.movement) && (
            <Button
              variant="link"
              size="small"
              label="Take the test"
              onPress={() => onTakeTest(missingTest.conditions, missingTest.gripId)}
            />
          )}
          <Button
            variant="link"
            size="small"
            label="Enter my maximum"
            onPress={() => onEnterMaximum(missingTest.conditions)}
          />
        </Banner>
      )}
      <Text color="textMuted">A minus takes weight off, with a pulley or a band.</Text>
      {loads
        .filter((load) => load.exercise.loadPercent !== undefined)
        .map((load) => (
          <RowGroup
            key={load.exercise.id}
            title={joinDetails([
              load.exercise.isWarmUp && 'Warm-up',
              formatExerciseTitle(load.exercise, load.grips),
            ])}
            footnote={explainLoad(load, formatters)}
          >
            <AddedWeightStepper
              exercise={load.exercise}
              label={`${load.exercise.loadPercent} % of max`}
              valueKg={getAddedKg(load)}
              onChangeKg={(addedKg) =>
                setTypedKgById({ ...typedKgById, [load.exercise.id]: addedKg })
              }
              isInvalid={isSubmitted && !isValid(load)}
            />
          </RowGroup>
        ))}
    </Sheet>
  );
}
