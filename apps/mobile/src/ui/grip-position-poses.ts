import type { GripPosition } from '@hangboard/core';

/** A point in the illustration's 100 x 100 view box. */
export type Joint = readonly [x: number, y: number];

export interface HandPose {
  hold: 'edge' | 'pocket' | 'pinch';
  wrist: Joint;
  /** From the knuckle to the fingertip. */
  finger: readonly Joint[];
  /** The fingers that stay off the hold, from the knuckle to the fingertip. */
  idleFinger?: readonly Joint[];
  /** From its base to its tip. */
  thumb: readonly Joint[];
  /** Whether the index, middle, ring and little finger carry load. */
  loadedFingers: readonly [boolean, boolean, boolean, boolean];
}

// prettier-ignore
const OPEN_HAND: HandPose = {
  hold: 'edge',
  wrist: [49, 85],
  finger: [[48, 59], [55, 37], [66, 25], [78, 25]],
  thumb: [[53, 80], [63, 70], [67, 59]],
  loadedFingers: [true, true, true, true],
};

// prettier-ignore
const DRAG: HandPose = {
  ...OPEN_HAND,
  wrist: [52, 87],
  finger: [[52, 61], [58, 39], [67, 26], [78, 25]],
  idleFinger: [[54, 62], [68, 53], [73, 62]],
  thumb: [[55, 83], [64, 77], [68, 68]],
};

// prettier-ignore
export const HAND_POSES: Record<GripPosition, HandPose> = {
  openHand: OPEN_HAND,
  halfCrimp: {
    ...OPEN_HAND,
    wrist: [49, 78],
    finger: [[46, 51], [48, 25], [66, 25], [78, 25]],
    thumb: [[53, 73], [62, 63], [64, 52]],
  },
  fullCrimp: {
    ...OPEN_HAND,
    wrist: [49, 66],
    finger: [[42, 38], [52, 12], [66, 24], [78, 25]],
    thumb: [[54, 60], [60, 39], [72, 18]],
  },
  threeFingerDrag: { ...DRAG, loadedFingers: [true, true, true, false] },
  frontTwo: { ...DRAG, hold: 'pocket', loadedFingers: [true, true, false, false] },
  middleTwo: { ...DRAG, hold: 'pocket', loadedFingers: [false, true, true, false] },
  backTwo: { ...DRAG, hold: 'pocket', loadedFingers: [false, false, true, true] },
  pinch: {
    ...OPEN_HAND,
    hold: 'pinch',
    wrist: [58, 84],
    finger: [[46, 60], [42, 38], [46, 24], [48, 15]],
    thumb: [[64, 76], [79, 55], [78, 34]],
  },
};
