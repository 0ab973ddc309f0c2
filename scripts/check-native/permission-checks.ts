import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { CHECK_HOST } from './run-expo';

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  // Limited to Android 12 and earlier: expo-image-picker's camera needs it on Android 7-9.
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.android.vending.BILLING',
];
const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function listMatches(text: string, pattern: RegExp): (string | undefined)[] {
  return [...text.matchAll(pattern)].map(([, capture]) => capture).sort();
}

/** Covers the app's own manifest. Gradle adds the permissions of each library's manifest. */
export function checkAndroidManifest(projectDirectory: string): void {
  const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  const manifest = readFileSync(manifestPath, 'utf8');
  const permissions = listMatches(
    manifest,
    /<uses-permission android:name="([^"]+)"(?![^>]*tools:node="remove")/g,
  );
  assert.deepEqual(permissions, EXPECTED_ANDROID_PERMISSIONS);
  assert(manifest.includes(`android:host="${CHECK_HOST}"`), 'Share links must open the app');
}

export function checkIosProperties(projectDirectory: string): void {
  const targetDirectory = path.join(projectDirectory, 'ios/Hangboard');
  const infoPlist = readFileSync(path.join(targetDirectory, 'Info.plist'), 'utf8');
  const entitlements = readFileSync(path.join(targetDirectory, 'Hangboard.entitlements'), 'utf8');

  assert.deepEqual(listMatches(infoPlist, /<key>(\w+UsageDescription)</g), EXPECTED_IOS_USAGE_KEYS);
  assert.match(infoPlist, /UIBackgroundModes<\/key>\s*<array>\s*<string>audio</);
  assert(entitlements.includes(`applinks:${CHECK_HOST}`), 'Share links must open the app');
}
