import { NOTE_MAX_LENGTH, type WorkoutDraft } from '@hangboard/core';
import type { ReactNode } from 'react';

import { useServices } from '../../services/services-context';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { createThemedStyles } from '../../ui/theme';
import { MAX_FONT_SCALES, RADII, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

/** The labels of the efforts 1 to 5. */
export const EFFORT_LABELS = ['Easy', 'Steady', 'Solid', 'Hard', 'Limit'];

type EffortValues = Pick<WorkoutDraft, 'effort' | 'note'>;

interface EffortFieldsProps extends EffortValues {
  onChange: (changes: Partial<EffortValues>) => void;
}

export function EffortFields({ effort, note, onChange }: EffortFieldsProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <Card>
      <Text variant="headline">How hard was it?</Text>
      <Row role="radiogroup" aria-label="Effort" style={styles.options}>
        {EFFORT_LABELS.map((label, index) => {
          const value = index + 1;
          const isSelected = value === effort;
          const color = isSelected ? 'onAccent' : 'text';
          return (
            <Touchable
              key={label}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${value}, ${label}`}
              style={[styles.option, isSelected && styles.selectedOption]}
              onPress={() => {
                haptics.trigger('selection');
                onChange({ effort: value });
              }}
            >
              <Text variant="numeral" color={color}>
                {value}
              </Text>
              <Text
                variant="captionStrong"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_FONT_SCALES.condensed}
                style={styles.optionLabel}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <TextField
        label="Note"
        isLabelHidden
        multiline
        placeholder="Add a note"
        maxLength={NOTE_MAX_LENGTH}
        value={note}
        onChangeText={(text) => onChange({ note: text })}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { gap: 6 },
  option: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceRaised,
  },
  selectedOption: { backgroundColor: colors.accent },
  optionLabel: { fontSize: 12, lineHeight: 16 },
}));
