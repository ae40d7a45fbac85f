import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { CaptionBox } from '@/components/art/caption-box';
import { Halftone } from '@/components/art/halftone';
import { Text } from '@/components/ui/text';
import { FIXED_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { getGlowShadow } from '@/constants/shadows';
import { getThemeArt } from '@/constants/theme-art';
import type { Theme } from '@/constants/themes';
import type { GenerationState } from '@/data/generation/generation-state';
import { hasContent, type Panel } from '@/data/lessons/lesson-schemas';
import { useThemeColors } from '@/hooks/use-colors';
import { usePanelImageUri } from '@/hooks/use-lesson';
import { useMotion } from '@/hooks/use-motion';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { fitTitle, TITLE_LETTER_SPACING_EM } from '@/lib/comic/cover-title';

import { PanelGrid } from './panel-grid';

const PAGE_SIZES = {
  regular: { maxWidth: 322, imageAspectRatio: 4 / 3 },
  compact: { maxWidth: 286, imageAspectRatio: 3 / 2 },
};
const MIN_SIDE_MARGIN = 34;
const PADDING = 10;
const TITLE_BOUNDS = { height: 40, maxFontSize: 20, lineHeightRatio: 1.25 };
const MIN_TITLE_FONT_SIZE = 12;

function PageHeader({ title, theme, width }: { title: string; theme: Theme; width: number }) {
  const fittedTitle = fitTitle(title, { ...TITLE_BOUNDS, width: width - 2 * SPACING.md });
  const fontSize = Math.max(MIN_TITLE_FONT_SIZE, fittedTitle.fontSize);
  return (
    <View style={[styles.header, { backgroundColor: theme.primaryColor }]}>
      <Halftone pitch={7} />
      <Text
        variant="lettering"
        allowFontScaling={false}
        numberOfLines={2}
        style={{
          fontSize,
          lineHeight: fontSize * TITLE_BOUNDS.lineHeightRatio,
          letterSpacing: fontSize * TITLE_LETTER_SPACING_EM,
        }}
      >
        {title}
      </Text>
    </View>
  );
}

function getCaption({ phase, record }: GenerationState): string {
  if (phase !== 'running') return 'To be continued…';
  return hasContent(record) ? 'Panel 1 is ready!' : 'Coming right up…';
}

interface PagePreviewProps {
  state: GenerationState;
  theme: Theme;
  panels: Panel[];
  isCompact: boolean;
}

/** Shows the theme's sample, then the first image, then every panel once the content is complete. */
export function PagePreview({ state, theme, panels, isCompact }: PagePreviewProps) {
  const { title, isContentComplete } = state.record;
  const { themeShadow } = useThemeColors(theme);
  const { timingConfig } = useMotion();
  const firstImageUri = usePanelImageUri(panels[0]);
  const { maxWidth, imageAspectRatio } = PAGE_SIZES[isCompact ? 'compact' : 'regular'];
  const width = Math.min(maxWidth, usePageMetrics().pageWidth - 2 * MIN_SIDE_MARGIN);

  return (
    <View
      accessible
      role="img"
      aria-label={title}
      style={[styles.page, { width, boxShadow: getGlowShadow(themeShadow, width / 2) }]}
    >
      <PageHeader title={title} theme={theme} width={width} />
      <View style={styles.body}>
        {isContentComplete && panels.length > 0 ? (
          <PanelGrid panels={panels} theme={theme} width={width - 2 * PADDING} />
        ) : (
          <View
            testID={firstImageUri ? 'first-image' : 'theme-sample'}
            style={[styles.image, { aspectRatio: imageAspectRatio }]}
          >
            <Image
              accessibilityLabel=""
              source={firstImageUri ?? getThemeArt(theme).sample}
              transition={timingConfig.duration}
              style={StyleSheet.absoluteFill}
            />
            <CaptionBox
              text={getCaption(state)}
              variant="bubble"
              allowFontScaling={false}
              style={styles.caption}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { borderRadius: 4, backgroundColor: FIXED_COLORS.bubbleFill, transform: [{ rotate: '-2deg' }] },
  header: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    borderBottomWidth: 2,
    borderBottomColor: FIXED_COLORS.outline,
    overflow: 'hidden',
  },
  body: { alignItems: 'center', padding: PADDING },
  image: { width: '100%', borderWidth: 2, borderColor: FIXED_COLORS.outline },
  caption: { position: 'absolute', right: -2, bottom: -2, maxWidth: '100%' },
});
