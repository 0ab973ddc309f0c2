import { isRetestDue, localDateSchema, type MaxTest } from '@hangboard/core';
import Gauge from 'lucide-react-native/icons/gauge';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import {
  useDatabaseMutation,
  useDatabaseQuery,
  useLocalValue,
} from '../../database/database-hooks';
import { type LocalValue, readLocalValue, writeLocalValue } from '../../database/local-values';
import { useToday } from '../../services/calendar-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { SPACING } from '../../ui/tokens';
import { useFormatters } from '../../ui/use-formatters';
import { formatExerciseTitle } from '../exercises/exercise-labels';
import { formatLoad, formatTestConditions } from '../progress/series-labels';
import { SCHEDULE_TOPICS } from '../schedule/schedule-queries';
import { type BreakAdvice, readBreakAdvice } from './break-advice';
import { EXERCISE_LOAD_TOPICS } from './exercise-loads';
import { useMaxTests } from './load-queries';
import { useApplyLoads } from './use-apply-loads';
import { useOpenMaxTest } from './use-open-max-test';

const dismissalsSchema = z.object({ break: localDateSchema, retest: localDateSchema }).partial();
type Dismissals = z.infer<typeof dismissalsSchema>;

/** Holds the date of the workout or test whose advice was dismissed, so that later advice shows. */
const DISMISSALS: LocalValue<Dismissals> = {
  key: 'loadAdviceDismissals',
  schema: dismissalsSchema,
};

function DismissButton({ label, dismissal }: { label: string; dismissal: Dismissals }): ReactNode {
  const dismissMutation = useDatabaseMutation(async (transaction) => {
    const dismissals = await readLocalValue(transaction, DISMISSALS);
    await writeLocalValue(transaction, DISMISSALS, { ...dismissals, ...dismissal });
  });
  return (
    <Button variant="link" size="small" label={label} onPress={() => dismissMutation.mutate()} />
  );
}

function BreakBanner({ advice }: { advice: BreakAdvice }): ReactNode {
  const formatters = useFormatters();
  const applyLoads = useApplyLoads();
  const { planId, reductions, weekCount, lastWorkoutDate } = advice;
  const canApply = planId !== null && reductions.length > 0;
  const lines = reductions.map(
    ({ load: { exercise, grips }, suggestion }) =>
      `${formatExerciseTitle(exercise, grips)}: ${formatLoad(exercise, suggestion.addedKg, formatters)}`,
  );
  const reason = `After ${weekCount} weeks off, start about 10 % lighter than you left off.`;
  return (
    <Banner
      tone="warning"
      icon={TrendingDown}
      title="Ease back in"
      message={[reason, ...lines].join('\n')}
    >
      {canApply && (
        <Button
          size="small"
          label="Lower my loads"
          style={styles.applyButton}
          onPress={() => applyLoads(planId, reductions)}
        />
      )}
      <DismissButton
        label={canApply ? 'Keep them' : 'Got it'}
        dismissal={{ break: lastWorkoutDate }}
      />
    </Banner>
  );
}

function RetestBanner({ test }: { test: MaxTest }): ReactNode {
  const openMaxTest = useOpenMaxTest();
  return (
    <Banner
      tone="warning"
      icon={Gauge}
      title="Time to retest"
      message={`Your last max-hang test (${formatTestConditions(test)}) is at least six weeks old. Test when you are rested to keep your loads right.`}
    >
      <Button variant="link" size="small" label="Take the test" onPress={() => openMaxTest(test)} />
      <DismissButton label="Not now" dismissal={{ retest: test.date }} />
    </Banner>
  );
}

/** Home's advice on loads: lighter ones after a break, or else a retest. */
export function LoadSuggestionCard(): ReactNode {
  const today = useToday();
  const { weightUnit } = useFormatters();
  const { data: dismissals } = useLocalValue(DISMISSALS);
  const lastTest = useMaxTests().data?.[0];
  const { data: advice } = useDatabaseQuery({
    queryKey: ['breakAdvice', today, weightUnit],
    topics: [...SCHEDULE_TOPICS, ...EXERCISE_LOAD_TOPICS],
    read: (reader) => readBreakAdvice(reader, { today, weightUnit }),
  });
  if (dismissals === undefined || advice === undefined) return null;

  // A maximal test is the wrong first session after a break, so a break hides the retest.
  if (advice)
    return dismissals?.break !== advice.lastWorkoutDate && <BreakBanner advice={advice} />;
  const isRetestShown =
    lastTest && isRetestDue(lastTest, today) && dismissals?.retest !== lastTest.date;
  return isRetestShown ? <RetestBanner test={lastTest} /> : null;
}

const styles = StyleSheet.create({ applyButton: { marginVertical: SPACING.sm } });
