import { removeWidgetTaps, type WidgetSource, type WidgetTap } from '@hangboard/core';

import type { WidgetService } from '../../src/services/widget/widget-service';

export interface FakeWidgetService extends WidgetService {
  source: WidgetSource | null;
  taps: WidgetTap[];
}

export function createFakeWidgetService(): FakeWidgetService {
  const service: FakeWidgetService = {
    source: null,
    taps: [],
    listTaps: async () => service.taps,
    async update({ source }, importedTaps) {
      service.source = source;
      service.taps = removeWidgetTaps(service.taps, importedTaps);
    },
    requestPin: null,
  };
  return service;
}
