import type { WidgetService } from '../../src/services/widget/widget-service';

export function createFakeWidgetService(): WidgetService {
  return {};
}
