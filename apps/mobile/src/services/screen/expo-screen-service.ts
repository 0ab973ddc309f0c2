import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import type { ScreenService } from './screen-service';

const KEEP_AWAKE_TAG = 'workout';

export function createExpoScreenService(): ScreenService {
  return {
    setKeepAwake: (isKeptAwake) =>
      isKeptAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
    setRotationAllowed: (isAllowed) =>
      lockAsync(isAllowed ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP),
  };
}
