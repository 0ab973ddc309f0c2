import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactNode } from 'react';

import { FailureScreen } from './failure-screen';

export function RootErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  // Retrying alone would render the screen that threw again.
  function restartAtHome(): void {
    router.replace('/');
    void retry();
  }
  return <FailureScreen error={error} onRestart={restartAtHome} />;
}
