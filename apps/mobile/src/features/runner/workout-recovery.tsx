import type { ReactNode } from 'react';

export function WorkoutRecovery(): ReactNode {
  return null;
}
