import type { ReactNode } from 'react';

export function PurchaseObserver(): ReactNode {
  return null;
}
