import { useValue } from '@legendapp/state/react';
import { useLocalSearchParams } from 'expo-router';
import FolderX from 'lucide-react-native/icons/folder-x';
import type { ReactNode } from 'react';

import { LibraryReadError } from '@/components/library/library-read-error';
import { SkeletonRows } from '@/components/library/skeleton-rows';
import { Button } from '@/components/ui/button';
import { CenteredScrollView } from '@/components/ui/centered-scroll-view';
import { MessageBlock } from '@/components/ui/message-block';
import { Screen } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import type { Course } from '@/data/courses/course-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCourse } from '@/hooks/use-courses';

/** Renders `children` with the route's course once it and its lessons are loaded, and otherwise says why not. */
export function CourseBoundary({ children }: { children: (course: Course) => ReactNode }) {
  const { courses, lessons } = useAppData();
  const { goBack, goToLibrary } = useAppNavigation();
  const course = useCourse(useLocalSearchParams<{ courseId: string }>().courseId);
  const loadStatuses = [useValue(lessons.loadStatus$), useValue(courses.loadStatus$)];
  if (course && loadStatuses.every((status) => status === 'loaded')) return children(course);

  return (
    <Screen testID="course-placeholder">
      <TopBar onBack={goBack} />
      {loadStatuses.includes('loading') ? (
        <SkeletonRows label="Loading your course" />
      ) : (
        <CenteredScrollView>
          {loadStatuses.includes('failed') ? (
            <LibraryReadError />
          ) : (
            <MessageBlock
              icon={FolderX}
              title="This course is gone"
              message="It was deleted from this phone."
            >
              <Button label="Go to Library" onPress={goToLibrary} />
            </MessageBlock>
          )}
        </CenteredScrollView>
      )}
    </Screen>
  );
}
