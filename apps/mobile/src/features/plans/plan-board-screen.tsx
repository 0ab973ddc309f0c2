import type { PlanDraft } from '@hangboard/core';
import type { ReactNode } from 'react';

import { useDatabaseMutation } from '../../database/database-hooks';
import { useToday } from '../../services/calendar-context';
import { useGoBack } from '../../ui/use-go-back';
import { ChangeBoardFlow } from './change-board-flow';
import { savePlan } from './plan-repository';
import { RoutePlan } from './route-plan';

export function PlanBoardScreen(): ReactNode {
  const goBack = useGoBack();
  const today = useToday();
  const { mutate: storePlan, isPending } = useDatabaseMutation((transaction, plan: PlanDraft) =>
    savePlan(transaction, plan, today),
  );
  return (
    <RoutePlan>
      {({ plan }) => (
        <ChangeBoardFlow
          plan={plan}
          isBusy={isPending}
          onConfirm={(mappedPlan) => storePlan(mappedPlan, { onSuccess: goBack })}
        />
      )}
    </RoutePlan>
  );
}
