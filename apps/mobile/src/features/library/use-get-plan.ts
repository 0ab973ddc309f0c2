import type { PlanDraft } from '@hangboard/core';
import { useRouter } from 'expo-router';

import { useDatabaseMutation } from '../../database/database-hooks';
import { useToday } from '../../services/calendar-context';
import { useServices } from '../../services/services-context';
import { useOfferTargetDays } from '../habits/use-offer-target-days';
import { savePlanCopy } from '../plans/plan-repository';
import { readActiveSchedule } from '../schedule/schedule-queries';

/** Stores an editable copy of a ready-made plan, and opens it. */
export function useGetPlan(): { getPlan: (plan: PlanDraft) => void; isBusy: boolean } {
  const router = useRouter();
  const today = useToday();
  const { createId } = useServices();
  const offerTargetDays = useOfferTargetDays();
  const { mutate, isPending, isSuccess } = useDatabaseMutation(
    async (transaction, plan: PlanDraft) => {
      const { id } = await savePlanCopy(transaction, { plan, today, createId });
      return { planId: id, activeSchedule: await readActiveSchedule(transaction, today) };
    },
  );

  return {
    isBusy: isPending || isSuccess,
    getPlan: (plan) =>
      mutate(plan, {
        onSuccess: ({ planId, activeSchedule }) => {
          router.dismissTo('/plans');
          router.push(`/plans/${planId}`);
          if (activeSchedule?.plan.id === planId)
            void offerTargetDays(activeSchedule.schedule.trainingWeekdays);
        },
      }),
  };
}
