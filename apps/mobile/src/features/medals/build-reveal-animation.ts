import type { AnimationObject } from 'lottie-react-native';

// The short property names in this file are those of the Lottie format.
const CANVAS_SIZE = 400;
const FRAME_RATE = 60;
const FRAME_COUNT = 100;
const RAY_COUNT = 12;
const EASE_OUT = { o: { x: 0.1, y: 0.7 }, i: { x: 0.3, y: 1 } };
const LINEAR = { o: { x: 0, y: 0 }, i: { x: 1, y: 1 } };

type LottieValue = number | number[];

function createConstant(value: LottieValue): object {
  return { a: 0, k: value };
}

function createKeyframes(keyframes: [frame: number, value: number[]][], easing = EASE_OUT): object {
  return { a: 1, k: keyframes.map(([frame, value]) => ({ t: frame, s: value, ...easing })) };
}

/** A shape layer at the centre of the canvas that is visible from `startFrame`, then fades. */
function createLayer(shapes: object[], startFrame: number, rotationDeg: number): object {
  const opacity = createKeyframes(
    [
      [startFrame + 30, [100]],
      [startFrame + 65, [0]],
    ],
    LINEAR,
  );
  return {
    ty: 4,
    ip: startFrame,
    op: FRAME_COUNT,
    st: 0,
    ks: {
      a: createConstant([0, 0]),
      p: createConstant([CANVAS_SIZE / 2, CANVAS_SIZE / 2]),
      s: createConstant([100, 100]),
      r: createConstant(rotationDeg),
      o: opacity,
    },
    shapes,
  };
}

/** A hexagonal outline that expands from behind the medal. */
function createRing(color: number[], startFrame: number, endRadius: number): object {
  const hexagon = {
    ty: 'sr',
    sy: 2,
    pt: createConstant(6),
    p: createConstant([0, 0]),
    r: createConstant(0),
    os: createConstant(0),
    or: createKeyframes([
      [startFrame, [50]],
      [startFrame + 60, [endRadius]],
    ]),
  };
  const width = createKeyframes([
    [startFrame, [16]],
    [startFrame + 60, [2]],
  ]);
  const stroke = {
    ty: 'st',
    c: createConstant(color),
    o: createConstant(70),
    w: width,
    lc: 2,
    lj: 2,
  };
  return createLayer([hexagon, stroke], startFrame, 0);
}

/** A bar that flies outward and shrinks to a dot. */
function createRay(color: number[], rotationDeg: number, endDistance: number): object {
  const startFrame = 12;
  const bar = {
    ty: 'rc',
    r: createConstant(4),
    p: createKeyframes([
      [startFrame, [0, -60]],
      [startFrame + 55, [0, -endDistance]],
    ]),
    s: createKeyframes([
      [startFrame, [7, 60]],
      [startFrame + 55, [7, 7]],
    ]),
  };
  const fill = { ty: 'fl', c: createConstant(color), o: createConstant(100) };
  return createLayer([bar, fill], startFrame, rotationDeg);
}

function parseHexColor(hexColor: string): number[] {
  const channels = [1, 3, 5].map(
    (offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255,
  );
  return [...channels, 1];
}

/** Builds the burst behind a new medal. Both colours are `#RRGGBB`. */
export function buildRevealAnimation(medalColor: string, accentColor: string): AnimationObject {
  const medalRgba = parseHexColor(medalColor);
  const rays = Array.from({ length: RAY_COUNT }, (_, rayIndex) => {
    const rotationDeg = (360 / RAY_COUNT) * rayIndex;
    return rayIndex % 2 === 0
      ? createRay(medalRgba, rotationDeg, 190)
      : createRay(parseHexColor(accentColor), rotationDeg, 160);
  });
  const layers = [...rays, createRing(medalRgba, 6, 175), createRing(medalRgba, 22, 135)];
  return {
    v: '5.7.0',
    fr: FRAME_RATE,
    ip: 0,
    op: FRAME_COUNT,
    w: CANVAS_SIZE,
    h: CANVAS_SIZE,
    assets: [],
    layers: layers.map((layer, layerIndex) => ({ ...layer, ind: layerIndex + 1 })),
  };
}
