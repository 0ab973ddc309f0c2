import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type { HapticPattern, HapticsService } from './haptics-service';

const FEEDBACK_TYPES: Record<HapticPattern, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  success: HapticFeedbackTypes.notificationSuccess,
  hang: HapticFeedbackTypes.impactHeavy,
  rest: HapticFeedbackTypes.notificationWarning,
};

export const nativeHapticsService: HapticsService = {
  trigger(pattern) {
    // Timer pulses must also reach a phone in silent mode; interface feedback must not.
    const isTimerCue = pattern === 'hang' || pattern === 'rest';
    trigger(FEEDBACK_TYPES[pattern], {
      enableVibrateFallback: isTimerCue,
      ignoreAndroidSystemSettings: isTimerCue,
    });
  },
};
