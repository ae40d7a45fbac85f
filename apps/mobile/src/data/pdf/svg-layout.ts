import { FIXED_COLORS } from '@/constants/colors';
import { PART_STROKE_WIDTH } from '@/lib/figures/figure-layout';
import type { Point, Size } from '@/lib/geometry';
import type { TextDirection } from '@/lib/text';

import { markup } from './markup';
import { type Graphic, translateElements } from './svg-elements';

const ALIGNMENT_RATIOS = { left: 0, top: 0, center: 0.5, right: 1 };

export function createSpacer(width: number, height: number): Graphic {
  return { width, height, elements: markup`` };
}

/** Puts `graphics` under each other. */
export function stackGraphics(graphics: Graphic[], gap = 0): Graphic {
  let top = 0;
  const elements = graphics.map((graphic) => {
    const offset = { x: 0, y: top };
    top += graphic.height + gap;
    return translateElements(offset, graphic.elements);
  });
  const width = Math.max(0, ...graphics.map((graphic) => graphic.width));
  return { width, height: Math.max(0, top - gap), elements: markup`${elements}` };
}

interface RowOptions {
  direction: TextDirection;
  gap?: number;
  align?: 'top' | 'center';
}

/** Puts `graphics` side by side, in reading order. */
export function joinGraphics(
  graphics: Graphic[],
  { direction, gap = 0, align = 'center' }: RowOptions,
): Graphic {
  const width = graphics.reduce((sum, graphic) => sum + gap + graphic.width, -gap);
  const height = Math.max(0, ...graphics.map((graphic) => graphic.height));
  let start = 0;
  const elements = graphics.map((graphic) => {
    const x = direction === 'ltr' ? start : width - start - graphic.width;
    start += graphic.width + gap;
    return translateElements({ x, y: ALIGNMENT_RATIOS[align] * (height - graphic.height) }, graphic.elements);
  });
  return { width, height, elements: markup`${elements}` };
}

export function padGraphic({ width, height, elements }: Graphic, padding: Point): Graphic {
  return {
    width: width + 2 * padding.x,
    height: height + 2 * padding.y,
    elements: translateElements(padding, elements),
  };
}

/** Gives `graphic` at least `minSize`, in which it is centered vertically. */
export function alignGraphic(
  graphic: Graphic,
  minSize: Partial<Size>,
  align: 'left' | 'center' | 'right' = 'center',
): Graphic {
  const width = Math.max(graphic.width, minSize.width ?? 0);
  const height = Math.max(graphic.height, minSize.height ?? 0);
  const offset = { x: ALIGNMENT_RATIOS[align] * (width - graphic.width), y: (height - graphic.height) / 2 };
  return { width, height, elements: translateElements(offset, graphic.elements) };
}

/** Draws `overlay` on `base`, centered on `center`. The size stays that of `base`. */
export function overlayGraphic(base: Graphic, overlay: Graphic, center: Point): Graphic {
  const offset = { x: center.x - overlay.width / 2, y: center.y - overlay.height / 2 };
  return { ...base, elements: markup`${base.elements}${translateElements(offset, overlay.elements)}` };
}

export function rotateGraphic(graphic: Graphic, degrees: number): Graphic {
  const { width, height, elements } = graphic;
  return {
    ...graphic,
    elements: markup`<g transform="rotate(${degrees} ${width / 2} ${height / 2})">${elements}</g>`,
  };
}

export function fillGraphic(graphic: Graphic, fill: string): Graphic {
  const { width, height, elements } = graphic;
  return {
    ...graphic,
    elements: markup`<rect width="${width}" height="${height}" fill="${fill}"/>${elements}`,
  };
}

interface BoxOptions {
  fill: string;
  strokeWidth?: number;
  shadowOffset?: number;
}

/** Fills and outlines the bounds of `graphic`. */
export function frameGraphic(
  graphic: Graphic,
  { fill, strokeWidth = PART_STROKE_WIDTH, shadowOffset }: BoxOptions,
): Graphic {
  const outline = markup`width="${graphic.width}" height="${graphic.height}"
    stroke="${FIXED_COLORS.outline}" stroke-width="${strokeWidth}"`;
  const shadow = shadowOffset
    ? translateElements(
        { x: shadowOffset, y: shadowOffset },
        markup`<rect ${outline} fill="${FIXED_COLORS.outline}"/>`,
      )
    : null;
  const elements = markup`${shadow}<g>${fillGraphic(graphic, fill).elements}<rect ${outline} fill="none"/></g>`;
  return { ...graphic, elements };
}

/** Stacks `graphics` with a line between each two. */
export function divideGraphics(graphics: Graphic[], lineWidth: number, color: string): Graphic {
  return stackGraphics(
    graphics.flatMap((graphic, index) => {
      const line = fillGraphic(createSpacer(graphic.width, lineWidth), color);
      return index === 0 ? graphic : [line, graphic];
    }),
  );
}

/** Mirrors `graphic`, which must have no text, in a right-to-left lesson. */
export function orientGraphic(graphic: Graphic, direction: TextDirection): Graphic {
  if (direction === 'ltr') return graphic;
  return {
    ...graphic,
    elements: markup`<g transform="matrix(-1 0 0 1 ${graphic.width} 0)">${graphic.elements}</g>`,
  };
}
