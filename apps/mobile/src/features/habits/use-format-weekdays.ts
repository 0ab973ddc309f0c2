import { listWeekdays } from '@hangboard/core';

import { useCalendar } from '../../services/calendar-context';
import { useFormatters } from '../../ui/use-formatters';

/** Returns a formatter for "Mon, Wed, Fri" or "Every day", in the order of the locale's week. */
export function useFormatWeekdays(): (weekdays: readonly number[]) => string {
  const { firstWeekday } = useCalendar();
  const { formatWeekday } = useFormatters();
  return (weekdays) => {
    if (weekdays.length === 7) return 'Every day';
    return listWeekdays(firstWeekday)
      .filter((weekday) => weekdays.includes(weekday))
      .map((weekday) => formatWeekday(weekday, 'short'))
      .join(', ');
  };
}
