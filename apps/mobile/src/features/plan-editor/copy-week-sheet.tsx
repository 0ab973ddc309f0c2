import {
  calculateWeightOffsetKg,
  copyWeek,
  EXERCISE_LIMITS,
  findOutOfRangeWeek,
  listUnfilledWeeks,
  listWeekNumbers,
  listWeekSessions,
} from '@hangboard/core';
import { type ReactNode, useState } from 'react';

import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field-error';
import { formatCount } from '../../ui/formatters';
import { Row } from '../../ui/layout';
import { RowGroup } from '../../ui/row-group';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { useShowToast } from '../../ui/toasts';
import { RADII, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useFormatters } from '../../ui/use-formatters';
import { WeightStepper } from '../../ui/weight-stepper';
import { formatWeekList } from '../plans/plan-labels';
import { usePlanEditor } from './editor-context';

const WEIGHT_STEP_RANGE_KG = { min: -10, max: 10 };

interface CopyWeekSheetProps {
  sourceWeek: number;
  onDismiss: () => void;
}

export function CopyWeekSheet({ sourceWeek, onDismiss }: CopyWeekSheetProps): ReactNode {
  const styles = useStyles();
  const { createId } = useServices();
  const showToast = useShowToast();
  const { formatAddedWeight, formatAddedWeightValue } = useFormatters();
  const { plan, editPlan } = usePlanEditor();
  const [targetWeeks, setTargetWeeks] = useState(() => listUnfilledWeeks(plan, sourceWeek));
  const [weightStepKg, setWeightStepKg] = useState(0);

  const otherWeeks = listWeekNumbers(plan.weeks).filter((week) => week !== sourceWeek);
  const laterWeeks = otherWeeks.filter((week) => week > sourceWeek);
  const replacedWeeks = targetWeeks.filter((week) =>
    listWeekSessions(plan, week).some(({ exercises }) => exercises.length > 0),
  );
  const copy = { sourceWeek, targetWeeks, weightStepKg };
  const isStepValid =
    weightStepKg >= WEIGHT_STEP_RANGE_KG.min && weightStepKg <= WEIGHT_STEP_RANGE_KG.max;
  const outOfRangeWeek = isStepValid ? findOutOfRangeWeek(plan, copy) : undefined;
  const { min, max } = EXERCISE_LIMITS.addedKg;

  function toggleWeek(toggledWeek: number): void {
    setTargetWeeks(
      otherWeeks.filter((week) => targetWeeks.includes(week) !== (week === toggledWeek)),
    );
  }

  function applyCopy(): void {
    editPlan((draft) => copyWeek(draft, copy, createId));
    showToast({ message: `Copied to ${formatWeekList(targetWeeks)}` });
    onDismiss();
  }

  return (
    <Sheet
      title={`Copy week ${sourceWeek} to`}
      onDismiss={onDismiss}
      footer={
        <Button
          label={
            targetWeeks.length > 0
              ? `Copy to ${formatCount(targetWeeks.length, 'week')}`
              : 'Choose weeks'
          }
          disabled={targetWeeks.length === 0 || !isStepValid || outOfRangeWeek !== undefined}
          onPress={applyCopy}
        />
      }
    >
      <Row gap="sm" align="stretch" isWrapping>
        {otherWeeks.map((week) => {
          const isSelected = targetWeeks.includes(week);
          const color = isSelected ? 'onAccent' : 'text';
          return (
            <Touchable
              key={week}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={`Week ${week}`}
              onPress={() => toggleWeek(week)}
              style={[styles.week, isSelected && styles.selectedWeek]}
            >
              <Text variant="bodyStrong" color={color}>
                W{week}
              </Text>
              {isSelected && isStepValid && weightStepKg !== 0 && (
                <Text variant="caption" color={color}>
                  {formatAddedWeightValue(calculateWeightOffsetKg(copy, week))}
                </Text>
              )}
            </Touchable>
          );
        })}
      </Row>
      {laterWeeks.some((week) => !targetWeeks.includes(week)) && (
        <Button
          variant="secondary"
          size="small"
          label="Select all later weeks"
          onPress={() => setTargetWeeks(laterWeeks)}
        />
      )}
      <RowGroup footnote="Each copy gets one step more than the one before. Warm-ups, feet-down hangs and percentages stay as they are.">
        <WeightStepper
          label="Weight step"
          valueKg={weightStepKg}
          onChangeKg={setWeightStepKg}
          rangeKg={WEIGHT_STEP_RANGE_KG}
          isInvalid={!isStepValid}
        />
      </RowGroup>
      {outOfRangeWeek !== undefined && (
        <FieldError
          message={`Week ${outOfRangeWeek} would go ${weightStepKg > 0 ? `above ${formatAddedWeight(max)}` : `below ${formatAddedWeight(min)}, or below zero for a lift`}. Use a smaller step.`}
        />
      )}
      {replacedWeeks.length > 0 && (
        <Banner
          tone="warning"
          message={`This replaces the sessions in ${formatWeekList(replacedWeeks)}. You can undo it.`}
        />
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  week: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 62,
    minHeight: 52,
    padding: SPACING.xs,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceRaised,
  },
  selectedWeek: { backgroundColor: colors.accent },
}));
