import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import type { Figure } from '@/data/lessons/figure-schemas';
import type { Question, Section } from '@/data/lessons/lesson-schemas';
import { splitIntoBatches } from '@/lib/batches';
import { getLanguageDirection } from '@/lib/text';

import { COLUMN_WIDTH, renderPanel } from './comic-panel';
import { renderEndMark } from './end-mark';
import { renderFigure } from './figure';
import type { Markup } from './markup';
import type { PrintableLesson, PrintablePanel } from './printable-lesson';
import { renderQuestionCard } from './question-card';
import { renderSectionBand } from './section-band';
import { type Graphic, PAGE_HEIGHT_RATIO, renderHalftone, renderSvgPage } from './svg-elements';
import { alignGraphic, joinGraphics, overlayGraphic, padGraphic, stackGraphics } from './svg-layout';

const CELLS_PER_ROW = 2;
const COLUMN_GAP = SPACING.md;
const ROW_WIDTH = CELLS_PER_ROW * COLUMN_WIDTH + COLUMN_GAP;
const ROW_GAP = SPACING.xxl;
const HALFTONE_PITCH = 22;
/** Keeps the outer half of a stroke, and the corner of a tilted caption, on the page. */
const PAGE_PADDING = { x: SPACING.xs, y: SPACING.sm };
/** A page shrinks this far to hold another row. Bubble text is then about 8.5 points. */
const MIN_PAGE_SCALE = 0.83;
const MAX_PAGE_HEIGHT = (ROW_WIDTH * PAGE_HEIGHT_RATIO) / MIN_PAGE_SCALE;

type Cell = { panel: PrintablePanel } | { figure: Figure } | { question: Question };

function renderCell(cell: Cell, rowCells: Cell[], lesson: PrintableLesson): Graphic {
  if ('panel' in cell) {
    const rowPanels = rowCells.flatMap((rowCell) => ('panel' in rowCell ? rowCell.panel : []));
    return renderPanel(cell.panel, rowPanels, lesson);
  }
  if ('figure' in cell)
    return alignGraphic(renderFigure(cell.figure, lesson, 'comic'), { width: COLUMN_WIDTH });
  const width = rowCells.length === 1 ? ROW_WIDTH : COLUMN_WIDTH;
  return alignGraphic(renderQuestionCard(cell.question, width - 2 * PAGE_MARGIN, lesson), { width });
}

/** A single panel or figure is centered on a halftone. */
function renderRow(cells: Cell[], lesson: PrintableLesson): Graphic {
  const graphics = cells.map((cell) => renderCell(cell, cells, lesson));
  const row = joinGraphics(graphics, {
    direction: getLanguageDirection(lesson.languageTag),
    gap: COLUMN_GAP,
    align: 'top',
  });
  if (row.width >= ROW_WIDTH) return row;

  const size = { width: ROW_WIDTH, height: row.height };
  const backdrop = {
    ...size,
    elements: renderHalftone(size, 'center', HALFTONE_PITCH, lesson.theme.primaryColor),
  };
  return overlayGraphic(backdrop, row, { x: ROW_WIDTH / 2, y: row.height / 2 });
}

/** A page breaks only between the returned rows, so never after the band. */
function renderSectionRows(section: Section, lesson: PrintableLesson): Graphic[] {
  const cells = lesson.panels
    .filter((panel) => panel.sectionId === section.id)
    .flatMap((panel): Cell[] => (panel.figure ? [{ panel }, { figure: panel.figure }] : [{ panel }]));
  if (section.question) cells.push({ question: section.question });

  const band = renderSectionBand(section, lesson, ROW_WIDTH);
  return splitIntoBatches(cells, CELLS_PER_ROW)
    .map((rowCells) => renderRow(rowCells, lesson))
    .map((row, rowIndex) => (rowIndex === 0 ? stackGraphics([band, row], ROW_GAP) : row));
}

function paginateRows(rows: Graphic[]): Graphic[] {
  const pages: Graphic[] = [];
  for (const row of rows) {
    const lastPage = pages.at(-1);
    if (lastPage && lastPage.height + ROW_GAP + row.height <= MAX_PAGE_HEIGHT) {
      pages[pages.length - 1] = stackGraphics([lastPage, row], ROW_GAP);
    } else {
      pages.push(row);
    }
  }
  return pages;
}

/** A wider view box scales tall content down to fit. */
function renderComicPage(content: Graphic): Markup {
  const page = padGraphic(content, PAGE_PADDING);
  const { width, elements } = alignGraphic(page, { width: page.height / PAGE_HEIGHT_RATIO });
  return renderSvgPage(width, elements);
}

export function renderComicPages(lesson: PrintableLesson): Markup[] {
  const endMark = renderEndMark(lesson, ROW_WIDTH);
  const rows = lesson.sections.flatMap((section) => renderSectionRows(section, lesson));
  const rowsWithEndMark = rows.map((row) => (row === rows.at(-1) ? stackGraphics([row, endMark]) : row));
  return paginateRows(rowsWithEndMark).map(renderComicPage);
}
