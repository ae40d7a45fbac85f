import { useValue } from '@legendapp/state/react';
import BookOpen from 'lucide-react-native/icons/book-open';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { MessageBlock } from '@/components/ui/message-block';
import { SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import type { Course } from '@/data/courses/course-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useThemeColors } from '@/hooks/use-colors';
import { useIsNarrow } from '@/hooks/use-is-narrow';

import { useCreateLesson } from './use-create-lesson';

function BlankCovers({ theme }: { theme: Theme }) {
  const { themeSurface, themeText } = useThemeColors(theme);
  const coverStyle = [styles.cover, { backgroundColor: themeSurface, borderColor: themeText }];
  return (
    <View aria-hidden style={styles.covers}>
      <View style={[coverStyle, styles.leftCover]} />
      <View style={coverStyle}>
        <BookOpen size={24} color={themeText} />
      </View>
      <View style={[coverStyle, styles.rightCover]} />
    </View>
  );
}

interface EmptyCourseProps {
  course: Course;
  theme: Theme;
  header: ReactNode;
  onAddLessons: () => void;
}

export function EmptyCourse({ course, theme, header, onAddLessons }: EmptyCourseProps) {
  const { lessons } = useAppData();
  const createLesson = useCreateLesson(course.id);
  const isNarrow = useIsNarrow();
  const hasLessons = useValue(() => lessons.lessonIds$.get().length > 0);

  return (
    <>
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.fill}>
        {header}
        <MessageBlock
          title={course.examDate === null ? 'What are you studying?' : 'What’s on the exam?'}
          titleVariant="title1"
          message={'Add your lessons, and you’ll get\na short plan for each day.'}
          illustration={!isNarrow && <BlankCovers theme={theme} />}
          style={styles.fill}
        />
      </ScrollView>
      <Footer>
        {hasLessons && <Button label="Add from Library" icon={LibraryBig} onPress={onAddLessons} />}
        <Button
          label="Create a lesson"
          icon={Plus}
          variant={hasLessons ? 'tonal' : 'primary'}
          onPress={createLesson}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  covers: { flexDirection: 'row', gap: SPACING.md },
  cover: {
    width: 62,
    height: 93,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: SPACING.xs,
  },
  leftCover: { transform: [{ translateY: 6 }, { rotate: '-6deg' }] },
  rightCover: { transform: [{ translateY: 6 }, { rotate: '6deg' }] },
});
