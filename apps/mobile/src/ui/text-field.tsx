import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { FieldError } from './field-error';
import { Column } from './layout';
import { Text } from './text';
import { createThemedStyles, useActiveColorScheme, useColors } from './theme';
import { FONTS, MAX_FONT_SCALES, RADII, SPACING } from './tokens';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Only screen readers get the label; the placeholder must then explain the field. */
  isLabelHidden?: boolean;
  error?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  icon: Icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <Text variant="overline" color="textMuted" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.field, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {Icon && <Icon size={20} color={colors.textMuted} />}
        <TextInput
          aria-label={label}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALES.text}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: SPACING.md,
    paddingHorizontal: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
  },
  multilineInput: { maxHeight: 160, textAlignVertical: 'top' },
}));
