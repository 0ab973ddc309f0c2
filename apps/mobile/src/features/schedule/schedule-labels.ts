import { countDaysBetween, getWeekday, type PlanLength } from '@hangboard/core';

import { formatCount, type Formatters } from '../../ui/formatters';
import type { SessionState } from './session-state';

const RELATIVE_DAY_LABELS: Record<number, string> = { 0: 'Today', 1: 'Tomorrow' };
const DAYS_PER_WEEK = 7;

/** "Today", "Tomorrow", "Friday" within the coming week, and otherwise "Fri 15 Jan". */
export function formatScheduleDate(date: string, today: string, formatters: Formatters): string {
  const dayCount = countDaysBetween(today, date);
  const isInComingWeek = dayCount > 0 && dayCount < DAYS_PER_WEEK;
  return (
    RELATIVE_DAY_LABELS[dayCount] ??
    (isInComingWeek
      ? formatters.formatWeekday(getWeekday(date), 'long')
      : formatters.formatDate(date, 'medium'))
  );
}

/** "Done 11 Jan", "Skipped" or the planned day. Null for an open session without a date. */
export function formatSessionState(
  state: SessionState,
  today: string,
  formatters: Formatters,
): string | null {
  if (state.status === 'skipped') return 'Skipped';
  if (state.status !== 'done')
    return state.date && formatScheduleDate(state.date, today, formatters);
  return `Done ${state.date === today ? 'today' : formatters.formatDate(state.date, 'short')}`;
}

/** Returns undefined unless `weekdays` are too few for the sessions of one week. */
export function formatTooFewDaysNote(
  { sessionsPerWeek }: PlanLength,
  weekdays: readonly number[],
): string | undefined {
  if (weekdays.length >= Math.min(sessionsPerWeek, DAYS_PER_WEEK)) return undefined;
  return `The plan has ${formatCount(sessionsPerWeek, 'session')} a week. With fewer days it takes longer, and no session is dropped.`;
}
