import { type NumberRange, parseDecimal } from '@hangboard/core';
import Diff from 'lucide-react-native/icons/diff';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';

import { FieldError } from './field-error';
import { formatClockTime } from './formatters';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { RepeatButton } from './repeat-button';
import { Text, TEXT_STYLES } from './text';
import { createThemedStyles, useActiveColorScheme, useColors } from './theme';
import { MAX_FONT_SCALES, SPACING, TOUCH_TARGET_SIZE } from './tokens';
import { useFormatters } from './use-formatters';

const DIGIT_WIDTH = 14;
/** With less room than this, the controls move below the label. */
const MIN_LABEL_WIDTH = 72;

export interface StepperProps {
  label: string;
  hint?: string;
  /** NaN while the typed text is not a number. */
  value: number;
  onChange: (value: number) => void;
  onBlur?: () => void;
  /** Limits the buttons only. A typed value is passed on as it is, for the form to validate. */
  range: NumberRange;
  step?: number;
  unit?: string;
  /** `duration` is in seconds, and reads as m:ss from one minute on. */
  format?: 'integer' | 'decimal' | 'duration';
  error?: string;
  ref?: Ref<TextInput>;
}

/** Returns the next multiple of `step` in `direction`, within `range`. */
function calculateSteppedValue(
  value: number,
  direction: 1 | -1,
  step: number,
  { min, max }: NumberRange,
): number {
  const currentValue = Number.isNaN(value) ? 0 : value;
  // Rounding removes the floating-point error of a quotient such as 0.3 / 0.1.
  const stepCount = Number((currentValue / step).toFixed(6));
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return Math.min(max, Math.max(min, Number((nextStepCount * step).toFixed(6))));
}

export function Stepper({
  label,
  hint,
  value,
  onChange,
  onBlur,
  range,
  step = 1,
  format = 'integer',
  unit = format === 'duration' ? 's' : undefined,
  error,
  ref,
}: StepperProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const { fontScale } = useWindowDimensions();
  const { formatInputNumber } = useFormatters();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);

  const isSigned = range.min < 0;
  const isClockTime = format === 'duration' && value >= 60 && !isFocused && !error;

  function getDisplayedText(): string {
    const isTypedTextCurrent =
      typedText !== null && Object.is(parseDecimal(typedText) ?? NaN, value);
    if (isTypedTextCurrent && (isFocused || Number.isNaN(value))) return typedText;
    if (Number.isNaN(value)) return '';
    if (isClockTime) return formatClockTime(value);
    return (isSigned && value > 0 ? '+' : '') + formatInputNumber(value);
  }

  function changeText(text: string): void {
    setTypedText(text);
    onChange(parseDecimal(text) ?? NaN);
  }

  function toggleSign(): void {
    // Without a number yet, the sign starts the text that the user types next.
    if (value === 0 || Number.isNaN(value)) changeText(typedText === '-' ? '0' : '-');
    else onChange(-value);
  }

  const text = getDisplayedText();
  const inputWidth =
    Math.min(Math.max(text.length, 1), 8) *
      DIGIT_WIDTH *
      Math.min(fontScale, MAX_FONT_SCALES.condensed) +
    SPACING.xs;

  return (
    <Row isWrapping style={styles.row}>
      <Column style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
        <Text variant="bodyStrong">{label}</Text>
        {hint !== undefined && !error && (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )}
        <FieldError message={error} />
      </Column>
      <Row gap="xs" style={styles.controls}>
        {isSigned && (
          <IconButton
            icon={Diff}
            label={`Switch sign of ${label}`}
            color="textMuted"
            backgroundColor={null}
            onPress={toggleSign}
          />
        )}
        <RepeatButton
          icon={Minus}
          label={`Decrease ${label}`}
          onStep={() => onChange(calculateSteppedValue(value, -1, step, range))}
        />
        <Row justify="center" style={styles.value}>
          <TextInput
            ref={ref}
            aria-label={label}
            value={text}
            onChangeText={changeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
            inputMode={format === 'decimal' ? 'decimal' : 'numeric'}
            returnKeyType="done"
            selectTextOnFocus={text !== '-'}
            hitSlop={{ left: SPACING.xl, right: SPACING.xl }}
            keyboardAppearance={colorScheme}
            selectionColor={colors.accent}
            maxFontSizeMultiplier={MAX_FONT_SCALES.condensed}
            style={[styles.input, { width: inputWidth, color: error ? colors.error : colors.text }]}
          />
          {unit !== undefined && !isClockTime && (
            <Text
              variant="captionStrong"
              color="textMuted"
              maxFontSizeMultiplier={MAX_FONT_SCALES.condensed}
              style={styles.unit}
            >
              {unit}
            </Text>
          )}
        </Row>
        <RepeatButton
          icon={Plus}
          label={`Increase ${label}`}
          onStep={() => onChange(calculateSteppedValue(value, 1, step, range))}
        />
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: SPACING.sm, rowGap: SPACING.xs, columnGap: SPACING.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  controls: { marginLeft: 'auto' },
  value: { minWidth: 72 },
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    fontFamily: TEXT_STYLES.numeral.fontFamily,
    fontSize: TEXT_STYLES.numeral.fontSize,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
    color: colors.text,
  },
  unit: { marginTop: SPACING.sm },
}));
