import type { Streak } from '@hangboard/core';
import type { ReactNode } from 'react';

import { Stat } from '../../ui/stat';

function formatDayUnit(dayCount: number): string {
  return dayCount === 1 ? 'day' : 'days';
}

export function StreakStats({ currentStreak, bestStreak }: Streak): ReactNode {
  return (
    <>
      <Stat
        value={String(currentStreak)}
        unit={formatDayUnit(currentStreak)}
        label="Current streak"
      />
      <Stat value={String(bestStreak)} unit={formatDayUnit(bestStreak)} label="Best streak" />
    </>
  );
}
