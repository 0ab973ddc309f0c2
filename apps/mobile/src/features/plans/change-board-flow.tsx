import type { PlanDraft } from '@hangboard/core';
import { type ReactNode, useState } from 'react';

import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useGoBack } from '../../ui/use-go-back';
import { BoardMappingReview } from '../board-mapping/board-mapping-review';
import { BoardList } from '../boards/board-list';
import { useBoard } from '../boards/board-queries';

interface ChangeBoardFlowProps {
  plan: PlanDraft;
  isBusy?: boolean;
  /** Receives `plan` on the chosen board. */
  onConfirm: (plan: PlanDraft) => void;
}

/** The board list, then a review of the substitutions if the plan has exercises. */
export function ChangeBoardFlow({ plan, isBusy, onConfirm }: ChangeBoardFlowProps): ReactNode {
  const goBack = useGoBack();
  const [toBoardId, setToBoardId] = useState<string | null>(null);
  const fromBoardQuery = useBoard(plan.boardId);
  const { data: toBoard } = useBoard(toBoardId);

  function selectBoard(boardId: string): void {
    if (boardId === plan.boardId) return goBack();
    const hasExercises = plan.sessions.some(({ exercises }) => exercises.length > 0);
    if (hasExercises) setToBoardId(boardId);
    else onConfirm({ ...plan, boardId });
  }

  if (toBoard && fromBoardQuery.isSuccess) {
    return (
      <BoardMappingReview
        plan={plan}
        fromBoard={fromBoardQuery.data}
        toBoard={toBoard}
        confirmLabel="Use this board"
        isBusy={isBusy}
        onConfirm={onConfirm}
        onCancel={() => setToBoardId(null)}
      />
    );
  }
  return (
    <Screen isScrollable={false} header={<ScreenHeader title="Board for this plan" />}>
      <BoardList selectedBoardId={plan.boardId} onSelect={selectBoard} />
    </Screen>
  );
}
