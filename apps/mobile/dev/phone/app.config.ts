// Lets this file import other TypeScript modules.
import 'tsx/cjs';

import { APPLICATION_ID } from '@hangboard/core';

import { APP_IDENTITY } from '../../config/app-identity';

export default {
  ...APP_IDENTITY,
  platforms: ['ios', 'android'],
  android: { package: APPLICATION_ID },
};
