import type { ReactNode } from 'react';

export function LoadSection(): ReactNode {
  return null;
}
