import type { ReactNode } from 'react';

export function LibraryShelf(): ReactNode {
  return null;
}
