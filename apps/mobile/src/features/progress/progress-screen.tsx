import { PROGRESS_RANGES, type ProgressRange } from '@hangboard/core';
import { useRouter } from 'expo-router';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { type ReactNode, useState } from 'react';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { QueryState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/screen-header';
import { Stat, StatRow } from '../../ui/stat';
import { useFormatters } from '../../ui/use-formatters';
import { BodyWeightBanner } from '../loads/body-weight-banner';
import { MeasurementLinks } from '../loads/measurement-links';
import { MedalShelf } from '../medals/medal-shelf';
import { Dropdown } from './dropdown';
import { HandComparisonCard } from './hand-comparison-card';
import { HangTimeCard } from './hang-time-card';
import { PersonalRecords } from './personal-records';
import { type ProgressOverview, useProgressOverview } from './progress-queries';
import { RecentWorkouts } from './recent-workouts';
import { usePersonalRecords } from './record-queries';
import { StrengthCard } from './strength-card';

const SECONDS_PER_HOUR = 3_600;
const RANGE_LABELS: Record<ProgressRange, string> = {
  month: '1 month',
  threeMonths: '3 months',
  year: '1 year',
  all: 'All time',
};
const RANGE_OPTIONS = PROGRESS_RANGES.map((value) => ({ value, label: RANGE_LABELS[value] }));

function TotalsCard({ overview }: { overview: ProgressOverview }): ReactNode {
  const { formatNumber } = useFormatters();
  const { workoutCount, repsDone, repsPlanned, hangTimeSec } = overview;
  const isInHours = hangTimeSec >= SECONDS_PER_HOUR;
  const hangTime = hangTimeSec / (isInHours ? SECONDS_PER_HOUR : 60);
  const heldPercent = repsPlanned === 0 ? '–' : String(Math.floor((repsDone * 100) / repsPlanned));
  return (
    <Card>
      <StatRow>
        <Stat
          value={formatNumber(workoutCount)}
          label={workoutCount === 1 ? 'Workout' : 'Workouts'}
        />
        <Stat value={heldPercent} unit="%" label="Reps held" />
        <Stat
          value={formatNumber(Number(hangTime.toFixed(hangTime < 10 ? 1 : 0)))}
          unit={isInHours ? 'h' : 'min'}
          label="Hanging"
        />
      </StatRow>
    </Card>
  );
}

function FirstUse(): ReactNode {
  const router = useRouter();
  return (
    <>
      <Card>
        <EmptyState
          icon={TrendingUp}
          title="Watch yourself get stronger"
          message="Save a workout and your strength on each grip, your hang time and your records appear here."
        >
          <Button label="Go to training" onPress={() => router.navigate('/')} />
          <Button
            variant="secondary"
            label="Add a past workout"
            onPress={() => router.push('/workouts/new')}
          />
        </EmptyState>
      </Card>
      <MeasurementLinks />
      <MedalShelf />
    </>
  );
}

function ProgressSections({ overview }: { overview: ProgressOverview }): ReactNode {
  const { dateRange } = overview;
  return (
    <QueryState query={usePersonalRecords()}>
      {(records) => (
        <>
          <BodyWeightBanner />
          <StrengthCard records={records} dateRange={dateRange} />
          <TotalsCard overview={overview} />
          <MedalShelf />
          <RecentWorkouts />
          <PersonalRecords records={records} />
          <HangTimeCard periods={overview.weeklyHangTimes} />
          <HandComparisonCard records={records} dateRange={dateRange} />
          <MeasurementLinks />
        </>
      )}
    </QueryState>
  );
}

export function ProgressScreen(): ReactNode {
  const [range, setRange] = useState<ProgressRange>('threeMonths');
  const overviewQuery = useProgressOverview(range);
  const rangeDropdown = overviewQuery.data?.hasWorkouts && (
    <Dropdown
      variant="pill"
      label="Period"
      options={RANGE_OPTIONS}
      value={range}
      onChange={setRange}
    />
  );
  return (
    <Screen isTab header={<TabHeader title="Progress" actions={rangeDropdown} />}>
      <QueryState query={overviewQuery}>
        {(overview) =>
          overview.hasWorkouts ? <ProgressSections overview={overview} /> : <FirstUse />
        }
      </QueryState>
    </Screen>
  );
}
