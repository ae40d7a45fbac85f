import { clampValue, type Point, type Size } from '@/lib/geometry';

export const MIN_ZOOM_SCALE = 1;
export const ZOOM_STEP = 1.5;

const MAX_ZOOM_SCALE = 4;

/** `x` and `y` are the offset of the content's center from the viewport's center. */
export type ZoomTransform = Record<'scale' | 'x' | 'y', number>;

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: MIN_ZOOM_SCALE, x: 0, y: 0 };

/** Multiplies the scale by `factor`. The content under `focalPoint`, in viewport coordinates, stays there. */
export function scaleTransform(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  viewportSize: Size,
): ZoomTransform {
  'worklet';
  const scale = clampValue(transform.scale * factor, MIN_ZOOM_SCALE, MAX_ZOOM_SCALE);
  const appliedFactor = scale / transform.scale;
  const focalX = focalPoint.x - viewportSize.width / 2;
  const focalY = focalPoint.y - viewportSize.height / 2;
  return {
    scale,
    x: focalX + (transform.x - focalX) * appliedFactor,
    y: focalY + (transform.y - focalY) * appliedFactor,
  };
}

/** On each axis, centers content that fits the viewport and stops larger content at its edges. */
export function clampTransform(
  { scale, x, y }: ZoomTransform,
  contentSize: Size,
  viewportSize: Size,
): ZoomTransform {
  'worklet';
  const maxX = Math.max(0, contentSize.width * scale - viewportSize.width) / 2;
  const maxY = Math.max(0, contentSize.height * scale - viewportSize.height) / 2;
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}
