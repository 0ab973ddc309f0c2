import type { TimeOfDay } from '@hangboard/core';
import { useMemo } from 'react';

import { useCalendar } from '../../services/calendar-context';

/** Returns a formatter for the locale's clock: "18:00" or "6:00 PM". */
export function useFormatTimeOfDay(): (time: TimeOfDay) => string {
  const { languageTag } = useCalendar();
  const timeFormat = useMemo(
    () =>
      new Intl.DateTimeFormat(languageTag, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' }),
    [languageTag],
  );
  return ({ hour, minute }) => timeFormat.format(Date.UTC(2000, 0, 1, hour, minute));
}
