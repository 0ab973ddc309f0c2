import type { Session } from '@hangboard/core';
import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Pencil from 'lucide-react-native/icons/pencil';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { useDatabaseMutation } from '../../database/database-hooks';
import { useToday } from '../../services/calendar-context';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { useFormatters } from '../../ui/use-formatters';
import { useBoard } from '../boards/board-queries';
import { ExerciseDescription } from '../exercises/exercise-description';
import { joinDetails } from '../exercises/exercise-labels';
import { useOpenPlanEditor } from '../plan-editor/use-open-plan-editor';
import { formatSessionState } from '../schedule/schedule-labels';
import type { ScheduledPlan } from '../schedule/schedule-queries';
import { setSessionSkipped } from '../schedule/schedule-repository';
import { getSessionState, type SessionState } from '../schedule/session-state';
import { RoutePlan } from './route-plan';
import { SessionOverview } from './session-overview';
import { StartSessionButton } from './start-session-button';

interface StateRowProps {
  planId: string;
  sessionId: string;
  state: SessionState;
}

function StateRow({ planId, sessionId, state }: StateRowProps): ReactNode {
  const router = useRouter();
  const today = useToday();
  const { mutate: saveSkipped } = useDatabaseMutation(setSessionSkipped);

  if (state.status === 'done') {
    return (
      <ListRow
        icon={CircleCheck}
        title="See your workout"
        onPress={() => router.navigate(`/workouts/${state.workoutId}`)}
      />
    );
  }
  const isSkipped = state.status === 'skipped';
  return (
    <ListRow
      icon={isSkipped ? Undo2 : SkipForward}
      title={isSkipped ? 'Put back in the plan' : 'Skip this session'}
      trailing={null}
      onPress={() => saveSkipped({ planId, sessionId, today, isSkipped: !isSkipped })}
    />
  );
}

interface SessionDetailsProps {
  scheduledPlan: ScheduledPlan;
  session: Session;
}

function SessionDetails({ scheduledPlan, session }: SessionDetailsProps): ReactNode {
  const today = useToday();
  const formatters = useFormatters();
  const openPlanEditor = useOpenPlanEditor();
  const { plan } = scheduledPlan;
  const { data: board } = useBoard(plan.boardId);
  const state = getSessionState(scheduledPlan, session.id);
  const ids = { planId: plan.id, sessionId: session.id };
  const hasExercises = session.exercises.length > 0;

  return (
    <Screen
      header={
        <ScreenHeader
          actions={
            <IconButton icon={Pencil} label="Edit session" onPress={() => openPlanEditor(ids)} />
          }
        />
      }
      footer={<StartSessionButton plan={plan} session={session} />}
    >
      <Column>
        <Text variant="overline" color={state.status === 'done' ? 'success' : 'accent'}>
          {joinDetails([
            formatSessionState(state, today, formatters),
            `Week ${session.week} of ${plan.weeks}`,
            session.isDeload && 'Deload',
          ])}
        </Text>
        <Text variant="display">{session.title}</Text>
        <Text variant="caption" color="textMuted">
          {plan.name}
        </Text>
      </Column>
      <Card>
        {hasExercises ? (
          <SessionOverview exercises={session.exercises} boardId={plan.boardId} />
        ) : (
          <EmptyState
            icon={Dumbbell}
            title="No exercises yet"
            message="Add your own, copy another session or pick a ready-made workout."
          />
        )}
      </Card>
      {hasExercises && board !== undefined && (
        <RowGroup>
          {session.exercises.map((exercise) => (
            <ExerciseDescription
              key={exercise.id}
              exercise={exercise}
              grips={board?.grips ?? []}
              isNoteShown
            />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        <StateRow {...ids} state={state} />
      </RowGroup>
    </Screen>
  );
}

export function SessionScreen(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return (
    <RoutePlan>
      {(scheduledPlan) => {
        const { plan } = scheduledPlan;
        const session = plan.sessions.find(({ id }) => id === sessionId);
        // A reminder can link to a session that an edit has since removed.
        if (!session) return <Redirect href={`/plans/${plan.id}`} />;
        return <SessionDetails scheduledPlan={scheduledPlan} session={session} />;
      }}
    </RoutePlan>
  );
}
