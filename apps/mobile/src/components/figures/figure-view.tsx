import { use } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CutoutBubble } from '@/components/art/cutout-bubble';
import { Halftone } from '@/components/art/halftone';
import { Text } from '@/components/ui/text';
import { FIXED_COLORS } from '@/constants/colors';
import { MIN_REGULAR_PAGE_WIDTH, PAGE_MARGIN, SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import type { Figure } from '@/data/lessons/figure-schemas';
import { useColors } from '@/hooks/use-colors';
import { LanguageTagContext } from '@/hooks/use-lesson-direction';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { getMaxHeadingScale } from '@/lib/comic/heading-scale';
import { FRAME_OUTER_STROKE_WIDTH, FRAME_STROKE_WIDTH } from '@/lib/comic/panel-frame';
import {
  createFigureLayout,
  FIGURE_PADDING,
  FIGURE_TITLE_STYLE,
  type FigureLayout,
} from '@/lib/figures/figure-layout';
import { PLOT_ASPECT_RATIOS } from '@/lib/figures/line-chart';
import { START_SIDES } from '@/lib/text';

import { BarChartBody } from './bar-chart-body';
import { ComparisonBody } from './comparison-body';
import { EquationsBody } from './equations-body';
import { figureStyles } from './figure-parts';
import { LineChartBody } from './line-chart-body';
import { ProcessBody } from './process-body';
import { TimelineBody } from './timeline-body';

const COMMENT_PADDING = SPACING.sm;

function FigureBody({ figure, layout, isSlide }: { figure: Figure; layout: FigureLayout; isSlide: boolean }) {
  switch (figure.kind) {
    case 'equations':
      return <EquationsBody figure={figure} layout={layout} />;
    case 'process':
      return <ProcessBody figure={figure} layout={layout} />;
    case 'timeline':
      return <TimelineBody figure={figure} layout={layout} />;
    case 'comparison':
      return <ComparisonBody figure={figure} layout={layout} />;
    case 'line_chart':
      return (
        <LineChartBody
          figure={figure}
          layout={layout}
          aspectRatio={PLOT_ASPECT_RATIOS[isSlide ? 'slide' : 'page']}
        />
      );
    case 'bar_chart':
      return <BarChartBody figure={figure} layout={layout} />;
    default:
      return figure satisfies never;
  }
}

interface FigureViewProps extends Pick<ViewProps, 'style'> {
  figure: Figure;
  theme: Theme;
  /** `plain` omits the guide's comment. `slide` spans the page and grows to its parent's height. */
  variant: 'comic' | 'plain' | 'slide';
  /** Of the frame. Defaults to the page without its margins. */
  width?: number;
}

export function FigureView({ figure, theme, variant, width, style }: FigureViewProps) {
  const { pageWidth, fontScale } = usePageMetrics();
  const { outerOutline } = useColors();
  const isSlide = variant === 'slide';
  const frameWidth = width ?? pageWidth - 2 * (pageWidth < MIN_REGULAR_PAGE_WIDTH ? SPACING.sm : PAGE_MARGIN);
  const layout = createFigureLayout(theme, {
    width: isSlide ? pageWidth : frameWidth - 2 * FRAME_STROKE_WIDTH,
    fontScale,
    languageTag: use(LanguageTagContext),
  });
  const guideComment = variant === 'plain' ? '' : figure.guideComment;
  const frameStyle = isSlide
    ? [styles.slide, { width: pageWidth }]
    : [styles.frame, { width: frameWidth, boxShadow: `0 0 0 ${FRAME_OUTER_STROKE_WIDTH}px ${outerOutline}` }];

  return (
    <View
      testID={`figure-${figure.kind}`}
      accessible
      role="figure"
      aria-label={[figure.title, figure.narration, guideComment].filter(Boolean).join('\n')}
      style={[styles.figure, frameStyle, style]}
    >
      <View style={[styles.title, isSlide && styles.slideTitle, { backgroundColor: theme.primaryColor }]}>
        {!isSlide && <Halftone pitch={7} />}
        <Text
          variant="lettering"
          align={START_SIDES[layout.direction]}
          maxFontSizeMultiplier={getMaxHeadingScale(
            figure.title,
            FIGURE_TITLE_STYLE.fontSize,
            layout.contentWidth,
          )}
          style={FIGURE_TITLE_STYLE}
        >
          {figure.title}
        </Text>
      </View>
      <FigureBody figure={figure} layout={layout} isSlide={isSlide} />
      {guideComment ? (
        <View style={[styles.comment, figureStyles.partDivider, { backgroundColor: theme.tintColor }]}>
          <Halftone color={theme.primaryColor} direction="bottom" pitch={7} opacity={0.25} />
          <CutoutBubble
            theme={theme}
            pose="guideExplaining"
            text={guideComment}
            width={layout.width - 2 * COMMENT_PADDING}
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    alignSelf: 'center',
    borderColor: FIXED_COLORS.outline,
    backgroundColor: FIXED_COLORS.bubbleFill,
  },
  frame: { borderWidth: FRAME_STROKE_WIDTH },
  slide: { flexGrow: 1, borderBottomWidth: FRAME_STROKE_WIDTH },
  title: {
    paddingHorizontal: FIGURE_PADDING,
    paddingVertical: 10,
    borderBottomWidth: FRAME_STROKE_WIDTH,
    borderColor: FIXED_COLORS.outline,
  },
  slideTitle: { paddingHorizontal: PAGE_MARGIN },
  comment: { paddingHorizontal: COMMENT_PADDING, paddingTop: 10, paddingBottom: 6 },
});
