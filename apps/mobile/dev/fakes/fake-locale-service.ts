import type { DeviceLocale, LocaleService } from '../../src/services/locale';

export interface FakeLocaleService extends LocaleService {
  updateLocale: (changes: Partial<DeviceLocale>) => void;
}

export function createFakeLocaleService(): FakeLocaleService {
  let locale: DeviceLocale = {
    languageTag: 'en-GB',
    timeZone: 'Europe/London',
    firstWeekday: 1,
    weightUnit: 'kg',
  };
  return {
    getLocale: () => locale,
    updateLocale(changes) {
      locale = { ...locale, ...changes };
    },
  };
}
