import { type ReactNode, useState } from 'react';

import { QueryState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useGoBack } from '../../ui/use-go-back';
import { BoardMappingReview } from '../board-mapping/board-mapping-review';
import { useBoard } from '../boards/board-queries';
import { usePlanEditor } from './editor-context';
import { MissingBoardBanner } from './missing-board-banner';

/** Asks, once for each target grip, for the grips that the draft's exercises still lack. */
export function DraftGripsScreen(): ReactNode {
  const goBack = useGoBack();
  const { plan, editPlan } = usePlanEditor();
  const boardQuery = useBoard(plan.boardId);
  // The edited plan has no missing grips, which would empty the screen during its exit animation.
  const [initialPlan] = useState(plan);

  if (!boardQuery.data) {
    return (
      <Screen header={<ScreenHeader />}>
        <QueryState query={boardQuery}>{() => <MissingBoardBanner />}</QueryState>
      </Screen>
    );
  }
  return (
    <BoardMappingReview
      plan={initialPlan}
      toBoard={boardQuery.data}
      onConfirm={(mappedPlan) => {
        editPlan(() => mappedPlan);
        goBack();
      }}
    />
  );
}
