import {
  createRunnerProgram,
  createWorkoutDraft,
  endRunner,
  recoverRunner,
  resumeRunner,
  type RunnerCheckpoint,
} from '@hangboard/core';
import Play from 'lucide-react-native/icons/play';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import type { ReactNode } from 'react';

import { useDatabaseMutation } from '../../database/database-hooks';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs';
import { EmptyState } from '../../ui/empty-state';
import { formatClockTime } from '../../ui/formatters';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Stat } from '../../ui/stat';
import { Text } from '../../ui/text';
import { useFormatters } from '../../ui/use-formatters';
import { clearCheckpoint } from './runner-repository';

interface UnfinishedWorkoutProps {
  checkpoint: RunnerCheckpoint;
  onOpen: (checkpoint: RunnerCheckpoint) => void;
  onDiscarded: () => void;
}

/** Offers Resume, Save or Discard for the workout of a checkpoint. */
export function UnfinishedWorkout({
  checkpoint,
  onOpen,
  onDiscarded,
}: UnfinishedWorkoutProps): ReactNode {
  const { clock } = useServices();
  const { askConfirmation } = useDialogs();
  const { formatDate, formatTime } = useFormatters();
  const discardMutation = useDatabaseMutation(clearCheckpoint);
  const { session, state, savedAtMs } = checkpoint;
  const workout = checkpoint.editedWorkout ?? createWorkoutDraft(session, state);
  const canResume = state.status !== 'finished';

  function resumeWorkout(): void {
    const program = createRunnerProgram(session);
    const recoveredState = recoverRunner(program, state, clock.getNowMs() - savedAtMs);
    onOpen({ ...checkpoint, state: resumeRunner(program, recoveredState) });
  }

  function openSummary(): void {
    onOpen({ ...checkpoint, state: endRunner(createRunnerProgram(session), state) });
  }

  async function discardWorkout(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Discard this workout?',
      message: "It won't be in your history.",
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) discardMutation.mutate(undefined, { onSuccess: onDiscarded });
  }

  return (
    <Screen
      header={<ScreenHeader leaveAction="close" />}
      footer={
        <>
          {canResume && <Button icon={Play} label="Resume" onPress={resumeWorkout} />}
          <Row gap="sm">
            <Button
              variant="destructive"
              label="Discard"
              onPress={() => void discardWorkout()}
              style={{ flex: 1 }}
            />
            <Button
              variant={canResume ? 'secondary' : 'primary'}
              label="Save"
              onPress={openSummary}
              style={{ flex: 1 }}
            />
          </Row>
        </>
      }
    >
      <EmptyState
        icon={TimerReset}
        title={canResume ? 'Unfinished workout' : 'Unsaved workout'}
        message="The app closed, but your reps are safe."
      />
      <Card>
        <Text variant="overline" color="textMuted">
          {formatDate(session.date, 'medium')} · {formatTime(Date.parse(session.startedAt))}
        </Text>
        <Text variant="title">{session.title}</Text>
        <Row gap="lg">
          <Stat value={`${workout.repsDone} of ${workout.repsPlanned}`} label="Reps done" />
          <Stat value={formatClockTime(workout.durationSec)} label="Time" />
        </Row>
      </Card>
    </Screen>
  );
}
