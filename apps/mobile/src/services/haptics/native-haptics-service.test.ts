import { trigger } from 'react-native-haptic-feedback';

import { nativeHapticsService } from './native-haptics-service';

jest.mock('react-native-haptic-feedback', () => ({
  HapticFeedbackTypes: { impactHeavy: 'impactHeavy', selection: 'selection' },
  trigger: jest.fn(),
}));

it('sends a timer pulse in silent mode too', () => {
  nativeHapticsService.trigger('hang');

  expect(trigger).toHaveBeenLastCalledWith('impactHeavy', {
    enableVibrateFallback: true,
    ignoreAndroidSystemSettings: true,
  });
});

it('respects silent mode for interface feedback', () => {
  nativeHapticsService.trigger('selection');

  expect(trigger.mock.lastCall[1]).toMatchObject({ ignoreAndroidSystemSettings: false });
});
