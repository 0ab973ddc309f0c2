import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { BoardPickerScreen } from '../boards/board-picker-screen';
import { useFinishOnboarding } from './use-finish-onboarding';

export function OnboardingBoardScreen(): ReactNode {
  const finishOnboarding = useFinishOnboarding();
  return <BoardPickerScreen footer={<Button label="Continue" onPress={finishOnboarding} />} />;
}
