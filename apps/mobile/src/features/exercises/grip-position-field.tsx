import { gripPositionSchema } from '@hangboard/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ScrollView, View } from 'react-native';

import { Banner } from '../../ui/banner';
import { GripPositionIllustration } from '../../ui/grip-position-illustration';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import type { ExerciseFieldsProps } from './exercise-form-values';
import { GRIP_POSITION_LABELS } from './exercise-labels';

export function GripPositionField({ form }: ExerciseFieldsProps): ReactNode {
  const styles = useStyles();
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name: 'gripPosition' });
  const selectedLabel = value ? GRIP_POSITION_LABELS[value] : 'optional';

  return (
    <Column gap="sm">
      <Text variant="overline" color="textMuted" role="heading" style={styles.title}>
        Grip position · {selectedLabel}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        <View role="radiogroup" aria-label="Grip position" style={styles.options}>
          {gripPositionSchema.options.map((position) => (
            <Touchable
              key={position}
              role="radio"
              aria-label={GRIP_POSITION_LABELS[position]}
              aria-checked={position === value}
              onPress={() => onChange(position === value ? null : position)}
              style={[styles.option, position === value && styles.selectedOption]}
            >
              <GripPositionIllustration position={position} size={64} />
              <Text variant="captionStrong" color={position === value ? 'accent' : 'text'}>
                {GRIP_POSITION_LABELS[position]}
              </Text>
            </Touchable>
          ))}
        </View>
      </ScrollView>
      {value === 'fullCrimp' && (
        <Banner
          tone="warning"
          message="The full crimp loads your pulleys most. Go lighter than in a half crimp, and stop at any pain."
        />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  title: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  options: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  option: {
    alignItems: 'center',
    gap: SPACING.xs,
    minWidth: 96,
    padding: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.accent },
}));
