import { PAGE_COLORS } from '@/constants/colors';
import type { Theme } from '@/constants/themes';
import { FONT_FAMILIES, type FontFamily } from '@/constants/typography';
import { PDF_PAGE } from '@/services/sharing';

import { renderComicPages } from './comic-pages';
import { renderCoverPage } from './cover-page';
import { type Markup, markup, serializeMarkup } from './markup';
import type { PrintableLesson } from './printable-lesson';
import { renderTextPages } from './text-pages';

export interface EmbeddedFont {
  fontFamily: FontFamily;
  /** Also the weight of the system font that supplies the glyphs that this font lacks. */
  fontWeight: number;
  base64: string;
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
  return markup`
    @page { size: A4; margin: ${PDF_PAGE.marginPoints}pt; }
    html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
    body { margin: 0; color: ${COLORS.outline}; font: 15px/1.55 ${SYSTEM_FONTS}; overflow-wrap: anywhere; }
    .page { page-break-after: always; page-break-inside: avoid; }
    .page > svg { display: block; width: 100%; text-rendering: geometricPrecision; }
    section { margin-bottom: 26px; page-break-inside: avoid; }
    h2, h3 { font-family: ${FONT_FAMILIES.headingExtraBold}, ${SYSTEM_FONTS}; line-height: 1.25; }
    h2 { margin: 0 0 14px; color: ${theme.primaryColor}; font-size: 34px; }
    h3 { display: flex; align-items: center; gap: 12px; margin: 0 0 8px; font-size: 20px; }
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

/** Returns self-contained HTML without scripts: the cover, the comic, the summary and the transcript. */
export function renderPdfDocument(lesson: PrintableLesson, fonts: EmbeddedFont[]): string {
  return serializeMarkup(markup`<!DOCTYPE html>
    <html lang="${lesson.languageTag}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${lesson.record.title}</title>
        <style>${fonts.map(renderFontRules)}${renderPageRules(lesson.theme)}</style>
      </head>
      <body>${renderCoverPage(lesson)}${renderComicPages(lesson)}${renderTextPages(lesson)}</body>
    </html>`);
}
