import { type HabitFormValues, habitFormSchema } from '@hangboard/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import type { Transaction } from '../../database/database';
import { useDatabaseMutation } from '../../database/database-hooks';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip-group';
import { FieldError } from '../../ui/field-error';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useDiscardPrompt } from '../../ui/use-discard-prompt';
import { useGoBack } from '../../ui/use-go-back';
import { WeekdayPicker } from '../../ui/weekday-picker';

interface HabitFormProps {
  title: string;
  initialValues: HabitFormValues;
  suggestions?: readonly HabitFormValues[];
  targetDaysHint: string;
  saveValues: (transaction: Transaction, values: HabitFormValues) => Promise<void>;
}

export function HabitForm({
  title,
  initialValues,
  suggestions = [],
  targetDaysHint,
  saveValues,
}: HabitFormProps): ReactNode {
  const goBack = useGoBack();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(habitFormSchema),
    defaultValues: initialValues,
  });
  const name = useWatch({ control, name: 'name' });
  const { allowLeaving } = useDiscardPrompt(formState.isDirty);
  const { mutate: save, isPending, isSuccess } = useDatabaseMutation(saveValues);

  const submit = handleSubmit((values) =>
    save(values, {
      onSuccess() {
        allowLeaving();
        goBack();
      },
    }),
  );

  return (
    <Screen
      header={<ScreenHeader title={title} leaveAction="close" />}
      footer={
        <Button
          label="Save habit"
          isLoading={isPending || isSuccess}
          onPress={() => void submit()}
        />
      }
    >
      <Column gap="xxl">
        <Controller
          control={control}
          name="name"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label="Name"
              placeholder="What do you want to keep up?"
              value={field.value}
              onChangeText={field.onChange}
              returnKeyType="done"
              error={fieldState.error?.message}
            />
          )}
        />
        {suggestions.length > 0 && (
          <Column gap="xs">
            <Text variant="overline" color="textMuted">
              Suggestions
            </Text>
            <ChipGroup
              label="Suggestions"
              options={suggestions.map((value) => ({ value, label: value.name }))}
              value={suggestions.find((suggestion) => suggestion.name === name)}
              onChange={(suggestion) => reset(suggestion, { keepDefaultValues: true })}
            />
          </Column>
        )}
        <Controller
          control={control}
          name="targetDays"
          render={({ field, fieldState }) => (
            <Column gap="sm">
              <Text variant="overline" color="textMuted">
                Target days
              </Text>
              <WeekdayPicker value={field.value} onChange={field.onChange} />
              <FieldError message={fieldState.error?.message} />
              <Text variant="caption" color="textMuted">
                {targetDaysHint}
              </Text>
            </Column>
          )}
        />
      </Column>
    </Screen>
  );
}
