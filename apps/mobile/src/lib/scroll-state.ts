import type { NativeScrollEvent } from 'react-native';

import { clampValue } from './geometry';

const HEADER_COLLAPSE_OFFSET = 72;
/** The distance from the bottom at which the comic's "The End" is in view. */
const END_DISTANCE = 360;
/** A shorter movement does not change the direction, so that a resting finger does not toggle the bars. */
const DIRECTION_THRESHOLD = 16;

export interface ScrollState {
  /** The offset from which the next change of direction is measured. */
  anchorOffset: number | null;
  isPastHeader: boolean;
  isScrollingDown: boolean;
  /** Only a scroll down reaches the end: a position that is restored near it does not. */
  isAtEnd: boolean;
}

export function createScrollState(isPastHeader: boolean): ScrollState {
  return { anchorOffset: isPastHeader ? null : 0, isPastHeader, isScrollingDown: false, isAtEnd: false };
}

export function applyScrollEvent(
  state: ScrollState,
  event: Pick<NativeScrollEvent, 'contentOffset' | 'contentSize' | 'layoutMeasurement'>,
): ScrollState {
  const maxOffset = Math.max(0, event.contentSize.height - event.layoutMeasurement.height);
  // iOS reports offsets outside the content while it bounces.
  const offset = clampValue(event.contentOffset.y, 0, maxOffset);
  const anchorOffset = state.anchorOffset ?? offset;
  const hasMoved = Math.abs(offset - anchorOffset) >= DIRECTION_THRESHOLD;
  const isScrollingDown = hasMoved ? offset > anchorOffset : state.isScrollingDown;
  return {
    anchorOffset: hasMoved ? offset : anchorOffset,
    isPastHeader: offset > HEADER_COLLAPSE_OFFSET,
    isScrollingDown,
    isAtEnd: maxOffset - offset <= END_DISTANCE && (isScrollingDown || state.isAtEnd),
  };
}

export function isReadingForward({ isPastHeader, isScrollingDown, isAtEnd }: ScrollState): boolean {
  return isPastHeader && isScrollingDown && !isAtEnd;
}
