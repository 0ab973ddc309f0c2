import type { ReactNode } from 'react';
import { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { useColors } from '../../../ui/theme';
import { type ColorName, FONTS } from '../../../ui/tokens';

/** The coordinate system of every drawing. */
export const DRAWING_SIZE = { width: 320, height: 180 };

interface Point {
  x: number;
  y: number;
}

interface LabelProps extends Point {
  color?: ColorName;
  children: string;
}

export function Label({ x, y, color = 'textMuted', children }: LabelProps): ReactNode {
  const colors = useColors();
  return (
    <SvgText
      x={x}
      y={y}
      fill={colors[color]}
      fontFamily={FONTS.semiBold}
      fontSize={13}
      textAnchor="middle"
    >
      {children}
    </SvgText>
  );
}

interface StrokeProps {
  path: string;
  color: ColorName;
  width?: number;
  isDotted?: boolean;
}

export function Stroke({ path, color, width = 2, isDotted }: StrokeProps): ReactNode {
  const colors = useColors();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors[color]}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={isDotted ? [0.1, width * 2.5] : undefined}
    />
  );
}

/** A hangboard from the front, centred on `x`. */
export function BoardFront({ x, y }: Point): ReactNode {
  const colors = useColors();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect x={-46} width={92} height={20} rx={8} fill={colors.border} />
      {[-36, -7, 14].map((slotX, slotIndex) => (
        <Rect
          key={slotX}
          x={slotX}
          y={7}
          width={slotIndex === 1 ? 14 : 22}
          height={6}
          rx={3}
          fill={colors.textMuted}
        />
      ))}
    </G>
  );
}

export interface Pose {
  head: Point;
  torso: string;
  arms: string;
  legs: string;
}

/** Draws `pose`, whose origin is midway between the hands, at `x` and `y`. */
export function Climber({
  x,
  y,
  pose,
  color,
}: Point & { pose: Pose; color: ColorName }): ReactNode {
  const colors = useColors();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Stroke path={pose.legs} color={color} width={9} />
      <Stroke path={pose.arms} color={color} width={7} />
      <Path
        d={pose.torso}
        fill={colors[color]}
        stroke={colors[color]}
        strokeWidth={7}
        strokeLinejoin="round"
      />
      <Circle cx={pose.head.x} cy={pose.head.y} r={9} fill={colors[color]} />
    </G>
  );
}
