import type { ReactNode } from 'react';

export function TipCard(): ReactNode {
  return null;
}
