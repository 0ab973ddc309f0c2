import { getLatestTargetDays, isCheckedInStatus, isHabitPaused } from '@hangboard/core';
import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { useToday } from '../../services/calendar-context';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { HabitGrid } from './habit-grid';
import { GRID_WEEK_COUNT, type HabitSummary } from './habit-queries';
import { StreakStats } from './streak-stats';
import { useFormatWeekdays } from './use-format-weekdays';
import { useToggleCheckIn } from './use-toggle-check-in';

const CHECKBOX_SIZE = 52;

function describeGrid({ gridStatuses }: HabitSummary): string {
  const doneCount = gridStatuses.filter(isCheckedInStatus).length;
  const missedCount = gridStatuses.filter((status) => status === 'missed').length;
  return `${doneCount} done and ${missedCount} missed in ${GRID_WEEK_COUNT} weeks`;
}

export function HabitCard({ summary }: { summary: HabitSummary }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const router = useRouter();
  const today = useToday();
  const formatWeekdays = useFormatWeekdays();
  const toggleCheckIn = useToggleCheckIn();
  const { habit, todayStatus } = summary;
  const isCheckedIn = isCheckedInStatus(todayStatus);
  const scheduleText = isHabitPaused(habit.schedules)
    ? 'Paused · your streak is safe'
    : formatWeekdays(getLatestTargetDays(habit.schedules));

  return (
    <Card>
      <Touchable
        accessibilityHint={describeGrid(summary)}
        onPress={() => router.navigate(`/habits/${habit.id}`)}
        style={styles.body}
      >
        <Column style={styles.heading}>
          <Text variant="title" numberOfLines={3}>
            {habit.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {scheduleText}
          </Text>
        </Column>
        <Row gap="md" justify="space-between" isWrapping>
          <Column gap="sm">
            <StreakStats {...summary} />
          </Column>
          <HabitGrid statuses={summary.gridStatuses} />
        </Row>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-checked={isCheckedIn}
        aria-label={`Check in: ${habit.name}`}
        onPress={() => toggleCheckIn({ habitId: habit.id, date: today }, isCheckedIn)}
        style={[
          styles.checkbox,
          todayStatus === 'open' && styles.due,
          isCheckedIn && styles.checked,
        ]}
      >
        {isCheckedIn && <Check size={28} strokeWidth={3} color={colors.onSuccess} />}
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: { gap: SPACING.md },
  heading: { minHeight: CHECKBOX_SIZE, paddingRight: CHECKBOX_SIZE + SPACING.md },
  checkbox: {
    position: 'absolute',
    top: 14,
    right: 14,
    alignItems: 'center',
    justifyContent: 'center',
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    borderRadius: RADII.button,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
  },
  due: { borderStyle: 'solid', borderColor: colors.accent },
  checked: { borderStyle: 'solid', borderColor: colors.success, backgroundColor: colors.success },
}));
