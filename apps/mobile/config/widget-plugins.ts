import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { WIDGET_NAME } from '../src/services/widget/widget-service';

const LABEL = 'Training week';
const DESCRIPTION = 'Your week, your next session and a habit check-in.';

const ANDROID_WIDGETS: WithAndroidWidgetsParams = {
  widgets: [
    {
      name: WIDGET_NAME,
      label: LABEL,
      description: DESCRIPTION,
      previewImage: './assets/widget-preview.png',
      minWidth: '250dp',
      minHeight: '140dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      maxResizeHeight: '240dp',
      resizeMode: 'horizontal|vertical',
      // Restarts the midnight alarm after the system has cancelled it, as a force stop does.
      updatePeriodMillis: 6 * 3_600_000,
    },
  ],
};

export const WIDGET_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  [
    'expo-widgets',
    {
      widgets: [
        {
          name: WIDGET_NAME,
          displayName: LABEL,
          description: DESCRIPTION,
          ios: { supportedFamilies: ['systemMedium'] },
        },
      ],
    },
  ],
  // Mods run in reverse order, and this one extends what the next plugin generates.
  './config/with-widget-midnight-update.ts',
  ['react-native-android-widget', ANDROID_WIDGETS],
];
