import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { IntroductionCards } from './introduction-cards';
import { useFinishOnboarding } from './use-finish-onboarding';

export function OnboardingScreen(): ReactNode {
  const router = useRouter();
  const finishOnboarding = useFinishOnboarding();
  return (
    <IntroductionCards
      onContinue={() => router.navigate('/onboarding/board')}
      onSkip={finishOnboarding}
    />
  );
}
