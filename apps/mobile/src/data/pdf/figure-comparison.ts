import { FIXED_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import type { FigureOfKind } from '@/data/lessons/figure-schemas';
import { CELL_PADDING, COLUMN_NAME_RATIO, getComparisonArrangement } from '@/lib/figures/comparison';
import { type FigureLayout, ROW_DIVIDER_COLOR } from '@/lib/figures/figure-layout';

import { getTextOptions, renderCornerTab, stackParts, stackRows } from './figure-parts';
import { markup } from './markup';
import type { Graphic } from './svg-elements';
import { joinGraphics, padGraphic, stackGraphics } from './svg-layout';
import { renderParagraph, type SvgTextStyle } from './svg-text';

type Comparison = FigureOfKind<'comparison'>;

function renderRowLabel(label: string, layout: FigureLayout): Graphic {
  const colors = { fill: layout.colors.themeColor, text: FIXED_COLORS.textOnColor };
  return renderCornerTab(label, TEXT_STYLES.figureLabelSmall, colors, layout);
}

function renderTable({ columns, rows }: Comparison, layout: FigureLayout): Graphic {
  const { direction, languageTag, colors } = layout;
  const columnWidth = layout.width / columns.length;

  function renderCells(cells: string[], style: SvgTextStyle): Graphic {
    const texts = cells.map((cell) =>
      renderParagraph(cell, style, columnWidth - 2 * CELL_PADDING, { languageTag, align: 'center' }),
    );
    return joinGraphics(
      texts.map((text) => padGraphic(text, { x: CELL_PADDING, y: SPACING.sm })),
      { direction },
    );
  }

  function fillColumns({ height, elements }: Graphic, evenFill: string, oddFill: string): Graphic {
    const fills = columns.map((_name, columnIndex) => ({
      width: columnWidth,
      height,
      elements: markup`<rect width="${columnWidth}" height="${height}"
        fill="${columnIndex % 2 === 0 ? evenFill : oddFill}" stroke="${ROW_DIVIDER_COLOR}"/>`,
    }));
    return {
      width: layout.width,
      height,
      elements: markup`${joinGraphics(fills, { direction }).elements}${elements}`,
    };
  }

  const header = renderCells(columns, TEXT_STYLES.figureLabelSmall);
  const bodyRows = rows.map(({ label, cells }) =>
    stackGraphics([renderRowLabel(label, layout), renderCells(cells, TEXT_STYLES.caption)]),
  );
  return stackParts([
    fillColumns(header, FIXED_COLORS.captionFill, FIXED_COLORS.captionFill),
    ...bodyRows.map((row) => fillColumns(row, FIXED_COLORS.bubbleFill, colors.themeTint)),
  ]);
}

export function renderComparison(figure: Comparison, layout: FigureLayout): Graphic {
  const arrangement = getComparisonArrangement(figure, layout);
  if (arrangement === 'table') return renderTable(figure, layout);

  const { contentWidth, direction } = layout;
  const isList = arrangement === 'list';
  const nameWidth = isList ? COLUMN_NAME_RATIO * contentWidth : contentWidth;
  const cellWidth = isList ? contentWidth - nameWidth : contentWidth;

  function renderLine(cell: string, columnIndex: number): Graphic {
    const texts = [
      renderParagraph(
        figure.columns[columnIndex] ?? '',
        TEXT_STYLES.figureLabelSmall,
        nameWidth,
        getTextOptions(layout),
      ),
      renderParagraph(cell, TEXT_STYLES.caption, cellWidth, getTextOptions(layout)),
    ];
    return isList ? joinGraphics(texts, { direction, align: 'top' }) : stackGraphics(texts);
  }

  return stackParts(
    figure.rows.map(({ label, cells }) =>
      stackGraphics([renderRowLabel(label, layout), stackRows(cells.map(renderLine), CELL_PADDING)]),
    ),
  );
}
