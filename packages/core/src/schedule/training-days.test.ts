import { describe, expect, it } from 'vitest';

import { hasConsecutiveWeekdays, listDefaultTrainingWeekdays } from './training-days';

const THURSDAY = '2027-01-07';

describe('listDefaultTrainingWeekdays', () => {
  it('starts on the weekday of the start date', () => {
    expect(listDefaultTrainingWeekdays(3, THURSDAY)).toEqual([1, 4, 6]);
  });

  it.each([1, 2, 3])('keeps 48 h between %d weekly sessions', (sessionCount) => {
    expect(hasConsecutiveWeekdays(listDefaultTrainingWeekdays(sessionCount, THURSDAY))).toBe(false);
  });

  it('uses every day for more than seven weekly sessions', () => {
    expect(listDefaultTrainingWeekdays(14, THURSDAY)).toEqual([0, 1, 2, 3, 4, 5, 6]);
  });
});

describe('hasConsecutiveWeekdays', () => {
  it('treats Saturday and Sunday as consecutive', () => {
    expect(hasConsecutiveWeekdays([0, 6])).toBe(true);
  });
});
