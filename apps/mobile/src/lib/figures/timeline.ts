import { TEXT_STYLES } from '@/constants/typography';
import { estimateWidthEm } from '@/lib/comic/text-wrap';
import { countCharacters } from '@/lib/text';

import type { FigureLayout } from './figure-layout';

export const MIN_DATE_WIDTH = 58;
/** Includes the outline. */
export const DATE_PADDING = { x: 8, y: 6 };

const MAX_INLINE_DATE_LENGTH = 8;
const MAX_DATE_COLUMN_RATIO = 0.5;
const LABEL_GAP = 14;
const STACKED_AXIS_OFFSET = 20;

/** Offsets are from the side of the content on which text starts. */
interface TimelineLayout {
  /** Labels go under their dates instead of beside them. */
  isStacked: boolean;
  /** The middle of the axis. Unless the timeline is stacked, dates are centered on it. */
  axisOffset: number;
  labelOffset: number;
}

export function getTimelineLayout(
  events: { date: string }[],
  { contentWidth, fontScale, isLargeText }: FigureLayout,
): TimelineLayout {
  const dateWidthEm = Math.max(...events.map(({ date }) => estimateWidthEm(date, 'heading')));
  const textWidth = dateWidthEm * TEXT_STYLES.figureNumber.fontSize * fontScale;
  const dateWidth = Math.max(MIN_DATE_WIDTH, textWidth + 2 * DATE_PADDING.x);
  const isStacked =
    isLargeText ||
    dateWidth > MAX_DATE_COLUMN_RATIO * contentWidth ||
    events.some(({ date }) => countCharacters(date) > MAX_INLINE_DATE_LENGTH);

  return isStacked
    ? { isStacked, axisOffset: STACKED_AXIS_OFFSET, labelOffset: 2 * STACKED_AXIS_OFFSET }
    : { isStacked, axisOffset: dateWidth / 2, labelOffset: dateWidth + LABEL_GAP };
}
