import { addDays, type UpcomingSession } from '@hangboard/core';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useDatabaseMutation } from '../../database/database-hooks';
import { useToday } from '../../services/calendar-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import type { Formatters } from '../../ui/formatters';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { useShowToast } from '../../ui/toasts';
import { Touchable } from '../../ui/touchable';
import { useFormatters } from '../../ui/use-formatters';
import { joinDetails } from '../exercises/exercise-labels';
import { SessionOverview } from '../plans/session-overview';
import { StartSessionButton } from '../plans/start-session-button';
import { formatScheduleDate } from '../schedule/schedule-labels';
import type { ScheduledPlan } from '../schedule/schedule-queries';
import { setSessionSkipped } from '../schedule/schedule-repository';

/** In a lower window, Start comes before the board, so that it shows without scrolling. */
const MIN_FULL_LAYOUT_HEIGHT = 720;

interface NextSessionCardProps {
  scheduledPlan: ScheduledPlan;
  nextSession: UpcomingSession;
}

function getStatusNote(
  { status, missedDate, loggedSessions }: ScheduledPlan,
  today: string,
  formatters: Formatters,
): string | null {
  if (missedDate !== null) {
    return `This was due on ${formatters.formatDate(missedDate, 'medium')}. Your plan has moved later, and nothing is lost.`;
  }
  if (status === 'doneToday') return "Today's session is logged. Let your fingers recover.";
  if (status === 'restDay') return 'Nothing is due today. Rest builds strength.';
  // After a missed day, a hard session can take the day that the plan meant for an easy one.
  return loggedSessions.at(-1)?.date === addDays(today, -1)
    ? 'You trained yesterday. Keep this one light, or rest today: the plan waits.'
    : null;
}

export function NextSessionCard({
  scheduledPlan,
  nextSession: { session, date },
}: NextSessionCardProps): ReactNode {
  const router = useRouter();
  const colors = useColors();
  const today = useToday();
  const formatters = useFormatters();
  const showToast = useShowToast();
  const { mutate: saveSkipped } = useDatabaseMutation(setSessionSkipped);
  const { plan, status } = scheduledPlan;
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  const overview = <SessionOverview exercises={session.exercises} boardId={plan.boardId} />;
  const isEmpty = session.exercises.length === 0;
  const isDue = status === 'trainingDay' || status === 'behind';
  const note = isEmpty
    ? 'This session has no exercises yet.'
    : getStatusNote(scheduledPlan, today, formatters);

  function skipSession(): void {
    const input = { planId: plan.id, sessionId: session.id, today };
    const action = { label: 'Undo', onPress: () => saveSkipped({ ...input, isSkipped: false }) };
    saveSkipped(
      { ...input, isSkipped: true },
      { onSuccess: () => showToast({ message: 'Session skipped', action }) },
    );
  }

  return (
    <Card>
      <Touchable onPress={() => router.navigate(`/plans/${plan.id}/sessions/${session.id}`)}>
        <Row gap="sm">
          <Column isFlexible>
            <Text variant="overline" color="accent">
              {joinDetails([
                date === today ? 'Next session' : formatScheduleDate(date, today, formatters),
                `Week ${session.week} of ${plan.weeks}`,
                session.isDeload && 'Deload',
              ])}
            </Text>
            <Text variant="title">{session.title}</Text>
            <Text variant="caption" color="textMuted">
              {plan.name}
            </Text>
          </Column>
          <ChevronRight size={20} color={colors.textMuted} />
        </Row>
      </Touchable>
      {!isCompact && overview}
      {note !== null && <Text variant="caption">{note}</Text>}
      <Column>
        <StartSessionButton
          plan={plan}
          session={session}
          variant={isDue ? 'primary' : 'secondary'}
        />
        {(isEmpty || status === 'behind') && (
          <Button variant="link" size="small" label="Skip this session" onPress={skipSession} />
        )}
      </Column>
      {isCompact && overview}
    </Card>
  );
}
