import { SIGN_IN_CODE_LENGTH } from '@hangboard/core';
import { type ReactNode, useState } from 'react';
import { TextInput, View } from 'react-native';

import { FieldError } from '../../ui/field-error';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, useActiveColorScheme } from '../../ui/theme';
import { RADII } from '../../ui/tokens';

const CELL_INDEXES = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => index);

interface CodeFieldProps {
  value: string;
  error?: string;
  onChange: (digits: string) => void;
}

/** One real input covers the cells, so that paste, autofill and screen readers work as usual. */
export function CodeField({ value, error, onChange }: CodeFieldProps): ReactNode {
  const styles = useStyles();
  const colorScheme = useActiveColorScheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, SIGN_IN_CODE_LENGTH - 1) : -1;

  function handleChangeText(text: string): void {
    // A code that is pasted or autofilled after some typed digits replaces them.
    const addedDigits = (text.startsWith(value) ? text.slice(value.length) : text).replace(
      /\D/g,
      '',
    );
    const digits =
      addedDigits.length >= SIGN_IN_CODE_LENGTH ? addedDigits : text.replace(/\D/g, '');
    onChange(digits.slice(0, SIGN_IN_CODE_LENGTH));
  }

  return (
    <Column gap="sm">
      <View>
        <Row gap="sm" aria-hidden>
          {CELL_INDEXES.map((index) => (
            <View key={index} style={[styles.cell, index === activeIndex && styles.activeCell]}>
              <Text variant="numeral">{value.charAt(index)}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label="Sign-in code"
          value={value}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={colorScheme}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    borderRadius: RADII.field,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeCell: { borderColor: colors.accent },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
}));
