import { MIN_REGULAR_PAGE_WIDTH } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import type { Size } from '@/lib/geometry';
import { countCharacters } from '@/lib/text';

import { findFormulaRanges } from './formula-ranges';
import { estimateWidthEm, listWords } from './text-wrap';

export const BUBBLE_AVATAR_SIZE = 48;
export const BUBBLE_AVATAR_OVERLAP = 8;
export const CUTOUT_SIZE = { width: 104, height: 136 };
const COMPACT_CUTOUT_SIZE = { width: 80, height: 112 };

const MAX_EXCLAMATION_LENGTH = 32;
const EXCLAMATION_PATTERN = /[!！]$/;
const LONG_TEXT_LENGTH = 90;
const LONG_TEXT_PADDING_VERTICAL = 22;
const MIN_TEXT_WIDTH_EM = 7;
const TEXT_WIDTH_FACTOR = 1.55;
const ESTIMATE_MARGIN_EM = 0.5;

const VARIANT_METRICS = {
  bubble: { pageInset: 114, paddingHorizontal: 25, paddingVertical: 15 },
  exclamation: { pageInset: 140, paddingHorizontal: 38, paddingVertical: 30 },
};

/** Also the name of the bubble's text variant. */
export type BubbleVariant = keyof typeof VARIANT_METRICS;

export interface BubbleMetrics {
  variant: BubbleVariant;
  maxTextWidth: number;
  paddingHorizontal: number;
  paddingVertical: number;
}

const CUTOUT_BUBBLE_PADDING = { paddingHorizontal: 20, paddingVertical: 18 };

/** Of a bubble that fills `bubbleWidth` beside a cutout. */
export function getCutoutBubbleMetrics(bubbleWidth: number): BubbleMetrics {
  const maxTextWidth = bubbleWidth - 2 * CUTOUT_BUBBLE_PADDING.paddingHorizontal;
  return { variant: 'bubble', maxTextWidth, ...CUTOUT_BUBBLE_PADDING };
}

export function getCutoutSize(pageWidth: number): Size {
  return pageWidth < MIN_REGULAR_PAGE_WIDTH ? COMPACT_CUTOUT_SIZE : CUTOUT_SIZE;
}

export function getBubbleMetrics(text: string, pageWidth: number, fontScale: number): BubbleMetrics {
  const length = countCharacters(text);
  const isExclamation = length <= MAX_EXCLAMATION_LENGTH && EXCLAMATION_PATTERN.test(text);
  const variant = isExclamation ? 'exclamation' : 'bubble';
  const { pageInset, paddingHorizontal, paddingVertical } = VARIANT_METRICS[variant];

  const fontSize = TEXT_STYLES[variant].fontSize * fontScale;
  const availableWidth = pageWidth - pageInset;
  const formulas = findFormulaRanges(text, availableWidth / fontSize).map(({ start, end }) =>
    text.slice(start, end),
  );
  const textWidthEm = Math.max(
    MIN_TEXT_WIDTH_EM,
    TEXT_WIDTH_FACTOR * Math.sqrt(length),
    ...[...listWords(text), ...formulas].map(
      (unbreakableText) => estimateWidthEm(unbreakableText, 'comic') + ESTIMATE_MARGIN_EM,
    ),
  );
  return {
    variant,
    maxTextWidth: Math.min(availableWidth, fontSize * textWidthEm),
    paddingHorizontal,
    paddingVertical: (length > LONG_TEXT_LENGTH ? LONG_TEXT_PADDING_VERTICAL : paddingVertical) * fontScale,
  };
}
