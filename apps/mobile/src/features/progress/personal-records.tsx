import { calculateBodyWeightPercent } from '@hangboard/core';
import { useRouter } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode, useState } from 'react';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { useFormatters } from '../../ui/use-formatters';
import { joinDetails } from '../exercises/exercise-labels';
import { ChartPlaceholder } from './chart-parts';
import type { PersonalRecord } from './record-queries';
import { formatLoad, formatSeriesName, formatTotalLoad } from './series-labels';
import { useDateLabels } from './use-date-labels';

const COLLAPSED_RECORD_COUNT = 3;

function RecordRow({ record }: { record: PersonalRecord }): ReactNode {
  const router = useRouter();
  const formatters = useFormatters();
  const { formatPastDate } = useDateLabels();
  const { series, addedKg, totalLoadKg, bodyWeightKg } = record;
  return (
    <ListRow
      title={formatSeriesName(series)}
      subtitle={joinDetails([
        formatPastDate(record.date),
        series.movement !== 'lift' && formatLoad(series, addedKg, formatters),
      ])}
      onPress={() => router.push(`/workouts/${record.workoutId}`)}
      trailing={
        <Column align="flex-end">
          <Text variant="numeral">{formatTotalLoad(totalLoadKg, formatters)}</Text>
          {bodyWeightKg !== null && (
            <Text variant="caption" color="textMuted">
              {Math.round(calculateBodyWeightPercent(totalLoadKg, bodyWeightKg))} %
            </Text>
          )}
        </Column>
      }
    />
  );
}

export function PersonalRecords({ records }: { records: readonly PersonalRecord[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownRecords = isExpanded ? records : records.slice(0, COLLAPSED_RECORD_COUNT);
  return (
    <>
      <SectionHeader
        title="Personal records"
        action={
          records.length > COLLAPSED_RECORD_COUNT && (
            <Button
              variant="link"
              size="small"
              label={isExpanded ? 'Show fewer' : `Show all ${records.length}`}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )
        }
      />
      {records.length === 0 ? (
        <Card>
          <ChartPlaceholder icon={Trophy} message="Your heaviest hang on each grip is kept here." />
        </Card>
      ) : (
        <RowGroup footnote="Total load, and as a share of your body weight on the day.">
          {shownRecords.map((record) => (
            <RecordRow key={record.seriesKey} record={record} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
