import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { handleWidgetTask } from '../../services/widget/android-widget-service';

/** Call it in the entry file: Android starts the task without mounting the app. */
export function registerWidgetTask(): void {
  registerWidgetTaskHandler(handleWidgetTask);
}
