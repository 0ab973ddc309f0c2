import { EXERCISE_LIMITS, getAddedKgRange } from '@hangboard/core';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { SegmentedControl } from '../../ui/segmented-control';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { WeightStepper } from '../../ui/weight-stepper';
import type { ExerciseFieldsProps } from './exercise-form-values';

type LoadMode = 'weight' | 'percent' | 'feetDown';

const INITIAL_LOAD_PERCENT = 80;
const LOAD_MODE_OPTIONS: { value: LoadMode; label: string }[] = [
  { value: 'weight', label: 'Weight' },
  { value: 'percent', label: '% of max' },
  { value: 'feetDown', label: 'Feet down' },
];
const LOAD_MODE_HINTS: Record<LoadMode, string> = {
  weight: 'Below zero takes weight off, with a pulley or a band.',
  percent: 'Worked out when you start, from your max test on this depth and grip position.',
  feetDown: 'Keep your feet on the floor and load your fingers by feel.',
};

export function LoadFields({ form }: ExerciseFieldsProps): ReactNode {
  const { control } = form;
  const [movement, isFeetDown, handMode] = useWatch({
    control,
    name: ['movement', 'isFeetDown', 'handMode'],
  });
  const {
    field: { ref: weightRef, value: addedKg, onChange: changeAddedKg },
    fieldState: weightState,
  } = useController({ control, name: 'addedKg' });
  const {
    field: { ref: percentRef, value: loadPercent, onChange: changeLoadPercent },
    fieldState: percentState,
  } = useController({ control, name: 'loadPercent' });
  const isLift = movement === 'lift';

  function getLoadMode(): LoadMode {
    if (isFeetDown && !isLift) return 'feetDown';
    return loadPercent === null ? 'weight' : 'percent';
  }

  function changeLoadMode(mode: LoadMode): void {
    form.setValue('isFeetDown', mode === 'feetDown', { shouldDirty: true });
    changeLoadPercent(mode === 'percent' ? (loadPercent ?? INITIAL_LOAD_PERCENT) : null);
    // A max test applies to one grip position, so a percentage without one never resolves.
    const needsGripPosition = mode === 'percent' && (movement === 'hang' || isLift);
    if (needsGripPosition && form.getValues('gripPosition') === null) {
      form.setValue('gripPosition', 'halfCrimp', { shouldDirty: true });
    }
  }

  const loadMode = getLoadMode();
  const isLiftedWeight = isLift && loadMode === 'weight';
  const isUnassistedOneArm =
    handMode !== 'both' && !isLift && loadMode === 'weight' && addedKg >= 0;

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label="Load"
        options={LOAD_MODE_OPTIONS.filter(({ value }) => !isLift || value !== 'feetDown')}
        value={loadMode}
        onChange={changeLoadMode}
      />
      {loadMode === 'weight' && (
        <WeightStepper
          ref={weightRef}
          label={isLift ? 'Lifted weight' : 'Added weight'}
          valueKg={addedKg}
          onChangeKg={changeAddedKg}
          rangeKg={getAddedKgRange({ movement })}
          isInvalid={weightState.invalid}
        />
      )}
      {loadMode === 'percent' && (
        <Stepper
          ref={percentRef}
          label="Total load"
          value={loadPercent ?? NaN}
          onChange={changeLoadPercent}
          range={EXERCISE_LIMITS.loadPercent}
          step={5}
          unit="%"
          format="decimal"
          error={percentState.error?.message}
        />
      )}
      <Text variant="caption" color="textMuted">
        {isLiftedWeight ? 'Stand and lift the weight by the grip.' : LOAD_MODE_HINTS[loadMode]}
      </Text>
      {isUnassistedOneArm && (
        <Banner
          tone="warning"
          message="One arm takes your whole weight. Unless you already hang one-armed, take weight off or keep your feet down."
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
