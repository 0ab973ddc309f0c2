import { findActiveHang, formatSetKey, isAwaitingOutcome, isMaxTestAttempt } from '@hangboard/core';
import type { ReactNode } from 'react';

import { useRunnerController, useRunnerValue } from '../runner-context';
import { AttemptCard } from './attempt-card';
import { NextSetCard } from './next-set-card';
import { SetResultCard } from './set-result-card';

/** The set that just ended, for correction, and the next one. */
export function SetRestDetails({ isCompact }: { isCompact: boolean }): ReactNode {
  const { program } = useRunnerController();
  const rest = useRunnerValue((state) => state.phase);
  const nextHang = useRunnerValue((state) =>
    isAwaitingOutcome(state) ? undefined : findActiveHang(program, state),
  );
  return (
    <>
      {isMaxTestAttempt(program.session, rest) ? (
        <AttemptCard rest={rest} isCompact={isCompact} />
      ) : (
        <SetResultCard rest={rest} />
      )}
      {nextHang && (
        <NextSetCard key={formatSetKey(nextHang)} hang={nextHang} isCompact={isCompact} />
      )}
    </>
  );
}
