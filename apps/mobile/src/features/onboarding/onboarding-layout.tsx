import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useSettings } from '../settings/settings';

export function OnboardingLayout(): ReactNode {
  const { isOnboarded } = useSettings();
  if (isOnboarded) return <Redirect href="/" />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
