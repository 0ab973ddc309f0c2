import type { ReactNode } from 'react';

export function ReminderObserver(): ReactNode {
  return null;
}
