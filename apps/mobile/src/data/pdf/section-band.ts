import { FIXED_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import type { Section } from '@/data/lessons/lesson-schemas';
import { getLanguageDirection, START_SIDES } from '@/lib/text';

import { type Markup, markup } from './markup';
import type { PrintableLesson } from './printable-lesson';
import { type Graphic, OUTLINE_ATTRIBUTES, renderHalftone, translateElements } from './svg-elements';
import { layOutText, renderLettering, renderText } from './svg-text';

const HEADING_STYLE = { ...TEXT_STYLES.lettering, fontSize: 26, lineHeight: 32 };
/** How much higher the band is at the right than at the left. */
const SLANT = 20;
const BAND_INSET = SPACING.xs;
const NUMBER_BOX_SIZE = 34;
const TEXT_INSET = NUMBER_BOX_SIZE + 2 * SPACING.lg;
const HALFTONE_PITCH = 11;

function renderNumberBox(value: number): Markup {
  const bounds = markup`width="${NUMBER_BOX_SIZE}" height="${NUMBER_BOX_SIZE}"`;
  const style = { ...TEXT_STYLES.lettering, lineHeight: NUMBER_BOX_SIZE };
  return markup`
    <rect x="4" y="4" ${bounds} fill="${FIXED_COLORS.outline}"/>
    <rect ${bounds} fill="${FIXED_COLORS.bubbleFill}" ${OUTLINE_ATTRIBUTES}/>
    ${renderText({ lines: [String(value)], style, width: NUMBER_BOX_SIZE }, { align: 'center' })}`;
}

export function renderSectionBand(
  { heading, order }: Section,
  { theme, languageTag }: PrintableLesson,
  rowWidth: number,
): Graphic {
  const direction = getLanguageDirection(languageTag);
  const width = rowWidth - 2 * BAND_INSET;
  const textWidth = width - 2 * TEXT_INSET;
  const text = { ...layOutText(heading, HEADING_STYLE, textWidth), width: textWidth };
  const lettering = renderLettering(text, { languageTag, align: START_SIDES[direction] });
  const height = text.height + 2 * SPACING.md;
  const numberBoxOffset = {
    x: direction === 'ltr' ? SPACING.lg : width - SPACING.lg - NUMBER_BOX_SIZE,
    y: (height - NUMBER_BOX_SIZE) / 2,
  };

  const elements = markup`<g transform="matrix(1 ${-SLANT / width} 0 1 ${BAND_INSET} ${SLANT})">
    <rect width="${width}" height="${height}" fill="${theme.primaryColor}" ${OUTLINE_ATTRIBUTES}/>
    ${renderHalftone({ width, height }, 'right', HALFTONE_PITCH)}
    ${translateElements(numberBoxOffset, renderNumberBox(order + 1))}
    ${translateElements({ x: TEXT_INSET, y: SPACING.md }, lettering)}
  </g>`;
  return { width: rowWidth, height: height + SLANT, elements };
}
