import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { EditCourseForm, suggestExamDate } from '@/components/courses/course-form';
import { ActionSheet } from '@/components/ui/action-sheet';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { showErrorToast } from '@/components/ui/error-toast';
import { showToast } from '@/components/ui/toast';
import type { Course } from '@/data/courses/course-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { AddLessonsSheet } from './add-lessons-sheet';

export type CourseModalName = 'menu' | 'edit' | 'newExamDate' | 'addLessons' | 'delete';

interface CourseModalProps {
  name: CourseModalName;
  course: Course;
  now: Date;
  /** Opens another modal, or none with `null`. */
  onChange: (name: CourseModalName | null) => void;
}

export function CourseModal({ name, course, now, onChange }: CourseModalProps) {
  const { courses } = useAppData();
  const { goToLibrary } = useAppNavigation();
  const closeModal = () => onChange(null);

  // The screen closes first, so that it does not show its course as deleted.
  function deleteCourse(): void {
    goToLibrary();
    courses.deleteCourse(course.id).then(() => showToast('Course deleted'), showErrorToast);
  }

  switch (name) {
    case 'menu':
      return (
        <ActionSheet
          title={course.name}
          actions={[
            { label: 'Edit course', icon: Pencil, onPress: () => onChange('edit') },
            { label: 'Delete course', icon: Trash2, isDestructive: true, onPress: () => onChange('delete') },
          ]}
          onClose={closeModal}
        />
      );
    case 'edit':
      return <EditCourseForm course={course} onClose={closeModal} />;
    case 'newExamDate':
      return <EditCourseForm course={{ ...course, examDate: suggestExamDate(now) }} onClose={closeModal} />;
    case 'addLessons':
      return <AddLessonsSheet courseId={course.id} onClose={closeModal} />;
    case 'delete':
      return (
        <ConfirmDialog
          title="Delete this course?"
          message="Its lessons stay in your Library."
          icon={Trash2}
          confirmLabel="Delete"
          onConfirm={deleteCourse}
          onClose={closeModal}
        />
      );
  }
}
