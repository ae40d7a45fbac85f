import { FIXED_COLORS } from '@/constants/colors';
import type { Theme } from '@/constants/themes';
import { FONT_FAMILIES } from '@/constants/typography';

import { markup } from './markup';
import { type Graphic, OUTLINE_ATTRIBUTES, renderHalftone, translateElements } from './svg-elements';
import { renderText } from './svg-text';

const HEIGHT = 130;
const BOX_SIZE = { width: 220, height: 66 };
const TEXT_STYLE = { fontFamily: FONT_FAMILIES.comicExtraBold, fontSize: 36, lineHeight: BOX_SIZE.height };
const HALFTONE_PITCH = 16;

export function renderEndMark(theme: Theme, width: number): Graphic {
  const box = markup`<g transform="rotate(-3 ${BOX_SIZE.width / 2} 0)">
    <rect width="${BOX_SIZE.width}" height="${BOX_SIZE.height}" fill="${FIXED_COLORS.captionFill}" ${OUTLINE_ATTRIBUTES}/>
    ${renderText({ lines: ['THE END'], style: TEXT_STYLE, width: BOX_SIZE.width }, FIXED_COLORS.outline, 'middle')}
  </g>`;
  const elements = markup`
    ${renderHalftone({ width, height: HEIGHT }, 'center', HALFTONE_PITCH, theme.primaryColor)}
    ${translateElements({ x: (width - BOX_SIZE.width) / 2, y: (HEIGHT - BOX_SIZE.height) / 2 }, box)}`;
  return { width, height: HEIGHT, elements };
}
