import {
  type AttemptOutcome,
  findRepResult,
  type Phase,
  reportAttemptOutcome,
} from '@hangboard/core';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { useFormatters } from '../../../ui/use-formatters';
import { useSmallestWeightKg } from '../../loads/smallest-weight';
import { formatLoad } from '../../progress/series-labels';
import { useRunnerController, useRunnerValue } from '../runner-context';
import { useHangSetup } from './use-hang-setup';

const OUTCOME_LABELS: [AttemptOutcome, string][] = [
  ['easy', 'Held it, with more to give'],
  ['hard', 'Only just held it'],
  ['failed', 'Came off or lost form'],
];

/** Asks for the outcome of the max-test attempt before `rest`. */
export function AttemptCard({ rest, isCompact }: { rest: Phase; isCompact: boolean }): ReactNode {
  const { program, dispatch } = useRunnerController();
  const formatters = useFormatters();
  const incrementKg = useSmallestWeightKg();
  const { exercise, addedKg } = useHangSetup(rest);
  const outcome = useRunnerValue((state) => findRepResult(state, rest)?.outcome);
  const [isChanging, setIsChanging] = useState(false);
  const overline = `Attempt ${rest.setIndex + 1} · ${formatLoad(exercise, addedKg, formatters)}`;

  function reportOutcome(attemptOutcome: AttemptOutcome): void {
    setIsChanging(false);
    dispatch((_, state) => reportAttemptOutcome(program, state, attemptOutcome, incrementKg));
  }

  if (outcome !== 'unconfirmed' && !isChanging) {
    return (
      <Card>
        <Row gap="sm">
          <Column isFlexible>
            <Text variant="overline" color="textMuted">
              {overline}
            </Text>
            <Text variant="headline" color={outcome === 'done' ? 'success' : 'text'}>
              {outcome === 'done' ? 'Held' : 'Not held'}
            </Text>
          </Column>
          <Button
            variant="secondary"
            size="small"
            label="Change"
            onPress={() => setIsChanging(true)}
          />
        </Row>
      </Card>
    );
  }
  return (
    <Card isHighlighted style={{ gap: SPACING.sm }}>
      <Column>
        {!isCompact && (
          <Text variant="overline" color="textMuted">
            {overline}
          </Text>
        )}
        <Text variant="title">Did you hold all {exercise.hangSec} seconds?</Text>
      </Column>
      <Column gap={isCompact ? 'xs' : 'sm'}>
        {OUTCOME_LABELS.map(([value, label]) => (
          <Button
            key={value}
            variant="secondary"
            size={isCompact ? 'small' : 'large'}
            label={label}
            onPress={() => reportOutcome(value)}
          />
        ))}
      </Column>
    </Card>
  );
}
