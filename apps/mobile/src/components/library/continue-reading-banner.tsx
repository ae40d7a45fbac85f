import { useValue } from '@legendapp/state/react';
import BookOpen from 'lucide-react-native/icons/book-open';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Polygon } from 'react-native-svg';

import { Halftone } from '@/components/art/halftone';
import { PanelThumbnail } from '@/components/art/panel-thumbnail';
import { PressableScale } from '@/components/ui/pressable-scale';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { FIXED_COLORS } from '@/constants/colors';
import { PAGE_MARGIN, RADII, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { findLatestUnfinishedLessonId } from '@/data/lessons/continue-reading';
import { formatPosition } from '@/data/lessons/lesson-outline';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useColors, useThemeColors } from '@/hooks/use-colors';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useFinalCount, useLessonTheme, useLessonTitle, useRecordField } from '@/hooks/use-lesson';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import type { Size } from '@/lib/geometry';
import { applyAlpha } from '@/lib/theme-colors';

const MIN_HEIGHT = 168;
/** At font scale 1. The art takes the remaining width, up to half of the banner. */
const MIN_TEXT_WIDTH = 180;
const EDGE_SLOPE = Math.tan((5 * Math.PI) / 180);
const EDGE_STROKE_WIDTH = 4;

/** The lesson's first panel behind a slanted edge. */
function BannerArt({ lessonId, width, height }: Size & { lessonId: string }) {
  const { lessons } = useAppData();
  const { background } = useColors();
  const theme = useLessonTheme(lessonId);
  const imageName = useRecordField(lessonId, 'coverImageName');
  const bottomX = EDGE_STROKE_WIDTH / 2;
  const topX = bottomX + height * EDGE_SLOPE;

  return (
    <View style={[styles.art, { width }]}>
      <PanelThumbnail
        theme={theme}
        imageSource={imageName && lessons.getImageUri(lessonId, imageName)}
        size={Math.max(width, height)}
      />
      <Svg width={width} height={height} style={styles.edge}>
        <Polygon points={`0,0 ${topX},0 ${bottomX},${height} 0,${height}`} fill={theme.primaryColor} />
        <Line
          x1={topX}
          y1={0}
          x2={bottomX}
          y2={height}
          stroke={background}
          strokeWidth={EDGE_STROKE_WIDTH}
          strokeLinecap="square"
        />
      </Svg>
    </View>
  );
}

/** Observes single fields of the record, so that a drawn panel does not render it again. */
function LessonBanner({ lessonId }: { lessonId: string }) {
  const { pushRoute } = useAppNavigation();
  const { pageWidth, fontScale } = usePageMetrics();
  const { size, onLayout } = useLayoutSize();
  const title = useLessonTitle(lessonId);
  const { themeColor, themeShadow } = useThemeColors(useLessonTheme(lessonId));
  const panelIndex = useRecordField(lessonId, 'lastPanelIndex') ?? 0;
  const panelCount = useFinalCount(lessonId, 'panelCount');

  const position = `Panel ${formatPosition(panelIndex, panelCount)}`;
  const width = pageWidth - 2 * PAGE_MARGIN;
  const height = size?.height ?? MIN_HEIGHT;
  const textWidth = Math.max(width / 2, MIN_TEXT_WIDTH * Math.min(fontScale, MAX_BAR_FONT_SCALE));
  const textProps = { color: 'textOnColor', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;

  return (
    <PressableScale
      aria-label={`Continue reading ${title}, ${position}`}
      onPress={() => pushRoute(`/lesson/${lessonId}`)}
      style={[styles.banner, { boxShadow: `0px 6px 22px -2px ${themeShadow}` }]}
    >
      <View aria-hidden onLayout={onLayout} style={[styles.clip, { backgroundColor: themeColor }]}>
        <Halftone direction="bottomRight" size={{ width: textWidth, height }} />
        <BannerArt lessonId={lessonId} width={width - textWidth} height={height} />
        <View style={[styles.text, { width: textWidth }]}>
          <Text {...textProps} variant="overline">
            Continue reading
          </Text>
          <Text {...textProps} variant="title2" align="left" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          <View style={styles.positionRow}>
            <View style={styles.iconCircle}>
              <BookOpen size={18} color={FIXED_COLORS.outline} />
            </View>
            <View style={styles.position}>
              <Text {...textProps} variant="chipLabel">
                {position}
              </Text>
              {panelCount !== null && (
                <ProgressBar
                  label="Reading progress"
                  progress={(panelIndex + 1) / panelCount}
                  color={FIXED_COLORS.textOnColor}
                  trackColor={applyAlpha(FIXED_COLORS.outline, 0.4)}
                />
              )}
            </View>
          </View>
        </View>
      </View>
    </PressableScale>
  );
}

/** Renders nothing unless a lesson was left unfinished. */
export function ContinueReadingBanner() {
  const { lessons } = useAppData();
  const lessonId = useValue(() => findLatestUnfinishedLessonId(Object.values(lessons.records$.get())));
  return lessonId === null ? null : <LessonBanner lessonId={lessonId} />;
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.card },
  clip: { borderRadius: RADII.card, overflow: 'hidden' },
  art: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  edge: { position: 'absolute' },
  text: { minHeight: MIN_HEIGHT, gap: 6, padding: SPACING.lg, paddingRight: 0 },
  title: { lineHeight: 23 },
  positionRow: {
    marginTop: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingRight: SPACING.lg,
  },
  iconCircle: { padding: 9, borderRadius: RADII.round, backgroundColor: FIXED_COLORS.textOnColor },
  position: { flex: 1, gap: 5 },
});
