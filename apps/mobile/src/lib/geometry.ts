export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Returns a function that maps the domain, whose ends must differ, to the range. Its result is clamped. */
export function createLinearScale(
  [domainStart, domainEnd]: readonly [number, number],
  [rangeStart, rangeEnd]: readonly [number, number],
): (value: number) => number {
  return (value) => {
    const fraction = clampValue((value - domainStart) / (domainEnd - domainStart), 0, 1);
    return rangeStart + fraction * (rangeEnd - rangeStart);
  };
}

/** Formats a point as SVG path coordinates. */
export function formatPoint({ x, y }: Point): string {
  return `${Number(x.toFixed(2))} ${Number(y.toFixed(2))}`;
}
