import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

// Calendar arithmetic runs in UTC, where every day has 24 hours.
const MS_PER_DAY = 86_400_000;
const DATE_FORMAT = 'YYYY-MM-DD';
const EPOCH_WEEKDAY = 4;

const dateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(timeZone: string): Intl.DateTimeFormat {
  const dateFormat =
    dateFormatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dateFormatsByTimeZone.set(timeZone, dateFormat);
  return dateFormat;
}

/**
 * Returns the `YYYY-MM-DD` date at `timestampMs` in the IANA zone `timeZone`.
 * Uses `Intl`, because Hermes caches the zone of `Date` until the process restarts.
 */
export function formatLocalDate(timestampMs: number, timeZone: string): string {
  const usDate = getDateFormat(timeZone).format(timestampMs);
  return usDate.replace(/^(\d{2})\/(\d{2})\/(\d{4})$/, '$3-$1-$2');
}

/** Returns the number of days from 1970-01-01 to `date`. Use it in per-day loops. */
export function convertToEpochDay(date: string): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Adds calendar months. A day that the target month lacks becomes its last day. */
export function addMonths(date: string, monthCount: number): string {
  return dayjs.utc(date).add(monthCount, 'month').format(DATE_FORMAT);
}

/** Returns a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return convertToEpochDay(endDate) - convertToEpochDay(startDate);
}

/** Returns 0-6, with Sunday = 0. */
export function getEpochDayWeekday(epochDay: number): number {
  return (((epochDay + EPOCH_WEEKDAY) % 7) + 7) % 7;
}

/** Returns 0-6, with Sunday = 0. */
export function getWeekday(date: string): number {
  return getEpochDayWeekday(convertToEpochDay(date));
}

export function getWeekStartDate(date: string, firstWeekday: number): string {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

/** Returns the seven dates of the week that contains `date`. */
export function listWeekDates(date: string, firstWeekday: number): string[] {
  const weekStartDate = getWeekStartDate(date, firstWeekday);
  return Array.from({ length: 7 }, (_, dayIndex) => addDays(weekStartDate, dayIndex));
}

/** Returns the seven weekdays in display order, starting at `firstWeekday`. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, dayIndex) => (firstWeekday + dayIndex) % 7);
}

/** Returns the first timestamp, in ms, whose local date in `timeZone` is `date` or later. */
export function findDayStartMs(date: string, timeZone: string): number {
  // A binary search needs no offset table and holds where a DST change skips midnight.
  let earlierMs = Date.parse(date) - MS_PER_DAY;
  let laterMs = Date.parse(date) + MS_PER_DAY;
  while (laterMs - earlierMs > 1) {
    const middleMs = Math.floor((earlierMs + laterMs) / 2);
    if (formatLocalDate(middleMs, timeZone) < date) earlierMs = middleMs;
    else laterMs = middleMs;
  }
  return laterMs;
}
