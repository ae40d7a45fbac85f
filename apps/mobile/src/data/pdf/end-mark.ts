import { FIXED_COLORS } from '@/constants/colors';
import { FONT_FAMILIES } from '@/constants/typography';
import { FRAME_STROKE_WIDTH } from '@/lib/comic/panel-frame';

import type { PrintableLesson } from './printable-lesson';
import { type Graphic, renderHalftone } from './svg-elements';
import { frameGraphic, overlayGraphic, padGraphic, rotateGraphic } from './svg-layout';
import { renderLabel } from './svg-text';

const HEIGHT = 130;
const TEXT_STYLE = { fontFamily: FONT_FAMILIES.comicExtraBold, fontSize: 36, lineHeight: 66 };
const TEXT_PADDING = { x: 28, y: 0 };
const HALFTONE_PITCH = 16;

export function renderEndMark({ record, theme }: PrintableLesson, width: number): Graphic {
  const text = renderLabel(record.isContentComplete ? 'THE END' : 'TO BE CONTINUED…', TEXT_STYLE, width, {
    align: 'center',
  });
  const box = frameGraphic(padGraphic(text, TEXT_PADDING), {
    fill: FIXED_COLORS.captionFill,
    strokeWidth: FRAME_STROKE_WIDTH,
  });
  const size = { width, height: HEIGHT };
  const backdrop = { ...size, elements: renderHalftone(size, 'center', HALFTONE_PITCH, theme.primaryColor) };
  return overlayGraphic(backdrop, rotateGraphic(box, -3), { x: width / 2, y: HEIGHT / 2 });
}
