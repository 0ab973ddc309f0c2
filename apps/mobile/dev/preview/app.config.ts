// Lets this file import other TypeScript modules.
import 'tsx/cjs';

import { APP_IDENTITY } from '../../config/app-identity';

export default { ...APP_IDENTITY, platforms: ['web'] };
