import { SPACING } from '@/constants/layout';
import type { Section } from '@/data/lessons/lesson-schemas';
import { getTextDirection } from '@/lib/text';

import { renderEndMark } from './end-mark';
import { type Markup, markup } from './markup';
import { PANELS_PER_ROW, renderPanelRow, ROW_WIDTH } from './panel-row';
import type { PrintableLesson } from './printable-lesson';
import { renderSectionBand } from './section-band';
import { type Graphic, PAGE_HEIGHT_RATIO, renderSvgPage, translateElements } from './svg-elements';

const ROW_GAP = SPACING.xxl;
/** Keeps the outer half of a stroke on the page. */
const PAGE_PADDING = SPACING.xs;
/** A page shrinks this far to hold another row. Bubble text is then about 7.5 points. */
const MIN_PAGE_SCALE = 0.72;
const MAX_PAGE_HEIGHT = (ROW_WIDTH * PAGE_HEIGHT_RATIO) / MIN_PAGE_SCALE;

function stackGraphics(upper: Graphic, lower: Graphic): Graphic {
  const lowerTop = upper.height + ROW_GAP;
  const elements = markup`${upper.elements}${translateElements({ x: 0, y: lowerTop }, lower.elements)}`;
  return { width: ROW_WIDTH, height: lowerTop + lower.height, elements };
}

/** The first row includes the section's band, so that a band never ends a page. */
function renderSectionRows(section: Section, { panels, theme, summary }: PrintableLesson): Graphic[] {
  const sectionPanels = panels.filter((panel) => panel.sectionId === section.id);
  const rows: Graphic[] = [];
  for (let startIndex = 0; startIndex < sectionPanels.length; startIndex += PANELS_PER_ROW) {
    const rowPanels = sectionPanels.slice(startIndex, startIndex + PANELS_PER_ROW);
    const row = renderPanelRow(
      getTextDirection(summary) === 'ltr' ? rowPanels : rowPanels.toReversed(),
      theme,
    );
    rows.push(startIndex === 0 ? stackGraphics(renderSectionBand(section, theme, ROW_WIDTH), row) : row);
  }
  return rows;
}

function paginateRows(rows: Graphic[]): Graphic[] {
  const pages: Graphic[] = [];
  for (const row of rows) {
    const lastPage = pages.at(-1);
    if (lastPage && lastPage.height + ROW_GAP + row.height <= MAX_PAGE_HEIGHT) {
      pages[pages.length - 1] = stackGraphics(lastPage, row);
    } else {
      pages.push(row);
    }
  }
  return pages;
}

/** A wider view box scales tall content down to fit. */
function renderComicPage({ width, height, elements }: Graphic): Markup {
  const pageWidth = Math.max(width, (height + 2 * PAGE_PADDING) / PAGE_HEIGHT_RATIO);
  return renderSvgPage(
    pageWidth,
    translateElements({ x: (pageWidth - width) / 2, y: PAGE_PADDING }, elements),
  );
}

export function renderComicPages(lesson: PrintableLesson): Markup[] {
  const rows = lesson.sections.flatMap((section) => renderSectionRows(section, lesson));
  const pages = paginateRows(rows);
  const endMark = renderEndMark(lesson.theme, ROW_WIDTH);
  return pages.map((page) => renderComicPage(page === pages.at(-1) ? stackGraphics(page, endMark) : page));
}
