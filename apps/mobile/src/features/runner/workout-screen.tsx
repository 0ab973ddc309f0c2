import type { RunnerCheckpoint } from '@hangboard/core';
import { Redirect, Stack } from 'expo-router';
import { type ReactNode, useEffect, useId, useState } from 'react';

import { useDatabaseQuery } from '../../database/database-hooks';
import { QueryState } from '../../ui/query-state';
import { useGoBack } from '../../ui/use-go-back';
import { ActiveWorkout } from './active-workout';
import { readCheckpoint } from './runner-repository';
import { UnfinishedWorkout } from './unfinished-workout';
import { useWorkoutLaunch } from './workout-launch-context';
import { WorkoutPreflight } from './workout-preflight';

/** One workout from start to log: an unfinished one first, then the checks, timer and Summary. */
export function WorkoutScreen(): ReactNode {
  const visitId = useId();
  // Read once per visit: from then on this screen is the only writer of the checkpoint.
  const checkpointQuery = useDatabaseQuery({
    queryKey: ['runnerCheckpoint', visitId],
    topics: [],
    read: readCheckpoint,
  });
  return (
    <>
      <Stack.Screen options={{ animation: 'slide_from_bottom', gestureEnabled: false }} />
      <QueryState query={checkpointQuery}>
        {(checkpoint) => <WorkoutSteps storedCheckpoint={checkpoint} />}
      </QueryState>
    </>
  );
}

function WorkoutSteps({
  storedCheckpoint,
}: {
  storedCheckpoint: RunnerCheckpoint | null;
}): ReactNode {
  const goBack = useGoBack();
  const { request, setRequest } = useWorkoutLaunch();
  const [unfinishedCheckpoint, setUnfinishedCheckpoint] = useState(storedCheckpoint);
  const [activeCheckpoint, setActiveCheckpoint] = useState(
    storedCheckpoint?.state.status === 'finished' && !request ? storedCheckpoint : null,
  );

  useEffect(() => () => setRequest(null), [setRequest]);

  if (activeCheckpoint) return <ActiveWorkout checkpoint={activeCheckpoint} />;
  if (unfinishedCheckpoint) {
    return (
      <UnfinishedWorkout
        checkpoint={unfinishedCheckpoint}
        onOpen={setActiveCheckpoint}
        onDiscarded={request ? () => setUnfinishedCheckpoint(null) : goBack}
      />
    );
  }
  if (request) return <WorkoutPreflight request={request} onReady={setActiveCheckpoint} />;
  return <Redirect href="/" />;
}
