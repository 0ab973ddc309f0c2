import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withFinalizedMod,
} from 'expo/config-plugins';

import { WIDGET_NAME } from '../src/services/widget/widget-service';

const CLOCK_ACTIONS = ['android.intent.action.TIME_SET', 'android.intent.action.TIMEZONE_CHANGED'];

const withClockActions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const receiver = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    ).receiver?.find(({ $ }) => $['android:name'] === `.widget.${WIDGET_NAME}`);
    const actions = receiver?.['intent-filter']?.[0]?.action;
    if (!actions) throw new Error(`The manifest has no receiver for the widget ${WIDGET_NAME}`);
    for (const name of CLOCK_ACTIONS) {
      if (!actions.some(({ $ }) => $['android:name'] === name)) {
        actions.push({ $: { 'android:name': name } });
      }
    }
    return mod;
  });

const withProviderSource: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'android',
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const packageName = `${mod.android?.package}.widget`;
      const fileName = `${WIDGET_NAME}.java`;
      const source = readFileSync(path.join(projectRoot, 'config', fileName), 'utf8');
      writeFileSync(
        path.join(platformProjectRoot, 'app/src/main/java', ...packageName.split('.'), fileName),
        `package ${packageName};\n\n${source}`,
      );
      return mod;
    },
  ]);

/**
 * react-native-android-widget redraws at most every 30 minutes. This replaces its empty provider
 * class with one that also redraws at local midnight and after a clock or time zone change.
 */
const withWidgetMidnightUpdate: ConfigPlugin = (config) =>
  withProviderSource(withClockActions(config));

// Expo loads a plugin file by its default export.
export default withWidgetMidnightUpdate;
