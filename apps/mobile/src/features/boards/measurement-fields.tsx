import { depthMmSchema, gripSchema, parseDecimal } from '@hangboard/core';
import type { ReactNode } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { z } from 'zod';

import { Column } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import type { Formatters } from '../../ui/formatters';
import type { GripMeasurement } from './board-repository';

const FINGER_COUNT_OPTIONS = [
  { value: null, label: 'Not set' },
  ...[1, 2, 3, 4].map((count) => ({ value: count, label: String(count) })),
];

export const measurementFormSchema = z.object({
  depthMm: z
    .string()
    .transform((text) =>
      text.trim() === '' ? null : (parseDecimal(text.replace(/mm\s*$/i, '')) ?? NaN),
    )
    .pipe(depthMmSchema.nullable()),
  fingerCount: gripSchema.shape.fingerCount,
});
type MeasurementFormValues = z.input<typeof measurementFormSchema>;

export function createMeasurementFormValues(
  { depthMm, fingerCount }: GripMeasurement,
  { formatInputNumber }: Formatters,
): MeasurementFormValues {
  return { depthMm: depthMm === null ? '' : formatInputNumber(depthMm), fingerCount };
}

export function LabeledField({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="overline" color="textMuted" aria-hidden>
        {label}
      </Text>
      {children}
    </Column>
  );
}

/** The depth and finger count of a grip, in a form whose schema includes `measurementFormSchema`. */
export function MeasurementFields(): ReactNode {
  const { control } = useFormContext<MeasurementFormValues>();
  return (
    <>
      <Controller
        control={control}
        name="depthMm"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Depth"
            placeholder="Not measured"
            inputMode="decimal"
            returnKeyType="done"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            trailing={<Text color="textMuted">mm</Text>}
          />
        )}
      />
      <Controller
        control={control}
        name="fingerCount"
        render={({ field }) => (
          <LabeledField label="Fingers that fit">
            <SegmentedControl<number | null>
              label="Fingers that fit"
              options={FINGER_COUNT_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          </LabeledField>
        )}
      />
    </>
  );
}
