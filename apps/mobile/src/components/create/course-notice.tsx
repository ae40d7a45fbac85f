import Folder from 'lucide-react-native/icons/folder';

import { Notice } from '@/components/ui/notice';
import { useAppData } from '@/hooks/use-app-data';
import { useColors } from '@/hooks/use-colors';
import { useCourse } from '@/hooks/use-courses';
import { useDraft } from '@/hooks/use-draft';
import { isolateText } from '@/lib/text';

/** Names the course that the new lesson joins, if any. */
export function CourseNotice() {
  const { updateDraft } = useAppData().draft;
  const { surface } = useColors();
  const course = useCourse(useDraft().courseId);
  if (!course) return null;

  return (
    <Notice
      icon={Folder}
      message={`This lesson joins ${isolateText(course.name)}`}
      action={{ label: 'Don’t add', onPress: () => updateDraft({ courseId: null }) }}
      style={{ backgroundColor: surface }}
    />
  );
}
