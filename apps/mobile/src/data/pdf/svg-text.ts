import { FIXED_COLORS } from '@/constants/colors';
import { FONT_FAMILIES, type FontFamily, LETTERING_SHADOW_RATIO } from '@/constants/typography';
import { findFormulaRanges } from '@/lib/comic/formula-ranges';
import { createTextWrapper, type TextLine, type Typeface } from '@/lib/comic/text-wrap';
import { clampValue, type Size } from '@/lib/geometry';
import { findTermRanges, splitTextRuns } from '@/lib/term-ranges';
import { getTextDirection, NO_BREAK_SPACE, START_SIDES } from '@/lib/text';

import { type Markup, markup } from './markup';
import { type Graphic, translateElements } from './svg-elements';

/** From the middle of a line to its baseline. */
export const BASELINE_OFFSET_EM = 0.35;

export interface SvgTextStyle {
  fontFamily: FontFamily;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
}

interface TextBlock extends Size {
  lines: string[];
  style: SvgTextStyle;
}

export interface TextOptions {
  /** Decides the direction of text that mixes scripts. */
  languageTag?: string;
  color?: string;
  /** Defaults to the side on which the text starts. */
  align?: 'left' | 'center' | 'right';
  /** Terms to emphasize, and the text of the lines before it was wrapped. */
  keyTerms?: { terms: string[]; text: string };
}

/** No-break spaces keep each formula on one line. The lines get plain spaces, which a PDF search matches. */
function wrapParagraph(paragraph: string, typeface: Typeface, maxWidthEm: number): TextLine[] {
  const text = paragraph.replace(/\s+/g, ' ');
  const joinedText = splitTextRuns(text, findFormulaRanges(text, maxWidthEm))
    .map((run) => (run.isInRange ? run.text.replaceAll(' ', NO_BREAK_SPACE) : run.text))
    .join('');
  const lines = createTextWrapper(joinedText, typeface)(maxWidthEm);
  return lines.map((line) => ({ ...line, text: line.text.replaceAll(NO_BREAK_SPACE, ' ') }));
}

/** SVG text does not wrap, and the document has no script to measure it, so its widths are estimated. */
export function layOutText(text: string, style: SvgTextStyle, maxWidth: number): TextBlock {
  const typeface = style.fontFamily === FONT_FAMILIES.headingExtraBold ? 'heading' : 'comic';
  const lines = text
    .split('\n')
    .flatMap((paragraph) => wrapParagraph(paragraph, typeface, maxWidth / style.fontSize));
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

/** A term can continue on the next line. */
function markKeyTerms(lines: string[], { terms, text }: NonNullable<TextOptions['keyTerms']>): Markup[] {
  const unwrappedText = text.replace(/\s+/g, ' ');
  const ranges = findTermRanges([unwrappedText], terms);
  let lineEnd = 0;
  return lines.map((line) => {
    const lineStart = unwrappedText.indexOf(line, lineEnd);
    lineEnd = lineStart + line.length;
    const getLineOffset = (offset: number) => clampValue(offset - lineStart, 0, line.length);
    const lineRanges = ranges.map(({ start, end }) => ({
      start: getLineOffset(start),
      end: getLineOffset(end),
    }));
    const runs = splitTextRuns(line, lineRanges);
    return markup`${runs.map((run) => (run.isInRange ? markup`<tspan class="term">${run.text}</tspan>` : run.text))}`;
  });
}

export function renderText(
  { lines, style, width }: Omit<TextBlock, 'height'>,
  options: TextOptions = {},
): Markup {
  const { fontFamily, fontSize, lineHeight, letterSpacing = 0 } = style;
  const direction = getTextDirection(lines.join(''), options.languageTag);
  const { color = FIXED_COLORS.outline, align = START_SIDES[direction], keyTerms } = options;
  const x = { left: 0, center: width / 2, right: width }[align];
  const edgeAnchor = align === START_SIDES[direction] ? 'start' : 'end';
  const textElements = (keyTerms ? markKeyTerms(lines, keyTerms) : lines).map((line, lineIndex) => {
    const y = (lineIndex + 0.5) * lineHeight + BASELINE_OFFSET_EM * fontSize;
    return markup`<text x="${x}" y="${y}">${line}</text> `;
  });

  // Letter spacing disconnects Arabic letters.
  return markup`<g class="${fontFamily}" font-size="${fontSize}" fill="${color}"
    text-anchor="${align === 'center' ? 'middle' : edgeAnchor}" direction="${direction}"
    letter-spacing="${direction === 'ltr' ? letterSpacing : 0}">${textElements}</g>`;
}

/** White text with a hard shadow. The shadow is a second copy, because print engines rasterize text-shadow. */
export function renderLettering(block: Omit<TextBlock, 'height'>, options: TextOptions = {}): Markup {
  const offset = LETTERING_SHADOW_RATIO * block.style.fontSize;
  const shadow = translateElements({ x: offset, y: offset }, renderText(block, options));
  const letters = renderText(block, { ...options, color: FIXED_COLORS.textOnColor });
  return markup`<g aria-hidden="true">${shadow}</g>${letters}`;
}

/** Wrapped text that takes all of `width`. */
export function renderParagraph(
  text: string,
  style: SvgTextStyle,
  width: number,
  options?: TextOptions,
): Graphic {
  const block = { ...layOutText(text, style, width), width };
  return { width, height: block.height, elements: renderText(block, options) };
}

/** Wrapped text that is only as wide as its longest line. */
export function renderLabel(
  text: string,
  style: SvgTextStyle,
  maxWidth: number,
  options?: TextOptions,
): Graphic {
  const block = layOutText(text, style, maxWidth);
  return { width: block.width, height: block.height, elements: renderText(block, options) };
}
