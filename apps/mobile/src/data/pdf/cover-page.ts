import { FIXED_COLORS } from '@/constants/colors';
import { FONT_FAMILIES } from '@/constants/typography';
import { estimateReadingMinutes } from '@/data/lessons/lesson-outline';
import { fitTitle, getTitleLineHeightRatio, TITLE_LETTER_SPACING_EM } from '@/lib/comic/cover-title';
import { formatCount } from '@/lib/format';

import { type Markup, markup } from './markup';
import type { PrintableLesson } from './printable-lesson';
import { PAGE_HEIGHT_RATIO, renderHalftone, renderSvgPage, translateElements } from './svg-elements';
import { renderLettering, renderText } from './svg-text';

const WIDTH = 800;
const HEIGHT = WIDTH * PAGE_HEIGHT_RATIO;
/** What the square image leaves of the page. */
const HEADER_HEIGHT = HEIGHT - WIDTH;
const BORDER_WIDTH = 6;
const PADDING = 40;
const TEXT_WIDTH = WIDTH - 2 * PADDING;
const LABEL_STYLE = {
  fontFamily: FONT_FAMILIES.headingExtraBold,
  fontSize: 19,
  lineHeight: 52,
  letterSpacing: 2,
};
const LABEL_TOP = 20;
const TITLE_TOP = LABEL_TOP + LABEL_STYLE.lineHeight;
const TITLE_BOUNDS = { width: TEXT_WIDTH, height: HEADER_HEIGHT - TITLE_TOP - PADDING, maxFontSize: 120 };
const HALFTONE_PITCH = 20;

function renderLabels(leftLabel: string, rightLabel: string, top: number): Markup {
  const createBlock = (label: string) => ({
    lines: [label.toUpperCase()],
    style: LABEL_STYLE,
    width: TEXT_WIDTH,
  });
  return translateElements({ x: PADDING, y: top }, [
    renderText(createBlock(leftLabel), { color: FIXED_COLORS.textOnColor }),
    renderText(createBlock(rightLabel), { color: FIXED_COLORS.textOnColor, align: 'right' }),
  ]);
}

function renderTitle(title: string, languageTag: string): Markup {
  const lineHeightRatio = getTitleLineHeightRatio(title);
  const { fontSize, lines } = fitTitle(title, { ...TITLE_BOUNDS, lineHeightRatio });
  const style = {
    fontFamily: FONT_FAMILIES.headingExtraBold,
    fontSize,
    lineHeight: fontSize * lineHeightRatio,
    letterSpacing: fontSize * TITLE_LETTER_SPACING_EM,
  };
  const top = TITLE_TOP + (TITLE_BOUNDS.height - lines.length * style.lineHeight) / 2;
  return translateElements(
    { x: PADDING, y: top },
    renderLettering({ lines, style, width: TEXT_WIDTH }, { languageTag }),
  );
}

function renderCoverArt({ panels, theme }: PrintableLesson): Markup {
  const imageUri = panels.find((panel) => panel.imageUri)?.imageUri;
  if (imageUri) {
    return markup`<image href="${imageUri}" width="${WIDTH}" height="${WIDTH}" preserveAspectRatio="xMidYMid slice"/>`;
  }
  return markup`<rect width="${WIDTH}" height="${WIDTH}" fill="${theme.tintColor}"/>
    ${renderHalftone({ width: WIDTH, height: WIDTH }, 'center', HALFTONE_PITCH, theme.primaryColor)}`;
}

export function renderCoverPage(lesson: PrintableLesson): Markup {
  const { record, theme, panels } = lesson;
  const extent = record.isContentComplete ? `${estimateReadingMinutes(panels)} min read` : 'Unfinished';
  const details = `${formatCount(panels.length, 'panel')} · ${extent}`;
  const footerTop = HEIGHT - LABEL_STYLE.lineHeight;

  // The view box clips the outer half of the border's stroke.
  return renderSvgPage(
    WIDTH,
    markup`
      <rect width="${WIDTH}" height="${HEADER_HEIGHT}" fill="${theme.primaryColor}"/>
      ${renderHalftone({ width: WIDTH, height: HEADER_HEIGHT }, 'right', HALFTONE_PITCH)}
      ${renderLabels(theme.name, `No. ${record.sequenceNumber}`, LABEL_TOP)}
      ${renderTitle(record.title, lesson.languageTag)}
      ${translateElements({ x: 0, y: HEADER_HEIGHT }, renderCoverArt(lesson))}
      <rect y="${HEADER_HEIGHT}" width="${WIDTH}" height="${BORDER_WIDTH}" fill="${FIXED_COLORS.outline}"/>
      <rect y="${footerTop}" width="${WIDTH}" height="${LABEL_STYLE.lineHeight}" fill="${FIXED_COLORS.outline}"/>
      ${renderLabels('A Panelwise comic', details, footerTop)}
      <rect width="${WIDTH}" height="${HEIGHT}" fill="none" stroke="${FIXED_COLORS.outline}"
        stroke-width="${2 * BORDER_WIDTH}"/>`,
  );
}
