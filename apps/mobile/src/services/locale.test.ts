import { getCalendars } from 'expo-localization';

import { expoLocaleService } from './locale';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', measurementSystem: 'uk' }],
  getCalendars: jest.fn(),
}));

function readLocale(calendar) {
  getCalendars.mockReturnValue([{ timeZone: 'Europe/London', firstWeekday: 2, ...calendar }]);
  return expoLocaleService.getLocale();
}

it("reports the device's time zone", () => {
  expect(readLocale({ timeZone: 'Pacific/Chatham' }).timeZone).toBe('Pacific/Chatham');
});

it("replaces a time zone that Intl rejects with Intl's default", () => {
  const defaultTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

  expect(readLocale({ timeZone: 'Unknown/Zone' }).timeZone).toBe(defaultTimeZone);
});

it('numbers Sunday as 0', () => {
  expect(readLocale({ firstWeekday: 1 }).firstWeekday).toBe(0);
});
