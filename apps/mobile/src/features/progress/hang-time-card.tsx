import { calculateAxisScale, countDaysBetween, type WeeklyHangTime } from '@hangboard/core';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactNode, useState } from 'react';
import { BarChart } from 'react-native-gifted-charts';

import { Card } from '../../ui/card';
import { formatDuration } from '../../ui/formatters';
import { useColors } from '../../ui/theme';
import { useFormatters } from '../../ui/use-formatters';
import { ChartFrame } from './chart-frame';
import { ChartPlaceholder, ChartReadout, ChartTitle } from './chart-parts';
import { useDateLabels } from './use-date-labels';

const GAP_FRACTION = 0.3;
const UNSELECTED_ALPHA = '66';

function HangTimeChart({ periods }: { periods: readonly WeeklyHangTime[] }): ReactNode {
  const colors = useColors();
  const { formatNumber } = useFormatters();
  const { formatPastDate, listAxisLabels } = useDateLabels();
  const [touchedDate, setTouchedDate] = useState<string | null>(null);
  const trainedPeriods = periods.filter(({ hangTimeSec }) => hangTimeSec > 0);
  const [firstPeriod] = periods;
  const period =
    periods.find(({ startDate }) => startDate === touchedDate) ?? trainedPeriods.at(-1);
  if (!firstPeriod || !period) {
    return <ChartPlaceholder icon={ChartColumn} message="No hangs in this period." />;
  }

  const isWeekly = countDaysBetween(firstPeriod.startDate, firstPeriod.endDate) < 7;
  const minutes = periods.map(({ hangTimeSec }) => hangTimeSec / 60);
  const averageSec = periods.reduce((sum, each) => sum + each.hangTimeSec, 0) / periods.length;
  const highestSec = Math.max(...periods.map(({ hangTimeSec }) => hangTimeSec));

  function selectPeriod(fraction: number | null): void {
    if (fraction === null) return setTouchedDate(null);
    const index = Math.min(Math.floor(fraction * periods.length), periods.length - 1);
    setTouchedDate(periods[index]?.startDate ?? null);
  }

  return (
    <>
      <ChartReadout
        value={formatNumber(Number((period.hangTimeSec / 60).toFixed(1)))}
        unit={isWeekly ? 'min' : 'min a week'}
        caption={`${formatPastDate(period.startDate)} to ${formatPastDate(period.endDate)}`}
      />
      <ChartFrame
        summary={`Hang time per week: ${formatDuration(averageSec)} on average, ${formatDuration(highestSec)} at most`}
        scale={calculateAxisScale([0, ...minutes])}
        dateLabels={listAxisLabels(firstPeriod.startDate, (periods.at(-1) ?? period).endDate)}
        onTouch={selectPeriod}
      >
        {(axisProps) => {
          // The last bar has no gap after it.
          const slotWidth = axisProps.width / (periods.length - GAP_FRACTION);
          const spacing = slotWidth * GAP_FRACTION;
          return (
            <BarChart
              {...axisProps}
              data={periods.map((each, index) => ({
                value: minutes[index],
                frontColor: each === period ? colors.accent : colors.accent + UNSELECTED_ALPHA,
              }))}
              barWidth={slotWidth - spacing}
              spacing={spacing}
              initialSpacing={0}
              endSpacing={0}
              barBorderTopLeftRadius={4}
              barBorderTopRightRadius={4}
              disablePress
            />
          );
        }}
      </ChartFrame>
    </>
  );
}

export function HangTimeCard({ periods }: { periods: readonly WeeklyHangTime[] }): ReactNode {
  return (
    <Card>
      <ChartTitle>Hang time per week</ChartTitle>
      <HangTimeChart periods={periods} />
    </Card>
  );
}
