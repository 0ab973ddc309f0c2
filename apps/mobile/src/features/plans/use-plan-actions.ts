import type { Plan } from '@hangboard/core';

import { useDatabaseMutation } from '../../database/database-hooks';
import { useToday } from '../../services/calendar-context';
import { useServices } from '../../services/services-context';
import { useDialogs } from '../../ui/dialogs';
import { useShowToast } from '../../ui/toasts';
import { useOfferTargetDays } from '../habits/use-offer-target-days';
import { activatePlan } from '../schedule/schedule-repository';
import { deletePlan, savePlanCopy } from './plan-repository';

interface PlanActions {
  activate: (plan: Plan) => Promise<void>;
  duplicate: (plan: Plan) => Promise<void>;
  /** Asks first. `onDeleted` runs only when the plan was deleted. */
  confirmDelete: (plan: Plan, onDeleted?: () => void) => Promise<void>;
}

/**
 * The actions await their writes, because the control that starts one often unmounts before it
 * ends. A failed write resolves too: `WriteFailureObserver` reports it.
 */
export function usePlanActions(): PlanActions {
  const today = useToday();
  const { createId } = useServices();
  const showToast = useShowToast();
  const { askConfirmation } = useDialogs();
  const offerTargetDays = useOfferTargetDays();
  const { mutateAsync: storeActivePlan } = useDatabaseMutation(activatePlan);
  const { mutateAsync: storeCopy } = useDatabaseMutation(savePlanCopy);
  const { mutateAsync: removePlan } = useDatabaseMutation(deletePlan);
  const ignoreFailure = (): void => undefined;

  return {
    activate: (plan) =>
      storeActivePlan({ planId: plan.id, today }).then(
        ({ trainingWeekdays }) => offerTargetDays(trainingWeekdays),
        ignoreFailure,
      ),

    duplicate: (plan) =>
      storeCopy({ plan, today, createId }).then(
        ({ name }) => showToast({ message: `Saved as “${name}”` }),
        ignoreFailure,
      ),

    async confirmDelete(plan, onDeleted) {
      const isConfirmed = await askConfirmation({
        title: `Delete “${plan.name}”?`,
        message: "The workouts you logged with it stay in Progress. This can't be undone.",
        confirmLabel: 'Delete plan',
        isDestructive: true,
      });
      if (isConfirmed) await removePlan(plan.id).then(onDeleted, ignoreFailure);
    },
  };
}
