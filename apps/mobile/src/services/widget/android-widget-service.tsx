import {
  buildWidgetState,
  formatLocalDate,
  hasPaidAccess,
  removeWidgetTaps,
  type WidgetTap,
} from '@hangboard/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import {
  requestPinWidget,
  requestWidgetUpdate,
  type WidgetRepresentation,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import { systemClock } from '../clock';
import { expoLocaleService } from '../locale';
import {
  AndroidWidgetLayout,
  AndroidWidgetPlaceholder,
  CHECK_IN_ACTION,
} from './android-widget-layout';
import { WIDGET_NAME, type WidgetContent, type WidgetService } from './widget-service';

const STORAGE_KEY = 'widget';

interface WidgetData extends WidgetContent {
  taps: WidgetTap[];
}

// The headless task and the app can share one runtime, and both rewrite the stored data.
const storageMutex = new Mutex();

async function readData(): Promise<WidgetData | null> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json === null ? null : (JSON.parse(json) as WidgetData);
}

function writeData(data: WidgetData): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(data));
}

async function renderStoredData(): Promise<WidgetRepresentation> {
  const data = await readData();
  if (!data) return <AndroidWidgetPlaceholder />;
  const { timeZone } = expoLocaleService.getLocale();
  const state = buildWidgetState({ ...data, nowMs: systemClock.getNowMs(), timeZone });
  return {
    light: <AndroidWidgetLayout state={state} palette={data.palettes.light} />,
    dark: <AndroidWidgetLayout state={state} palette={data.palettes.dark} />,
  };
}

function redrawWidgets(): Promise<void> {
  return requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: renderStoredData });
}

/** Dates the tap by the clock, because the drawn widget can be older than midnight. */
async function recordTap(habitId: string): Promise<void> {
  const data = await readData();
  if (!data) return;
  const nowMs = systemClock.getNowMs();
  const tap = {
    habitId,
    date: formatLocalDate(nowMs, expoLocaleService.getLocale().timeZone),
    needsConfirmation: !hasPaidAccess(data.source.entitlement, nowMs),
  };
  await writeData({ ...data, taps: [...removeWidgetTaps(data.taps, [tap]), tap] });
}

/** Runs headless, also while the app is closed. */
export async function handleWidgetTask({
  clickAction,
  clickActionData,
  renderWidget,
}: WidgetTaskHandlerProps): Promise<void> {
  const habitId = clickActionData?.habitId;
  if (clickAction === CHECK_IN_ACTION && typeof habitId === 'string') {
    await storageMutex.runExclusive(() => recordTap(habitId));
    // The user may have placed further copies of the widget.
    await redrawWidgets();
  }
  renderWidget(await renderStoredData());
}

export const androidWidgetService: WidgetService = {
  listTaps: async () => (await storageMutex.runExclusive(readData))?.taps ?? [],
  async update(content, importedTaps) {
    await storageMutex.runExclusive(async () => {
      const storedTaps = (await readData())?.taps ?? [];
      await writeData({ ...content, taps: removeWidgetTaps(storedTaps, importedTaps) });
    });
    await redrawWidgets();
  },
  requestPin: () => requestPinWidget({ widgetName: WIDGET_NAME }),
};
