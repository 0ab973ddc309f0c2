import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const APP_GROUP = 'group.app.hangboard.planner';
const ANDROID_SOURCES = 'android/app/src/main';

/** Maps each generated file to the text that it must contain. */
const EXPECTED_TEXTS_BY_FILE = {
  'ios/Hangboard.xcodeproj/project.pbxproj': [
    'com.apple.product-type.app-extension',
    'ExpoWidgetsTarget.appex in Embed Foundation Extensions',
    'WeekWidget.swift in Sources',
  ],
  'ios/ExpoWidgetsTarget/WeekWidget.swift': ['"WeekWidget"', '.systemMedium'],
  'ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements': [APP_GROUP],
  'ios/Hangboard/Hangboard.entitlements': [APP_GROUP],
  [`${ANDROID_SOURCES}/AndroidManifest.xml`]: [
    '<receiver android:name=".widget.WeekWidget" android:exported="false"',
    'android.appwidget.action.APPWIDGET_UPDATE',
    'app.hangboard.planner.WIDGET_CLICK',
    'android.intent.action.TIMEZONE_CHANGED',
    '@xml/widgetprovider_weekwidget',
  ],
  [`${ANDROID_SOURCES}/res/xml/widgetprovider_weekwidget.xml`]: ['android:previewImage'],
  [`${ANDROID_SOURCES}/java/app/hangboard/planner/widget/WeekWidget.java`]: [
    'package app.hangboard.planner.widget;',
    'extends RNWidgetProvider',
    'scheduleMidnightUpdate',
  ],
};

/** Asserts on the `ios` and `android` projects that prebuild wrote into `projectDirectory`. */
export function checkWidgets(projectDirectory: string): void {
  for (const [filePath, expectedTexts] of Object.entries(EXPECTED_TEXTS_BY_FILE)) {
    const content = readFileSync(path.join(projectDirectory, filePath), 'utf8');
    for (const expectedText of expectedTexts) {
      assert(content.includes(expectedText), `${filePath} must contain ${expectedText}`);
    }
  }
}
