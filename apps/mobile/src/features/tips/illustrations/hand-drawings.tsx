import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useColors } from '../../../ui/theme';
import { Label, Stroke } from './drawing-parts';

/** From the knuckle to the fingertip. Each bone lies along the x axis before its transform. */
const BONES = [
  { transform: 'translate(40 102) rotate(-20)', length: 104 },
  { transform: 'translate(144 65) rotate(6)', length: 72 },
  { transform: 'translate(221 74) rotate(28)', length: 52 },
] as const;

function createBonePath(length: number): string {
  const shaftEnd = length - 14;
  return `M0 -8 Q0 -13 8 -12 Q18 -6 30 -6 H${shaftEnd - 8} Q${shaftEnd} -6 ${shaftEnd + 4} -9 A9 9 0 1 1 ${shaftEnd + 4} 9 Q${shaftEnd} 6 ${shaftEnd - 8} 6 H30 Q18 6 8 12 Q0 13 0 8 Z`;
}

function FingerSkeleton(): ReactNode {
  const colors = useColors();
  return (
    <>
      <Stroke path="M-10 125 L142 70 L218 78 L262 102" color="surfaceRaised" width={54} />
      {BONES.map(({ transform, length }) => (
        <Path
          key={transform}
          transform={transform}
          d={createBonePath(length)}
          fill={colors.surface}
          stroke={colors.textMuted}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      ))}
    </>
  );
}

export function PulleyInjuryDrawing(): ReactNode {
  const colors = useColors();
  return (
    <>
      <FingerSkeleton />
      <Stroke path="M0 134 L130 86 Q143 81 156 82 L208 88 L236 90" color="text" width={5} />
      <G transform={BONES[0].transform}>
        <Circle cx={44} cy={10} r={30} fill={colors.accent} fillOpacity={0.2} />
        <Rect x={28} y={1} width={32} height={21} rx={5} fill={colors.accent} />
      </G>
      <G transform={BONES[1].transform}>
        <Rect x={28} y={1} width={15} height={20} rx={4} fill={colors.textMuted} />
      </G>
      <Stroke path="M90 110 L102 146" color="accent" />
      <Label x={106} y={162} color="accent">
        A2 pulley
      </Label>
      <Stroke path="M198 92 L194 128" color="textMuted" />
      <Label x={194} y={144}>
        Tendon
      </Label>
    </>
  );
}

export function GrowthPlateDrawing(): ReactNode {
  const colors = useColors();
  return (
    <G transform="translate(0 34)">
      <FingerSkeleton />
      <G transform={BONES[1].transform}>
        <Circle cx={9} cy={0} r={26} fill={colors.accent} fillOpacity={0.2} />
        <Rect x={7} y={-14} width={6} height={28} rx={3} fill={colors.accent} />
      </G>
      <Stroke path="M157 46 L170 12" color="accent" />
      <Label x={176} y={2} color="accent">
        Growth plate
      </Label>
    </G>
  );
}

const FINGERS = [
  { x: 84, tipY: 44 },
  { x: 107, tipY: 28 },
  { x: 130, tipY: 36 },
  { x: 153, tipY: 58 },
];

export function SkinCareDrawing(): ReactNode {
  const colors = useColors();
  return (
    <>
      <Path
        d="M74 96 H163 V128 Q163 154 146 166 V180 H92 V166 Q74 156 74 132 Z"
        fill={colors.border}
      />
      <Stroke path="M90 150 L58 128 L44 102" color="border" width={22} />
      {FINGERS.map(({ x, tipY }) => (
        <G key={x}>
          <Stroke path={`M${x} 100 V${tipY}`} color="border" width={20} />
          <Ellipse cx={x} cy={tipY + 3} rx={5} ry={7} fill={colors.accent} fillOpacity={0.45} />
          <Ellipse cx={x} cy={104} rx={6} ry={4.5} fill={colors.accent} />
        </G>
      ))}
      <Stroke path="M158 120 Q128 126 104 118 M86 124 Q110 136 112 160" color="surface" />
      <G transform="translate(206 84) rotate(-36)">
        <Rect width={92} height={16} rx={8} fill={colors.textMuted} />
        <Stroke path="M34 5 H84 M36 11 H82" color="surface" isDotted />
      </G>
      <Rect x={208} y={126} width={72} height={32} rx={8} fill={colors.accent} />
      <Rect x={204} y={114} width={80} height={14} rx={5} fill={colors.text} />
      <Label x={244} y={148} color="onAccent">
        Balm
      </Label>
    </>
  );
}
