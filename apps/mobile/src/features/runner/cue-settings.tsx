import type { ReactNode } from 'react';

export function CueSettings(): ReactNode {
  return null;
}
