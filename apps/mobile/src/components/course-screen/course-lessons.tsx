import { LegendList } from '@legendapp/list/react-native';
import Plus from 'lucide-react-native/icons/plus';
import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LessonActions } from '@/components/library/lesson-actions';
import { LessonRow } from '@/components/library/lesson-row';
import { ROW_HEIGHT } from '@/components/library/row-frame';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { useBottomInsets } from '@/hooks/use-bottom-insets';

interface CourseLessonsProps extends PropsWithChildren {
  lessonIds: string[];
  onAddLessons: () => void;
}

/** A course's lessons. `children` scroll with them, above their heading. */
export function CourseLessons({ lessonIds, onAddLessons, children }: CourseLessonsProps) {
  const { pageInset } = useBottomInsets();
  const [selectedLessonId, setSelectedLessonId] = useState<string | null>(null);

  const header = (
    <>
      {children}
      <View style={styles.heading}>
        <Text variant="title2" role="heading">
          Lessons
        </Text>
        <Button
          label="Add"
          aria-label="Add lessons"
          icon={Plus}
          variant="tonal"
          size="small"
          onPress={onAddLessons}
        />
      </View>
    </>
  );

  return (
    <>
      <LegendList
        data={lessonIds}
        keyExtractor={(lessonId) => lessonId}
        renderItem={({ item }) => <LessonRow lessonId={item} onShowActions={setSelectedLessonId} />}
        recycleItems
        estimatedItemSize={ROW_HEIGHT}
        maintainVisibleContentPosition={false}
        ListHeaderComponent={header}
        contentContainerStyle={{ paddingBottom: pageInset }}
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
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.xs,
    paddingHorizontal: PAGE_MARGIN,
  },
});
