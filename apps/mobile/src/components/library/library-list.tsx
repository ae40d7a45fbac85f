import type { LegendListRef } from '@legendapp/list/react-native';
import { AnimatedLegendList } from '@legendapp/list/reanimated';
import { useScrollToTop } from 'expo-router';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { CourseCards } from '@/components/courses/course-cards';
import { DueCardsBanner } from '@/components/flashcards/due-cards-banner';
import { SampleShelf } from '@/components/samples/sample-shelf';
import { ScreenTitle } from '@/components/ui/screen-title';
import { Text } from '@/components/ui/text';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import type { UnreadableLesson } from '@/data/lessons/lesson-repository';
import { useBottomInsets } from '@/hooks/use-bottom-insets';
import { formatCount } from '@/lib/format';

import { ContinueReadingBanner } from './continue-reading-banner';
import { LessonActions } from './lesson-actions';
import { LessonRow } from './lesson-row';
import { LibraryTopBar } from './library-top-bar';
import { ROW_HEIGHT } from './row-frame';
import { UnreadableLessonRow } from './unreadable-lesson-row';

/** A readable lesson is listed by its ID, so that a change of its record renders only its row. */
type LibraryItem = string | UnreadableLesson;

function getItemKey(item: LibraryItem): string {
  return typeof item === 'string' ? item : item.lessonId;
}

function ListHeader({ lessonCount }: { lessonCount: number }) {
  return (
    <>
      <ScreenTitle title="Library" />
      <View style={styles.header}>
        <ContinueReadingBanner />
        <DueCardsBanner />
        <CourseCards />
        <View style={styles.heading}>
          <Text variant="title2" role="heading">
            All lessons
          </Text>
          <Text variant="footnote" color="textSecondary">
            {formatCount(lessonCount, 'lesson')}
          </Text>
        </View>
      </View>
    </>
  );
}

export function LibraryList({ items }: { items: LibraryItem[] }) {
  const { barInset } = useBottomInsets();
  const scrollOffset = useSharedValue(0);
  const [selectedLessonId, setSelectedLessonId] = useState<string | null>(null);
  const listRef = useRef<LegendListRef>(null);
  useScrollToTop(listRef);

  function renderItem({ item }: { item: LibraryItem }) {
    if (typeof item === 'string') return <LessonRow lessonId={item} onShowActions={setSelectedLessonId} />;
    // The key keeps a recycled row from taking over another lesson's open dialog.
    return <UnreadableLessonRow key={item.lessonId} {...item} />;
  }

  return (
    <>
      <LibraryTopBar scrollOffset={scrollOffset} />
      <AnimatedLegendList
        ref={listRef}
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        recycleItems
        estimatedItemSize={ROW_HEIGHT}
        sharedValues={{ scrollOffset }}
        ListHeaderComponent={<ListHeader lessonCount={items.length} />}
        ListFooterComponent={SampleShelf}
        contentContainerStyle={{ paddingBottom: barInset }}
        style={styles.list}
      />
      {selectedLessonId !== null && (
        <LessonActions lessonId={selectedLessonId} onClose={() => setSelectedLessonId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: SPACING.md, paddingTop: SPACING.sm, paddingHorizontal: PAGE_MARGIN },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 10,
    paddingBottom: 2,
  },
});
