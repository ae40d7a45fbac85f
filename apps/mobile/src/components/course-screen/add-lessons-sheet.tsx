import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CHECKBOX_LABEL_INSET, CheckboxRow } from '@/components/ui/checkbox-row';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/layout';
import { describeError } from '@/data/errors/error-descriptions';
import { useAppData } from '@/hooks/use-app-data';
import { useCourse } from '@/hooks/use-courses';
import { useLessonTitle, useRecordField } from '@/hooks/use-lesson';
import { useModal } from '@/hooks/use-modal';
import { formatCount } from '@/lib/format';
import { isolateText } from '@/lib/text';

import { useCreateLesson } from './use-create-lesson';

/** A sheet does not virtualize its rows. */
const PAGE_SIZE = 40;

function LessonOption({
  lessonId,
  ...rowProps
}: {
  lessonId: string;
  checked: boolean;
  onToggle: () => void;
}) {
  const title = useLessonTitle(lessonId);
  const course = useCourse(useRecordField(lessonId, 'courseId'));
  return (
    <CheckboxRow
      {...rowProps}
      label={title}
      description={course && `In ${isolateText(course.name)}`}
      style={styles.option}
    />
  );
}

export function AddLessonsSheet({ courseId, onClose }: { courseId: string; onClose: () => void }) {
  const { courses, lessons } = useAppData();
  const modal = useModal(onClose);
  const createLesson = useCreateLesson(courseId);
  // Read once, so that the rows stay in place while they are saved.
  const [lessonIds] = useState(() =>
    lessons.lessonIds$.peek().filter((lessonId) => lessons.records$.peek()[lessonId]?.courseId !== courseId),
  );
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<unknown>(null);

  function toggleLesson(lessonId: string): void {
    setSelectedIds((ids) =>
      ids.includes(lessonId) ? ids.filter((id) => id !== lessonId) : [...ids, lessonId],
    );
  }

  function addLessons(): void {
    setIsSaving(true);
    setSaveError(null);
    courses.moveLessons(selectedIds, courseId).then(
      () => modal.dismiss(),
      (error: unknown) => {
        setSaveError(error);
        setIsSaving(false);
      },
    );
  }

  const footer = (
    <View style={styles.footer}>
      {saveError !== null && (
        <Banner tone="danger" title="Couldn’t add every lesson" message={describeError(saveError).advice} />
      )}
      <Button
        label={selectedIds.length === 0 ? 'Add lessons' : `Add ${formatCount(selectedIds.length, 'lesson')}`}
        disabled={selectedIds.length === 0}
        isLoading={isSaving}
        onPress={addLessons}
      />
    </View>
  );

  return (
    <Sheet modal={modal} title="Add lessons" footer={lessonIds.length > 0 && footer}>
      <ListGroup
        footnote={
          lessonIds.length === 0 ? 'Every lesson in your Library is already in this course.' : undefined
        }
      >
        <ListRow label="Create a lesson" icon={Plus} onPress={() => modal.dismiss(createLesson)} />
      </ListGroup>
      {lessonIds.length > 0 && (
        <ListGroup title="From your Library" dividerInset={SPACING.lg + CHECKBOX_LABEL_INSET}>
          {lessonIds.slice(0, visibleCount).map((lessonId) => (
            <LessonOption
              key={lessonId}
              lessonId={lessonId}
              checked={selectedIds.includes(lessonId)}
              onToggle={() => toggleLesson(lessonId)}
            />
          ))}
        </ListGroup>
      )}
      {lessonIds.length > visibleCount && (
        <Button
          label="Show older lessons"
          variant="plain"
          size="medium"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.md },
});
