import { createIntegerSchema, type TimeOfDay } from '@hangboard/core';
import { type ReactNode, useState } from 'react';

import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/row-group';
import { Sheet } from '../../ui/sheet';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { useFormatTimeOfDay } from './use-format-time-of-day';

const HOUR_RANGE = { min: 0, max: 23 };
const MINUTE_RANGE = { min: 0, max: 59 };
const hourSchema = createIntegerSchema(HOUR_RANGE);
const minuteSchema = createIntegerSchema(MINUTE_RANGE);

interface ReminderTimeSheetProps {
  initialTime: TimeOfDay;
  onSave: (time: TimeOfDay) => void;
  onDismiss: () => void;
}

export function ReminderTimeSheet({
  initialTime,
  onSave,
  onDismiss,
}: ReminderTimeSheetProps): ReactNode {
  const formatTime = useFormatTimeOfDay();
  const [hour, setHour] = useState(initialTime.hour);
  const [minute, setMinute] = useState(initialTime.minute);
  const hourError = hourSchema.safeParse(hour).error?.issues[0]?.message;
  const minuteError = minuteSchema.safeParse(minute).error?.issues[0]?.message;
  const isValid = !hourError && !minuteError;
  return (
    <Sheet
      title="Reminder time"
      onDismiss={onDismiss}
      footer={
        <Button label="Save time" disabled={!isValid} onPress={() => onSave({ hour, minute })} />
      }
    >
      <Text variant="numeralLarge" align="center" aria-live="polite">
        {isValid ? formatTime({ hour, minute }) : '–:––'}
      </Text>
      <RowGroup>
        <Stepper
          label="Hour"
          value={hour}
          onChange={setHour}
          range={HOUR_RANGE}
          error={hourError}
        />
        <Stepper
          label="Minute"
          value={minute}
          onChange={setMinute}
          range={MINUTE_RANGE}
          step={5}
          error={minuteError}
        />
      </RowGroup>
    </Sheet>
  );
}
