import { Platform } from 'react-native';

import { androidWidgetService } from './android-widget-service';
import { createIosWidgetService } from './ios-widget-service';
import type { WidgetService } from './widget-service';

export function createNativeWidgetService(): WidgetService {
  return Platform.OS === 'ios' ? createIosWidgetService() : androidWidgetService;
}
