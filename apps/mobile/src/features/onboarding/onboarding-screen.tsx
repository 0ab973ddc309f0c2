import { useRouter } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { useDialogs } from '../../ui/dialogs';
import { useAccount } from '../account/use-account';
import { IntroductionCards } from './introduction-cards';
import { useFinishOnboarding } from './use-finish-onboarding';

export function OnboardingScreen(): ReactNode {
  const router = useRouter();
  const { askChoice } = useDialogs();
  const { isSignedIn } = useAccount();
  const finishOnboarding = useFinishOnboarding();

  // A restored backup brings its own `isOnboarded`; an account does not sync settings.
  const handleSignIn = useEffectEvent(finishOnboarding);
  useEffect(() => {
    if (isSignedIn) handleSignIn();
  }, [isSignedIn]);

  async function chooseRestoreSource(): Promise<void> {
    const path = await askChoice({
      title: 'Welcome back',
      message: 'Bring your plans, workouts and habits to this phone.',
      options: [
        { value: '/sign-in', label: 'Sign in', variant: 'primary' },
        { value: '/restore', label: 'Restore a backup' },
      ],
    });
    if (path) router.navigate(path);
  }

  return (
    <IntroductionCards
      onContinue={() => router.navigate('/onboarding/board')}
      onRestore={() => void chooseRestoreSource()}
      onSkip={finishOnboarding}
    />
  );
}
