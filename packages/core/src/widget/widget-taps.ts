import type { WidgetTap } from './widget-types';

/** Returns `taps` without those for the habit and date of one of `removedTaps`. */
export function removeWidgetTaps(
  taps: readonly WidgetTap[],
  removedTaps: readonly WidgetTap[],
): WidgetTap[] {
  return taps.filter(
    (tap) => !removedTaps.some(({ habitId, date }) => habitId === tap.habitId && date === tap.date),
  );
}
