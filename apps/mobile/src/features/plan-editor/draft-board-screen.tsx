import type { ReactNode } from 'react';

import { useGoBack } from '../../ui/use-go-back';
import { ChangeBoardFlow } from '../plans/change-board-flow';
import { usePlanEditor } from './editor-context';

export function DraftBoardScreen(): ReactNode {
  const goBack = useGoBack();
  const { plan, editPlan } = usePlanEditor();
  return (
    <ChangeBoardFlow
      plan={plan}
      onConfirm={(mappedPlan) => {
        editPlan(() => mappedPlan);
        goBack();
      }}
    />
  );
}
