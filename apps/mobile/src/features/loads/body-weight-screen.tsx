import { convertFromKg, createBodyWeightId } from '@hangboard/core';
import Scale from 'lucide-react-native/icons/scale';
import { type ReactNode, useState } from 'react';

import { useDatabaseMutation } from '../../database/database-hooks';
import { deleteRecord } from '../../database/record-store';
import { useToday } from '../../services/calendar-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { QueryState } from '../../ui/query-state';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useFormatters } from '../../ui/use-formatters';
import { ChartReadout } from '../progress/chart-parts';
import { TrendChart } from '../progress/trend-chart';
import { useDateLabels } from '../progress/use-date-labels';
import type { BodyWeightEntry } from './body-weight-repository';
import { BodyWeightSheet } from './body-weight-sheet';
import { useBodyWeights } from './load-queries';

const PAGE_SIZE = 30;

function BodyWeightChart({ entries }: { entries: readonly BodyWeightEntry[] }): ReactNode {
  const { weightUnit, formatNumber, formatWeight } = useFormatters();
  const { formatPastDate } = useDateLabels();
  const [touchedDate, setTouchedDate] = useState<string | null>(null);
  const points = [...entries].reverse();
  const point = points.find(({ date }) => date === touchedDate) ?? points.at(-1);
  if (!point) return null;
  const weightsKg = points.map(({ weightKg }) => weightKg);
  return (
    <Card>
      <ChartReadout
        value={formatNumber(convertFromKg(point.weightKg, weightUnit))}
        unit={weightUnit}
        caption={formatPastDate(point.date)}
      />
      <TrendChart
        summary={`Body weight between ${formatWeight(Math.min(...weightsKg))} and ${formatWeight(Math.max(...weightsKg))}`}
        dates={points.map(({ date }) => date)}
        values={weightsKg.map((weightKg) => convertFromKg(weightKg, weightUnit))}
        selectedIndex={points.indexOf(point)}
        onSelect={(index) => setTouchedDate(points[index ?? -1]?.date ?? null)}
      />
    </Card>
  );
}

export function BodyWeightScreen(): ReactNode {
  const today = useToday();
  const { formatWeight } = useFormatters();
  const { formatPastDate } = useDateLabels();
  const { askConfirmation } = useDialogs();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [editedDate, setEditedDate] = useState<string | null>(null);
  const query = useBodyWeights(limit);
  const editedEntry = query.data?.find(({ date }) => date === editedDate);
  const deleteMutation = useDatabaseMutation((transaction, date: string) =>
    deleteRecord(transaction, 'bodyWeights', createBodyWeightId(date)),
  );

  async function confirmDeletion(date: string): Promise<void> {
    setEditedDate(null);
    const isConfirmed = await askConfirmation({
      title: 'Delete this entry?',
      message: 'Logged workouts keep the body weight they were saved with.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(date);
  }

  return (
    <Screen
      header={<ScreenHeader title="Body weight" />}
      footer={<Button label="Add today's weight" onPress={() => setEditedDate(today)} />}
    >
      <QueryState query={query}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState
              icon={Scale}
              title="No body weight yet"
              message="The load on your fingers is your body weight plus what you add. Once is enough to start; update it when it changes."
            />
          ) : (
            <>
              <BodyWeightChart entries={entries} />
              <RowGroup>
                {entries.map(({ date, weightKg }) => (
                  <ListRow
                    key={date}
                    title={formatPastDate(date)}
                    value={formatWeight(weightKg)}
                    onPress={() => setEditedDate(date)}
                  />
                ))}
              </RowGroup>
              {entries.length === limit && (
                <Button
                  variant="surface"
                  label="Show earlier entries"
                  onPress={() => setLimit(limit + PAGE_SIZE)}
                />
              )}
            </>
          )
        }
      </QueryState>
      {editedDate !== null && (
        <BodyWeightSheet
          date={editedDate}
          initialWeightKg={(editedEntry ?? query.data?.[0])?.weightKg ?? null}
          onDismiss={() => setEditedDate(null)}
          onDelete={editedEntry && (() => void confirmDeletion(editedDate))}
        />
      )}
    </Screen>
  );
}
