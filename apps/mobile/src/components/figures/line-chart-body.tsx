import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useLessonDirection } from '@/hooks/use-lesson-direction';
import type { Drawing } from '@/lib/figures/drawing';
import { FIGURE_PADDING } from '@/lib/figures/figure-layout';
import { drawPlot, drawSeriesSwatch, getSeriesTextColor } from '@/lib/figures/line-chart';
import { drawLetterBadge } from '@/lib/figures/plot-markers';
import { getRowDirectionStyle } from '@/lib/text-style';

import { DrawingView } from './drawing-view';
import { type FigureBodyProps, figureStyles, FigureText } from './figure-parts';

/** A swatch or a letter badge, and its gap. */
const LEGEND_TEXT_INSET = 29;

function LegendEntry({ symbol, children }: PropsWithChildren<{ symbol: Drawing }>) {
  return (
    <View style={[styles.entry, getRowDirectionStyle(useLessonDirection())]}>
      <DrawingView drawing={symbol} />
      <View style={styles.entryText}>{children}</View>
    </View>
  );
}

interface LineChartBodyProps extends FigureBodyProps<'line_chart'> {
  aspectRatio: number;
}

export function LineChartBody({ figure, layout, aspectRatio }: LineChartBodyProps) {
  const legendTextWidth = layout.contentWidth - LEGEND_TEXT_INSET;
  const legendStyle = [styles.legend, getRowDirectionStyle(layout.direction)];

  return (
    <View style={styles.chart}>
      <View style={legendStyle}>
        {figure.series.map(({ name }, seriesIndex) => (
          <LegendEntry key={seriesIndex} symbol={drawSeriesSwatch(seriesIndex, layout)}>
            <FigureText
              lineWidth={legendTextWidth}
              variant="figureLabelSmall"
              style={{ color: getSeriesTextColor(seriesIndex, layout) }}
            >
              {name}
            </FigureText>
          </LegendEntry>
        ))}
      </View>
      <View style={[styles.plot, figureStyles.rowDivider]}>
        <FigureText lineWidth={layout.contentWidth} align="left">
          {figure.yLabel}
        </FigureText>
        <DrawingView drawing={drawPlot(figure, layout, aspectRatio)} />
        <FigureText lineWidth={layout.contentWidth} align="right">
          {figure.xLabel}
        </FigureText>
      </View>
      {figure.markers.length > 0 && (
        <View style={[legendStyle, styles.markerLegend, figureStyles.rowDivider]}>
          {figure.markers.map(({ label }, markerIndex) => (
            <LegendEntry key={markerIndex} symbol={drawLetterBadge(markerIndex)}>
              <FigureText lineWidth={legendTextWidth}>{label}</FigureText>
            </LegendEntry>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, paddingHorizontal: FIGURE_PADDING },
  plot: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.sm },
  legend: { flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.xs, paddingVertical: 10 },
  markerLegend: { columnGap: SPACING.lg },
  entry: { maxWidth: '100%', alignItems: 'center', gap: 5 },
  entryText: { flexShrink: 1 },
});
