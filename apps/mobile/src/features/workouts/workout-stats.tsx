import { calculateWorkoutTotals, type WorkoutDraft } from '@hangboard/core';
import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { formatClockTime } from '../../ui/formatters';
import { Stat, StatRow } from '../../ui/stat';

export function WorkoutStats({ workout }: { workout: WorkoutDraft }): ReactNode {
  const { hangTimeSec } = calculateWorkoutTotals(workout.exercises);
  return (
    <Card>
      <StatRow>
        <Stat value={formatClockTime(workout.durationSec)} label="Time" />
        <Stat
          value={String(workout.repsDone)}
          unit={`of ${workout.repsPlanned}`}
          label="Reps held"
        />
        <Stat value={formatClockTime(hangTimeSec)} label="Hanging" />
      </StatRow>
    </Card>
  );
}
