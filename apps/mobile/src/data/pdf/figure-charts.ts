import { FIXED_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import type { FigureOfKind } from '@/data/lessons/figure-schemas';
import { drawBars } from '@/lib/figures/bar-chart';
import type { Drawing } from '@/lib/figures/drawing';
import { FIGURE_PADDING, type FigureLayout } from '@/lib/figures/figure-layout';
import { drawPlot, drawSeriesSwatch, getSeriesTextColor, PLOT_ASPECT_RATIOS } from '@/lib/figures/line-chart';
import { drawLetterBadge } from '@/lib/figures/plot-markers';
import { START_SIDES } from '@/lib/text';

import { getTextOptions, renderCornerTab, SEMI_BOLD_STYLE, stackRows } from './figure-parts';
import { renderDrawing } from './svg-drawing';
import type { Graphic } from './svg-elements';
import { alignGraphic, joinGraphics, padGraphic, stackGraphics } from './svg-layout';
import { renderLabel, renderParagraph, type SvgTextStyle } from './svg-text';

const SYMBOL_GAP = 6;

interface LegendEntry {
  symbol: Drawing;
  text: string;
  color?: string;
}

/** The entries share one line if they fit, and otherwise have a line each. */
function renderLegend(entries: LegendEntry[], style: SvgTextStyle, layout: FigureLayout): Graphic {
  const { contentWidth, direction } = layout;
  const graphics = entries.map(({ symbol, text, color }) => {
    const label = renderLabel(
      text,
      style,
      contentWidth - symbol.width - SYMBOL_GAP,
      getTextOptions(layout, color),
    );
    return joinGraphics([renderDrawing(symbol), label], { direction, gap: SYMBOL_GAP });
  });
  const singleLine = joinGraphics(graphics, { direction, gap: SPACING.md });
  const lines = singleLine.width <= contentWidth ? [singleLine] : graphics;
  return stackGraphics(
    lines.map((line) => alignGraphic(line, { width: contentWidth }, START_SIDES[direction])),
    SPACING.xs,
  );
}

export function renderLineChart(figure: FigureOfKind<'line_chart'>, layout: FigureLayout): Graphic {
  const { contentWidth, languageTag } = layout;
  const seriesEntries = figure.series.map(({ name }, seriesIndex) => ({
    symbol: drawSeriesSwatch(seriesIndex, layout),
    text: name,
    color: getSeriesTextColor(seriesIndex, layout),
  }));
  const markerEntries = figure.markers.map(({ label }, markerIndex) => ({
    symbol: drawLetterBadge(markerIndex),
    text: label,
  }));
  const plot = stackGraphics([
    renderParagraph(figure.yLabel, TEXT_STYLES.caption, contentWidth, { languageTag, align: 'left' }),
    renderDrawing(drawPlot(figure, layout, PLOT_ASPECT_RATIOS.page)),
    renderParagraph(figure.xLabel, TEXT_STYLES.caption, contentWidth, { languageTag, align: 'right' }),
  ]);

  const rows = [renderLegend(seriesEntries, TEXT_STYLES.figureLabelSmall, layout), plot];
  if (markerEntries.length > 0) rows.push(renderLegend(markerEntries, TEXT_STYLES.caption, layout));
  return stackRows(rows, SPACING.sm);
}

export function renderBarChart({ unit, bars }: FigureOfKind<'bar_chart'>, layout: FigureLayout): Graphic {
  const rows = drawBars(bars, layout).map(({ label, drawing }) =>
    stackGraphics([
      renderParagraph(label, SEMI_BOLD_STYLE, layout.contentWidth, getTextOptions(layout)),
      renderDrawing(drawing),
    ]),
  );
  const chart = padGraphic(stackGraphics(rows, SPACING.sm), { x: FIGURE_PADDING, y: FIGURE_PADDING });
  if (!unit) return chart;
  return stackGraphics([
    renderCornerTab(unit, SEMI_BOLD_STYLE, { fill: FIXED_COLORS.captionFill }, layout),
    chart,
  ]);
}
