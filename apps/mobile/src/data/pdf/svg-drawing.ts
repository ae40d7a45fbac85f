import type { Drawing, Label, Shape } from '@/lib/figures/drawing';

import { type Markup, markup } from './markup';
import type { Graphic } from './svg-elements';
import { BASELINE_OFFSET_EM } from './svg-text';

function renderShape({ fill = 'none', ...otherAttributes }: Shape): Markup {
  const attributes = Object.entries(otherAttributes).map(
    ([name, value]) => markup` ${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
  );
  return markup`<path fill="${fill}" stroke-linejoin="round"${attributes}/>`;
}

function renderDrawingLabel({ text, x, y, anchor, fontFamily, fontSize, color }: Label): Markup {
  return markup`<text class="${fontFamily}" x="${x}" y="${y + BASELINE_OFFSET_EM * fontSize}"
    font-size="${fontSize}" fill="${color}" text-anchor="${anchor}">${text}</text> `;
}

export function renderDrawing({ width, height, shapes, labels }: Drawing): Graphic {
  return {
    width,
    height,
    elements: markup`<g>${shapes.map(renderShape)}</g>${labels.map(renderDrawingLabel)}`,
  };
}
