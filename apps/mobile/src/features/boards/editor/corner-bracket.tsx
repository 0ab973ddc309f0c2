import type { ReactNode } from 'react';
import { View } from 'react-native';

export const CORNERS = [
  { horizontal: 'left', vertical: 'top' },
  { horizontal: 'right', vertical: 'top' },
  { horizontal: 'left', vertical: 'bottom' },
  { horizontal: 'right', vertical: 'bottom' },
] as const;
export type Corner = (typeof CORNERS)[number];

const ARM_LENGTH = 24;
const ARM_THICKNESS = 4;

/** Draws the bracket of `corner`, `inset` points from that corner of its parent. */
export function CornerBracket({
  corner,
  color,
  inset,
}: {
  corner: Corner;
  color: string;
  inset: number;
}): ReactNode {
  const armStyle = {
    position: 'absolute',
    [corner.horizontal]: inset,
    [corner.vertical]: inset,
    borderRadius: ARM_THICKNESS / 2,
    backgroundColor: color,
  } as const;
  return (
    <>
      <View style={[armStyle, { width: ARM_LENGTH, height: ARM_THICKNESS }]} />
      <View style={[armStyle, { width: ARM_THICKNESS, height: ARM_LENGTH }]} />
    </>
  );
}
