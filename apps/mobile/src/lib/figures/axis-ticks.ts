import { nice, range, tickStep } from 'd3-array';

import { clampValue } from '@/lib/geometry';

/** Beyond these, rounding a domain to ticks overflows or underflows. */
const MAX_MAGNITUDE = 1e300;
const MIN_SPAN = 1e-300;
/** A narrower range counts as one value, because its labels would differ only in their last digits. */
const MIN_RELATIVE_SPAN = 1e-4;
const MIN_TICK_COUNT = 2;

/** Includes zero unless that would squeeze the values, as it would a range of years. */
function getDomain(values: number[]): [number, number] {
  const min = clampValue(Math.min(...values), -MAX_MAGNITUDE, MAX_MAGNITUDE);
  const max = clampValue(Math.max(...values), -MAX_MAGNITUDE, MAX_MAGNITUDE);
  const magnitude = Math.max(-min, max);
  const span = max - min;

  if (magnitude < MIN_SPAN) return [0, 1];
  if (span < magnitude * MIN_RELATIVE_SPAN) return [Math.min(0, 2 * min), Math.max(0, 2 * max)];
  const isNearZero = magnitude - span <= span / 2;
  return isNearZero ? [Math.min(0, min), Math.max(0, max)] : [min, max];
}

/** Returns round, ascending ticks whose first and last enclose `values`. */
export function getAxisTicks(values: number[], maxIntervalCount: number): number[] {
  const domain = getDomain(values);
  // d3 treats the count as a hint, and can return more ticks.
  for (let tickCount = maxIntervalCount; ; tickCount -= 1) {
    const [start, end] = nice(...domain, tickCount);
    const step = tickStep(start, end, tickCount);
    // At extreme magnitudes, rounding makes d3's ticks() omit `start` or `end`.
    const axisTicks = range(Math.round(start / step), Math.round(end / step) + 1).map(
      (index) => index * step,
    );
    if (axisTicks.length - 1 <= maxIntervalCount || tickCount <= MIN_TICK_COUNT) return axisTicks;
  }
}
