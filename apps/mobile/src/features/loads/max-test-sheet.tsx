import { createLoadSchema, maxTestSchema, type TestConditions } from '@hangboard/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useDatabaseMutation } from '../../database/database-hooks';
import { useToday } from '../../services/calendar-context';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/row-group';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useFormatters } from '../../ui/use-formatters';
import { formatTestConditions } from '../progress/series-labels';
import { AddedWeightStepper } from './added-weight-stepper';
import { BodyWeightStepper, getInitialBodyWeightKg } from './body-weight-stepper';
import { saveMaxTest } from './max-test-repository';

interface MaxTestSheetProps {
  conditions: TestConditions;
  bodyWeightKg: number | null;
  onDismiss: () => void;
}

/** Stores a maximum that the climber already knows as today's test result. */
export function MaxTestSheet({
  conditions,
  bodyWeightKg,
  onDismiss,
}: MaxTestSheetProps): ReactNode {
  const today = useToday();
  const { createId } = useServices();
  const { weightUnit } = useFormatters();
  const saveMutation = useDatabaseMutation(saveMaxTest);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      maxTestSchema.pick({ bodyWeightKg: true }).extend({ addedKg: createLoadSchema(conditions) }),
    ),
    defaultValues: { bodyWeightKg: bodyWeightKg ?? getInitialBodyWeightKg(weightUnit), addedKg: 0 },
  });
  const bodyWeight = useController({ control, name: 'bodyWeightKg' });
  const load = useController({ control, name: 'addedKg' });
  const submitForm = handleSubmit((values) =>
    saveMutation.mutate(
      { id: createId(), date: today, ...conditions, ...values },
      { onSuccess: onDismiss },
    ),
  );

  return (
    <Sheet
      title="Enter your maximum"
      onDismiss={onDismiss}
      footer={
        <Button
          label="Save maximum"
          isLoading={saveMutation.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <Text color="textMuted">
        The heaviest load you can hold for 7 seconds. If you are unsure, go lighter.
      </Text>
      <RowGroup title={formatTestConditions(conditions)}>
        <AddedWeightStepper
          exercise={conditions}
          valueKg={load.field.value}
          onChangeKg={load.field.onChange}
          isInvalid={load.fieldState.invalid}
        />
        <BodyWeightStepper
          valueKg={bodyWeight.field.value}
          onChangeKg={bodyWeight.field.onChange}
          isInvalid={bodyWeight.fieldState.invalid}
        />
      </RowGroup>
    </Sheet>
  );
}
