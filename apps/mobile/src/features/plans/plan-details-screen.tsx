import { formatBoardName, listWeekSessions, listWeekVolumes } from '@hangboard/core';
import { useRouter } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Moon from 'lucide-react-native/icons/moon';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';

import { useToday } from '../../services/calendar-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { useFormatters } from '../../ui/use-formatters';
import { useGoBack } from '../../ui/use-go-back';
import { useBoard } from '../boards/board-queries';
import { joinDetails } from '../exercises/exercise-labels';
import { useFormatWeekdays } from '../habits/use-format-weekdays';
import { DraftBanners } from '../plan-editor/draft-banners';
import { useOpenPlanEditor } from '../plan-editor/use-open-plan-editor';
import { formatScheduleDate, formatTooFewDaysNote } from '../schedule/schedule-labels';
import type { ScheduledPlan } from '../schedule/schedule-queries';
import { ScheduleSheet } from '../schedule/schedule-sheet';
import { countDoneSessions, getSessionState } from '../schedule/session-state';
import { formatPlanLength } from './plan-labels';
import { PlanMenu } from './plan-menu';
import { RepeatPlanButton } from './repeat-plan-button';
import { RoutePlan } from './route-plan';
import { SessionCard } from './session-card';
import { StartSessionButton } from './start-session-button';
import { usePlanActions } from './use-plan-actions';
import { VolumeChart } from './volume-chart';

interface PlanProps {
  scheduledPlan: ScheduledPlan;
}

function PrimaryAction({ scheduledPlan }: PlanProps): ReactNode {
  const router = useRouter();
  const today = useToday();
  const formatters = useFormatters();
  const openPlanEditor = useOpenPlanEditor();
  const { activate } = usePlanActions();
  const { plan, status, nextSession, isActive } = scheduledPlan;

  if (status === 'finished') {
    return (
      <RepeatPlanButton
        scheduledPlan={scheduledPlan}
        onRepeated={({ id }) => router.replace(`/plans/${id}`)}
      />
    );
  }
  if (!nextSession) {
    return (
      <Button
        icon={Plus}
        label="Add sessions"
        onPress={() => openPlanEditor({ planId: plan.id })}
      />
    );
  }
  if (!isActive) return <Button label="Set as active plan" onPress={() => void activate(plan)} />;
  return (
    <>
      <Text variant="captionStrong" color="textMuted" align="center" numberOfLines={1}>
        {formatScheduleDate(nextSession.date, today, formatters)} · {nextSession.session.title}
      </Text>
      <StartSessionButton plan={plan} session={nextSession.session} />
    </>
  );
}

function ScheduleRow({ scheduledPlan }: PlanProps): ReactNode {
  const { formatDate } = useFormatters();
  const formatWeekdays = useFormatWeekdays();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { plan, schedule, upcomingSessions } = scheduledPlan;
  const endDate = upcomingSessions.at(-1)?.date;
  if (endDate === undefined) return null;

  return (
    <>
      <RowGroup footnote={formatTooFewDaysNote(plan, schedule.trainingWeekdays)}>
        <ListRow
          icon={CalendarDays}
          title={formatWeekdays(schedule.trainingWeekdays)}
          subtitle={`Training days, ${formatDate(schedule.startDate, 'short')} to ${formatDate(endDate, 'short')}`}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <ScheduleSheet scheduledPlan={scheduledPlan} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function PlanDetails({ scheduledPlan }: PlanProps): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  const openPlanEditor = useOpenPlanEditor();
  const { plan, status, nextSession, upcomingSessions, isActive } = scheduledPlan;
  const { data: board } = useBoard(plan.boardId);
  // Null follows the next session.
  const [selectedWeek, setSelectedWeek] = useState<number | null>(null);

  const week = Math.min(selectedWeek ?? nextSession?.session.week ?? 1, plan.weeks);
  const sessions = listWeekSessions(plan, week);
  const volumes = listWeekVolumes(plan);
  const openWeeks = new Set(upcomingSessions.map(({ session }) => session.week));
  const completedWeeks = volumes
    .filter((volume) => volume.sessionCount > 0 && !openWeeks.has(volume.week))
    .map((volume) => volume.week);
  const overline = joinDetails([isActive && 'Active plan', status === 'finished' && 'Finished']);

  const headerActions = (
    <>
      <IconButton
        icon={Share}
        label="Share plan"
        onPress={() => router.navigate(`/plans/${plan.id}/share`)}
      />
      <PlanMenu plan={plan} isActive={isActive} onDeleted={goBack} />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader actions={headerActions} />}
      footer={<PrimaryAction scheduledPlan={scheduledPlan} />}
    >
      <Column>
        {overline !== '' && (
          <Text variant="overline" color="accent">
            {overline}
          </Text>
        )}
        <Text variant="display">{plan.name}</Text>
        <Text variant="caption" color="textMuted">
          {joinDetails([formatPlanLength(plan), board && formatBoardName(board)])}
        </Text>
      </Column>
      <DraftBanners planId={plan.id} />
      <VolumeChart
        volumes={volumes}
        selectedWeek={week}
        onSelectWeek={setSelectedWeek}
        completedWeeks={completedWeeks}
        summary={`${countDoneSessions(scheduledPlan)} of ${plan.sessions.length} done`}
      />
      <SectionHeader
        title={`Week ${week}`}
        action={
          <Button
            variant="surface"
            size="small"
            icon={Pencil}
            label="Edit plan"
            onPress={() => openPlanEditor({ planId: plan.id, week })}
          />
        }
      />
      {sessions.length === 0 && <Banner icon={Moon} message="A rest week: no sessions." />}
      {sessions.map((session) => (
        <SessionCard
          key={session.id}
          session={session}
          state={getSessionState(scheduledPlan, session.id)}
          onPress={() => router.navigate(`/plans/${plan.id}/sessions/${session.id}`)}
        />
      ))}
      {isActive && <ScheduleRow scheduledPlan={scheduledPlan} />}
    </Screen>
  );
}

export function PlanDetailsScreen(): ReactNode {
  return (
    <RoutePlan>
      {(scheduledPlan) => <PlanDetails key={scheduledPlan.plan.id} scheduledPlan={scheduledPlan} />}
    </RoutePlan>
  );
}
