import { registerRootComponent } from 'expo';

import { createApp } from './src/create-app';
import { registerWidgetTask } from './src/features/widget/register-widget-task';
import { memoizeLoader } from './src/services/memoize-loader';
import { createProductionServices } from './src/services/production-services';

registerWidgetTask();
registerRootComponent(createApp(memoizeLoader(createProductionServices)));
