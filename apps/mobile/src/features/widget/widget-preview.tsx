import type { WidgetDay, WidgetState } from '@hangboard/core';
import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';

function Label(props: { text: string; color?: 'text' | 'textMuted' | 'onAccent' }): ReactNode {
  const styles = useStyles();
  return (
    <Text
      variant="captionStrong"
      color={props.color}
      numberOfLines={1}
      allowFontScaling={false}
      style={styles.label}
    >
      {props.text}
    </Text>
  );
}

function DayColumn({ day }: { day: WidgetDay }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isPlanned = day.status === 'planned';
  return (
    <Column align="center" isFlexible>
      <Label text={day.initial} color={day.isToday ? 'text' : 'textMuted'} />
      {day.status === 'done' ? (
        <View style={[styles.mark, styles.done]}>
          <Check size={16} strokeWidth={3} color={colors.onAccent} />
        </View>
      ) : (
        <View style={[styles.mark, isPlanned && styles.planned, day.isToday && styles.today]}>
          <Label text={day.dayOfMonth} color={day.isToday || isPlanned ? 'text' : 'textMuted'} />
        </View>
      )}
    </Column>
  );
}

/** A picture of the home-screen widget, drawn from the state that feeds the real one. */
export function WidgetPreview({ state }: { state: WidgetState }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isCheckedIn = state.button.type === 'checkedIn';
  return (
    <View
      accessible
      role="img"
      tabIndex={0}
      aria-label={`Widget preview. ${state.headline}. ${state.button.label}`}
      style={styles.widget}
    >
      <Row gap="sm" justify="space-between">
        <Label text={state.headline} />
        {state.streak > 0 && (
          <Row gap="xs">
            <Flame size={16} color={colors.accent} fill={colors.accent} />
            <Label text={String(state.streak)} />
          </Row>
        )}
      </Row>
      <Row>
        {state.days.map((day) => (
          <DayColumn key={day.dayOfMonth} day={day} />
        ))}
      </Row>
      <Row gap="sm" justify="center" style={[styles.button, isCheckedIn && styles.checkedButton]}>
        {isCheckedIn && <Check size={16} strokeWidth={3} color={colors.success} />}
        <Label text={state.button.label} color={isCheckedIn ? 'text' : 'onAccent'} />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  widget: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  mark: { alignItems: 'center', justifyContent: 'center', width: 28, height: 28, borderRadius: 14 },
  done: { backgroundColor: colors.success },
  planned: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.textMuted },
  today: { borderWidth: 2, borderStyle: 'solid', borderColor: colors.accent },
  button: {
    height: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.accent,
  },
  checkedButton: { backgroundColor: colors.surfaceRaised },
}));
