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
const MIN_HINT_WIDTH = 92;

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

/** Also reads the m:ss text of a duration that the user edited in part. NaN for other text. */
function parseTypedValue(text: string, format: StepperProps['format']): number {
  const clockTime = format === 'duration' && /^(\d+):([0-5]\d)$/.exec(text.trim());
  if (clockTime) return Number(clockTime[1]) * 60 + Number(clockTime[2]);
  return parseDecimal(text) ?? NaN;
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

  const isSigned = range.min < 0;
  const isTyping = typedText !== null && Object.is(parseTypedValue(typedText, format), value);

  // Focus must not change the text: that would drop the selection that typing replaces.
  function getDisplayedText(): string {
    if (isTyping) return typedText;
    if (Number.isNaN(value)) return '';
    if (format === 'duration' && value >= 60 && !error) return formatClockTime(value);
    return (isSigned && value > 0 ? '+' : '') + formatInputNumber(value);
  }

  function changeText(text: string): void {
    setTypedText(text);
    onChange(parseTypedValue(text, format));
  }

  function replaceValue(nextValue: number): void {
    setTypedText(null);
    onChange(nextValue);
  }

  function toggleSign(): void {
    if (isTyping && typedText === '-') replaceValue(0);
    // Without a number yet, the sign starts the text that the user types next.
    else if (value === 0 || Number.isNaN(value)) changeText('-');
    else replaceValue(-value);
  }

  const text = getDisplayedText();
  const textWidth =
    Math.min(Math.max(text.length, 1), 8) *
      DIGIT_WIDTH *
      Math.min(fontScale, MAX_FONT_SCALES.condensed) +
    SPACING.xs;
  // Android ignores `hitSlop` on a text input, so a narrow one overlaps its neighbours instead.
  const inputWidth = Math.max(textWidth, TOUCH_TARGET_SIZE);
  const inputLayout = { width: inputWidth, marginHorizontal: (textWidth - inputWidth) / 2 };
  const labelWidth = hint === undefined ? MIN_LABEL_WIDTH : MIN_HINT_WIDTH;

  return (
    <Row isWrapping style={styles.row}>
      <Column style={[styles.label, { flexBasis: labelWidth * fontScale }]}>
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
          onStep={() => replaceValue(calculateSteppedValue(value, -1, step, range))}
        />
        <Row justify="center" style={styles.value}>
          <TextInput
            ref={ref}
            aria-label={label}
            value={text}
            onChangeText={changeText}
            onBlur={() => {
              if (!Number.isNaN(value)) setTypedText(null);
              onBlur?.();
            }}
            inputMode={format === 'decimal' ? 'decimal' : 'numeric'}
            returnKeyType="done"
            // Android selects again at the next layout, which a typed digit causes.
            selectTextOnFocus={typedText === null}
            keyboardAppearance={colorScheme}
            selectionColor={colors.accent}
            maxFontSizeMultiplier={MAX_FONT_SCALES.condensed}
            style={[styles.input, inputLayout, { color: error ? colors.error : colors.text }]}
          />
          {unit !== undefined && !text.includes(':') && (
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
          onStep={() => replaceValue(calculateSteppedValue(value, 1, step, range))}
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
  unit: { marginTop: SPACING.sm, pointerEvents: 'none' },
}));
