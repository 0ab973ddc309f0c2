import {
  appendExercises,
  assignExerciseIds,
  expandExercises,
  type Grip,
  LIBRARY_WORKOUTS,
  type LibraryWorkout,
  mapExercisesToBoard,
  MAX_EXERCISES_PER_SESSION,
  type Session,
} from '@hangboard/core';
import type { ReactNode } from 'react';

import { useServices } from '../../services/services-context';
import { useDialogs } from '../../ui/dialogs';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Sheet } from '../../ui/sheet';
import { formatEntrySummary } from '../library/library-labels';
import { formatSessionSummary } from '../plans/plan-labels';
import { useSettings } from '../settings/settings';
import { usePlanEditor } from './editor-context';

interface CopyExercisesSheetProps {
  session: Session;
  grips: readonly Grip[];
  onDismiss: () => void;
}

/** Lists, for each title, the session with exercises that is nearest to the week of `target`. */
function listSourceSessions(sessions: readonly Session[], target: Session): Session[] {
  const getDistance = ({ week }: Session): number => Math.abs(week - target.week);
  const sessionsByTitle = new Map<string, Session>();
  for (const session of sessions) {
    if (session === target || session.exercises.length === 0) continue;
    const nearest = sessionsByTitle.get(session.title);
    if (!nearest || getDistance(session) < getDistance(nearest)) {
      sessionsByTitle.set(session.title, session);
    }
  }
  return [...sessionsByTitle.values()];
}

/** Adds the exercises of another session, or of a ready-made workout, to `session`. */
export function CopyExercisesSheet({
  session,
  grips,
  onDismiss,
}: CopyExercisesSheetProps): ReactNode {
  const { createId } = useServices();
  const { leadInSec } = useSettings();
  const { askConfirmation, showMessage } = useDialogs();
  const { plan, editPlan } = usePlanEditor();
  const sourceSessions = listSourceSessions(plan.sessions, session);

  function copyExercises(source: Pick<Session, 'title' | 'exercises'>): void {
    if (session.exercises.length + source.exercises.length > MAX_EXERCISES_PER_SESSION) {
      const message = `A session can have at most ${MAX_EXERCISES_PER_SESSION} exercises.`;
      return void showMessage({ title: "That doesn't fit", message });
    }
    editPlan((draft) => appendExercises(draft, { sessionId: session.id, source }, createId));
    onDismiss();
  }

  async function copyWorkout(workout: LibraryWorkout): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: workout.name,
      message: `${workout.purpose}\n\n${workout.caution}`,
      confirmLabel: 'Add to session',
    });
    if (!isConfirmed) return;
    const { exercises } = mapExercisesToBoard(
      assignExerciseIds(expandExercises(workout), createId),
      { fromGrips: [], toGrips: grips, level: workout.level },
    );
    copyExercises({ title: workout.name, exercises });
  }

  return (
    <Sheet title="Add a whole workout" onDismiss={onDismiss}>
      {sourceSessions.length > 0 && (
        <RowGroup title="From this plan">
          {sourceSessions.map((source) => (
            <ListRow
              key={source.id}
              title={source.title}
              subtitle={`Week ${source.week} · ${formatSessionSummary(source, leadInSec)}`}
              onPress={() => copyExercises(source)}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup title="Ready-made">
        {LIBRARY_WORKOUTS.map((workout) => (
          <ListRow
            key={workout.id}
            title={workout.name}
            subtitle={formatEntrySummary(workout)}
            onPress={() => void copyWorkout(workout)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
