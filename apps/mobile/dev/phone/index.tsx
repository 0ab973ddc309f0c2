import { registerRootComponent } from 'expo';

import { createApp } from '../../src/create-app';
import { registerWidgetTask } from '../../src/features/widget/register-widget-task';
import { memoizeLoader } from '../../src/services/memoize-loader';
import { DevMenu } from '../menu/dev-menu';
import { createPhoneServices } from './phone-services';

registerWidgetTask();
registerRootComponent(createApp(memoizeLoader(createPhoneServices), <DevMenu />));
