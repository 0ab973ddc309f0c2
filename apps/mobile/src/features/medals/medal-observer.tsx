import { usePathname } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useDatabaseMutation } from '../../database/database-hooks';
import { usePaidAccess } from '../purchases/use-paid-access';
import { isWorkoutPath } from '../shell/is-workout-path';
import { useUnrevealedMedals } from './medal-queries';
import { markMedalsRevealed } from './medal-repository';
import { MedalReveal } from './medal-reveal';
import { useAwardMedals } from './use-award-medals';

/** Awards medals after each write, and reveals them to a paying user outside a workout. */
export function MedalObserver(): ReactNode {
  const pathname = usePathname();
  const { hasAccess } = usePaidAccess();
  const { data: unrevealedMedals = [] } = useUnrevealedMedals();
  const { mutate: markRevealed } = useDatabaseMutation(markMedalsRevealed);
  // The reveal covers the whole app, so it must close even when the write fails.
  const [dismissedCodes, setDismissedCodes] = useState<string[]>([]);

  useAwardMedals();

  function dismissMedals(codes: string[]): void {
    setDismissedCodes([...dismissedCodes, ...codes]);
    markRevealed(codes);
  }

  const medals = unrevealedMedals.filter(({ code }) => !dismissedCodes.includes(code));
  const [medal] = medals;
  if (!medal || !hasAccess || isWorkoutPath(pathname) || pathname === '/paywall') return null;
  return (
    <MedalReveal
      medal={medal}
      remainingCount={medals.length - 1}
      onContinue={() => dismissMedals([medal.code])}
      onDismissAll={() => dismissMedals(medals.map(({ code }) => code))}
    />
  );
}
