import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '../../../ui/theme';
import { Label, Stroke } from './drawing-parts';

const BASELINE_Y = 148;
const WARM_UP_PERCENTS = [50, 70, 80, 90, 100];
const WEEK_HEIGHTS = [66, 78, 90, 62, 96, 108, 120, 84];
const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

export function WarmUpDrawing(): ReactNode {
  const colors = useColors();
  return (
    <>
      <Stroke path="M22 38 H44 L52 24 L62 52 L72 14 L82 38 H104" color="accent" width={3} />
      {WARM_UP_PERCENTS.map((percent, stepIndex) => {
        const isWorkingSet = percent === 100;
        const x = 22 + stepIndex * 57;
        const height = percent * 1.6 - 30;
        return (
          <G key={percent}>
            <Rect
              x={x}
              y={BASELINE_Y - height}
              width={48}
              height={height}
              rx={10}
              fill={colors.accent}
              fillOpacity={isWorkingSet ? 1 : 0.16 + stepIndex * 0.14}
            />
            <Label x={x + 24} y={168} color={isWorkingSet ? 'text' : 'textMuted'}>
              {isWorkingSet ? 'Go' : `${percent} %`}
            </Label>
          </G>
        );
      })}
    </>
  );
}

export function ProgressionDrawing(): ReactNode {
  const colors = useColors();
  return (
    <>
      <Stroke path="M26 66 L222 16" color="textMuted" width={3} isDotted />
      <Stroke path="M214 12 L224 15.5 L217 24" color="textMuted" width={2.5} />
      {WEEK_HEIGHTS.map((height, weekIndex) => {
        const isDeload = weekIndex % 4 === 3;
        const x = 20 + weekIndex * 36;
        return (
          <G key={weekIndex}>
            <Rect
              x={x}
              y={BASELINE_Y - height}
              width={28}
              height={height}
              rx={8}
              fill={isDeload ? colors.border : colors.accent}
            />
            <Label x={x + 14} y={168} color={isDeload ? 'text' : 'textMuted'}>
              {isDeload ? 'Easy' : `W${weekIndex + 1}`}
            </Label>
          </G>
        );
      })}
    </>
  );
}

export function RestDaysDrawing(): ReactNode {
  const colors = useColors();
  return (
    <>
      {[37, 119].map((x) => (
        <G key={x} transform={`translate(${x} 0)`}>
          <Stroke path="M4 76 C18 46 64 46 78 76" color="textMuted" width={3} isDotted />
          <Label x={41} y={42} color="text">
            48 h
          </Label>
        </G>
      ))}
      {WEEKDAY_INITIALS.map((initial, dayIndex) => {
        const isTrainingDay = [0, 2, 4].includes(dayIndex);
        return (
          <G key={dayIndex} transform={`translate(${37 + dayIndex * 41} 102)`}>
            <Circle r={18} fill={isTrainingDay ? colors.accent : colors.surfaceRaised} />
            {isTrainingDay ? (
              <Stroke path="M-7 0 L-2 5 L7 -5" color="onAccent" width={3} />
            ) : (
              <Path d="M0 -9 A9 9 0 1 0 9 1 A7 7 0 0 1 0 -9 Z" fill={colors.textMuted} />
            )}
            <Label x={0} y={42} color={isTrainingDay ? 'text' : 'textMuted'}>
              {initial}
            </Label>
          </G>
        );
      })}
    </>
  );
}
