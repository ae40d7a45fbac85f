import { useValue } from '@legendapp/state/react';
import { StyleSheet, View } from 'react-native';

import { LessonCover } from '@/components/art/lesson-cover';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { getThemeArt } from '@/constants/theme-art';
import { estimateReadingMinutes } from '@/data/lessons/lesson-outline';
import { useAppData } from '@/hooks/use-app-data';
import {
  useLessonTheme,
  useLessonTitle,
  usePanel,
  usePanelCount,
  usePanelImageUri,
} from '@/hooks/use-lesson';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { formatCount } from '@/lib/format';
import { countCharacters } from '@/lib/text';

const COVER_WIDTH = 68;
const LONG_TITLE_LENGTH = 36;

export function LessonHeader({ lessonId }: { lessonId: string }) {
  const { lessons } = useAppData();
  const { isLargeText } = usePageMetrics();
  const title = useLessonTitle(lessonId);
  const theme = useLessonTheme(lessonId);
  const panelCount = usePanelCount(lessonId);
  const coverUri = usePanelImageUri(usePanel(lessonId, 0));
  const minuteCount = useValue(() => estimateReadingMinutes(lessons.contents$[lessonId]?.panels.get() ?? []));
  const isTitleCompact = isLargeText || countCharacters(title) > LONG_TITLE_LENGTH;

  return (
    <View style={styles.header}>
      <LessonCover theme={theme} title={title} width={COVER_WIDTH} imageSource={coverUri} />
      <View style={styles.text}>
        <Text variant={isTitleCompact ? 'title2' : 'title1'} role="heading">
          {title}
        </Text>
        <View style={styles.details}>
          <Chip label={theme.name} icon={getThemeArt(theme).icon} theme={theme} isSolid />
          <Text variant="footnote" color="textSecondary">
            {`${formatCount(panelCount, 'panel')} · ${minuteCount} min read`}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 10,
    paddingBottom: SPACING.md,
  },
  text: { flex: 1, gap: SPACING.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
