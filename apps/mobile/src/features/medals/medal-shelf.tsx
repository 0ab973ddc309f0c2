import type { ReactNode } from 'react';

export function MedalShelf(): ReactNode {
  return null;
}
