import { FIXED_COLORS } from '@/constants/colors';
import { type FontFamily, LETTERING_SHADOW_RATIO } from '@/constants/typography';
import { createTextWrapper, type Typeface } from '@/lib/comic/text-wrap';
import type { Size } from '@/lib/geometry';
import { getTextDirection } from '@/lib/text';

import { type Markup, markup } from './markup';
import { translateElements } from './svg-elements';

/** From the middle of a line to its baseline. */
const BASELINE_OFFSET_EM = 0.35;

interface SvgTextStyle {
  fontFamily: FontFamily;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
}

interface TextBlock extends Size {
  lines: string[];
  style: SvgTextStyle;
}

/** SVG text does not wrap, and the document has no script to measure it, so its widths are estimated. */
export function layOutText(
  text: string,
  typeface: Typeface,
  style: SvgTextStyle,
  maxWidth: number,
): TextBlock {
  const lines = text
    .split('\n')
    .flatMap((paragraph) => createTextWrapper(paragraph, typeface)(maxWidth / style.fontSize));
  const widthEm = Math.max(0, ...lines.map((line) => line.widthEm));
  // Only a word that is wider than maxWidth reduces the size.
  const fontSize = Math.min(style.fontSize, maxWidth / widthEm);
  return {
    lines: lines.map((line) => line.text),
    style: { ...style, fontSize },
    width: widthEm * fontSize,
    height: lines.length * style.lineHeight,
  };
}

export function renderText(
  { lines, style, width }: Omit<TextBlock, 'height'>,
  color: string,
  anchor: 'start' | 'middle' | 'end' = 'start',
): Markup {
  const { fontFamily, fontSize, lineHeight, letterSpacing = 0 } = style;
  const direction = getTextDirection(lines.join(''));
  const [start, end] = direction === 'ltr' ? [0, width] : [width, 0];
  const x = { start, middle: width / 2, end }[anchor];
  const textElements = lines.map((line, lineIndex) => {
    const y = (lineIndex + 0.5) * lineHeight + BASELINE_OFFSET_EM * fontSize;
    return markup`<text x="${x}" y="${y}">${line}</text> `;
  });

  // Letter spacing disconnects Arabic letters.
  return markup`<g class="${fontFamily}" font-size="${fontSize}" fill="${color}" text-anchor="${anchor}"
    direction="${direction}" letter-spacing="${direction === 'ltr' ? letterSpacing : 0}">${textElements}</g>`;
}

/** White text with a hard shadow. The shadow is a second copy, because print engines rasterize text-shadow. */
export function renderLettering(block: Omit<TextBlock, 'height'>, anchor?: 'middle'): Markup {
  const offset = LETTERING_SHADOW_RATIO * block.style.fontSize;
  const shadow = translateElements({ x: offset, y: offset }, renderText(block, FIXED_COLORS.outline, anchor));
  return markup`<g aria-hidden="true">${shadow}</g>${renderText(block, FIXED_COLORS.textOnColor, anchor)}`;
}
