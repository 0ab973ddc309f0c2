import type { ReactNode } from 'react';

export function WidgetObserver(): ReactNode {
  return null;
}
