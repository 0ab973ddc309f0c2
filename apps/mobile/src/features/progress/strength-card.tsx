import { convertFromKg, type DateRange } from '@hangboard/core';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '../../ui/card';
import { QueryState } from '../../ui/query-state';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';
import { useFormatters } from '../../ui/use-formatters';
import { joinDetails } from '../exercises/exercise-labels';
import { ChartPlaceholder, ChartReadout, ChartTitle } from './chart-parts';
import { Dropdown } from './dropdown';
import {
  type StrengthMetric,
  type StrengthPoint,
  type StrengthTrendData,
  useStrengthTrend,
} from './progress-queries';
import type { PersonalRecord } from './record-queries';
import { formatLoad, formatSeriesName } from './series-labels';
import { TrendChart } from './trend-chart';
import { useDateLabels } from './use-date-labels';

function StrengthTrend({ series, metric, points }: StrengthTrendData): ReactNode {
  const styles = useStyles();
  const formatters = useFormatters();
  const { formatPastDate } = useDateLabels();
  const [touchedDate, setTouchedDate] = useState<string | null>(null);
  const [firstPoint] = points;
  const point = points.find(({ date }) => date === touchedDate) ?? points.at(-1);
  if (!firstPoint || !point) {
    const message = 'Nothing on this grip in this period. Pick a longer one at the top.';
    return <ChartPlaceholder icon={ChartLine} message={message} />;
  }

  const isPercent = metric === 'bodyWeightPercent';
  const unit = isPercent ? '% of body weight' : `${formatters.weightUnit} total load`;
  const getValue = ({ value }: StrengthPoint): number =>
    isPercent ? value : convertFromKg(value, formatters.weightUnit);
  const roundValue = (value: number): number => Number(value.toFixed(isPercent ? 0 : 1));
  const describePoint = (each: StrengthPoint): string =>
    `${formatters.formatNumber(roundValue(getValue(each)))} ${unit} on ${formatPastDate(each.date)}`;
  const change = roundValue(getValue(point)) - roundValue(getValue(firstPoint));
  const changeText = (change < 0 ? '−' : '+') + formatters.formatNumber(Math.abs(change));
  const lastPoint = points.at(-1) ?? point;
  const trend =
    points.length === 1
      ? describePoint(point)
      : `from ${describePoint(firstPoint)} to ${describePoint(lastPoint)}`;

  return (
    <>
      <ChartReadout
        value={formatters.formatNumber(roundValue(getValue(point)))}
        unit={unit}
        caption={joinDetails([
          formatPastDate(point.date),
          formatLoad(series, point.addedKg, formatters),
        ])}
        trailing={
          change !== 0 && (
            <View style={[styles.change, change > 0 && styles.gain]}>
              <Text
                variant="captionStrong"
                color={change > 0 ? 'success' : 'text'}
                aria-label={`${changeText} since ${formatPastDate(firstPoint.date)}`}
              >
                {changeText}
              </Text>
            </View>
          )
        }
      />
      <TrendChart
        summary={`Strength, ${formatSeriesName(series)}: ${trend}`}
        dates={points.map(({ date }) => date)}
        values={points.map(getValue)}
        selectedIndex={points.indexOf(point)}
        onSelect={(index) => setTouchedDate(points[index ?? -1]?.date ?? null)}
      />
      {points.length === 1 && (
        <Text variant="caption" color="textMuted" align="center">
          Your starting point. Train this grip again to draw the line.
        </Text>
      )}
    </>
  );
}

interface StrengthCardProps {
  records: readonly PersonalRecord[];
  dateRange: DateRange;
}

export function StrengthCard({ records, dateRange }: StrengthCardProps): ReactNode {
  const { weightUnit } = useFormatters();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const [metric, setMetric] = useState<StrengthMetric>('bodyWeightPercent');
  const record =
    records.find(({ seriesKey }) => seriesKey === selectedKey) ??
    records.find(({ series }) => series.hand === 'both') ??
    records[0];
  // A lift has a total load before any body weight is known.
  const shownMetric = record?.bodyWeightKg === null ? 'totalLoad' : metric;
  const trendQuery = useStrengthTrend({
    seriesKey: record?.seriesKey ?? '',
    metric: shownMetric,
    dateRange,
  });

  if (!record) {
    return (
      <Card>
        <ChartTitle>Strength</ChartTitle>
        <ChartPlaceholder
          icon={ChartLine}
          message="Timed hangs with your feet off the floor show up here, once the app knows your body weight."
        />
      </Card>
    );
  }
  return (
    <Card>
      <Dropdown
        variant="title"
        label="Grip"
        value={record.seriesKey}
        onChange={setSelectedKey}
        options={records.map(({ seriesKey, series }) => ({
          value: seriesKey,
          label: formatSeriesName(series),
        }))}
      />
      <QueryState query={trendQuery}>{(trend) => <StrengthTrend {...trend} />}</QueryState>
      {record.bodyWeightKg !== null && (
        <SegmentedControl<StrengthMetric>
          label="Strength unit"
          value={metric}
          onChange={setMetric}
          options={[
            { value: 'bodyWeightPercent', label: '% body weight' },
            { value: 'totalLoad', label: `Total ${weightUnit}` },
          ]}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  change: {
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
  gain: { backgroundColor: colors.successSurface },
}));
