import type { ExpoConfig } from 'expo/config';

import { COLORS_BY_SCHEME } from '../src/ui/tokens';

export const NOTIFICATION_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  [
    'expo-notifications',
    { icon: './assets/notification-icon.png', color: COLORS_BY_SCHEME.light.accent },
  ],
];

// Without it, Android 12 and later deliver a notification up to an hour late.
export const NOTIFICATION_PERMISSIONS = ['android.permission.SCHEDULE_EXACT_ALARM'];
