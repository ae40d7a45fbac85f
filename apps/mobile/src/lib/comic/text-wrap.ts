import { clampValue } from '@/lib/geometry';

const DEFAULT_CHARACTER_WIDTH_EM = 1.02;
const MIN_FITTED_FONT_SIZE = 12;

/** Upper bounds of advance widths. The first match wins. */
type CharacterWidths = [pattern: RegExp, widthEm: number][];

const SYSTEM_FONT_WIDTHS: CharacterWidths = [
  [/\p{Nonspacing_Mark}/u, 0],
  [/[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Thai}\p{Script=Devanagari}]/u, 0.7],
  [/[²³¹\u2070-\u208E]/, 0.5],
  [/[+−×÷±=<>]/, 0.7],
  [/\p{Lowercase_Letter}/u, 0.76],
  [/\p{Extended_Pictographic}/u, 1.4],
];

/** `heading` is Bricolage Grotesque ExtraBold, and `comic` is Shantell Sans SemiBold. */
export type Typeface = 'heading' | 'comic';

const TYPEFACE_WIDTHS: Record<Typeface, CharacterWidths> = {
  heading: [
    [/[\s',.:;’]/, 0.23],
    [/[Iijl!]/, 0.27],
    [/[Jfrt1()/?-]/, 0.41],
    [/[Laceszvx]/, 0.56],
    [/[MWmw%@]/, 0.97],
    [/[a-z\dEFPSTYZ]/, 0.63],
    [/[A-Z]/, 0.74],
    ...SYSTEM_FONT_WIDTHS,
  ],
  comic: [
    [/[',.:;’!ij]/, 0.3],
    [/[\sl]/, 0.35],
    [/[cfrst1()/?"“”-]/, 0.53],
    [/[FILSepvxy]/, 0.6],
    [/[MWmw]/, 1.01],
    [/[a-z\dBCEJKPTUXYZ+<=>]/, 0.7],
    [/[A-Z]/, 0.79],
    ...SYSTEM_FONT_WIDTHS,
  ],
};

/**
 * A line may break after a space, and between CJK characters except before closing punctuation or a small
 * kana. It may also break after 24 characters of a script without spaces, such as Thai, and after 64
 * of any other, which is longer than any word.
 */
const SEGMENT_PATTERN =
  /(?:(?:[\u0E00-\u109F\u1780-\u17FF]{1,24}|[^ \u2E80-\u9FFF]{1,64})\p{Mark}*|[「『]?\S[、。，：！？」』）ーっゃゅょッャュョ]{0,2}) ?/gu;

/** Chinese, Japanese and Southeast Asian scripts break without spaces, so they form no long words. */
const WORD_PATTERN = /[^\s\u0E00-\u109F\u1780-\u17FF\u2E80-\u9FFF—-]+/g;

export function listWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}

export interface TextLine {
  text: string;
  widthEm: number;
}

export function estimateWidthEm(text: string, typeface: Typeface): number {
  return Array.from(text).reduce((width, character) => {
    const entry = TYPEFACE_WIDTHS[typeface].find(([pattern]) => pattern.test(character));
    return width + (entry?.[1] ?? DEFAULT_CHARACTER_WIDTH_EM);
  }, 0);
}

/** Returns the largest size, from MIN_FITTED_FONT_SIZE to `maxFontSize`, at which each word fits `lineWidth`. */
export function fitFontSize(text: string, maxFontSize: number, lineWidth: number): number {
  const wordWidthEm = Math.max(1, ...listWords(text).map((word) => estimateWidthEm(word, 'comic')));
  return clampValue(lineWidth / wordWidthEm, MIN_FITTED_FONT_SIZE, maxFontSize);
}

/**
 * Estimates the widths in `text` once, and returns a function that wraps it at `maxWidthEm`.
 * A line exceeds `maxWidthEm` only if it has no break opportunity.
 */
export function createTextWrapper(text: string, typeface: Typeface): (maxWidthEm: number) => TextLine[] {
  const spaceWidthEm = estimateWidthEm(' ', typeface);
  const segments = (text.replace(/[^\S\u00A0]+/g, ' ').match(SEGMENT_PATTERN) ?? []).map((segment) => ({
    text: segment,
    widthEm: estimateWidthEm(segment.trimEnd(), typeface),
  }));

  return (maxWidthEm) => {
    const lines: TextLine[] = [];
    for (const segment of segments) {
      const line = lines.at(-1);
      const addedWidthEm = segment.widthEm + (line?.text.endsWith(' ') ? spaceWidthEm : 0);
      if (line && line.widthEm + addedWidthEm <= maxWidthEm) {
        line.text += segment.text;
        line.widthEm += addedWidthEm;
      } else {
        lines.push({ ...segment });
      }
    }
    return lines.map((line) => ({ ...line, text: line.text.trimEnd() }));
  };
}
