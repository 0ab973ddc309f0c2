import type { RunnerCheckpoint } from '@hangboard/core';
import type { ReactNode } from 'react';

import { ColorSchemeContext } from '../../ui/theme';
import { RunnerControllerContext, useRunnerValue } from './runner-context';
import { SummaryStep } from './summary-step';
import { TimerView } from './timer/timer-view';
import { useStartedController } from './use-started-controller';

/** Runs the workout of `checkpoint`, then shows its Summary. */
export function ActiveWorkout({ checkpoint }: { checkpoint: RunnerCheckpoint }): ReactNode {
  const controller = useStartedController(checkpoint);
  return (
    <RunnerControllerContext value={controller}>
      <TimerOrSummary checkpoint={checkpoint} />
    </RunnerControllerContext>
  );
}

function TimerOrSummary({ checkpoint }: { checkpoint: RunnerCheckpoint }): ReactNode {
  const isFinished = useRunnerValue((state) => state.status === 'finished');
  if (isFinished) return <SummaryStep editedWorkout={checkpoint.editedWorkout} />;
  return (
    <ColorSchemeContext value="dark">
      <TimerView />
    </ColorSchemeContext>
  );
}
