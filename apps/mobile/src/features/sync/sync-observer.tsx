import type { ReactNode } from 'react';

export function SyncObserver(): ReactNode {
  return null;
}
