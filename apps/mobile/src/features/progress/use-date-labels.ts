import { addDays, countDaysBetween } from '@hangboard/core';

import { useToday } from '../../services/calendar-context';
import { useFormatters } from '../../ui/use-formatters';

/** Eleven months: an older date without its year could be read as one of this month. */
const MAX_RECENT_AGE_DAYS = 334;

interface DateLabels {
  /** "Fri 15 Jan", with the year in place of the weekday for an old date. */
  formatPastDate: (date: string) => string;
  /** The labels of a time axis: its start, its middle and its end. */
  listAxisLabels: (startDate: string, endDate: string) => string[];
}

export function useDateLabels(): DateLabels {
  const today = useToday();
  const { formatDate } = useFormatters();
  const isOld = (date: string): boolean => countDaysBetween(date, today) > MAX_RECENT_AGE_DAYS;
  return {
    formatPastDate: (date) => formatDate(date, isOld(date) ? 'withYear' : 'medium'),
    listAxisLabels(startDate, endDate) {
      const middleDate = addDays(startDate, Math.floor(countDaysBetween(startDate, endDate) / 2));
      const dates = new Set([startDate, middleDate, endDate]);
      return [...dates].map((date) => formatDate(date, isOld(startDate) ? 'withYear' : 'short'));
    },
  };
}
