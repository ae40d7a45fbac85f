import { StyleSheet, View } from 'react-native';

import { SegmentedProgressBar } from '@/components/ui/progress-bar';
import { PAGE_MARGIN } from '@/constants/layout';
import { useColors, useThemeColors } from '@/hooks/use-colors';
import { useLessonTheme, useOutline } from '@/hooks/use-lesson';

/** One segment per section, as wide as its share of the panels. */
export function ReadingProgressBar({ lessonId, panelIndex }: { lessonId: string; panelIndex: number }) {
  const { background } = useColors();
  const { themeText } = useThemeColors(useLessonTheme(lessonId));
  const segments = useOutline(lessonId)
    .filter(({ panelIndexes }) => panelIndexes.length > 0)
    .map(({ panelIndexes }) => ({
      color: themeText,
      weight: panelIndexes.length,
      progress: panelIndexes.filter((index) => index <= panelIndex).length / panelIndexes.length,
    }));

  return (
    <View style={[styles.strip, { backgroundColor: background }]}>
      <SegmentedProgressBar label="Reading progress" segments={segments} style={styles.bar} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingTop: 1, paddingBottom: 6, paddingHorizontal: PAGE_MARGIN },
  bar: { height: 3 },
});
