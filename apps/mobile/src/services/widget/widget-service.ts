import type { WidgetSource, WidgetTap } from '@hangboard/core';

/** The name of the widget in both config plugins. */
export const WIDGET_NAME = 'WeekWidget';
export const APP_URL_PREFIX = 'hangboard://';

export type WidgetPalette = Record<
  'surface' | 'surfaceRaised' | 'text' | 'textMuted' | 'accent' | 'onAccent' | 'success',
  `#${string}`
>;

export interface WidgetContent {
  source: WidgetSource;
  palettes: Record<'light' | 'dark', WidgetPalette>;
}

/** The widget works without the app: it stores each tap until an update names it as imported. */
export interface WidgetService {
  listTaps: () => Promise<WidgetTap[]>;
  update: (content: WidgetContent, importedTaps: readonly WidgetTap[]) => Promise<void>;
  /**
   * Asks the launcher to add the widget, and returns whether it supports that.
   * Null where only the user can add one.
   */
  requestPin: (() => Promise<boolean>) | null;
}
