import { bodyWeightSchema } from '@hangboard/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useDatabaseMutation } from '../../database/database-hooks';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/row-group';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useFormatters } from '../../ui/use-formatters';
import { saveBodyWeight } from './body-weight-repository';
import { BodyWeightStepper, getInitialBodyWeightKg } from './body-weight-stepper';

const formSchema = bodyWeightSchema.pick({ weightKg: true });

interface BodyWeightSheetProps {
  date: string;
  /** Null when the user has never entered one. */
  initialWeightKg: number | null;
  onDismiss: () => void;
  /** Defaults to `onDismiss`. */
  onSaved?: () => void;
  onDelete?: () => void;
}

export function BodyWeightSheet({
  date,
  initialWeightKg,
  onDismiss,
  onSaved = onDismiss,
  onDelete,
}: BodyWeightSheetProps): ReactNode {
  const { weightUnit, formatDate } = useFormatters();
  const saveMutation = useDatabaseMutation(saveBodyWeight);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { weightKg: initialWeightKg ?? getInitialBodyWeightKg(weightUnit) },
  });
  const { field, fieldState } = useController({ control, name: 'weightKg' });
  const submitForm = handleSubmit(({ weightKg }) =>
    saveMutation.mutate({ date, weightKg }, { onSuccess: onSaved }),
  );

  return (
    <Sheet
      title="Your body weight"
      onDismiss={onDismiss}
      footer={
        <>
          <Button
            label="Save body weight"
            isLoading={saveMutation.isPending}
            onPress={() => void submitForm()}
          />
          {onDelete && <Button variant="destructive" label="Delete entry" onPress={onDelete} />}
        </>
      }
    >
      <Text color="textMuted">
        {initialWeightKg === null
          ? 'Your fingers carry you as well as the plates, so records and percentages need it. It also applies to the workouts you have already logged.'
          : `For ${formatDate(date, 'long')}.`}
      </Text>
      <RowGroup>
        <BodyWeightStepper
          valueKg={field.value}
          onChangeKg={field.onChange}
          isInvalid={fieldState.invalid}
        />
      </RowGroup>
    </Sheet>
  );
}
