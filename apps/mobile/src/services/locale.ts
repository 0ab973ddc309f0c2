import type { WeightUnit } from '@hangboard/core';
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

export const expoLocaleService: LocaleService = {
  getLocale() {
    const [{ languageTag, measurementSystem }] = getLocales();
    const [{ timeZone, firstWeekday }] = getCalendars();
    return {
      languageTag,
      timeZone: timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
      // expo-localization numbers Sunday as 1.
      firstWeekday: firstWeekday === null ? MONDAY : firstWeekday - 1,
      weightUnit: measurementSystem === 'us' ? 'lb' : 'kg',
    };
  },
};
