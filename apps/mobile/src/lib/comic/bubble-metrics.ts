import { MAX_CONTENT_WIDTH } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { countCharacters } from '@/lib/text';

export const BUBBLE_AVATAR_SIZE = 48;
export const BUBBLE_AVATAR_OVERLAP = 8;
export const CUTOUT_SIZE = { width: 104, height: 136 };

const MAX_EXCLAMATION_LENGTH = 32;
const EXCLAMATION_PATTERN = /[!！]$/;
const LONG_TEXT_LENGTH = 90;
const LONG_TEXT_PADDING_VERTICAL = 22;
const MIN_TEXT_WIDTH_EM = 7;
const TEXT_WIDTH_FACTOR = 1.55;

const VARIANT_METRICS = {
  bubble: { pageInset: 114, paddingHorizontal: 25, paddingVertical: 15, characterWidthEm: 0.66 },
  exclamation: { pageInset: 140, paddingHorizontal: 38, paddingVertical: 30, characterWidthEm: 0.8 },
};

/** Also the name of the bubble's text variant. */
export type BubbleVariant = keyof typeof VARIANT_METRICS;

export interface BubbleMetrics {
  variant: BubbleVariant;
  maxTextWidth: number;
  paddingHorizontal: number;
  paddingVertical: number;
}

/** Of a bubble that fills the width beside a cutout. */
export const CUTOUT_BUBBLE_METRICS: BubbleMetrics = {
  variant: 'bubble',
  maxTextWidth: MAX_CONTENT_WIDTH,
  paddingHorizontal: 20,
  paddingVertical: 18,
};

export function getBubbleMetrics(text: string, pageWidth: number, fontScale: number): BubbleMetrics {
  const length = countCharacters(text);
  const isExclamation = length <= MAX_EXCLAMATION_LENGTH && EXCLAMATION_PATTERN.test(text);
  const variant = isExclamation ? 'exclamation' : 'bubble';
  const { pageInset, paddingHorizontal, paddingVertical, characterWidthEm } = VARIANT_METRICS[variant];

  const longestWordLength = Math.max(...text.split(/\s+/).map(countCharacters));
  const textWidthEm = Math.max(
    MIN_TEXT_WIDTH_EM,
    TEXT_WIDTH_FACTOR * Math.sqrt(length),
    longestWordLength * characterWidthEm,
  );
  return {
    variant,
    maxTextWidth: Math.min(pageWidth - pageInset, TEXT_STYLES[variant].fontSize * fontScale * textWidthEm),
    paddingHorizontal,
    paddingVertical: (length > LONG_TEXT_LENGTH ? LONG_TEXT_PADDING_VERTICAL : paddingVertical) * fontScale,
  };
}
