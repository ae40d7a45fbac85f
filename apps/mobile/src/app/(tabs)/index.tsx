import { useValue } from '@legendapp/state/react';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CourseCards } from '@/components/courses/course-cards';
import { NewCourseButton } from '@/components/courses/new-course-button';
import { EmptyLibrary } from '@/components/library/empty-library';
import { LibraryList } from '@/components/library/library-list';
import { LibraryReadError } from '@/components/library/library-read-error';
import { SkeletonRows } from '@/components/library/skeleton-rows';
import { CenteredScrollView } from '@/components/ui/centered-scroll-view';
import { Screen } from '@/components/ui/screen';
import { ScreenTitle } from '@/components/ui/screen-title';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { useAppData } from '@/hooks/use-app-data';

function LibraryContent() {
  const { lessons } = useAppData();
  const loadStatus = useValue(lessons.loadStatus$);
  const lessonIds = useValue(lessons.lessonIds$);
  const unreadableLessons = useValue(lessons.unreadableLessons$);
  const items = [...lessonIds, ...unreadableLessons];

  if (loadStatus === 'loaded' && items.length > 0) return <LibraryList items={items} />;

  return (
    <>
      <View style={styles.header}>
        <ScreenTitle title="Library" />
        {loadStatus === 'loaded' && <NewCourseButton />}
      </View>
      <View style={styles.courses}>{loadStatus === 'loaded' && <CourseCards />}</View>
      {loadStatus === 'loading' ? (
        <SkeletonRows label="Loading your lessons" />
      ) : (
        <CenteredScrollView>
          {loadStatus === 'failed' ? <LibraryReadError /> : <EmptyLibrary />}
        </CenteredScrollView>
      )}
    </>
  );
}

/** A launch from a reminder or a file mounts this screen under another, which its rows would delay. */
export default function LibraryScreen() {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);

  return (
    <Screen testID="library-screen">
      {hasBeenFocused ? <LibraryContent /> : <ScreenTitle title="Library" />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingEnd: PAGE_MARGIN,
  },
  courses: { paddingTop: SPACING.sm, paddingHorizontal: PAGE_MARGIN },
});
