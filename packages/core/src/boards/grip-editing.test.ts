import { describe, expect, it } from 'vitest';

import { buildGrip, createTestId } from '../../test/builders';
import {
  addGrip,
  moveGrip,
  pairMirroredGrips,
  removeGrip,
  setGripSide,
  updateGripDetails,
} from './grip-editing';

const SINGLE = { isMirrored: false, createId: createTestId };
const MIRRORED = { isMirrored: true, createId: createTestId };
const PAIR = [
  buildGrip({ id: 'a', number: 1, side: 'left', x: 0.25, y: 0.5 }),
  buildGrip({ id: 'b', number: 1, side: 'right', x: 0.75, y: 0.5 }),
];

describe('addGrip', () => {
  it('uses the lowest unused number', () => {
    const grips = [buildGrip({ number: 1 }), buildGrip({ number: 3 })];
    expect(addGrip(grips, { x: 0.2, y: 0.2 }, SINGLE)?.at(-1)?.number).toBe(2);
  });

  it('adds a mirrored pair with one number', () => {
    expect(addGrip([], { x: 0.75, y: 0.4 }, MIRRORED)).toMatchObject([
      { number: 1, side: 'right', x: 0.75, y: 0.4 },
      { number: 1, side: 'left', x: 0.25, y: 0.4 },
    ]);
  });

  it('does not mirror a grip on the centre line', () => {
    expect(addGrip([], { x: 0.52, y: 0.4 }, MIRRORED)).toMatchObject([{ side: 'center' }]);
  });

  it('refuses a pair that would exceed 100 grips', () => {
    const grips = Array.from({ length: 99 }, (_, index) => buildGrip({ number: index + 1 }));
    expect(addGrip(grips, { x: 0.2, y: 0.2 }, MIRRORED)).toBeUndefined();
  });
});

describe('moveGrip', () => {
  it('keeps the grip within the image', () => {
    expect(moveGrip(PAIR, 'a', { x: -0.2, y: 1.4 })[0]).toMatchObject({ x: 0, y: 1 });
  });

  it('leaves the other grip of the pair in position', () => {
    expect(moveGrip(PAIR, 'a', { x: 0.1, y: 0.1 })[1]).toEqual(PAIR[1]);
  });
});

describe('removeGrip', () => {
  it('keeps the numbers of the other grips', () => {
    const grips = [buildGrip({ id: 'a', number: 1 }), buildGrip({ number: 2 })];
    expect(removeGrip(grips, 'a')).toMatchObject([{ number: 2 }]);
  });
});

describe('updateGripDetails', () => {
  it('updates both grips of a pair and no other', () => {
    const grips = [...PAIR, buildGrip({ number: 2, depthMm: 30 })];
    expect(updateGripDetails(grips, 'b', { depthMm: 12 }).map((grip) => grip.depthMm)).toEqual([
      12, 12, 30,
    ]);
  });
});

describe('setGripSide', () => {
  it('swaps the sides of a pair', () => {
    expect(setGripSide(PAIR, 'a', 'right').map((grip) => grip.side)).toEqual(['right', 'left']);
  });

  it('gives a grip that leaves its pair a new number', () => {
    expect(setGripSide(PAIR, 'b', 'center').map((grip) => grip.number)).toEqual([1, 2]);
  });

  it.each([
    ['pairs a grip with the opposite side at its mirror image', 0.5, 1],
    ['does not pair grips in different rows', 0.9, 2],
  ])('%s', (_, y, expectedNumber) => {
    const grips = [PAIR[0], buildGrip({ id: 'b', number: 2, side: 'center', x: 0.77, y })];
    expect(setGripSide(grips, 'b', 'right')[1].number).toBe(expectedNumber);
  });
});

describe('pairMirroredGrips', () => {
  function pairWith(rightOverrides) {
    const fields = { side: 'center', handCount: 1, y: 0.5 };
    return pairMirroredGrips([
      buildGrip({ ...fields, number: 1, x: 0.25, depthMm: 20 }),
      buildGrip({ ...fields, number: 2, x: 0.77, depthMm: null, ...rightOverrides }),
    ]);
  }

  it('pairs two single grips at mirrored positions', () => {
    expect(pairWith({})).toMatchObject([
      { number: 1, side: 'left' },
      { number: 1, side: 'right' },
    ]);
  });

  it('gives the pair the depth that one of its grips has', () => {
    expect(pairWith({}).map((grip) => grip.depthMm)).toEqual([20, 20]);
  });

  it.each([
    ['is in another row', { y: 0.9 }],
    ['has another depth', { depthMm: 10 }],
    ['has another type', { type: 'sloper' }],
    ['fits both hands', { handCount: 2 }],
  ])('does not pair a grip that %s', (_, overrides) => {
    expect(pairWith(overrides).map((grip) => grip.number)).toEqual([1, 2]);
  });
});
