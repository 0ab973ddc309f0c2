import { describe, expect, it } from 'vitest';

import { calculateAxisScale } from './axis-scale';

describe('calculateAxisScale', () => {
  it.each([
    [[118, 131], { min: 115, step: 5, sectionCount: 4 }],
    [[70, 70], { min: 69, step: 1, sectionCount: 2 }],
    [[107.1], { min: 106, step: 1, sectionCount: 2 }],
    [[0, 27], { min: 0, step: 10, sectionCount: 3 }],
    [[0], { min: 0, step: 1, sectionCount: 2 }],
  ])('fits %j', (values, expectedScale) => {
    expect(calculateAxisScale(values)).toEqual(expectedScale);
  });

  it('rejects an empty list', () => {
    expect(() => calculateAxisScale([])).toThrow(RangeError);
  });
});
