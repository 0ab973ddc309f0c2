import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';

import { useActiveColorScheme, useColors } from '../../ui/theme';
import { PhotoCleanup } from '../boards/photo-cleanup';
import { MedalObserver } from '../medals/medal-observer';
import { PurchaseObserver } from '../purchases/purchase-observer';
import { ReminderObserver } from '../reminders/reminder-observer';
import { WorkoutRecovery } from '../runner/workout-recovery';
import { SyncObserver } from '../sync/sync-observer';
import { WidgetObserver } from '../widget/widget-observer';
import { AppProviders } from './app-providers';
import { WorkoutLinkGuard } from './workout-link-guard';
import { WriteFailureObserver } from './write-failure-observer';

function RootStack(): ReactNode {
  const colors = useColors();
  const isDark = useActiveColorScheme() === 'dark';
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationColors = { ...baseTheme.colors, background: colors.background };

  useEffect(() => hideSplashScreen(), []);

  return (
    <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false }} />
    </ThemeProvider>
  );
}

export function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <RootStack />
      <WriteFailureObserver />
      <WorkoutRecovery />
      <WorkoutLinkGuard />
      <PurchaseObserver />
      <SyncObserver />
      <MedalObserver />
      <ReminderObserver />
      <WidgetObserver />
      <PhotoCleanup />
    </AppProviders>
  );
}
