import { formatBoardName, type Plan } from '@hangboard/core';
import { useLocalSearchParams, useRouter } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Camera from 'lucide-react-native/icons/camera';
import FileX from 'lucide-react-native/icons/file-x';
import List from 'lucide-react-native/icons/list';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { QueryState } from '../../ui/query-state';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { useAccount } from '../account/use-account';
import { useBoard } from '../boards/board-queries';
import { BoardView } from '../boards/board-view';
import { usePlan } from '../plans/plan-repository';
import { PlanOverviewCard } from './plan-overview-card';
import { SendShareButton, ShareCodeCard } from './share-code-card';
import { describeShareFailure } from './share-failure';
import { useCreateShare } from './share-queries';

function ShareContents({ plan }: { plan: Plan }): ReactNode {
  const { data: board } = useBoard(plan.boardId);
  return (
    <>
      <PlanOverviewCard plan={plan} boardName={board ? formatBoardName(board) : undefined}>
        {board && <BoardView board={board} />}
      </PlanOverviewCard>
      <RowGroup title="Anyone with the code gets">
        <ListRow
          icon={CalendarRange}
          title="A copy of this plan"
          subtitle="Its sessions, loads and exercise notes, as they are now"
        />
        {board?.isBuiltIn === false && (
          <ListRow
            icon={Camera}
            title="The photo of your board"
            subtitle="With the grips that you marked"
          />
        )}
        <ListRow
          icon={Lock}
          title="Nothing about you"
          subtitle="Your workouts, body weight and email address stay private"
        />
      </RowGroup>
    </>
  );
}

export function SharePlanScreen(): ReactNode {
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const planQuery = usePlan(id);
  const { isSignedIn, status } = useAccount();
  const { mutate: createShare, data: share, error, isPending } = useCreateShare();

  function renderFooter(): ReactNode {
    const plan = planQuery.data;
    if (share) return <SendShareButton share={share} />;
    if (!plan || status === 'loading') return null;
    if (!isSignedIn) {
      return <Button label="Sign in to share" onPress={() => router.navigate('/sign-in')} />;
    }
    return (
      <>
        {error && <Banner tone="error" {...describeShareFailure(error)} />}
        <Button
          label={error ? 'Try again' : 'Create share code'}
          isLoading={isPending}
          onPress={() => createShare(plan)}
        />
      </>
    );
  }

  const listButton = isSignedIn && (
    <IconButton icon={List} label="Your shared plans" onPress={() => router.navigate('/shares')} />
  );
  return (
    <Screen
      header={<ScreenHeader title="Share plan" actions={listButton} />}
      footer={renderFooter()}
    >
      {share ? (
        <>
          <ShareCodeCard share={share} />
          <Text variant="caption" color="textMuted" align="center">
            The code works until you stop sharing it. Later changes to the plan need a new code.
          </Text>
        </>
      ) : (
        <QueryState query={planQuery}>
          {(plan) =>
            plan ? (
              <ShareContents plan={plan} />
            ) : (
              <EmptyState icon={FileX} title="This plan was deleted" />
            )
          }
        </QueryState>
      )}
    </Screen>
  );
}
