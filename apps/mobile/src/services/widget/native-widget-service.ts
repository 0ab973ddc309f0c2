import type { WidgetService } from './widget-service';

export function createNativeWidgetService(): WidgetService {
  return {};
}
