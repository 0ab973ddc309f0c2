import type { ReactNode } from 'react';

export function LoadSuggestionCard(): ReactNode {
  return null;
}
