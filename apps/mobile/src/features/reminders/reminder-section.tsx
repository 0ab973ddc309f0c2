import { formatTimeOfDay, parseTimeOfDay } from '@hangboard/core';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useDatabaseMutation, useDatabaseQuery } from '../../database/database-hooks';
import { useToday } from '../../services/calendar-context';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { useShowToast } from '../../ui/toasts';
import { SPACING } from '../../ui/tokens';
import { WeekdayPicker } from '../../ui/weekday-picker';
import { readReminderState, REMINDER_TOPICS, updateReminder } from './reminder-repository';
import { ReminderTimeSheet } from './reminder-time-sheet';
import { useFormatTimeOfDay } from './use-format-time-of-day';
import { useNotificationPermission } from './use-notification-permission';

export function ReminderSection(): ReactNode {
  const { links, notifications } = useServices();
  const today = useToday();
  const showToast = useShowToast();
  const formatTime = useFormatTimeOfDay();
  const { permission, requestPermission } = useNotificationPermission();
  const { mutate: saveReminder } = useDatabaseMutation(updateReminder);
  const [isEditingTime, setIsEditingTime] = useState(false);
  const { data: state } = useDatabaseQuery({
    queryKey: ['reminderState', today],
    topics: REMINDER_TOPICS,
    read: (reader) => readReminderState(reader, today),
  });
  if (!state) return null;

  const { reminder, trainingWeekdays } = state;
  const { openExactAlarmSettings } = notifications;
  const time = parseTimeOfDay(reminder.time);
  const isBlocked = reminder.enabled && permission !== undefined && permission !== 'granted';

  // A refusal keeps the reminder on, so that it starts once the system settings allow it.
  async function changeEnabled(enabled: boolean): Promise<void> {
    if (enabled) await requestPermission();
    saveReminder({ enabled });
  }

  function changeWeekdays(weekdays: number[]): void {
    if (weekdays.length > 0) saveReminder({ weekdays });
    else showToast({ message: 'Keep at least one day, or turn the reminder off.' });
  }

  return (
    <>
      <RowGroup title="Reminders">
        <SwitchRow
          icon={Bell}
          title="Session reminder"
          subtitle="Tells you which session is due"
          value={reminder.enabled}
          onChange={(enabled) => void changeEnabled(enabled)}
        />
        {isBlocked && (
          <Column style={styles.block}>
            {permission === 'denied' ? (
              <Banner
                tone="warning"
                icon={BellOff}
                title="Notifications are off"
                message="To get reminders, open your phone's settings, choose Notifications and allow them for Hangboard."
              >
                <Button
                  size="small"
                  label="Open settings"
                  onPress={() => void links.openSystemSettings()}
                />
              </Banner>
            ) : (
              <Banner
                tone="warning"
                icon={BellOff}
                message="Reminders need your permission to send notifications."
              >
                <Button
                  size="small"
                  label="Allow notifications"
                  onPress={() => void changeEnabled(true)}
                />
              </Banner>
            )}
          </Column>
        )}
        {reminder.enabled && (
          <Column gap="sm" style={styles.block}>
            <WeekdayPicker
              value={reminder.weekdays ?? trainingWeekdays}
              onChange={changeWeekdays}
            />
            {reminder.weekdays === null ? (
              <Text variant="caption" color="textMuted">
                These follow your training days until you change them.
              </Text>
            ) : (
              <Row>
                <Button
                  variant="link"
                  size="small"
                  label="Follow my training days"
                  onPress={() => saveReminder({ weekdays: null })}
                />
              </Row>
            )}
          </Column>
        )}
        {reminder.enabled && (
          <ListRow
            icon={Clock}
            title="Time"
            value={formatTime(time)}
            onPress={() => setIsEditingTime(true)}
          />
        )}
        {reminder.enabled && openExactAlarmSettings && (
          <ListRow
            icon={AlarmClock}
            title="Get reminders on time"
            subtitle="Allow “Alarms & reminders”, or Android may be up to an hour late"
            onPress={() => void openExactAlarmSettings()}
          />
        )}
      </RowGroup>
      {isEditingTime && (
        <ReminderTimeSheet
          initialTime={time}
          onDismiss={() => setIsEditingTime(false)}
          onSave={(newTime) => {
            setIsEditingTime(false);
            saveReminder({ time: formatTimeOfDay(newTime) });
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: SPACING.md },
});
