import type { ExpoConfig } from 'expo/config';

export const WIDGET_PLUGINS: NonNullable<ExpoConfig['plugins']> = [];
