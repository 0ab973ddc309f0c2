import { describe, expect, it } from 'vitest';

import { buildGrip } from '../../test/builders';
import { findGripPair, formatGrip } from './grips';

describe('formatGrip', () => {
  it.each([
    [{ type: 'edge', depthMm: 20, fingerCount: 4 }, '20 mm edge'],
    [{ type: 'edge', depthMm: 7.5, fingerCount: null }, '7.5 mm edge'],
    [{ type: 'pocket', depthMm: 25, fingerCount: 2 }, '25 mm 2-finger pocket'],
    [{ type: 'jug', depthMm: null, fingerCount: null }, 'Jug'],
  ] as const)('formats %j as %s', (grip, expectedLabel) => {
    expect(formatGrip(grip)).toBe(expectedLabel);
  });
});

describe('findGripPair', () => {
  const grips = [
    buildGrip({ id: 'left', number: 1, side: 'left' }),
    buildGrip({ id: 'right', number: 1, side: 'right' }),
    buildGrip({ id: 'center', number: 2, side: 'center' }),
    buildGrip({ id: 'unpaired', number: 3, side: 'left' }),
  ];

  it.each(['left', 'right'])('returns both grips of a pair from its %s grip', (gripId) => {
    expect(findGripPair(grips, gripId)).toEqual({ leftGripId: 'left', rightGripId: 'right' });
  });

  it.each(['center', 'unpaired'])('returns the %s grip for both hands', (gripId) => {
    expect(findGripPair(grips, gripId)).toEqual({ leftGripId: gripId, rightGripId: gripId });
  });
});
