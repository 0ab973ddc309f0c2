import { useMemo } from 'react';

import { useCalendar } from '../../services/calendar-context';
import { useFormatters } from '../../ui/use-formatters';
import { useEntitlement } from '../purchases/entitlement-query';
import { useSettings } from '../settings/settings';
import { listWeekdayLabels, type WidgetContext } from './read-widget-source';

export function useWidgetContext(): WidgetContext {
  const calendar = useCalendar();
  const formatters = useFormatters();
  const { leadInSec } = useSettings();
  const { data: entitlement = null } = useEntitlement();
  // The whole calendar is a dependency, so that a new time zone also refreshes the widget.
  return useMemo(
    () => ({
      today: calendar.today,
      firstWeekday: calendar.firstWeekday,
      weekdayLabels: listWeekdayLabels(formatters),
      leadInSec,
      entitlement,
    }),
    [calendar, entitlement, formatters, leadInSec],
  );
}
