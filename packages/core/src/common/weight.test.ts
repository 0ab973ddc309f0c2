import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { convertFromKg, convertRangeFromKg, convertToKg } from './weight';

describe('weight conversion', () => {
  it('returns the typed pounds after storage in kg', () => {
    const typedWeight = fc.integer({ min: -11_000, max: 22_000 }).map((value) => value / 100);
    fc.assert(
      fc.property(typedWeight, (weight) => {
        expect(convertFromKg(convertToKg(weight, 'lb'), 'lb')).toBe(weight);
      }),
      { seed: 1 },
    );
  });

  it('rounds a range inward', () => {
    expect(convertRangeFromKg({ min: -50, max: 100 }, 'lb')).toEqual({ min: -110, max: 220 });
  });
});
