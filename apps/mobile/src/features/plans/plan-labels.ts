import { calculateDurationSec, type PlanLength, type Session } from '@hangboard/core';

import { formatCount, formatDuration } from '../../ui/formatters';
import { joinDetails } from '../exercises/exercise-labels';

/** "6 weeks · 3 sessions a week" */
export function formatPlanLength({ weeks, sessionsPerWeek }: PlanLength): string {
  return `${formatCount(weeks, 'week')} · ${formatCount(sessionsPerWeek, 'session')} a week`;
}

/** "19 min · 4 exercises · deload" */
export function formatSessionSummary({ exercises, isDeload }: Session, leadInSec: number): string {
  if (exercises.length === 0) return 'No exercises yet';
  return joinDetails([
    formatDuration(calculateDurationSec(exercises, leadInSec)),
    formatCount(exercises.length, 'exercise'),
    isDeload && 'deload',
  ]);
}

/** "week 2", "weeks 2–4" or "weeks 2, 4", for ascending `weeks`. */
export function formatWeekList(weeks: readonly number[]): string {
  const [firstWeek = 0] = weeks;
  if (weeks.length === 1) return `week ${firstWeek}`;
  const isRange = weeks.every((week, index) => week === firstWeek + index);
  return isRange ? `weeks ${firstWeek}–${weeks.at(-1)}` : `weeks ${weeks.join(', ')}`;
}
