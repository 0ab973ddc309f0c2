import type { Grip } from '@hangboard/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { useDatabaseMutation } from '../../database/database-hooks';
import { Button } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useFormatters } from '../../ui/use-formatters';
import type { Board } from './board-queries';
import { type GripMeasurement, isSameMeasurement, saveGripMeasurement } from './board-repository';
import { BoardView } from './board-view';
import { GRIP_TYPE_LABELS, listPairGripIds } from './grip-labels';
import {
  createMeasurementFormValues,
  MeasurementFields,
  measurementFormSchema,
} from './measurement-fields';

interface MeasurementSheetProps {
  board: Board;
  grip: Grip;
  catalogMeasurement: GripMeasurement;
  onClose: () => void;
}

/** Enters or corrects the depth and finger count of a built-in grip and its counterpart. */
export function MeasurementSheet({
  board,
  grip,
  catalogMeasurement,
  onClose,
}: MeasurementSheetProps): ReactNode {
  const { askConfirmation } = useDialogs();
  const { mutate } = useDatabaseMutation(saveGripMeasurement);
  const form = useForm({
    resolver: zodResolver(measurementFormSchema),
    defaultValues: createMeasurementFormValues(grip, useFormatters()),
  });
  const { isDirty } = form.formState;

  function saveMeasurement(measurement: GripMeasurement): void {
    mutate({ boardId: board.id, gripNumber: grip.number, measurement }, { onSuccess: onClose });
  }

  async function dismissSheet(): Promise<void> {
    const canClose =
      !isDirty ||
      (await askConfirmation({
        title: 'Discard this measurement?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  return (
    <Sheet
      title={`Grip ${grip.number} · ${GRIP_TYPE_LABELS[grip.type]}`}
      onDismiss={() => void dismissSheet()}
      footer={
        <Button
          label="Save measurement"
          onPress={() => void form.handleSubmit(saveMeasurement)()}
        />
      }
    >
      <BoardView
        board={board}
        selectedGripIds={listPairGripIds(grip, board.grips)}
        maxHeight={96}
      />
      <FormProvider {...form}>
        <MeasurementFields />
      </FormProvider>
      <Text variant="caption" color="textMuted">
        Measure from the back of the grip to the front of its lip. Your plans use these values.
      </Text>
      {!isSameMeasurement(grip, catalogMeasurement) && (
        <Button
          variant="link"
          size="small"
          label="Restore the original values"
          onPress={() => saveMeasurement(catalogMeasurement)}
        />
      )}
    </Sheet>
  );
}
