import { convertToKg } from '@hangboard/core';

import { createFormatters, formatClockTime, formatCount, formatDuration } from './formatters';

const BRITISH = { languageTag: 'en-GB', timeZone: 'Europe/London' };

it.each([
  [7, '0:07'],
  [1144, '19:04'],
  [3723, '1:02:03'],
])('formats %d s as the clock time %s', (durationSec, expectedText) => {
  expect(formatClockTime(durationSec)).toBe(expectedText);
});

it.each([
  [45, '45 s'],
  [1144, '19 min'],
  [3590, '1 h'],
  [3900, '1 h 5 min'],
])('formats %d s as the duration %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

it('uses the singular for a count of 1', () => {
  expect([formatCount(1, 'week'), formatCount(2, 'week')]).toEqual(['1 week', '2 weeks']);
});

it('shows assistance with a minus sign', () => {
  expect(createFormatters(BRITISH, 'kg').formatAddedWeight(-10)).toBe('−10 kg');
});

it('shows stored pounds as they were typed', () => {
  expect(createFormatters(BRITISH, 'lb').formatAddedWeight(convertToKg(25, 'lb'))).toBe('+25 lb');
});

it("uses the locale's decimal comma", () => {
  const formatters = createFormatters({ ...BRITISH, languageTag: 'de-DE' }, 'kg');
  expect(formatters.formatAddedWeight(7.5)).toBe('+7,5 kg');
});

it('keeps the day of a calendar date west of UTC', () => {
  const formatters = createFormatters({ ...BRITISH, timeZone: 'America/Los_Angeles' }, 'kg');
  expect(formatters.formatDate('2027-01-15', 'short')).toBe('15 Jan');
});
