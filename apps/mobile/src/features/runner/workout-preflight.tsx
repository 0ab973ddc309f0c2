import {
  addDays,
  createRunnerProgram,
  createRunnerState,
  type Exercise,
  findExerciseGrips,
  findRecentHardWorkout,
  formatBoardName,
  formatLocalDate,
  type RunnerCheckpoint,
  type RunnerSession,
} from '@hangboard/core';
import { type ReactNode, useId, useState } from 'react';

import { useDatabaseQuery } from '../../database/database-hooks';
import { useCalendar } from '../../services/calendar-context';
import { useServices } from '../../services/services-context';
import { EmptyState } from '../../ui/empty-state';
import { QueryState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useGoBack } from '../../ui/use-go-back';
import { type Board, findBoard } from '../boards/board-queries';
import { LoadPrompt } from '../loads/load-prompt';
import { useSettings } from '../settings/settings';
import { listWorkouts } from '../workouts/workout-repository';
import { HardSessionNote } from './hard-session-note';
import type { WorkoutRequest } from './workout-launch-context';

interface WorkoutPreflightProps {
  request: WorkoutRequest;
  onReady: (checkpoint: RunnerCheckpoint) => void;
}

/** The steps between Start and the lead-in. Each one shows only when it has something to ask. */
export function WorkoutPreflight({ request, onReady }: WorkoutPreflightProps): ReactNode {
  const { clock, createId } = useServices();
  const { timeZone, today } = useCalendar();
  const { leadInSec } = useSettings();
  const goBack = useGoBack();
  const [isNoteDismissed, setIsNoteDismissed] = useState(false);

  const query = useDatabaseQuery({
    queryKey: ['workoutPreflight', useId()],
    topics: [],
    async read(reader) {
      // With a DST change, 24 h can reach back two calendar days.
      const workouts = await listWorkouts(reader, addDays(today, -2), today);
      return {
        board: request.boardId === null ? null : await findBoard(reader, request.boardId),
        hardWorkout: findRecentHardWorkout(request.exercises, workouts, clock.getNowMs()),
      };
    },
  });

  function startSession(exercises: readonly Exercise[], board: Board | null): void {
    const nowMs = clock.getNowMs();
    const session: RunnerSession = {
      id: createId(),
      planId: request.planId ?? null,
      sessionId: request.sessionId ?? null,
      title: request.title,
      boardId: board?.id ?? null,
      boardName: board && formatBoardName(board),
      startedAt: new Date(nowMs).toISOString(),
      date: formatLocalDate(nowMs, timeZone),
      isDeload: request.isDeload ?? false,
      isMaxTest: request.isMaxTest ?? false,
      leadInSec,
      exercises: exercises.map((exercise) => ({
        exercise,
        ...findExerciseGrips(exercise, board?.grips ?? []),
      })),
    };
    const state = createRunnerState(createRunnerProgram(session));
    onReady({ session, state, savedAtMs: nowMs, editedWorkout: null });
  }

  if (request.exercises.length === 0) {
    return (
      <Screen header={<ScreenHeader leaveAction="close" />}>
        <EmptyState title="Nothing to hang yet" message="Add an exercise to this session first." />
      </Screen>
    );
  }
  return (
    <QueryState query={query}>
      {({ board, hardWorkout }) =>
        hardWorkout && !isNoteDismissed ? (
          <HardSessionNote lastWorkout={hardWorkout} onDismiss={() => setIsNoteDismissed(true)} />
        ) : (
          <LoadPrompt
            exercises={request.exercises}
            boardId={request.boardId}
            onResolved={(exercises) => startSession(exercises, board)}
            onCancel={goBack}
          />
        )
      }
    </QueryState>
  );
}
