import {
  calculateTotalLoadKg,
  hasEndedBelowMaximum,
  listMaxTestResults,
  type MaxTestResult,
  type WorkoutDraft,
} from '@hangboard/core';
import type { ReactNode } from 'react';

import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useFormatters } from '../../ui/use-formatters';
import { useBodyWeight } from '../loads/load-queries';
import { formatLoad, formatTestConditions, formatTotalLoad } from '../progress/series-labels';

function MaxTestResultCard({ result }: { result: MaxTestResult }): ReactNode {
  const formatters = useFormatters();
  const { data: bodyWeightKg = null } = useBodyWeight(result.date);
  const { addedKg } = result;
  const totalLoadKg = calculateTotalLoadKg({ exercise: result, addedKg, bodyWeightKg });
  return (
    <Card isHighlighted>
      <Column>
        <Text variant="overline" color="accent">
          Your maximum
        </Text>
        <Text variant="numeralLarge">{formatLoad(result, addedKg, formatters)}</Text>
        <Text variant="bodyStrong">{formatTestConditions(result)}</Text>
        {totalLoadKg !== null && bodyWeightKg !== null && (
          <Text color="textMuted">
            {formatTotalLoad(totalLoadKg, formatters)} total,{' '}
            {Math.round((totalLoadKg / bodyWeightKg) * 100)} % of body weight
          </Text>
        )}
      </Column>
    </Card>
  );
}

/** The result that Save will store. It follows corrections to the sets of `workout`. */
export function MaxTestResults({ workout }: { workout: WorkoutDraft }): ReactNode {
  const results = listMaxTestResults(workout);
  if (results.length === 0) {
    return (
      <Banner
        title="No result this time"
        message="You didn't hold an attempt, so your loads stay as they are. Rest for two days, then start lighter."
      />
    );
  }
  return (
    <>
      {results.map((result) => (
        <MaxTestResultCard key={result.hand} result={result} />
      ))}
      {hasEndedBelowMaximum(workout) && (
        <Banner
          title="You may have more in you"
          message="The test ended before you came off, so your loads may be light. Retest when you are rested, with a heavier first attempt."
        />
      )}
    </>
  );
}
