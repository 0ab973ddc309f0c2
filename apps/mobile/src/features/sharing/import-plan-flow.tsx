import { formatBoardName, type Plan, type PlanDraft, type ShareSnapshot } from '@hangboard/core';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';

import { useDatabaseMutation } from '../../database/database-hooks';
import { useToday } from '../../services/calendar-context';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { BoardMappingReview } from '../board-mapping/board-mapping-review';
import { type Board, readDefaultBoard, useBoard } from '../boards/board-queries';
import { savePlan } from '../plans/plan-repository';
import { useSettings } from '../settings/settings';
import { importShare } from './import-share';
import { describeShareFailure } from './share-failure';
import { SharedPlanPreview } from './shared-plan-preview';

interface ImportPlanFlowProps {
  code: string;
  snapshot: ShareSnapshot;
}

/** Previews a share, stores an identical copy, then offers to move it to the user's board. */
export function ImportPlanFlow({ code, snapshot }: ImportPlanFlowProps): ReactNode {
  const router = useRouter();
  const services = useServices();
  const today = useToday();
  const { isOnboarded } = useSettings();
  const { askConfirmation } = useDialogs();
  const [adaptation, setAdaptation] = useState<{ plan: Plan; toBoard: Board } | null>(null);
  const { data: importedBoard } = useBoard(adaptation?.plan.boardId);

  const importMutation = useMutation({
    mutationFn: () => importShare(services, { code, snapshot, today }),
    networkMode: 'always',
  });
  const adaptMutation = useDatabaseMutation((transaction, plan: PlanDraft) =>
    savePlan(transaction, plan, today),
  );

  function openPlan({ id }: Plan): void {
    router.dismissAll();
    router.push(`/plans/${id}`);
  }

  async function offerAdaptation(plan: Plan): Promise<void> {
    const ownBoard = await readDefaultBoard(services.database);
    // Before onboarding, the user has not chosen a board.
    if (!isOnboarded || ownBoard.id === plan.boardId) return openPlan(plan);
    const isAccepted = await askConfirmation({
      title: 'Move it to your board?',
      message: `The plan is added, but was made for another board. You can check each matching grip on your ${formatBoardName(ownBoard)}.`,
      confirmLabel: 'Match my grips',
      cancelLabel: 'Keep it as it is',
    });
    if (isAccepted) setAdaptation({ plan, toBoard: ownBoard });
    else openPlan(plan);
  }

  if (adaptation && importedBoard) {
    return (
      <BoardMappingReview
        {...adaptation}
        fromBoard={importedBoard}
        isBusy={adaptMutation.isPending}
        onConfirm={(plan) => adaptMutation.mutate(plan, { onSuccess: openPlan })}
        onCancel={() => openPlan(adaptation.plan)}
      />
    );
  }

  const { error, isPending, isSuccess } = importMutation;
  const footer = (
    <>
      {error && <Banner tone="error" {...describeShareFailure(error)} />}
      <Button
        icon={Download}
        label="Add to my plans"
        isLoading={isPending}
        disabled={isSuccess}
        onPress={() =>
          importMutation.mutate(undefined, { onSuccess: (plan) => void offerAdaptation(plan) })
        }
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader title="Shared with you" />} footer={footer}>
      <SharedPlanPreview code={code} snapshot={snapshot} />
    </Screen>
  );
}
