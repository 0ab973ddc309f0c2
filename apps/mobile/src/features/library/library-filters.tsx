import { goalSchema, levelSchema, type LibraryFilter } from '@hangboard/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChipGroup } from '../../ui/chip-group';
import { Column } from '../../ui/layout';
import { type Option, SegmentedControl } from '../../ui/segmented-control';
import { SPACING } from '../../ui/tokens';
import { formatDurationClass, GOAL_LABELS, LEVEL_LABELS } from './library-labels';

const TYPE_OPTIONS = [
  { value: 'plan', label: 'Plans' },
  { value: 'workout', label: 'Workouts' },
] as const;

const GOALS_BY_TYPE = {
  plan: goalSchema.options,
  workout: [...goalSchema.options, 'warmUp'],
} as const;

const DURATION_CLASSES = ['short', 'medium', 'long'] as const;

function createOptions<Value>(
  anyLabel: string,
  values: readonly Value[],
  formatLabel: (value: Value) => string,
): Option<Value | undefined>[] {
  return [
    { value: undefined, label: anyLabel },
    ...values.map((value) => ({ value, label: formatLabel(value) })),
  ];
}

interface LibraryFiltersProps {
  filter: LibraryFilter;
  onChange: (filter: LibraryFilter) => void;
}

export function LibraryFilters({ filter, onChange }: LibraryFiltersProps): ReactNode {
  const { type, level } = filter;
  return (
    <Column gap="sm" style={styles.filters}>
      <SegmentedControl
        label="Plans or workouts"
        options={TYPE_OPTIONS}
        value={type}
        onChange={(nextType) => onChange({ type: nextType, level })}
      />
      <Column>
        <ChipGroup
          isScrollable
          label="Level"
          options={createOptions('Any level', levelSchema.options, (value) => LEVEL_LABELS[value])}
          value={level}
          onChange={(nextLevel) => onChange({ ...filter, level: nextLevel })}
        />
        <ChipGroup
          isScrollable
          label="Goal"
          options={createOptions('Any goal', GOALS_BY_TYPE[type], (value) => GOAL_LABELS[value])}
          value={filter.goal}
          onChange={(goal) => onChange({ ...filter, goal })}
        />
        <ChipGroup
          isScrollable
          label="Length"
          options={createOptions('Any length', DURATION_CLASSES, (value) =>
            formatDurationClass(type, value),
          )}
          value={filter.duration}
          onChange={(duration) => onChange({ ...filter, duration })}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: SPACING.sm },
});
