import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../ui/layout';
import { RowGroup } from '../../ui/row-group';
import { type OptionGroupProps, SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useSettings, useUpdateSettings } from './settings';

const UNIT_OPTIONS = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'lb', label: 'Pounds' },
] as const;

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

function ChoiceRow<Value>(props: OptionGroupProps<Value>): ReactNode {
  return (
    <Column gap="sm" style={styles.row}>
      <Text variant="bodyStrong">{props.label}</Text>
      <SegmentedControl {...props} />
    </Column>
  );
}

export function DisplaySection(): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <RowGroup title="Display">
      <ChoiceRow
        label="Units"
        options={UNIT_OPTIONS}
        value={settings.weightUnit}
        onChange={(weightUnit) => updateSettings({ weightUnit })}
      />
      <ChoiceRow
        label="Theme"
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: SPACING.md, paddingBottom: SPACING.lg } });
