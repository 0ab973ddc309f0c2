import {
  calculateSetTotals,
  findSuggestionTarget,
  isSameLoad,
  type LoadSuggestion,
  suggestNextLoad,
  type SuggestionTarget,
  type WorkoutDraft,
  type WorkoutExercise,
} from '@hangboard/core';
import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDatabaseQuery } from '../../database/database-hooks';
import { Button } from '../../ui/button';
import type { Formatters } from '../../ui/formatters';
import { Column, Row } from '../../ui/layout';
import { RowGroup } from '../../ui/row-group';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useFormatters } from '../../ui/use-formatters';
import { formatExerciseTitle } from '../exercises/exercise-labels';
import { formatLoad } from '../progress/series-labels';
import { useMaxTests } from './load-queries';
import { listRemainingSessions } from './planned-load-repository';
import { useSmallestWeightKg } from './smallest-weight';
import { formatSuggestionReason, formatSuggestionTitle } from './suggestion-text';
import { useApplyLoads } from './use-apply-loads';

const ACTION_ICONS = { raise: TrendingUp, hold: Equal, lower: TrendingDown };

interface SuggestionRowProps {
  result: WorkoutExercise;
  suggestion: LoadSuggestion;
  target: SuggestionTarget | null;
  onApply: (target: SuggestionTarget) => void;
}

/** Returns "+10 kg", "80 % of max (+10 kg)", or "80 % of max" without a matching test. */
function formatPlannedLoad(
  { nextExercise, plannedKg }: SuggestionTarget,
  formatters: Formatters,
): string {
  const { loadPercent, addedKg } = nextExercise;
  const load = formatLoad(nextExercise, plannedKg ?? addedKg, formatters);
  if (loadPercent === undefined) return load;
  const percentage = `${formatters.formatNumber(loadPercent)} % of max`;
  return plannedKg === null ? percentage : `${percentage} (${load})`;
}

function SuggestionRow({ result, suggestion, target, onApply }: SuggestionRowProps): ReactNode {
  const colors = useColors();
  const formatters = useFormatters();
  const Icon = ACTION_ICONS[suggestion.action];
  const { exercise } = result;
  const name = formatExerciseTitle(exercise, result);
  const title = formatSuggestionTitle(suggestion, exercise, formatters);

  // Without a test, the load prompt offers today's load again.
  const isPlanned = isSameLoad(target?.plannedKg ?? exercise.addedKg, suggestion.addedKg);

  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <Icon size={22} color={colors.accent} />
      <Column isFlexible gap="xs">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption">{name}</Text>
        <Text variant="caption" color="textMuted">
          {formatSuggestionReason(suggestion, calculateSetTotals(result.sets))}
          {target && !isPlanned && ` Your plan says ${formatPlannedLoad(target, formatters)}.`}
        </Text>
        {target && isPlanned && suggestion.action !== 'hold' && (
          <Text variant="captionStrong" color="success">
            Set in your plan
          </Text>
        )}
      </Column>
      {target && !isPlanned && (
        <Button
          variant="secondary"
          size="small"
          label="Apply"
          aria-label={`Apply: ${title}, ${name}`}
          onPress={() => onApply(target)}
        />
      )}
    </Row>
  );
}

/** One suggestion for each working exercise of `workout`. Only a tap on Apply changes the plan. */
export function NextTimeSuggestions({ workout }: { workout: WorkoutDraft }): ReactNode {
  const { planId, sessionId } = workout;
  const smallestWeightKg = useSmallestWeightKg();
  const { data: tests = [] } = useMaxTests();
  const context = { tests, bodyWeightKg: workout.bodyWeightKg, smallestWeightKg };
  const applyLoads = useApplyLoads();
  const { data: sessions = [] } = useDatabaseQuery({
    queryKey: ['remainingSessions', planId],
    topics: ['plans', 'planSchedules', 'workouts'],
    read: async (reader) => (planId === null ? [] : listRemainingSessions(reader, planId)),
  });
  const remainingSessions = sessions.filter((session) => session.id !== sessionId);
  const exercises = workout.exercises.map((result) => result.exercise);

  const rows = workout.exercises.flatMap((result, exerciseIndex) => {
    const suggestion = suggestNextLoad(result, { ...workout, smallestWeightKg });
    if (!suggestion) return [];
    return (
      <SuggestionRow
        key={exerciseIndex}
        result={result}
        suggestion={suggestion}
        target={findSuggestionTarget({
          suggestion,
          exercises,
          exerciseIndex,
          remainingSessions,
          grips: result,
          context,
        })}
        onApply={(target) => planId !== null && applyLoads(planId, [{ suggestion, target }])}
      />
    );
  });
  return rows.length > 0 && !workout.isMaxTest && <RowGroup title="Next time">{rows}</RowGroup>;
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.lg } });
