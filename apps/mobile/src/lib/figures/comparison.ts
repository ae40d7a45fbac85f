import { listWords } from '@/lib/comic/text-wrap';
import { countCharacters } from '@/lib/text';

import type { FigureLayout } from './figure-layout';

export const CELL_PADDING = 6;
export const COLUMN_NAME_RATIO = 0.37;

const LETTER_WIDTH = 9;
/** A narrower column is hard to read even if it splits no word. */
const MIN_LETTER_COUNT = 6;

interface Comparison {
  columns: string[];
  rows: { cells: string[] }[];
}

/**
 * `table` has a column per subject. `list` has a line per cell, beside its column's name.
 * `stack` puts each cell under that name.
 */
type ComparisonArrangement = 'table' | 'list' | 'stack';

function getLongestWordWidth(texts: string[], fontScale: number): number {
  const words = listWords(texts.join(' '));
  return Math.max(MIN_LETTER_COUNT, ...words.map(countCharacters)) * LETTER_WIDTH * fontScale;
}

/** Returns the densest arrangement that splits no word. */
export function getComparisonArrangement(
  { columns, rows }: Comparison,
  { width, contentWidth, fontScale }: FigureLayout,
): ComparisonArrangement {
  const nameWidth = getLongestWordWidth(columns, fontScale);
  const cellWidth = getLongestWordWidth(
    rows.flatMap((row) => row.cells),
    fontScale,
  );
  if (Math.max(nameWidth, cellWidth) <= width / columns.length - 2 * CELL_PADDING) return 'table';
  const fitsList =
    nameWidth <= COLUMN_NAME_RATIO * contentWidth - CELL_PADDING &&
    cellWidth <= (1 - COLUMN_NAME_RATIO) * contentWidth;
  return fitsList ? 'list' : 'stack';
}
