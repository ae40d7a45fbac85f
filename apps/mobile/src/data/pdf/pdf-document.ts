import { PAGE_COLORS } from '@/constants/colors';
import type { Theme } from '@/constants/themes';
import { FONT_FAMILIES, type FontFamily } from '@/constants/typography';
import { getThemeColors } from '@/lib/theme-colors';
import { PDF_PAGE } from '@/services/sharing';

import { type CharacterImage, defineCharacterImages } from './character-images';
import { renderComicPages } from './comic-pages';
import { renderCoverPage } from './cover-page';
import { type Markup, markup, serializeMarkup } from './markup';
import type { PrintableLesson } from './printable-lesson';
import { renderTextPages } from './text-pages';

interface EmbeddedFont {
  fontFamily: FontFamily;
  /** Also the weight of the system font that supplies the glyphs that this font lacks. */
  fontWeight: number;
  base64: string;
}

export interface PdfAssets {
  fonts: EmbeddedFont[];
  characterImages: CharacterImage[];
}

export const PDF_FONTS: Omit<EmbeddedFont, 'base64'>[] = [
  { fontFamily: FONT_FAMILIES.headingExtraBold, fontWeight: 800 },
  { fontFamily: FONT_FAMILIES.comicMedium, fontWeight: 500 },
  { fontFamily: FONT_FAMILIES.comicSemiBold, fontWeight: 600 },
  { fontFamily: FONT_FAMILIES.comicExtraBold, fontWeight: 800 },
];

const SYSTEM_FONTS = 'system-ui, sans-serif';
const COLORS = PAGE_COLORS.light;

/** Declares the font, and a class of the same name that applies it. */
function renderFontRules({ fontFamily, fontWeight, base64 }: EmbeddedFont): Markup {
  // With `swap`, text prints in the system font instead of invisibly if the font has not loaded.
  return markup`
    @font-face {
      font-family: ${fontFamily}; font-weight: ${fontWeight}; font-display: swap;
      src: url(data:font/ttf;base64,${base64});
    }
    .${fontFamily} { font-family: ${fontFamily}, ${SYSTEM_FONTS}; font-weight: ${fontWeight}; }`;
}

function renderPageRules(theme: Theme): Markup {
  const { themeTextOnLight } = getThemeColors(theme, 'light');
  return markup`
    @page { size: A4; margin: ${PDF_PAGE.marginPoints}pt; }
    html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
    body { margin: 0; color: ${COLORS.outline}; font: 14px/1.5 ${SYSTEM_FONTS}; overflow-wrap: anywhere; }
    .page { page-break-after: always; page-break-inside: avoid; }
    .page > svg, .pair svg { display: block; width: 100%; text-rendering: geometricPrecision; }
    section { margin-bottom: 10px; page-break-inside: avoid; }
    h2, h3 { font-family: ${FONT_FAMILIES.headingExtraBold}, ${SYSTEM_FONTS}; line-height: 1.25; }
    h2 { margin: 32px 0 14px; color: ${theme.primaryColor}; font-size: 34px; }
    .revision-sheet h2 { margin-top: 0; }
    h3 { display: flex; align-items: center; gap: 12px; margin: 22px 0 8px; font-size: 20px; }
    h4, .term, .summary b { font-family: ${FONT_FAMILIES.comicExtraBold}, ${SYSTEM_FONTS}; font-weight: 800; }
    h4 { margin: 0; color: ${themeTextOnLight}; font-size: 16px; }
    .term { fill: ${themeTextOnLight}; text-decoration: underline; }
    .pair { display: flex; gap: 24px; }
    .pair > div, .choice > div { flex: 1; min-width: 0; }
    .pair svg { width: 76%; max-height: 230mm; }
    .answers section:first-child { page-break-before: always; }
    .answers h3 { font-size: 16px; }
    .choice { display: flex; gap: 12px; padding: 4px 10px; font-size: 13px; }
    .choice > b { width: 72px; color: ${COLORS.textSecondary}; }
    .choice p:first-child { font-weight: 600; }
    .correct { background: ${COLORS.successSurface}; }
    .correct > b { color: ${COLORS.success}; }
    p { margin: 0; white-space: pre-wrap; tab-size: 4; }
    .summary, .number { border: solid ${COLORS.outline}; border-width: 2px 4px 4px 2px; }
    .summary {
      padding: 16px 20px; background: ${COLORS.captionFill};
      font: 500 16px/1.5 ${FONT_FAMILIES.comicMedium}, ${SYSTEM_FONTS};
    }
    .number {
      flex: none; width: 26px; background: ${theme.primaryColor}; color: ${COLORS.textOnColor};
      font-size: 16px; line-height: 26px; text-align: center;
    }
    .note { margin-top: 6px; color: ${COLORS.textSecondary}; font-size: 12px; }`;
}

/** Returns self-contained HTML without scripts: the cover, the comic and the text pages. */
export function renderPdfDocument(lesson: PrintableLesson, { fonts, characterImages }: PdfAssets): string {
  return serializeMarkup(markup`<!DOCTYPE html>
    <html lang="${lesson.languageTag}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${lesson.record.title}</title>
        <style>${fonts.map(renderFontRules)}${renderPageRules(lesson.theme)}</style>
      </head>
      <body>
        ${defineCharacterImages(characterImages)}
        ${renderCoverPage(lesson)}${renderComicPages(lesson)}${renderTextPages(lesson)}
      </body>
    </html>`);
}
