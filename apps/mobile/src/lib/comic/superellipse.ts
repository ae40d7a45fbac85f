import { clampValue, type Point, type Size } from '@/lib/geometry';

const MIN_EXPONENT = 2.4;
const MAX_EXPONENT = 8;
const STEPS_PER_UNIT = 10;
const TEXT_CLEARANCE = 4;

/** Centered on the origin. The y axis points down, so angles from 0 to π are on the bottom edge. */
export interface Superellipse extends Size {
  exponent: number;
}

function raiseMagnitude(value: number, exponent: number): number {
  return Math.sign(value) * Math.abs(value) ** exponent;
}

/** Returns the smallest (roundest) exponent at which a superellipse of `bodySize` encloses `textSize`. */
export function findExponent(textSize: Size, bodySize: Size): number {
  const widthRatio = (textSize.width + TEXT_CLEARANCE) / bodySize.width;
  const heightRatio = textSize.height / bodySize.height;
  for (let step = MIN_EXPONENT * STEPS_PER_UNIT; step < MAX_EXPONENT * STEPS_PER_UNIT; step += 1) {
    const exponent = step / STEPS_PER_UNIT;
    if (widthRatio ** exponent + heightRatio ** exponent <= 1) return exponent;
  }
  return MAX_EXPONENT;
}

export function getPointAtAngle({ width, height, exponent }: Superellipse, angle: number): Point {
  return {
    x: (width / 2) * raiseMagnitude(Math.cos(angle), 2 / exponent),
    y: (height / 2) * raiseMagnitude(Math.sin(angle), 2 / exponent),
  };
}

export function getBottomAngleAtX({ width, exponent }: Superellipse, x: number): number {
  return Math.acos(raiseMagnitude(clampValue(x / (width / 2), -1, 1), exponent / 2));
}
