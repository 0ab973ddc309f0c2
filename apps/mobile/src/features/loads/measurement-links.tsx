import { isRetestDue } from '@hangboard/core';
import { useRouter } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';

import { useToday } from '../../services/calendar-context';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { useFormatters } from '../../ui/use-formatters';
import { useDateLabels } from '../progress/use-date-labels';
import { useBodyWeight, useMaxTests } from './load-queries';

export function BodyWeightLink(): ReactNode {
  const router = useRouter();
  const { formatWeight } = useFormatters();
  const { data: bodyWeightKg } = useBodyWeight();
  return (
    <ListRow
      icon={Scale}
      title="Body weight"
      subtitle={bodyWeightKg ? formatWeight(bodyWeightKg) : 'Needed for records and percentages'}
      onPress={() => router.push('/body-weight')}
    />
  );
}

export function MaxTestsLink(): ReactNode {
  const router = useRouter();
  const today = useToday();
  const { formatPastDate } = useDateLabels();
  const lastTest = useMaxTests().data?.[0];
  const status = lastTest && isRetestDue(lastTest, today) ? 'Retest due · last' : 'Last tested';
  return (
    <ListRow
      icon={Gauge}
      title="Max-hang tests"
      subtitle={
        lastTest ? `${status} ${formatPastDate(lastTest.date)}` : 'Find your training loads'
      }
      onPress={() => router.push('/tests')}
    />
  );
}

export function MeasurementLinks(): ReactNode {
  return (
    <RowGroup>
      <MaxTestsLink />
      <BodyWeightLink />
    </RowGroup>
  );
}
