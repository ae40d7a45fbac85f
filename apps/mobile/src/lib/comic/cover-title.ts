import { NON_LATIN_LINE_HEIGHT_RATIO } from '@/constants/typography';
import type { Size } from '@/lib/geometry';
import { hasNonLatinLetters } from '@/lib/text';

import { createTextWrapper } from './text-wrap';

export const TITLE_LETTER_SPACING_EM = -0.03;

const SHRINK_FACTOR = 0.97;
const MIN_FONT_SIZE = 1;
const LATIN_LINE_HEIGHT_RATIO = 1.04;

export function getTitleLineHeightRatio(title: string): number {
  return hasNonLatinLetters(title) ? NON_LATIN_LINE_HEIGHT_RATIO : LATIN_LINE_HEIGHT_RATIO;
}

interface TitleBounds extends Size {
  maxFontSize: number;
  lineHeightRatio: number;
}

/**
 * Returns the largest font size at which `title` fits `bounds`, and its lines at that size.
 * Widths are estimated because `adjustsFontSizeToFit` breaks words and does not scale `lineHeight`.
 */
export function fitTitle(title: string, bounds: TitleBounds): { fontSize: number; lines: string[] } {
  const wrapTitle = createTextWrapper(title, 'heading');

  for (let fontSize = bounds.maxFontSize; ; fontSize *= SHRINK_FACTOR) {
    const maxWidthEm = bounds.width / fontSize;
    const lines = wrapTitle(maxWidthEm);
    const fitsWidth = lines.every((line) => line.widthEm <= maxWidthEm);
    const fitsHeight = lines.length * fontSize * bounds.lineHeightRatio <= bounds.height;
    if ((fitsWidth && fitsHeight) || fontSize <= MIN_FONT_SIZE) {
      return { fontSize, lines: lines.map((line) => line.text) };
    }
  }
}
