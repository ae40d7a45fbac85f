import { useValue } from '@legendapp/state/react';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { COVER_HEIGHT_RATIO, LessonCover } from '@/components/art/lesson-cover';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Footer } from '@/components/ui/footer';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TopBar } from '@/components/ui/top-bar';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { getThemeArt } from '@/constants/theme-art';
import { getTheme } from '@/constants/themes';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import type { OpenedFileOfType } from '@/data/archive/file-importer';
import { estimateReadingMinutes } from '@/data/lessons/lesson-outline';
import type { LessonSnapshot } from '@/data/lessons/lesson-snapshot';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useColors } from '@/hooks/use-colors';
import { useLessonRecord } from '@/hooks/use-lesson';
import { formatByteSize } from '@/lib/format';
import { clampValue } from '@/lib/geometry';
import { getLanguageName } from '@/lib/language-tags';
import { splitSentences } from '@/lib/sentences';
import { preventLineBreaks } from '@/lib/text';

import { LessonCounts } from './lesson-counts';

const MAX_COVER_WIDTH = 208;
const MIN_COVER_WIDTH = 110;
/** The window height that the bars, the title and the counts need. */
const RESERVED_HEIGHT = 430;

function LessonFileFooter({ lesson }: { lesson: LessonSnapshot }) {
  const { importer, lessons } = useAppData();
  const { goToLibrary, replaceRoute } = useAppNavigation();
  const colors = useColors();
  const isStored = useLessonRecord(lesson.record.id) !== undefined;
  const isUnreadable = useValue(lessons.unreadableLessons$).some(
    ({ lessonId }) => lessonId === lesson.record.id,
  );
  const [isAdding, setIsAdding] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const openLesson = () => replaceRoute(`/lesson/${lesson.record.id}`);

  function addLesson(): void {
    setIsAdding(true);
    setError(null);
    importer.addLesson(lesson).then(openLesson, (cause: unknown) => {
      setError(cause);
      setIsAdding(false);
    });
  }

  if (isUnreadable) {
    return (
      <Footer>
        <Banner
          tone="warning"
          title="Your Library has a copy that can’t be opened"
          message="Delete that one, then open this file again."
        />
        <Button label="Go to Library" onPress={goToLibrary} />
      </Footer>
    );
  }
  if (isStored && !isAdding) {
    return (
      <Footer>
        <View style={[styles.row, styles.storedNotice]}>
          <CircleCheck size={20} color={colors.success} />
          <Text variant="label">Already in your Library</Text>
        </View>
        <Button label="Open lesson" icon={BookOpen} onPress={openLesson} />
      </Footer>
    );
  }
  return (
    <Footer>
      {error !== null && <ErrorBanner error={error} />}
      <Button label="Add to Library" icon={Plus} isLoading={isAdding} onPress={addLesson} />
    </Footer>
  );
}

/** Previews a sent lesson. Only its button stores it. */
export function LessonFile({ file: { lesson, cover, sizeBytes } }: { file: OpenedFileOfType<'lesson'> }) {
  const { record, content } = lesson;
  const { goBack } = useAppNavigation();
  const theme = getTheme(record.themeId);
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const details = [
    getLanguageName(content.languageTag),
    `${estimateReadingMinutes(content.panels)} min read`,
    formatByteSize(sizeBytes),
  ];

  return (
    <Screen testID="import-screen" theme={theme} gradientHeight={420}>
      <TopBar backVariant="close" title="A lesson for you" onBack={goBack} />
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <LessonCover
          theme={theme}
          title={record.title}
          imageSource={cover.imageUri}
          width={clampValue(availableHeight / COVER_HEIGHT_RATIO, MIN_COVER_WIDTH, MAX_COVER_WIDTH)}
          style={styles.cover}
        />
        <View style={styles.heading}>
          <Text variant="title1" role="heading" align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {record.title}
          </Text>
          <View style={styles.row}>
            <Chip label={theme.name} icon={getThemeArt(theme).icon} theme={theme} isSolid />
            <Text variant="footnote" color="textSecondary" align="center">
              {details.map(preventLineBreaks).join(' · ')}
            </Text>
          </View>
        </View>
        <LessonCounts record={record} />
        <Text variant="callout" color="textSecondary" align="center">
          {splitSentences(content.summary)[0]?.trim()}
        </Text>
      </ScrollView>
      <LessonFileFooter lesson={lesson} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xl,
    paddingHorizontal: PAGE_MARGIN,
  },
  cover: { alignSelf: 'center', marginBottom: SPACING.md, transform: [{ rotate: '-2deg' }] },
  heading: { gap: SPACING.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  storedNotice: { paddingBottom: SPACING.xs },
});
