import type { NativeScrollEvent } from 'react-native';

import { clampValue } from './geometry';

const HEADER_COLLAPSE_OFFSET = 72;
/** The distance from the bottom at which the comic's "The End" is in view. */
const END_DISTANCE = 360;
/** A list that opens at its last row can start within END_DISTANCE, so it ends only at the bottom. */
const LAST_ROW_END_DISTANCE = 60;
/** A shorter movement does not change the direction, so that a resting finger does not toggle the bars. */
const DIRECTION_THRESHOLD = 16;

export interface ScrollState {
  /** The offset from which the next change of direction is measured. */
  anchorOffset: number | null;
  contentHeight: number | null;
  endDistance: number;
  isPastHeader: boolean;
  isScrollingDown: boolean;
  /** Only a scroll down reaches the end: a position that is restored near it does not. */
  isAtEnd: boolean;
}

export function createScrollState(isPastHeader: boolean, isAtLastRow = false): ScrollState {
  return {
    anchorOffset: isPastHeader ? null : 0,
    contentHeight: null,
    endDistance: isAtLastRow ? LAST_ROW_END_DISTANCE : END_DISTANCE,
    isPastHeader,
    isScrollingDown: false,
    isAtEnd: false,
  };
}

export function applyScrollEvent(
  state: ScrollState,
  event: Pick<NativeScrollEvent, 'contentOffset' | 'contentSize' | 'layoutMeasurement'>,
): ScrollState {
  const contentHeight = event.contentSize.height;
  const maxOffset = Math.max(0, contentHeight - event.layoutMeasurement.height);
  // iOS reports offsets outside the content while it bounces.
  const offset = clampValue(event.contentOffset.y, 0, maxOffset);
  // When a row above the viewport is measured, the list changes the offset to keep the visible rows still.
  const wasResized = contentHeight !== (state.contentHeight ?? contentHeight);
  const anchorOffset = wasResized ? offset : (state.anchorOffset ?? offset);
  const hasMoved = Math.abs(offset - anchorOffset) >= DIRECTION_THRESHOLD;
  const isScrollingDown = hasMoved ? offset > anchorOffset : state.isScrollingDown;
  return {
    ...state,
    contentHeight,
    anchorOffset: hasMoved ? offset : anchorOffset,
    isPastHeader: offset > HEADER_COLLAPSE_OFFSET,
    isScrollingDown,
    isAtEnd: maxOffset - offset <= state.endDistance && (isScrollingDown || state.isAtEnd),
  };
}

export function isReadingForward({ isPastHeader, isScrollingDown, isAtEnd }: ScrollState): boolean {
  return isPastHeader && isScrollingDown && !isAtEnd;
}
