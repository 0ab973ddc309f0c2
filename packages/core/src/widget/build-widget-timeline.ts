import { addDays, findDayStartMs, formatLocalDate } from '../common';
import {
  addTapsToHabit,
  buildWidgetState,
  hasUncheckedTargetDay,
  type WidgetStateInput,
} from './build-widget-state';
import type { WidgetState, WidgetTap } from './widget-types';

const TIMELINE_DAY_COUNT = 14;

export interface WidgetTimeline {
  /** One for each local day: the first starts at `nowMs`, the others at midnight. */
  entries: { startMs: number; state: WidgetState; checkedInState: WidgetState }[];
  /** The midnight after the last entry. */
  endMs: number;
}

/** Precomputes the days ahead for a widget that can run no app code, with and without a tap. */
export function buildWidgetTimeline(input: WidgetStateInput): WidgetTimeline {
  const { source, taps, nowMs, timeZone } = input;
  const today = formatLocalDate(nowMs, timeZone);
  const habit = source.habit && addTapsToHabit(source.habit, taps);

  const entries = Array.from({ length: TIMELINE_DAY_COUNT }, (_, dayIndex) => {
    const date = addDays(today, dayIndex);
    const startMs = dayIndex === 0 ? nowMs : findDayStartMs(date, timeZone);
    // An entry cannot see a tap in an earlier entry, so it omits a streak that depends on one.
    const isStreakUnknown = habit !== null && hasUncheckedTargetDay(habit, today, date);

    function buildState(entryTaps: WidgetTap[]): WidgetState {
      const state = buildWidgetState({ ...input, taps: [...taps, ...entryTaps], nowMs: startMs });
      return isStreakUnknown ? { ...state, streak: 0 } : state;
    }

    const entryTaps = habit ? [{ habitId: habit.id, date, needsConfirmation: false }] : [];
    return { startMs, state: buildState([]), checkedInState: buildState(entryTaps) };
  });
  return { entries, endMs: findDayStartMs(addDays(today, TIMELINE_DAY_COUNT), timeZone) };
}
