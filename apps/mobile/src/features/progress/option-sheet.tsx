import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RowGroup } from '../../ui/row-group';
import type { OptionGroupProps } from '../../ui/segmented-control';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

/** Picks one of `options`, and closes. */
export function OptionSheet<Value extends string>({
  label,
  options,
  value,
  onChange,
  onDismiss,
}: OptionGroupProps<Value> & { onDismiss: () => void }): ReactNode {
  const colors = useColors();
  return (
    <Sheet title={label} onDismiss={onDismiss}>
      <RowGroup>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            style={styles.option}
            onPress={() => {
              onChange(option.value);
              onDismiss();
            }}
          >
            <Text variant="bodyStrong" style={styles.label}>
              {option.label}
            </Text>
            {option.value === value && <Check size={22} color={colors.accent} />}
          </Touchable>
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 56 },
  label: { flex: 1, paddingVertical: SPACING.sm },
});
