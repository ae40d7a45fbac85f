import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { PanelThumbnail } from '@/components/art/panel-thumbnail';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text, TextSpan } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/layout';
import type { LessonTarget } from '@/data/lessons/lesson-target';
import type { SectionResult } from '@/data/lessons/questions';
import { useColors, useThemeColors } from '@/hooks/use-colors';
import { useLessonTheme, usePanel, usePanelImageUri } from '@/hooks/use-lesson';
import { useLessonDirection } from '@/hooks/use-lesson-direction';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { getRowDirectionStyle } from '@/lib/text-style';

interface ReviewRowProps extends SectionResult {
  lessonId: string;
  onOpenComic: (target: LessonTarget) => void;
}

/** Leads to the start of a missed section, or to a skipped question. */
export function ReviewRow({
  lessonId,
  sectionId,
  sectionNumber,
  heading,
  firstPanelIndex,
  result,
  onOpenComic,
}: ReviewRowProps) {
  const { textSecondary } = useColors();
  const theme = useLessonTheme(lessonId);
  const { themeText } = useThemeColors(theme);
  const { isLargeText } = usePageMetrics();
  const direction = useLessonDirection();
  const imageUri = usePanelImageUri(usePanel(lessonId, firstPanelIndex));
  const isSkipped = result === 'skipped';
  const Chevron = direction === 'rtl' ? ChevronLeft : ChevronRight;

  return (
    <PressableScale
      onPress={() => onOpenComic({ sectionId, anchor: isSkipped ? 'question' : undefined })}
      style={[styles.row, getRowDirectionStyle(direction)]}
    >
      {!isLargeText && (
        <PanelThumbnail theme={theme} imageSource={imageUri} size={52} style={styles.thumbnail} />
      )}
      <View style={styles.text}>
        <Text variant="headline">
          <TextSpan style={{ color: themeText }}>{`${sectionNumber}  `}</TextSpan>
          {heading}
        </Text>
        <Text variant="footnote" color="textSecondary" align={direction === 'rtl' ? 'right' : 'left'}>
          {isSkipped ? 'Skipped · Answer the question' : 'Missed · Reread this chapter'}
        </Text>
      </View>
      <Chevron size={18} color={textSecondary} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  thumbnail: { borderRadius: RADII.thumbnail },
  text: { flex: 1 },
});
