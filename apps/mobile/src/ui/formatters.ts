import { addDays, convertFromKg, type WeightUnit } from '@hangboard/core';

const DATE_STYLES = {
  /** Friday 15 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Fri 15 Jan */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 15 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 15 Jan 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** January 2027 */
  monthAndYear: { month: 'long', year: 'numeric' },
  /** Jan */
  month: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const REFERENCE_SUNDAY = '2023-01-01';

export interface Formatters {
  weightUnit: WeightUnit;
  /** At most two decimals. */
  formatNumber: (value: number) => string;
  /** Without group separators, so that `parseDecimal` reads it back. */
  formatInputNumber: (value: number) => string;
  /** "70 kg" */
  formatWeight: (weightKg: number) => string;
  /** "+7.5", "−10" or "0", without the unit. */
  formatAddedWeightValue: (addedKg: number) => string;
  /** "+7.5 kg" */
  formatAddedWeight: (addedKg: number) => string;
  /** Formats a `YYYY-MM-DD` date. */
  formatDate: (date: string, style: keyof typeof DATE_STYLES) => string;
  /** Formats 0-6, with Sunday = 0. */
  formatWeekday: (weekday: number, width: 'narrow' | 'short' | 'long') => string;
  /** The time of day at an instant. */
  formatTime: (timestampMs: number) => string;
}

export function createFormatters(
  { languageTag, timeZone }: { languageTag: string; timeZone: string },
  weightUnit: WeightUnit,
): Formatters {
  // Latin digits keep numbers in the app's fonts and readable by `parseDecimal`.
  const numberOptions = { maximumFractionDigits: 2, numberingSystem: 'latn' };
  const numberFormat = new Intl.NumberFormat(languageTag, numberOptions);
  const hasDecimalComma = numberFormat.format(0.5).includes(',');
  const dateFormatsByKey = new Map<string, Intl.DateTimeFormat>();

  function formatInstant(timestampMs: number, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options);
    const dateFormat = dateFormatsByKey.get(key) ?? new Intl.DateTimeFormat(languageTag, options);
    dateFormatsByKey.set(key, dateFormat);
    return dateFormat.format(timestampMs);
  }

  function formatCalendarDate(date: string, options: Intl.DateTimeFormatOptions): string {
    return formatInstant(Date.parse(date), { ...options, calendar: 'gregory', timeZone: 'UTC' });
  }

  function formatAddedWeightValue(addedKg: number): string {
    const weight = convertFromKg(addedKg, weightUnit);
    if (weight === 0) return '0';
    return (weight > 0 ? '+' : '−') + numberFormat.format(Math.abs(weight));
  }

  return {
    weightUnit,
    formatNumber: (value) => numberFormat.format(value),
    formatInputNumber: (value) => String(value).replace('.', hasDecimalComma ? ',' : '.'),
    formatWeight: (weightKg) =>
      `${numberFormat.format(convertFromKg(weightKg, weightUnit))} ${weightUnit}`,
    formatAddedWeightValue,
    formatAddedWeight: (addedKg) => `${formatAddedWeightValue(addedKg)} ${weightUnit}`,
    formatDate: (date, style) => formatCalendarDate(date, DATE_STYLES[style]),
    formatWeekday: (weekday, width) =>
      formatCalendarDate(addDays(REFERENCE_SUNDAY, weekday), { weekday: width }),
    formatTime: (timestampMs) =>
      formatInstant(timestampMs, { hour: 'numeric', minute: '2-digit', timeZone }),
  };
}

/** "0:07", "19:04" or "1:02:03". */
export function formatClockTime(durationSec: number): string {
  const totalSeconds = Math.round(durationSec);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  if (hours === 0) return `${minutes}:${seconds}`;
  return `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`;
}

/** "45 s", "19 min" or "1 h 5 min", to the nearest minute from one minute on. */
export function formatDuration(durationSec: number): string {
  if (durationSec < 60) return `${Math.round(durationSec)} s`;
  const totalMinutes = Math.round(durationSec / 60);
  if (totalMinutes < 60) return `${totalMinutes} min`;
  const hoursText = `${Math.floor(totalMinutes / 60)} h`;
  return totalMinutes % 60 === 0 ? hoursText : `${hoursText} ${totalMinutes % 60} min`;
}

/** "1 week" or "6 weeks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
