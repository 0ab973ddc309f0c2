import { androidWidgetService } from './android-widget-service';
import type { WidgetService } from './widget-service';

/** Android. iOS has its own file, which keeps the SwiftUI views out of the Android bundle. */
export function createNativeWidgetService(): WidgetService {
  return androidWidgetService;
}
