// The part of opentype.js that the renderer uses. The package ships no types.
declare module 'opentype.js' {
  interface Path {
    getBoundingBox(): { x1: number; y1: number; x2: number; y2: number };
    toPathData(options: { decimalPlaces: number; flipY: boolean }): string;
  }

  interface Font {
    getPath(text: string, x: number, y: number, fontSize: number): Path;
  }

  const opentype: { parse(buffer: ArrayBuffer): Font };
  export default opentype;
}
