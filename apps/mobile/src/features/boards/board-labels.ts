import type { BuiltInBoardSummary } from '@hangboard/boards';
import type { CustomBoard } from '@hangboard/core';

import { formatCount } from '../../ui/formatters';

export type ListedBoard = BuiltInBoardSummary | CustomBoard;

const MATERIAL_LABELS = { wood: 'Wood', resin: 'Resin', metal: 'Metal' };

/** "Wood · 22 grips · 58 cm wide" */
export function formatBoardFacts(board: ListedBoard): string {
  if (!('slug' in board)) return `My board · ${formatCount(board.grips.length, 'grip')}`;
  const facts = [MATERIAL_LABELS[board.material], formatCount(board.gripCount, 'grip')];
  if (board.sizeMm) facts.push(`${Math.round(board.sizeMm.width / 10)} cm wide`);
  return facts.join(' · ');
}
