import { addDays, hasConsecutiveWeekdays, planScheduleSchema } from '@hangboard/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';

import { useDatabaseMutation } from '../../database/database-hooks';
import { useToday } from '../../services/calendar-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FieldError } from '../../ui/field-error';
import { Column, Row } from '../../ui/layout';
import { RepeatButton } from '../../ui/repeat-button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useFormatters } from '../../ui/use-formatters';
import { WeekdayPicker } from '../../ui/weekday-picker';
import { useOfferTargetDays } from '../habits/use-offer-target-days';
import { formatTooFewDaysNote } from './schedule-labels';
import type { ScheduledPlan } from './schedule-queries';
import { updateSchedule } from './schedule-repository';

interface ScheduleSheetProps {
  scheduledPlan: ScheduledPlan;
  onDismiss: () => void;
}

export function ScheduleSheet({
  scheduledPlan: { plan, schedule },
  onDismiss,
}: ScheduleSheetProps): ReactNode {
  const today = useToday();
  const { formatDate } = useFormatters();
  const offerTargetDays = useOfferTargetDays();
  const { mutate: saveSchedule, isPending } = useDatabaseMutation(updateSchedule);
  const [startDate, setStartDate] = useState(schedule.startDate);
  const [trainingWeekdays, setTrainingWeekdays] = useState(schedule.trainingWeekdays);
  const weekdayError = planScheduleSchema.shape.trainingWeekdays.safeParse(trainingWeekdays).error;
  const tooFewDaysNote = weekdayError ? undefined : formatTooFewDaysNote(plan, trainingWeekdays);

  function save(): void {
    if (weekdayError) return;
    saveSchedule(
      { planId: plan.id, today, changes: { startDate, trainingWeekdays } },
      {
        onSuccess() {
          onDismiss();
          const isChanged = trainingWeekdays.join() !== schedule.trainingWeekdays.join();
          if (isChanged) void offerTargetDays(trainingWeekdays);
        },
      },
    );
  }

  return (
    <Sheet
      title="Schedule"
      onDismiss={onDismiss}
      footer={<Button label="Save schedule" isLoading={isPending} onPress={save} />}
    >
      <Column gap="sm">
        <Text variant="overline" color="textMuted">
          Training days
        </Text>
        <WeekdayPicker value={trainingWeekdays} onChange={setTrainingWeekdays} />
        <FieldError message={weekdayError?.issues[0]?.message} />
      </Column>
      {hasConsecutiveWeekdays(trainingWeekdays) && (
        <Banner
          tone="warning"
          message="Some of these days are back to back. Fingers need about 48 hours after a hard session, so keep one of them easy."
        />
      )}
      {tooFewDaysNote !== undefined && <Banner message={tooFewDaysNote} />}
      <Column gap="sm">
        <Text variant="overline" color="textMuted">
          Start date
        </Text>
        <Card>
          <Row gap="sm">
            <RepeatButton
              icon={ChevronLeft}
              label="Start a day earlier"
              onStep={() => setStartDate(addDays(startDate, -1))}
            />
            <Column isFlexible>
              <Text variant="headline" align="center" aria-live="polite">
                {formatDate(startDate, 'medium')}
              </Text>
            </Column>
            <RepeatButton
              icon={ChevronRight}
              label="Start a day later"
              onStep={() => setStartDate(addDays(startDate, 1))}
            />
          </Row>
        </Card>
        <Text variant="caption" color="textMuted">
          Going away? Move the start date to the day you are back, and the plan waits.
        </Text>
      </Column>
    </Sheet>
  );
}
