import { formatBoardName, type GripChoices, mapPlanToBoard, type PlanDraft } from '@hangboard/core';
import { type ReactNode, useMemo, useState } from 'react';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import type { Board } from '../boards/board-queries';
import { SubstitutionList } from './substitution-list';
import { useConfirmMissingGrips } from './use-confirm-missing-grips';

interface BoardMappingReviewProps {
  plan: PlanDraft;
  /** Absent when the plan has no grips yet, or its board no longer exists. */
  fromBoard?: Pick<Board, 'grips'> | null;
  toBoard: Board;
  confirmLabel?: string;
  isBusy?: boolean;
  /** Receives `plan` on `toBoard`. */
  onConfirm: (plan: PlanDraft) => void;
  /** Defaults to going back. */
  onCancel?: () => void;
}

/** A whole screen on which the user checks and changes each grip substitution. */
export function BoardMappingReview({
  plan,
  fromBoard,
  toBoard,
  confirmLabel = 'Use these grips',
  isBusy,
  onConfirm,
  onCancel,
}: BoardMappingReviewProps): ReactNode {
  const [choices, setChoices] = useState<GripChoices>({});
  const mapping = useMemo(
    () => mapPlanToBoard({ plan, fromGrips: fromBoard?.grips ?? [], toBoard, choices }),
    [plan, fromBoard, toBoard, choices],
  );
  const { substitutions } = mapping;
  const confirmMissingGrips = useConfirmMissingGrips(substitutions);
  const needsChoices = substitutions.some(({ source, option }) => !option || choices[source.key]);

  return (
    <Screen
      header={<ScreenHeader title={formatBoardName(toBoard)} onLeave={onCancel} />}
      footer={
        <Button
          label={confirmLabel}
          isLoading={isBusy}
          onPress={() => confirmMissingGrips(() => onConfirm(mapping.plan))}
        />
      }
    >
      <Column gap="xs">
        <Text variant="display">{needsChoices ? 'Choose your grips' : 'Check the grips'}</Text>
        <Text color="textMuted">
          {needsChoices
            ? 'Where the depths on this board give no sure match, we don’t guess. Choose each grip once for the whole plan.'
            : 'These are the closest matches on this board. A change applies to the whole plan.'}
        </Text>
      </Column>
      {substitutions.length === 0 && <Banner message="This plan has no grips to change." />}
      <SubstitutionList
        board={toBoard}
        substitutions={substitutions}
        choices={choices}
        onChange={setChoices}
      />
    </Screen>
  );
}
