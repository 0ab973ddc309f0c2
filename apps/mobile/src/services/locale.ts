import { formatLocalDate, type WeightUnit } from '@hangboard/core';
import { getCalendars, getLocales } from 'expo-localization';

export interface DeviceLocale {
  languageTag: string;
  /** An IANA name. */
  timeZone: string;
  /** 0-6, with Sunday = 0. */
  firstWeekday: number;
  weightUnit: WeightUnit;
}

export interface LocaleService {
  /** Reads the device's current values, which change with travel and system settings. */
  getLocale: () => DeviceLocale;
}

const MONDAY = 1;

function isSupportedTimeZone(timeZone: string): boolean {
  try {
    formatLocalDate(0, timeZone);
    return true;
  } catch {
    return false;
  }
}

/**
 * Hermes on iOS rejects some current names, such as Asia/Kolkata, until it has itself reported
 * one as the default time zone.
 */
function resolveTimeZone(deviceTimeZone: string | null): string {
  if (deviceTimeZone !== null && isSupportedTimeZone(deviceTimeZone)) return deviceTimeZone;
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export const expoLocaleService: LocaleService = {
  getLocale() {
    const [{ languageTag, measurementSystem }] = getLocales();
    const [{ timeZone, firstWeekday }] = getCalendars();
    return {
      languageTag,
      timeZone: resolveTimeZone(timeZone),
      // expo-localization numbers Sunday as 1.
      firstWeekday: firstWeekday === null ? MONDAY : firstWeekday - 1,
      weightUnit: measurementSystem === 'us' ? 'lb' : 'kg',
    };
  },
};
