// Lets this file import other TypeScript modules.
import 'tsx/cjs';

import { APPLICATION_ID } from '@hangboard/core';
import type { ExpoConfig } from 'expo/config';

import { APP_IDENTITY } from './config/app-identity';
import { createLinkConfig } from './config/link-config';
import { NOTIFICATION_PERMISSIONS, NOTIFICATION_PLUGINS } from './config/notification-plugins';
import { WIDGET_PLUGINS } from './config/widget-plugins';

const DARK_BACKGROUND = '#111315';
const LIGHT_BACKGROUND = '#F6F3EE';

const { associatedDomains, intentFilters } = createLinkConfig(process.env.EXPO_PUBLIC_API_URL);

const config: ExpoConfig = {
  ...APP_IDENTITY,
  version: '1.0.0',
  platforms: ['ios', 'android'],
  // The runner rotates; the app locks every other screen to portrait at run time.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: DARK_BACKGROUND,
    },
    intentFilters,
    permissions: NOTIFICATION_PERMISSIONS,
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker opens no camera without it before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-iap',
    // Android would otherwise mirror the layout, grip markers included, in a right-to-left locale.
    ['expo-localization', { supportsRTL: false }],
    'expo-sqlite',
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Take a photo of your hangboard to mark its grips.',
        photosPermission: 'Choose a photo of your hangboard to mark its grips.',
        microphonePermission: false,
      },
    ],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    // The plugin's backup rules would omit the database from Android's backup and phone transfer.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    ...NOTIFICATION_PLUGINS,
    ...WIDGET_PLUGINS,
  ],
};

export default config;
