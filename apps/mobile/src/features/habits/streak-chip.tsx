import type { ReactNode } from 'react';

export function StreakChip(): ReactNode {
  return null;
}
