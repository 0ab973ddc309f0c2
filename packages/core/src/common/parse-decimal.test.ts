import { describe, expect, it } from 'vitest';

import { parseDecimal } from './parse-decimal';

describe('parseDecimal', () => {
  it.each([
    ['2.5', 2.5],
    ['2,5', 2.5],
    [' 7 ', 7],
    [',5', 0.5],
    ['5.', 5],
    ['+10', 10],
    ['−12,5', -12.5],
    ['- 3', -3],
    ['-0', 0],
  ])('reads %j as %d', (text, expectedValue) => {
    expect(parseDecimal(text)).toBe(expectedValue);
  });

  it.each(['', ' ', '-', ',', 'abc', '1,2,3', '1.000,5', '1e3', '0x10', '1 5', '9'.repeat(400)])(
    'rejects %j',
    (text) => {
      expect(parseDecimal(text)).toBeUndefined();
    },
  );
});
