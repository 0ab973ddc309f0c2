import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { CalendarProvider } from '../../services/calendar-context';
import { DialogProvider } from '../../ui/dialogs';
import { ToastProvider } from '../../ui/toasts';
import { WorkoutLaunchProvider } from '../runner/workout-launch-context';
import { SettingsProvider } from '../settings/settings-provider';
import { QueryProvider } from './query-provider';

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <QueryProvider>
        <CalendarProvider>
          <SettingsProvider>
            <DialogProvider>
              <ToastProvider>
                <WorkoutLaunchProvider>{children}</WorkoutLaunchProvider>
              </ToastProvider>
            </DialogProvider>
          </SettingsProvider>
        </CalendarProvider>
      </QueryProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
