import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CaptionBox } from '@/components/art/caption-box';
import { PanelThumbnail } from '@/components/art/panel-thumbnail';
import { FlashcardsButton } from '@/components/speech/flashcards-button';
import { FIXED_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { getThemeArt } from '@/constants/theme-art';
import type { Theme } from '@/constants/themes';
import type { TextVariant } from '@/constants/typography';
import type { Panel } from '@/data/lessons/lesson-schemas';
import { usePanelImageUri } from '@/hooks/use-lesson';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { FRAME_STROKE_WIDTH } from '@/lib/comic/panel-frame';

import { CAPTION_OVERLAP, SlidePlaceholder } from './slide-placeholder';

const MAX_SHORT_CAPTION_LENGTH = 90;
const MAX_LONG_CAPTION_LENGTH = 140;
// Art this small means a short screen, where half as much text fits.
const COMPACT_IMAGE_SIZE = 260;

function getCaptionVariant(caption: string, imageSize: number, isLargeText: boolean): TextVariant {
  if (isLargeText) return 'caption';
  const scaledLength = caption.length * (imageSize < COMPACT_IMAGE_SIZE ? 2 : 1);
  if (scaledLength <= MAX_SHORT_CAPTION_LENGTH) return 'slideCaption';
  return scaledLength <= MAX_LONG_CAPTION_LENGTH ? 'slideCaptionLong' : 'caption';
}

function SlideFrame({ width, children }: PropsWithChildren<{ width: number }>) {
  const isFullBleed = width === useWindowDimensions().width;
  return (
    <View style={{ width }}>
      {children}
      <View style={[StyleSheet.absoluteFill, styles.outline, isFullBleed && styles.fullBleedOutline]} />
    </View>
  );
}

function SlideCaption({ text, variant }: { text: string; variant: TextVariant }) {
  return <CaptionBox text={text} variant={variant} align="center" hasShadow style={styles.caption} />;
}

interface SlideProps {
  theme: Theme;
  imageSize: number;
  isCurrent: boolean;
}

export function PanelSlide({ panel, theme, imageSize, isCurrent }: SlideProps & { panel: Panel }) {
  const imageUri = usePanelImageUri(panel);
  const { pageWidth, isLargeText } = usePageMetrics();

  return (
    <View style={styles.slide}>
      <SlideFrame width={imageUri ? imageSize : pageWidth}>
        {imageUri ? (
          <PanelThumbnail theme={theme} imageSource={imageUri} size={imageSize} />
        ) : (
          <SlidePlaceholder panel={panel} theme={theme} minHeight={imageSize} isCurrent={isCurrent} />
        )}
      </SlideFrame>
      <SlideCaption
        text={panel.slideCaption}
        variant={getCaptionVariant(panel.slideCaption, imageSize, isLargeText)}
      />
    </View>
  );
}

export function EndSlide({ lessonId, theme, imageSize, isCurrent }: SlideProps & { lessonId: string }) {
  return (
    <View style={styles.slide}>
      <SlideFrame width={imageSize}>
        <PanelThumbnail theme={theme} imageSource={getThemeArt(theme).celebration} size={imageSize} />
      </SlideFrame>
      <SlideCaption text="The End" variant="exclamation" />
      <View style={styles.action}>{isCurrent && <FlashcardsButton lessonId={lessonId} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  slide: { alignItems: 'center', paddingBottom: SPACING.sm },
  action: { marginHorizontal: SPACING.xl },
  outline: { borderWidth: FRAME_STROKE_WIDTH, borderColor: FIXED_COLORS.outline, pointerEvents: 'none' },
  fullBleedOutline: { borderLeftWidth: 0, borderRightWidth: 0 },
  caption: {
    marginTop: -CAPTION_OVERLAP,
    marginBottom: SPACING.xl,
    marginHorizontal: SPACING.xl,
    paddingVertical: 14,
    paddingHorizontal: SPACING.lg,
    transform: [{ rotate: '-1.5deg' }],
  },
});
