import type { ExpoConfig } from 'expo/config';

export const NOTIFICATION_PLUGINS: NonNullable<ExpoConfig['plugins']> = [];
export const NOTIFICATION_PERMISSIONS: string[] = [];
