import { MAX_FONT_SCALE } from '@/constants/typography';

import { fitTitle } from './cover-title';

/** Returns the largest font scale, from 1 to `MAX_FONT_SCALE`, at which no word of `heading` exceeds `width`. */
export function getMaxHeadingScale(heading: string, fontSize: number, width: number): number {
  const bounds = { width, height: Infinity, maxFontSize: fontSize * MAX_FONT_SCALE, lineHeightRatio: 1 };
  return Math.max(1, fitTitle(heading, bounds).fontSize / fontSize);
}
