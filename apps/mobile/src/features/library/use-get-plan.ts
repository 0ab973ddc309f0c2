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

  async function openPlan(planId: string, trainingWeekdays?: number[]): Promise<void> {
    if (trainingWeekdays) await offerTargetDays(trainingWeekdays);
    router.replace(`/plans/${planId}`);
  }

  return {
    isBusy: isPending || isSuccess,
    getPlan: (plan) =>
      mutate(plan, {
        onSuccess: ({ planId, activeSchedule }) => {
          const isActive = activeSchedule?.plan.id === planId;
          void openPlan(planId, isActive ? activeSchedule.schedule.trainingWeekdays : undefined);
        },
      }),
  };
}
