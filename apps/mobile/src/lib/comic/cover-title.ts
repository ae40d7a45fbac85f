import type { Size } from '@/lib/geometry';

export const TITLE_LETTER_SPACING_EM = -0.03;

const SHRINK_FACTOR = 0.97;
const MIN_FONT_SIZE = 1;
const SPACE_WIDTH_EM = 0.23;

/** Upper bounds of the advance widths in Bricolage Grotesque ExtraBold, then in system fonts. First match wins. */
const CHARACTER_WIDTHS_EM: [RegExp, number][] = [
  [/\p{Nonspacing_Mark}/u, 0],
  [/[',.:;’]/, 0.23],
  [/[Iijl!]/, 0.27],
  [/[Jfrt1()/?-]/, 0.41],
  [/[Laceszvx]/, 0.56],
  [/[MWmw%@]/, 0.97],
  [/[a-z\dEFPSTYZ]/, 0.63],
  [/[A-Z]/, 0.74],
  [/[\p{Script=Arabic}\p{Script=Hebrew}]/u, 0.7],
  [/\p{Lowercase_Letter}/u, 0.76],
  [/\p{Extended_Pictographic}/u, 1.4],
];
const DEFAULT_CHARACTER_WIDTH_EM = 1.02;

/** A line may break after a space, after a CJK character, and after 24 characters of one word. */
const SEGMENT_PATTERN = /(?:[^ \u2E80-\u9FFF]{1,24}|\S) ?/gu;

function estimateWidthEm(text: string): number {
  return Array.from(text.trimEnd()).reduce((width, character) => {
    const entry = CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character));
    return width + (entry?.[1] ?? DEFAULT_CHARACTER_WIDTH_EM);
  }, 0);
}

interface TextRun {
  text: string;
  /** Excludes a trailing space. */
  widthEm: number;
}

function wrapSegments(segments: TextRun[], maxWidthEm: number): TextRun[] {
  const lines: TextRun[] = [];
  for (const segment of segments) {
    const line = lines.at(-1);
    const addedWidthEm = segment.widthEm + (line?.text.endsWith(' ') ? SPACE_WIDTH_EM : 0);
    if (line && line.widthEm + addedWidthEm <= maxWidthEm) {
      line.text += segment.text;
      line.widthEm += addedWidthEm;
    } else {
      lines.push({ ...segment });
    }
  }
  return lines;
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
  const segmentTexts = title.replace(/\s+/g, ' ').match(SEGMENT_PATTERN) ?? [];
  const segments = segmentTexts.map((text) => ({ text, widthEm: estimateWidthEm(text) }));

  for (let fontSize = bounds.maxFontSize; ; fontSize *= SHRINK_FACTOR) {
    const maxWidthEm = bounds.width / fontSize;
    const lines = wrapSegments(segments, maxWidthEm);
    const fitsWidth = lines.every((line) => line.widthEm <= maxWidthEm);
    const fitsHeight = lines.length * fontSize * bounds.lineHeightRatio <= bounds.height;
    if ((fitsWidth && fitsHeight) || fontSize <= MIN_FONT_SIZE) {
      return { fontSize, lines: lines.map((line) => line.text.trimEnd()) };
    }
  }
}
