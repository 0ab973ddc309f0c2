import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

interface CallStateModule {
  isCallActive: () => boolean;
}

/**
 * True while a call rings or lasts on Android, where mixed audio holds no focus for a call to
 * take. Always false on iOS, which stops the player itself.
 */
export function isAndroidCallActive(): boolean {
  if (Platform.OS !== 'android') return false;
  return requireNativeModule<CallStateModule>('CallState').isCallActive();
}
