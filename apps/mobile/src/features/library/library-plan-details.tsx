import {
  expandLibraryPlan,
  type GripChoices,
  type LibraryPlan,
  listWeekSessions,
  listWeekVolumes,
  mapPlanToBoard,
  type Session,
} from '@hangboard/core';
import Download from 'lucide-react-native/icons/download';
import Moon from 'lucide-react-native/icons/moon';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SectionHeader } from '../../ui/section-header';
import { SubstitutionList } from '../board-mapping/substitution-list';
import { useConfirmMissingGrips } from '../board-mapping/use-confirm-missing-grips';
import type { Board } from '../boards/board-queries';
import { VolumeChart } from '../plans/volume-chart';
import { BoardHeading, EntryCaution, EntryCredit, EntryHeading } from './entry-sections';
import { LoadPercentNote } from './load-percent-note';
import { SessionPreview } from './session-preview';
import { useGetPlan } from './use-get-plan';

/** Lists a session that repeats within a week once, with its count in the title. */
function listDistinctSessions(sessions: readonly Session[]): Session[] {
  return sessions.flatMap((session) => {
    const repeats = sessions.filter(({ title }) => title === session.title);
    if (repeats[0] !== session) return [];
    return repeats.length === 1
      ? session
      : { ...session, title: `${session.title} · ${repeats.length} sessions` };
  });
}

interface LibraryPlanDetailsProps {
  entry: LibraryPlan;
  board: Board;
}

export function LibraryPlanDetails({ entry, board }: LibraryPlanDetailsProps): ReactNode {
  const { clock, createId } = useServices();
  const { getPlan, isBusy } = useGetPlan();
  const [week, setWeek] = useState(1);
  const [choices, setChoices] = useState<GripChoices>({});
  const [unmappedPlan] = useState(() => {
    const createdAt = new Date(clock.getNowMs()).toISOString();
    return expandLibraryPlan(entry, { boardId: board.id, createdAt, createId });
  });
  const { plan, substitutions } = useMemo(
    () => mapPlanToBoard({ plan: unmappedPlan, fromGrips: [], toBoard: board, choices }),
    [unmappedPlan, board, choices],
  );
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const confirmMissingGrips = useConfirmMissingGrips(substitutions, () =>
    scrollRef.current?.scrollToEnd(),
  );
  const sessions = listWeekSessions(plan, week);

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader />}
      footer={
        <Button
          icon={Download}
          label="Get plan"
          isLoading={isBusy}
          onPress={() => confirmMissingGrips(() => getPlan(plan))}
        />
      }
    >
      <EntryHeading entry={entry} />
      <EntryCaution entry={entry} />
      <VolumeChart
        volumes={listWeekVolumes(plan)}
        selectedWeek={week}
        onSelectWeek={setWeek}
        summary={`${plan.sessionsPerWeek} days a week`}
      />
      <SectionHeader title={`Week ${week} of ${plan.weeks}`} />
      {sessions.length === 0 && (
        <Banner icon={Moon} title="Rest week" message="No hangboard. Easy climbing is fine." />
      )}
      {listDistinctSessions(sessions).map(({ id, title, exercises }) => (
        <SessionPreview key={id} title={title} exercises={exercises} board={board} />
      ))}
      <LoadPercentNote exercises={plan.sessions.flatMap((session) => session.exercises)} />
      <EntryCredit entry={entry} />
      <BoardHeading board={board} />
      <SubstitutionList
        board={board}
        substitutions={substitutions}
        choices={choices}
        onChange={setChoices}
      />
    </Screen>
  );
}
