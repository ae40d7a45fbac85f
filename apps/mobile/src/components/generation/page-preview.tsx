import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { CaptionBox } from '@/components/art/caption-box';
import { Halftone } from '@/components/art/halftone';
import { Text } from '@/components/ui/text';
import { Transition } from '@/components/ui/transition';
import { FIXED_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { getGlowShadow } from '@/constants/shadows';
import { getThemeArt } from '@/constants/theme-art';
import type { Theme } from '@/constants/themes';
import type { Panel } from '@/data/lessons/lesson-schemas';
import { useThemeColors } from '@/hooks/use-colors';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { fitTitle, TITLE_LETTER_SPACING_EM } from '@/lib/comic/cover-title';

import { PanelTile } from './panel-tile';

const MAX_WIDTH = 322;
const MIN_SIDE_MARGIN = 34;
const PADDING = 10;
const COLUMN_COUNT = 4;
const TILE_GAP = 6;
const SAMPLE_ASPECT_RATIO = 4 / 3;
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

function ThemeSample({ theme, isRunning }: { theme: Theme; isRunning: boolean }) {
  return (
    <View style={styles.sample}>
      <Image accessibilityLabel="" source={getThemeArt(theme).sample} style={StyleSheet.absoluteFill} />
      <CaptionBox
        text={isRunning ? 'Coming right up…' : 'To be continued…'}
        variant="bubble"
        allowFontScaling={false}
        style={styles.caption}
      />
    </View>
  );
}

interface PagePreviewProps {
  title: string;
  theme: Theme;
  /** Until the content supplies them, the page shows the theme's sample. */
  panels: Panel[] | undefined;
  isRunning: boolean;
  /** Limits the width of the page, which is almost square. */
  maxSize?: number;
}

export function PagePreview({ title, theme, panels, isRunning, maxSize = MAX_WIDTH }: PagePreviewProps) {
  const { themeShadow } = useThemeColors(theme);
  const { pageWidth } = usePageMetrics();
  const availableWidth = Math.min(MAX_WIDTH, maxSize, pageWidth - 2 * MIN_SIDE_MARGIN);
  const totalSpacing = 2 * PADDING + (COLUMN_COUNT - 1) * TILE_GAP;
  const tileSize = Math.floor((availableWidth - totalSpacing) / COLUMN_COUNT);
  const width = COLUMN_COUNT * tileSize + totalSpacing;

  return (
    <View
      accessible
      role="img"
      aria-label={title}
      style={[styles.page, { width, boxShadow: getGlowShadow(themeShadow, width / 2) }]}
    >
      <PageHeader title={title} theme={theme} width={width} />
      {panels ? (
        <Transition testID="panel-tiles" style={styles.grid}>
          {panels.map((panel) => (
            <PanelTile key={panel.id} panel={panel} theme={theme} size={tileSize} />
          ))}
        </Transition>
      ) : (
        <ThemeSample theme={theme} isRunning={isRunning} />
      )}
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP, margin: PADDING },
  sample: {
    aspectRatio: SAMPLE_ASPECT_RATIO,
    margin: PADDING,
    borderWidth: 2,
    borderColor: FIXED_COLORS.outline,
  },
  caption: { position: 'absolute', right: -2, bottom: -2, maxWidth: '100%' },
});
