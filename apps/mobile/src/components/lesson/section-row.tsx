import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { PanelThumbnail } from '@/components/art/panel-thumbnail';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text, TextSpan } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/layout';
import { useColors, useThemeColors } from '@/hooks/use-colors';
import { useLessonTheme, usePanel, usePanelImageUri } from '@/hooks/use-lesson';
import { useLessonDirection } from '@/hooks/use-lesson-direction';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { START_SIDES } from '@/lib/text';
import { getRowDirectionStyle } from '@/lib/text-style';

interface SectionRowProps {
  lessonId: string;
  sectionNumber: number;
  heading: string;
  firstPanelIndex: number;
  description: string;
  onPress: () => void;
}

/** A link to a section, mirrored in a right-to-left lesson. */
export function SectionRow({
  lessonId,
  sectionNumber,
  heading,
  firstPanelIndex,
  description,
  onPress,
}: SectionRowProps) {
  const { textSecondary } = useColors();
  const theme = useLessonTheme(lessonId);
  const { themeText } = useThemeColors(theme);
  const { isLargeText } = usePageMetrics();
  const direction = useLessonDirection();
  const imageUri = usePanelImageUri(usePanel(lessonId, firstPanelIndex));
  const Chevron = direction === 'rtl' ? ChevronLeft : ChevronRight;

  return (
    <PressableScale onPress={onPress} style={[styles.row, getRowDirectionStyle(direction)]}>
      {!isLargeText && (
        <PanelThumbnail theme={theme} imageSource={imageUri} size={52} style={styles.thumbnail} />
      )}
      <View style={styles.text}>
        <Text variant="headline" align={START_SIDES[direction]}>
          <TextSpan style={{ color: themeText }}>{`${sectionNumber}  `}</TextSpan>
          {heading}
        </Text>
        <Text variant="footnote" color="textSecondary" align={START_SIDES[direction]}>
          {description}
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
