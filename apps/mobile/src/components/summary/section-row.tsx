import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { PanelThumbnail } from '@/components/art/panel-thumbnail';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text, TextSpan } from '@/components/ui/text';
import { PAGE_MARGIN, RADII, SPACING } from '@/constants/layout';
import { type OutlineEntry, formatNumberRanges, formatSourcePages } from '@/data/lessons/lesson-outline';
import { useColors, useThemeColors } from '@/hooks/use-colors';
import { useLessonTheme, usePanel, usePanelImageUri, useRecordField } from '@/hooks/use-lesson';
import { usePageMetrics } from '@/hooks/use-page-metrics';

const THUMBNAIL_SIZE = 52;

interface SectionRowProps {
  entry: OutlineEntry;
  onPress: () => void;
}

export function SectionRow({ entry: { section, panelIndexes }, onPress }: SectionRowProps) {
  const [firstPanelIndex = 0] = panelIndexes;
  const panelNumbers = panelIndexes.map((panelIndex) => panelIndex + 1);
  const { isLargeText } = usePageMetrics();
  const colors = useColors();
  const theme = useLessonTheme(section.lessonId);
  const { themeText } = useThemeColors(theme);
  const imageUri = usePanelImageUri(usePanel(section.lessonId, firstPanelIndex));
  const sourceFormat = useRecordField(section.lessonId, 'sourceFormat') ?? null;
  const details = [
    formatNumberRanges('Panel', panelNumbers),
    formatSourcePages(section.sourcePages, sourceFormat),
  ];

  return (
    <PressableScale onPress={onPress} style={styles.row}>
      {!isLargeText && (
        <PanelThumbnail theme={theme} imageSource={imageUri} size={THUMBNAIL_SIZE} style={styles.thumbnail} />
      )}
      <View style={styles.text}>
        <Text variant="headline" align="left">
          <TextSpan style={{ color: themeText }}>{`${section.order + 1}  `}</TextSpan>
          {section.heading}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <ChevronRight size={18} color={colors.textSecondary} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACING.sm,
  },
  thumbnail: { borderRadius: RADII.thumbnail },
  text: { flex: 1 },
});
