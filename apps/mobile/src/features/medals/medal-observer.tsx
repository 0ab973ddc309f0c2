import type { ReactNode } from 'react';

export function MedalObserver(): ReactNode {
  return null;
}
