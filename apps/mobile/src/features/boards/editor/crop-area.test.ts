import { applyCropDrag } from './crop-area';

const AREA = { left: 0.25, top: 0.25, right: 0.75, bottom: 0.5 };
const TOP_LEFT = { horizontal: 'left', vertical: 'top' } as const;

describe('applyCropDrag', () => {
  it('stops a moved area at the edge of the photo, at its size', () => {
    expect(applyCropDrag(AREA, { corner: null, x: 1, y: -1 })).toEqual({
      left: 0.5,
      top: 0,
      right: 1,
      bottom: 0.25,
    });
  });

  it('stops a corner before it reaches the opposite corner', () => {
    expect(applyCropDrag(AREA, { corner: TOP_LEFT, x: 1, y: 1 })).toEqual({
      ...AREA,
      left: 0.65,
      top: 0.4,
    });
  });
});
