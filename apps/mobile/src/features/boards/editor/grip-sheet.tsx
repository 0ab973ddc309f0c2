import {
  createDecimalSchema,
  type Grip,
  gripSchema,
  gripTypeSchema,
  moveGrip,
  setGripSide,
  updateGripDetails,
} from '@hangboard/core';
import { zodResolver } from '@hookform/resolvers/zod';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { Controller, FormProvider, useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { Button } from '../../../ui/button';
import { RowGroup } from '../../../ui/row-group';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Sheet } from '../../../ui/sheet';
import { Stepper } from '../../../ui/stepper';
import { SwitchRow } from '../../../ui/switch-row';
import { useFormatters } from '../../../ui/use-formatters';
import { GRIP_TYPE_LABELS } from '../grip-labels';
import {
  createMeasurementFormValues,
  LabeledField,
  MeasurementFields,
  measurementFormSchema,
} from '../measurement-fields';

const PERCENT_RANGE = { min: 0, max: 100 };
const TYPE_OPTIONS = gripTypeSchema.options.map((value) => ({
  value,
  label: GRIP_TYPE_LABELS[value],
}));
const SIDE_OPTIONS = [
  { value: 'left', label: 'Left' },
  { value: 'center', label: 'Single' },
  { value: 'right', label: 'Right' },
] as const;
const POSITION_FIELDS = [
  { name: 'xPercent', label: 'From the left' },
  { name: 'yPercent', label: 'From the top' },
] as const;

const gripFormSchema = measurementFormSchema.extend({
  ...gripSchema.pick({ type: true, side: true, handCount: true }).shape,
  xPercent: createDecimalSchema(PERCENT_RANGE, '%'),
  yPercent: createDecimalSchema(PERCENT_RANGE, '%'),
});

function convertToPercent(fraction: number): number {
  return Math.round(fraction * 100);
}

function applyGripForm(grips: Grip[], grip: Grip, values: z.output<typeof gripFormSchema>): Grip[] {
  const { side, xPercent, yPercent, handCount, ...details } = values;
  // The form shows a rounded position, which must not move an untouched marker.
  const point = {
    x: xPercent === convertToPercent(grip.x) ? grip.x : xPercent / 100,
    y: yPercent === convertToPercent(grip.y) ? grip.y : yPercent / 100,
  };
  const positionedGrips = setGripSide(moveGrip(grips, grip.id, point), grip.id, side);
  return updateGripDetails(positionedGrips, grip.id, {
    ...details,
    handCount: side === 'center' ? handCount : 1,
  });
}

interface GripSheetProps {
  grip: Grip;
  grips: Grip[];
  onChange: (grips: Grip[]) => void;
  onDelete: () => void;
  onClose: () => void;
}

/** Edits one grip. Every way of closing the sheet applies the changes, which Undo can revert. */
export function GripSheet({ grip, grips, onChange, onDelete, onClose }: GripSheetProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(gripFormSchema),
    defaultValues: {
      ...createMeasurementFormValues(grip, useFormatters()),
      type: grip.type,
      side: grip.side,
      handCount: grip.handCount,
      xPercent: convertToPercent(grip.x),
      yPercent: convertToPercent(grip.y),
    },
  });
  const { control } = form;
  const { isDirty } = form.formState;
  const side = useWatch({ control, name: 'side' });
  const submitForm = form.handleSubmit((values) => {
    if (isDirty) onChange(applyGripForm(grips, grip, values));
    onClose();
  });

  return (
    <Sheet
      title={`Grip ${grip.number}`}
      onDismiss={() => void submitForm()}
      footer={<Button label="Done" onPress={() => void submitForm()} />}
    >
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <LabeledField label="Type">
            <SegmentedControl<Grip['type']>
              label="Type"
              options={TYPE_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          </LabeledField>
        )}
      />
      <FormProvider {...form}>
        <MeasurementFields />
      </FormProvider>
      <Controller
        control={control}
        name="side"
        render={({ field }) => (
          <LabeledField label="Side">
            <SegmentedControl<Grip['side']>
              label="Side"
              options={SIDE_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          </LabeledField>
        )}
      />
      <RowGroup>
        {side === 'center' && (
          <Controller
            control={control}
            name="handCount"
            render={({ field }) => (
              <SwitchRow
                title="Both hands fit on it"
                value={field.value === 2}
                onChange={(isWide) => field.onChange(isWide ? 2 : 1)}
              />
            )}
          />
        )}
        {POSITION_FIELDS.map(({ name, label }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <Stepper
                ref={field.ref}
                label={label}
                unit="%"
                range={PERCENT_RANGE}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        ))}
      </RowGroup>
      <Button variant="destructive" icon={Trash2} label="Delete grip" onPress={onDelete} />
    </Sheet>
  );
}
