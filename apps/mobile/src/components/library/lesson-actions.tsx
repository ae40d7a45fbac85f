import CircleX from 'lucide-react-native/icons/circle-x';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSendAction } from '@/components/backup/use-send-action';
import { NewCourseForm } from '@/components/courses/course-form';
import { MoveToCourseSheet, useMoveLesson } from '@/components/courses/move-to-course';
import { DiscardDialog } from '@/components/generation/discard-dialog';
import { useSharePdf } from '@/components/lesson/use-share-pdf';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { showErrorToast } from '@/components/ui/error-toast';
import { FormModal } from '@/components/ui/form-modal';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { getTheme } from '@/constants/themes';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { isJobActive } from '@/data/generation/generation-state';
import { hasContent, type LessonRecord, MAX_TITLE_LENGTH } from '@/data/lessons/lesson-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCourse } from '@/hooks/use-courses';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useGenerationState } from '@/hooks/use-generation-progress';
import { formatCount, formatRelativeTime } from '@/lib/format';
import { preventLineBreaks } from '@/lib/text';

import { DeleteLessonDialog } from './delete-lesson-dialog';
import { RecordCover } from './record-cover';

function SheetHeader({ record }: { record: LessonRecord }) {
  const currentTime = useCurrentTime();
  const details = [
    getTheme(record.themeId).name,
    ...(hasContent(record) ? [formatCount(record.panelCount, 'panel')] : []),
    formatRelativeTime(record.createdAt, currentTime),
  ];

  return (
    <View style={styles.header}>
      <RecordCover record={record} />
      <View style={styles.headerText}>
        <Text
          variant="title2"
          role="heading"
          align="left"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {record.title}
        </Text>
        <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {details.map(preventLineBreaks).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

type ModalName = 'sheet' | 'rename' | 'move' | 'newCourse' | 'discard' | 'delete';

interface LessonActionsProps {
  lessonId: string;
  extraActions?: SheetAction[];
  onDelete?: () => void;
  /** Called once the sheet, and any dialog that it opened, has closed. It must unmount this component. */
  onClose: () => void;
}

/** A lesson's action sheet and its dialogs. Open while mounted. */
export function LessonActions({ lessonId, extraActions = [], onDelete, onClose }: LessonActionsProps) {
  const { courses, draft, generator, lessons } = useAppData();
  const { goToCreate } = useAppNavigation();
  const state = useGenerationState(lessonId);
  const { sharePdf, isSharing } = useSharePdf(lessonId);
  const sendAction = useSendAction(lessonId);
  const course = useCourse(state?.record.courseId);
  const moveLesson = useMoveLesson(lessonId);
  const [openModal, setOpenModal] = useState<ModalName | null>('sheet');
  const closeModal = () => setOpenModal(null);
  const isClosed = openModal === null || !state;

  // The sheet closes before its action opens a dialog, so only a rendered `null` means that all is closed.
  useEffect(() => {
    if (isClosed) onClose();
  }, [isClosed, onClose]);

  if (isClosed) return null;
  const { record, isDiscardable } = state;

  function cancelJob(): void {
    if (isDiscardable) setOpenModal('discard');
    else void generator.stopLesson(lessonId);
  }

  // The viewer closes first, so that it does not show its lesson as deleted.
  function discardLesson(): void {
    goToCreate();
    draft.discardLesson(lessonId).catch(showErrorToast);
  }

  if (openModal === 'discard') {
    return <DiscardDialog record={record} onConfirm={discardLesson} onClose={closeModal} />;
  }

  if (openModal === 'delete') {
    return <DeleteLessonDialog lessonId={lessonId} onDelete={onDelete} onClose={closeModal} />;
  }

  if (openModal === 'move') {
    return (
      <MoveToCourseSheet record={record} onNewCourse={() => setOpenModal('newCourse')} onClose={closeModal} />
    );
  }

  if (openModal === 'newCourse') return <NewCourseForm onCreate={moveLesson} onClose={closeModal} />;

  if (openModal === 'rename') {
    return (
      <FormModal
        presentation="dialog"
        title="Rename lesson"
        fields={[
          {
            name: 'title',
            label: 'Lesson title',
            initialValue: record.title,
            maxCharacterCount: MAX_TITLE_LENGTH,
            isLabelHidden: true,
          },
        ]}
        onSave={({ title }) => (title === record.title ? undefined : lessons.renameLesson(lessonId, title))}
        onClose={closeModal}
      />
    );
  }

  return (
    <ActionSheet
      title={record.title}
      header={<SheetHeader record={record} />}
      actions={[
        { label: 'Rename', icon: Pencil, onPress: () => setOpenModal('rename') },
        {
          label: 'Move to course',
          icon: FolderInput,
          value: course?.name,
          onPress: () => setOpenModal(courses.getCourses().length > 0 ? 'move' : 'newCourse'),
        },
        ...(record.status === 'ready' ? [sendAction] : []),
        ...(hasContent(record)
          ? [
              {
                label: 'Share as PDF',
                description: 'To print or read anywhere',
                icon: Share,
                disabled: isSharing,
                onPress: sharePdf,
              },
            ]
          : []),
        ...extraActions,
        ...(isJobActive(state) ? [{ label: 'Cancel generating', icon: CircleX, onPress: cancelJob }] : []),
        { label: 'Delete', icon: Trash2, isDestructive: true, onPress: () => setOpenModal('delete') },
      ]}
      onClose={closeModal}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.xs },
  headerText: { flex: 1, gap: SPACING.xs },
});
