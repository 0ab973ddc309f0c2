import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { useColors } from '../../../ui/theme';
import { BoardFront, Climber, Label, type Pose, Stroke } from './drawing-parts';

const ENGAGED_POSE: Pose = {
  head: { x: 0, y: 24 },
  torso: 'M-13 41 H13 L7 76 H-7 Z',
  arms: 'M-24 0 L-27 22 L-14 41 M24 0 L27 22 L14 41',
  legs: 'M-6 77 L-8 98 L-6 118 M6 77 L8 98 L6 118',
};

const SAGGING_POSE: Pose = {
  head: { x: 0, y: 39 },
  torso: 'M-15 43 L-8 55 H8 L15 43 L7 86 H-7 Z',
  arms: 'M-24 0 L-15 43 M24 0 L15 43',
  legs: 'M-6 87 L-10 105 L-13 122 M6 87 L10 105 L13 122',
};

const FEET_SUPPORTED_POSE: Pose = {
  head: { x: -13, y: 27 },
  torso: 'M-11 43 H-1 L-2 77 H-9 Z',
  arms: 'M0 0 L5 21 L-3 43',
  legs: 'M-5 78 L22 72 L36 94 H44',
};

export function ShoulderFormDrawing(): ReactNode {
  return (
    <>
      <BoardFront x={90} y={8} />
      <Climber x={90} y={21} pose={ENGAGED_POSE} color="accent" />
      <Stroke path="M46 44 V64 M41 59 L46 64 L51 59" color="text" />
      <Stroke path="M134 44 V64 M129 59 L134 64 L139 59" color="text" />
      <Stroke path="M46 165 l4 4 l8 -9" color="success" width={3} />
      <Label x={96} y={170} color="text">
        Engaged
      </Label>
      <BoardFront x={230} y={8} />
      <Climber x={230} y={21} pose={SAGGING_POSE} color="textMuted" />
      <Stroke path="M191 161 l9 9 m0 -9 l-9 9" color="error" width={3} />
      <Label x={236} y={170}>
        Sagging
      </Label>
    </>
  );
}

export function AssistanceDrawing(): ReactNode {
  const colors = useColors();
  return (
    <>
      <Stroke path="M24 153 H296" color="border" />
      <Path d="M86 8 V30 H68 V24 H78 V8 Z" fill={colors.border} />
      <Rect x={90} y={121} width={44} height={31} rx={5} fill={colors.border} />
      <Climber x={70} y={22} pose={FEET_SUPPORTED_POSE} color="accent" />
      <Label x={92} y={172}>
        Feet on a box
      </Label>
      <BoardFront x={216} y={8} />
      <Climber x={216} y={21} pose={ENGAGED_POSE} color="accent" />
      <Stroke path="M206 94 H226" color="text" width={5} />
      <Stroke path="M225 94 L269 24 M283 28 V92 M276 8 V28" color="text" />
      <Circle cx={276} cy={28} r={8} fill={colors.surface} stroke={colors.text} strokeWidth={3} />
      <Rect x={269} y={92} width={28} height={9} rx={3} fill={colors.textMuted} />
      <Rect x={269} y={103} width={28} height={9} rx={3} fill={colors.textMuted} />
      <Label x={232} y={172}>
        Pulley and weight
      </Label>
    </>
  );
}

const STAGES = [
  { x: 62, y: 146, label: 'Climb', labelX: 62, labelY: 170 },
  { x: 150, y: 112, label: 'Feet down', labelX: 162, labelY: 137 },
  { x: 204, y: 62, label: 'Hang', labelX: 224, labelY: 85 },
];

export function ReadinessDrawing(): ReactNode {
  const colors = useColors();
  return (
    <>
      <Circle cx={62} cy={44} r={20} fill={colors.accent} />
      <Path d="M0 180 V140 L58 84 L88 108 L120 70 L230 180 Z" fill={colors.border} />
      <Path
        d="M0 180 L40 138 L100 116 L150 66 L168 72 L208 26 L252 74 L272 70 L320 136 V180 Z"
        fill={colors.surfaceRaised}
      />
      <Stroke path="M208 26 V6" color="text" />
      <Path d="M209 5 L228 11 L209 17 Z" fill={colors.accent} />
      <Stroke
        path="M62 146 C100 150 112 116 150 112 S184 76 204 62"
        color="text"
        width={3}
        isDotted
      />
      {STAGES.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={7} fill={colors.accent} />
      ))}
      {STAGES.map(({ label, labelX, labelY }) => (
        <Label key={label} x={labelX} y={labelY} color="text">
          {label}
        </Label>
      ))}
    </>
  );
}
