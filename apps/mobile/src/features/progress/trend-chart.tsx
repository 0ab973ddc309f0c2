import { calculateAxisScale, countDaysBetween } from '@hangboard/core';
import type { ReactNode } from 'react';
import { LineChart, type lineDataItem } from 'react-native-gifted-charts';

import { useColors } from '../../ui/theme';
import { ChartFrame } from './chart-frame';
import { useDateLabels } from './use-date-labels';

const EDGE_SPACING = 8;
export const SECOND_LINE_DASHES = [6, 5];

interface TrendChartProps {
  summary: string;
  /** Ascending, at least one. */
  dates: readonly string[];
  /** One value for each of `dates`. */
  values: readonly number[];
  /** Drawn as a dashed line. */
  secondValues?: readonly number[];
  selectedIndex: number;
  onSelect: (index: number | null) => void;
}

/** A line over time, with each point at its date. A touch selects the nearest point. */
export function TrendChart({
  summary,
  dates,
  values,
  secondValues,
  selectedIndex,
  onSelect,
}: TrendChartProps): ReactNode {
  const colors = useColors();
  const { listAxisLabels } = useDateLabels();
  const scale = calculateAxisScale([...values, ...(secondValues ?? [])]);
  const [startDate = ''] = dates;
  const endDate = dates.at(-1) ?? startDate;
  const dayCount = countDaysBetween(startDate, endDate);
  const positions = dates.map((date) =>
    dayCount === 0 ? 0.5 : countDaysBetween(startDate, date) / dayCount,
  );

  function selectNearestPoint(fraction: number | null): void {
    if (fraction === null) return onSelect(null);
    const distances = positions.map((position) => Math.abs(position - fraction));
    onSelect(distances.indexOf(Math.min(...distances)));
  }

  function buildLine(lineValues: readonly number[]): lineDataItem[] {
    return lineValues.map((value, index) => ({
      x: positions[index],
      value: value - scale.min,
      hideDataPoint: index !== selectedIndex,
    }));
  }

  return (
    <ChartFrame
      summary={summary}
      scale={scale}
      dateLabels={listAxisLabels(startDate, endDate)}
      onTouch={selectNearestPoint}
    >
      {(axisProps) => (
        <LineChart
          {...axisProps}
          data={buildLine(values)}
          data2={secondValues && buildLine(secondValues)}
          xOffset={0}
          xScale={axisProps.width - 2 * EDGE_SPACING}
          // The library closes the area at `spacing` times the last index, whatever `x` says.
          spacing={(axisProps.width - 2 * EDGE_SPACING) / Math.max(dates.length - 1, 1)}
          initialSpacing={EDGE_SPACING}
          endSpacing={EDGE_SPACING}
          thickness={3}
          color1={colors.accent}
          color2={colors.text}
          strokeDashArray2={SECOND_LINE_DASHES}
          dataPointsRadius={6}
          dataPointsColor1={colors.accent}
          dataPointsColor2={colors.text}
          areaChart={!secondValues && dayCount > 0}
          startFillColor={colors.accent}
          endFillColor={colors.accent}
          startOpacity={0.3}
          endOpacity={0}
        />
      )}
    </ChartFrame>
  );
}
