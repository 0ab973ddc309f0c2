import { usePathname } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';

import { useDatabaseMutation } from '../../database/database-hooks';
import { useDatabaseObserver } from '../../database/use-database-observer';
import { useToday } from '../../services/calendar-context';
import { useServices } from '../../services/services-context';
import { usePaidAccess } from '../purchases/use-paid-access';
import { isWorkoutPath } from '../shell/is-workout-path';
import { awardDueMedals } from './award-due-medals';
import { METRIC_TOPICS } from './measure-medals';
import { useUnrevealedMedals } from './medal-queries';
import { markMedalsRevealed } from './medal-repository';
import { MedalReveal } from './medal-reveal';

/** Awards medals after each write, and reveals them to a paying user outside a workout. */
export function MedalObserver(): ReactNode {
  const { database } = useServices();
  const today = useToday();
  const pathname = usePathname();
  const { hasAccess } = usePaidAccess();
  const { data: unrevealedMedals = [] } = useUnrevealedMedals();
  const { mutate: markRevealed } = useDatabaseMutation(markMedalsRevealed);
  // The reveal covers the whole app, so it must close even when the write fails.
  const [dismissedCodes, setDismissedCodes] = useState<string[]>([]);

  useDatabaseObserver(
    METRIC_TOPICS,
    useCallback(
      (changedTopics) => awardDueMedals(database, today, changedTopics),
      [database, today],
    ),
  );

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
