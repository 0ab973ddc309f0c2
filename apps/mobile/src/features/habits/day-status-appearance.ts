import type { HabitDayStatus } from '@hangboard/core';

import type { ColorName } from '../../ui/tokens';

interface DayStatusAppearance {
  label: string;
  fill: ColorName | null;
  outline: ColorName | null;
  text: ColorName;
}

/** Done and missed differ in shape (filled or outlined), so neither depends on colour. */
export const DAY_STATUS_APPEARANCES: Record<HabitDayStatus, DayStatusAppearance> = {
  done: { label: 'Done', fill: 'success', outline: null, text: 'onSuccess' },
  extra: { label: 'Extra', fill: 'successSurface', outline: 'success', text: 'text' },
  missed: { label: 'Missed', fill: null, outline: 'textMuted', text: 'text' },
  open: { label: 'Target day', fill: 'border', outline: null, text: 'text' },
  off: { label: 'Day off', fill: 'background', outline: null, text: 'textMuted' },
  paused: { label: 'Paused', fill: null, outline: null, text: 'textMuted' },
  future: { label: 'Upcoming', fill: null, outline: null, text: 'textMuted' },
};
