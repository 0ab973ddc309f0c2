import {
  convertFromKg,
  type DateRange,
  formatSeriesKey,
  type StrengthSeries,
} from '@hangboard/core';
import Hand from 'lucide-react-native/icons/hand';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { QueryState } from '../../ui/query-state';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useFormatters } from '../../ui/use-formatters';
import { ChartPlaceholder } from './chart-parts';
import { Dropdown } from './dropdown';
import { type HandComparisonPoint, useHandComparison } from './progress-queries';
import type { PersonalRecord } from './record-queries';
import { formatSeriesName, formatTotalLoad } from './series-labels';
import { SECOND_LINE_DASHES, TrendChart } from './trend-chart';
import { useDateLabels } from './use-date-labels';

function describeDifference({ leftKg, rightKg }: HandComparisonPoint): string {
  const strongerKg = Math.max(leftKg, rightKg);
  const percent = Math.round((Math.abs(leftKg - rightKg) / strongerKg) * 100);
  if (strongerKg <= 0 || percent === 0) return 'Both hands are level';
  return `${leftKg < rightKg ? 'Left' : 'Right'} is ${percent} % behind`;
}

function HandLoad({ hand, loadKg }: { hand: 'Left' | 'Right'; loadKg: number }): ReactNode {
  const colors = useColors();
  const formatters = useFormatters();
  const stroke =
    hand === 'Left'
      ? { stroke: colors.accent }
      : { stroke: colors.text, strokeDasharray: SECOND_LINE_DASHES };
  return (
    <Column accessible isFlexible>
      <Text variant="numeral">{formatTotalLoad(loadKg, formatters)}</Text>
      <Row gap="sm">
        <Svg width={17} height={4}>
          <Line x1={0} x2={17} y1={2} y2={2} strokeWidth={3} {...stroke} />
        </Svg>
        <Text variant="caption" color="textMuted">
          {hand}
        </Text>
      </Row>
    </Column>
  );
}

function HandTrends({ points }: { points: readonly HandComparisonPoint[] }): ReactNode {
  const formatters = useFormatters();
  const { formatPastDate } = useDateLabels();
  const [touchedDate, setTouchedDate] = useState<string | null>(null);
  const point = points.find(({ date }) => date === touchedDate) ?? points.at(-1);
  if (!point) {
    const message = 'No session with each hand on this grip in this period.';
    return <ChartPlaceholder icon={Hand} message={message} />;
  }

  const convertLoad = (loadKg: number): number => convertFromKg(loadKg, formatters.weightUnit);
  const caption = `${describeDifference(point)} · ${formatPastDate(point.date)}`;
  const [leftLoad, rightLoad] = [point.leftKg, point.rightKg].map((loadKg) =>
    formatTotalLoad(loadKg, formatters),
  );
  return (
    <>
      <Row gap="md">
        <HandLoad hand="Left" loadKg={point.leftKg} />
        <HandLoad hand="Right" loadKg={point.rightKg} />
      </Row>
      <TrendChart
        summary={`Left ${leftLoad}, right ${rightLoad}. ${caption}`}
        dates={points.map(({ date }) => date)}
        values={points.map(({ leftKg }) => convertLoad(leftKg))}
        secondValues={points.map(({ rightKg }) => convertLoad(rightKg))}
        selectedIndex={points.indexOf(point)}
        onSelect={(index) => setTouchedDate(points[index ?? -1]?.date ?? null)}
      />
      <Text variant="caption" color="textMuted" align="center">
        {caption}
      </Text>
    </>
  );
}

function HandComparison({
  series,
  dateRange,
}: {
  series: StrengthSeries;
  dateRange: DateRange;
}): ReactNode {
  const query = useHandComparison(series, dateRange);
  return <QueryState query={query}>{(points) => <HandTrends points={points} />}</QueryState>;
}

interface HandComparisonCardProps {
  records: readonly PersonalRecord[];
  dateRange: DateRange;
}

export function HandComparisonCard({ records, dateRange }: HandComparisonCardProps): ReactNode {
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const seriesKeys = new Set(records.map(({ seriesKey }) => seriesKey));
  const pairedRecords = records.filter(
    ({ series }) =>
      series.hand === 'left' && seriesKeys.has(formatSeriesKey({ ...series, hand: 'right' })),
  );
  const record =
    pairedRecords.find(({ seriesKey }) => seriesKey === selectedKey) ?? pairedRecords[0];

  return (
    <Card>
      <Text variant="headline" role="heading">
        Left against right
      </Text>
      {record ? (
        <>
          <View style={styles.dropdown}>
            <Dropdown
              variant="title"
              label="Compared grip"
              value={record.seriesKey}
              onChange={setSelectedKey}
              options={pairedRecords.map(({ seriesKey, series }) => ({
                value: seriesKey,
                label: formatSeriesName({ ...series, hand: 'both' }),
              }))}
            />
          </View>
          <HandComparison series={record.series} dateRange={dateRange} />
        </>
      ) : (
        <ChartPlaceholder
          icon={Hand}
          message="Train one hand at a time on the same grip to see which is ahead."
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ dropdown: { marginTop: -SPACING.xs } });
