import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { ListRow, type ListRowProps } from './list-row';
import { useColors } from './theme';
import { COLORS_BY_SCHEME } from './tokens';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // `Switch` does not convert `aria-label` for the native view.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={12}
          trackColor={{ false: colors.border, true: colors.accent }}
          thumbColor={COLORS_BY_SCHEME.light.surface}
          ios_backgroundColor={colors.border}
        />
      }
    />
  );
}
