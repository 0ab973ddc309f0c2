export { createIosWidgetService as createNativeWidgetService } from './ios-widget-service';
