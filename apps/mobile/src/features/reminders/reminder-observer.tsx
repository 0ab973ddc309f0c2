import { usePathname, useRouter } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useEffectEvent } from 'react';

import { useDatabaseObserver } from '../../database/use-database-observer';
import { useToday } from '../../services/calendar-context';
import { useServices } from '../../services/services-context';
import { useShowToast } from '../../ui/toasts';
import { useSettings } from '../settings/settings';
import { isWorkoutPath } from '../shell/is-workout-path';
import { readReminderRequests, REMINDER_TOPICS } from './reminder-repository';

/** Keeps the scheduled reminders current, and opens the session of a tapped one. */
export function ReminderObserver(): ReactNode {
  const { database, notifications } = useServices();
  const today = useToday();
  const { leadInSec } = useSettings();
  const router = useRouter();
  const pathname = usePathname();
  const showToast = useShowToast();

  const rescheduleReminders = useCallback(async () => {
    const requests = await readReminderRequests(database, today, leadInSec);
    // iOS rejects a request without the permission. Settings explains that state.
    const isPermitted = (await notifications.getPermission()) === 'granted';
    await notifications.replaceReminders(isPermitted ? requests : []).catch((error: unknown) => {
      showToast({ message: "Couldn't set your reminders. Reopen the app to try again." });
      throw error;
    });
  }, [database, leadInSec, notifications, showToast, today]);
  useDatabaseObserver(REMINDER_TOPICS, rescheduleReminders);

  const openReminderPath = useEffectEvent((path: string) => {
    if (isWorkoutPath(pathname)) return;
    // `navigate` would stack a second set of tabs on an open screen.
    if (path === '/' && router.canDismiss()) router.dismissAll();
    router.navigate(path);
  });
  useEffect(
    () => notifications.subscribeToReminderTaps((path) => openReminderPath(path)),
    [notifications],
  );

  return null;
}
