import type { ReactNode } from 'react';

export function QuickTimerCard(): ReactNode {
  return null;
}
