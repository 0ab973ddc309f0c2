import type { HabitDayStatus } from '@hangboard/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../ui/theme';
import { DAY_STATUS_APPEARANCES } from './day-status-appearance';
import { GRID_WEEK_COUNT } from './habit-queries';

const COLUMN_WIDTH = 24;
const ROW_HEIGHT = 17;
const GRID_WIDTH = COLUMN_WIDTH * GRID_WEEK_COUNT;
const GRID_HEIGHT = ROW_HEIGHT * 7;

// Relative to the centre of a cell.
const CELL_PATH =
  'm-6 -6.5h12a4 4 0 0 1 4 4v5a4 4 0 0 1 -4 4h-12a4 4 0 0 1 -4 -4v-5a4 4 0 0 1 4 -4z';
const DASH_PATH = 'm-3 0h6';

/** One column a week, oldest first. Each status is one path, so a grid is a few native views. */
export const HabitGrid = memo(function HabitGrid({
  statuses,
}: {
  statuses: readonly HabitDayStatus[];
}): ReactNode {
  const colors = useColors();

  function buildPath(status: HabitDayStatus, cellPath: string): string {
    return statuses
      .flatMap((dayStatus, dayIndex) => {
        const x = (Math.floor(dayIndex / 7) + 0.5) * COLUMN_WIDTH;
        const y = ((dayIndex % 7) + 0.5) * ROW_HEIGHT;
        return dayStatus === status ? `M${x} ${y}${cellPath}` : [];
      })
      .join('');
  }

  return (
    <View aria-hidden style={styles.grid}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${GRID_WIDTH} ${GRID_HEIGHT}`}>
        {[...new Set(statuses)].map((status) => {
          const { fill, outline } = DAY_STATUS_APPEARANCES[status];
          const isPaused = status === 'paused';
          const stroke = isPaused ? 'textMuted' : outline;
          return (
            <Path
              key={status}
              d={buildPath(status, isPaused ? DASH_PATH : CELL_PATH)}
              fill={fill ? colors[fill] : 'none'}
              stroke={stroke ? colors[stroke] : 'none'}
              strokeWidth={1.2}
              strokeLinecap="round"
            />
          );
        })}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexGrow: 1, flexBasis: 130, maxWidth: 230, aspectRatio: GRID_WIDTH / GRID_HEIGHT },
});
