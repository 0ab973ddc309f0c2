import type { Plan } from '@hangboard/core';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactNode, useRef } from 'react';

import { useDatabaseMutation } from '../../database/database-hooks';
import { useToday } from '../../services/calendar-context';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import type { ScheduledPlan } from '../schedule/schedule-queries';
import { repeatPlan } from './plan-repository';

interface RepeatPlanButtonProps {
  scheduledPlan: ScheduledPlan;
  onRepeated?: (copy: Plan) => void;
}

export function RepeatPlanButton({ scheduledPlan, onRepeated }: RepeatPlanButtonProps): ReactNode {
  const today = useToday();
  const { createId } = useServices();
  const { mutate: storeRepetition, isPending } = useDatabaseMutation((transaction) =>
    repeatPlan(transaction, scheduledPlan, { today, createId }),
  );
  // A double tap must not store two copies.
  const isSubmitted = useRef(false);

  function repeat(): void {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    storeRepetition(undefined, {
      onSuccess: (copy) => onRepeated?.(copy),
      onError: () => (isSubmitted.current = false),
    });
  }

  return <Button icon={Repeat} label="Repeat plan" isLoading={isPending} onPress={repeat} />;
}
