// Lets this file import other TypeScript modules.
import 'tsx/cjs';

import { APP_IDENTITY, APPLICATION_ID } from '../../config/app-identity';

export default {
  ...APP_IDENTITY,
  platforms: ['ios', 'android'],
  android: { package: APPLICATION_ID },
};
