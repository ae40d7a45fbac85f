import { StyleSheet, View } from 'react-native';

import { Halftone } from '@/components/art/halftone';
import { NumberBox } from '@/components/art/number-box';
import { Text } from '@/components/ui/text';
import { FIXED_COLORS } from '@/constants/colors';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { useLessonTheme, useSectionField } from '@/hooks/use-lesson';
import { useLessonDirection } from '@/hooks/use-lesson-direction';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { getMaxHeadingScale } from '@/lib/comic/heading-scale';
import { FRAME_STROKE_WIDTH } from '@/lib/comic/panel-frame';
import { getRowDirectionStyle } from '@/lib/text-style';

// The band is wider than the page, so that its rotated ends are clipped.
const BAND_OVERHANG = 24;
/** The page margins, the number box and its gap. */
const TITLE_INSET = 80;

export function SectionHeading({ lessonId, sectionId }: { lessonId: string; sectionId: string }) {
  const heading = useSectionField(lessonId, sectionId, 'heading') ?? '';
  const order = useSectionField(lessonId, sectionId, 'order') ?? 0;
  const { primaryColor } = useLessonTheme(lessonId);
  const direction = useLessonDirection();
  const titleWidth = usePageMetrics().pageWidth - TITLE_INSET;
  const maxScale = getMaxHeadingScale(heading, TEXT_STYLES.lettering.fontSize, titleWidth);

  return (
    <View style={styles.clip}>
      <View style={[styles.band, getRowDirectionStyle(direction), { backgroundColor: primaryColor }]}>
        <Halftone pitch={7} />
        <View style={styles.number}>
          <NumberBox value={order + 1} />
        </View>
        <Text variant="lettering" role="heading" maxFontSizeMultiplier={maxScale} style={styles.title}>
          {heading}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { paddingVertical: 14, overflow: 'hidden' },
  band: {
    minHeight: 56,
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: -BAND_OVERHANG,
    paddingHorizontal: BAND_OVERHANG + PAGE_MARGIN,
    paddingVertical: SPACING.sm,
    borderTopWidth: FRAME_STROKE_WIDTH,
    borderBottomWidth: FRAME_STROKE_WIDTH,
    borderColor: FIXED_COLORS.outline,
    transform: [{ rotate: '-3deg' }],
  },
  // NumberBox has its own tilt.
  number: { transform: [{ rotate: '3deg' }] },
  title: { flex: 1 },
});
