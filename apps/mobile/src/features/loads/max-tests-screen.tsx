import {
  calculateBodyWeightPercent,
  calculateMaxLoadKg,
  convertFromKg,
  formatTestKey,
  isRetestDue,
  listCurrentTests,
  type MaxTest,
} from '@hangboard/core';
import { useRouter } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';

import { useDatabaseMutation } from '../../database/database-hooks';
import { deleteRecord } from '../../database/record-store';
import { useToday } from '../../services/calendar-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { QueryState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useFormatters } from '../../ui/use-formatters';
import { joinDetails } from '../exercises/exercise-labels';
import { ChartReadout, ChartTitle } from '../progress/chart-parts';
import { formatLoad, formatTestConditions, formatTotalLoad } from '../progress/series-labels';
import { TrendChart } from '../progress/trend-chart';
import { useDateLabels } from '../progress/use-date-labels';
import { useMaxTests } from './load-queries';

const PAGE_SIZE = 5;

function TestRow({ test }: { test: MaxTest }): ReactNode {
  const formatters = useFormatters();
  const { formatPastDate } = useDateLabels();
  const { askConfirmation } = useDialogs();
  const deleteMutation = useDatabaseMutation((transaction) =>
    deleteRecord(transaction, 'maxTests', test.id),
  );

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Delete this result?',
      message: 'Percentages follow the latest result that remains.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate();
  }

  return (
    <ListRow
      title={formatPastDate(test.date)}
      subtitle={`${formatLoad(test, test.addedKg, formatters)} at ${formatters.formatWeight(test.bodyWeightKg)}`}
      trailing={
        <IconButton
          icon={Trash}
          color="textMuted"
          label={`Delete the result of ${formatPastDate(test.date)}`}
          onPress={() => void confirmDeletion()}
        />
      }
    />
  );
}

/** `tests` share their conditions, and run from the newest to the oldest. */
function TestHistoryCard({ tests }: { tests: readonly MaxTest[] }): ReactNode {
  const today = useToday();
  const formatters = useFormatters();
  const { formatPastDate } = useDateLabels();
  const [touchedId, setTouchedId] = useState<string | null>(null);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [latestTest] = tests;
  if (!latestTest) return null;

  const points = [...tests].reverse();
  const point = points.find(({ id }) => id === touchedId) ?? latestTest;
  const maxLoadKg = calculateMaxLoadKg(point);
  const loads = points.map((test) =>
    convertFromKg(calculateMaxLoadKg(test), formatters.weightUnit),
  );
  const latestLoad = formatTotalLoad(calculateMaxLoadKg(latestTest), formatters);
  return (
    <Card>
      <ChartTitle>{formatTestConditions(latestTest)}</ChartTitle>
      <ChartReadout
        value={formatters.formatNumber(convertFromKg(maxLoadKg, formatters.weightUnit))}
        unit={`${formatters.weightUnit} total load`}
        caption={joinDetails([
          formatPastDate(point.date),
          `${Math.round(calculateBodyWeightPercent(maxLoadKg, point.bodyWeightKg))} % of body weight`,
        ])}
      />
      {tests.length > 1 && (
        <TrendChart
          summary={`${tests.length} tests, the latest at ${latestLoad} total load`}
          dates={points.map(({ date }) => date)}
          values={loads}
          selectedIndex={points.indexOf(point)}
          onSelect={(index) => setTouchedId(points[index ?? -1]?.id ?? null)}
        />
      )}
      {isRetestDue(latestTest, today) && (
        <Banner tone="warning" icon={Gauge} message="Six weeks have passed. Time to retest." />
      )}
      <Column>
        {tests.slice(0, limit).map((test) => (
          <TestRow key={test.id} test={test} />
        ))}
      </Column>
      {tests.length > limit && (
        <Button
          variant="secondary"
          size="small"
          label="Show earlier results"
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

export function MaxTestsScreen(): ReactNode {
  const router = useRouter();
  return (
    <Screen
      header={<ScreenHeader title="Max-hang tests" />}
      footer={<Button label="Take a test" onPress={() => router.push('/max-test')} />}
    >
      <QueryState query={useMaxTests()}>
        {(tests) =>
          tests.length === 0 ? (
            <EmptyState
              icon={Gauge}
              title="No test yet"
              message="A guided test finds the most you can hold for 7 seconds. Plans written in percentages take their loads from it."
            />
          ) : (
            listCurrentTests(tests)
              .map(formatTestKey)
              .map((key) => (
                <TestHistoryCard
                  key={key}
                  tests={tests.filter((test) => formatTestKey(test) === key)}
                />
              ))
          )
        }
      </QueryState>
    </Screen>
  );
}
