import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';

import type { OptionGroupProps } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { OptionSheet } from './option-sheet';

interface DropdownProps<Value> extends OptionGroupProps<Value> {
  /** `title` heads a card; `pill` sits in a screen's header. */
  variant: 'pill' | 'title';
}

/** Shows the selected option, and opens a sheet with the others. */
export function Dropdown<Value extends string>({
  variant,
  ...group
}: DropdownProps<Value>): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = group.options.find((option) => option.value === group.value)?.label;
  return (
    <>
      <Touchable
        aria-label={`${group.label}: ${selectedLabel}`}
        style={[styles.button, styles[variant]]}
        onPress={() => setIsOpen(true)}
      >
        <Text
          variant={variant === 'pill' ? 'captionStrong' : 'overline'}
          color={variant === 'pill' ? 'text' : 'textMuted'}
          style={styles.label}
        >
          {selectedLabel}
        </Text>
        <ChevronDown size={18} color={colors.text} style={styles.icon} />
      </Touchable>
      {isOpen && <OptionSheet {...group} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
  },
  pill: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  title: { marginVertical: -SPACING.md, paddingVertical: SPACING.md },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
}));
