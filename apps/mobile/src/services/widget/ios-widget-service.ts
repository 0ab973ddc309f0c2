import { buildWidgetTimeline, removeWidgetTaps, type WidgetTap } from '@hangboard/core';
import { createWidget } from 'expo-widgets';

import { systemClock } from '../clock';
import { expoLocaleService } from '../locale';
import { IosWidgetLayout, type IosWidgetProps } from './ios-widget-layout';
import { APP_URL_PREFIX, WIDGET_NAME, type WidgetService } from './widget-service';

/** A press changes only the props of its own timeline entry, so the timeline stores the taps. */
export function createIosWidgetService(): WidgetService {
  const widget = createWidget<IosWidgetProps>(WIDGET_NAME, IosWidgetLayout);

  async function listTaps(): Promise<WidgetTap[]> {
    return (await widget.getTimeline()).flatMap(({ props }) => props.taps ?? []);
  }

  return {
    listTaps,
    async update({ source, palettes }, importedTaps) {
      // Read again: the new timeline must carry a tap that arrived since the caller's read.
      const taps = removeWidgetTaps(await listTaps(), importedTaps);
      const { entries, endMs } = buildWidgetTimeline({
        source,
        taps,
        nowMs: systemClock.getNowMs(),
        timeZone: expoLocaleService.getLocale().timeZone,
      });
      widget.updateTimeline([
        ...entries.map(({ startMs, ...states }, entryIndex) => ({
          date: new Date(startMs),
          props: {
            content: { ...states, palettes, urlPrefix: APP_URL_PREFIX },
            taps: entryIndex === 0 ? taps : [],
          },
        })),
        { date: new Date(endMs), props: { taps: [] } },
      ]);
    },
    requestPin: null,
  };
}
