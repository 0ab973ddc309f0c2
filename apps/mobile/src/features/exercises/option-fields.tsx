import { movementSchema } from '@hangboard/core';
import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ChipGroup } from '../../ui/chip-group';
import { Column } from '../../ui/layout';
import { RowGroup } from '../../ui/row-group';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { SPACING } from '../../ui/tokens';
import { changeExerciseType, type ExerciseFieldsProps } from './exercise-form-values';
import { MOVEMENT_LABELS } from './exercise-labels';

const MOVEMENT_OPTIONS = movementSchema.options.map((value) => ({
  value,
  label: MOVEMENT_LABELS[value],
}));

export function OptionFields({ form }: ExerciseFieldsProps): ReactNode {
  const { control } = form;
  const movement = useWatch({ control, name: 'movement' });

  return (
    <>
      <Column gap="xs">
        <Text variant="overline" color="textMuted" role="heading" style={styles.title}>
          Movement
        </Text>
        <ChipGroup
          label="Movement"
          options={MOVEMENT_OPTIONS}
          value={movement}
          onChange={(value) => changeExerciseType(form, { movement: value })}
        />
      </Column>
      {movement === 'other' && (
        <Controller
          control={control}
          name="movementName"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label="Movement name"
              placeholder="Shoulder shrugs"
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
              returnKeyType="done"
            />
          )}
        />
      )}
      <RowGroup>
        <Controller
          control={control}
          name="isWarmUp"
          render={({ field }) => (
            <SwitchRow
              title="Warm-up"
              subtitle="Doesn't count towards volume or records"
              value={field.value ?? false}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="isToFailure"
          render={({ field }) => (
            <SwitchRow
              title="To failure"
              subtitle="The clock counts up until you tap"
              value={field.value ?? false}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
      <Controller
        control={control}
        name="note"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Note"
            placeholder="Anything to remember for this exercise"
            multiline
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
