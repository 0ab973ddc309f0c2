import type { GripPosition } from '@hangboard/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Path, Rect } from 'react-native-svg';

import { HAND_POSES, type HandPose, type Joint } from './grip-position-poses';
import { useColors } from './theme';

const ARTWORK_COLORS = {
  wood: '#D9B583',
  woodShadow: '#A9814F',
  skin: '#E59A72',
  skinShadow: '#C47A55',
  outline: '#5A2F1B',
};
const OUTLINE_WIDTH = 3;
const FINGER_HEIGHTS = [15, 18, 16, 12];

const HOLD_PATHS = {
  edge: 'M86 0H100V100H86V58Q71 52 71 37Q71 31 76 31H86Z',
  pocket: 'M71 0H100V100H86V58Q71 52 71 37Q71 31 76 31H82Q87 31 87 24T82 16H76Q71 16 71 11Z',
  pinch: 'M50 0H76L72 42Q71 48 64 48H62Q55 48 54 42Z',
};

interface Segment {
  start: Joint;
  end: Joint;
  width: number;
}

/** Connects `joints` with segments that narrow toward the last one. */
function buildSegments(joints: readonly Joint[], baseWidth: number): Segment[] {
  return joints.slice(1).map((end, index) => ({
    start: joints[index] ?? end,
    end,
    width: baseWidth - index * 1.6,
  }));
}

function buildHandSegments({ wrist, finger }: HandPose): Segment[] {
  const knuckle = finger[0] ?? wrist;
  const palmTop: Joint = [knuckle[0] + 2, knuckle[1] + 4];
  return [
    { start: [wrist[0], 110], end: wrist, width: 19 },
    { start: wrist, end: palmTop, width: 20 },
    ...buildSegments(finger, 13.5),
  ];
}

function Limb({ segments, color }: { segments: Segment[]; color: string }): ReactNode {
  // All outlines are drawn before all fills, so that the segments merge into one shape.
  const layers = [
    { stroke: ARTWORK_COLORS.outline, extraWidth: OUTLINE_WIDTH },
    { stroke: color, extraWidth: 0 },
  ];
  return layers.map(({ stroke, extraWidth }) => (
    <G key={stroke} stroke={stroke} strokeLinecap="round">
      {segments.map(({ start: [x1, y1], end: [x2, y2], width }, index) => (
        <Line key={index} x1={x1} y1={y1} x2={x2} y2={y2} strokeWidth={width + extraWidth} />
      ))}
    </G>
  ));
}

interface GripPositionIllustrationProps {
  position: GripPosition;
  size?: number;
}

/** A hand on a hold from the side, with a key of the fingers that carry load. Decorative. */
export function GripPositionIllustration({
  position,
  size = 72,
}: GripPositionIllustrationProps): ReactNode {
  const colors = useColors();
  const pose = HAND_POSES[position];
  const handSegments = buildHandSegments(pose);
  const thumbSegments = buildSegments(pose.thumb, 13);
  const isThumbInFront = position === 'fullCrimp';
  return (
    <View aria-hidden style={{ borderRadius: size / 6, overflow: 'hidden', width: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} fill={colors.surfaceRaised} />
        <Path
          d={HOLD_PATHS[pose.hold]}
          fill={ARTWORK_COLORS.wood}
          stroke={ARTWORK_COLORS.woodShadow}
          strokeWidth={1.5}
        />
        {pose.idleFinger && (
          <Limb segments={buildSegments(pose.idleFinger, 11)} color={ARTWORK_COLORS.skinShadow} />
        )}
        <Limb segments={[...handSegments, ...thumbSegments]} color={ARTWORK_COLORS.skin} />
        {isThumbInFront && <Limb segments={thumbSegments.slice(1)} color={ARTWORK_COLORS.skin} />}
        {FINGER_HEIGHTS.map((height, fingerIndex) => {
          const isLoaded = pose.loadedFingers[fingerIndex];
          const drawnHeight = isLoaded ? height : 6;
          return (
            <Rect
              key={fingerIndex}
              x={6 + fingerIndex * 7}
              y={26 - drawnHeight}
              width={5.5}
              height={drawnHeight}
              rx={2.75}
              fill={isLoaded ? colors.accent : colors.textMuted}
            />
          );
        })}
      </Svg>
    </View>
  );
}
