import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '@/components/ui/action-sheet';
import { Text } from '@/components/ui/text';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import type { UnreadableLesson } from '@/data/lessons/lesson-repository';
import { useColors } from '@/hooks/use-colors';

import { DeleteLessonDialog } from './delete-lesson-dialog';
import { ROW_COVER_WIDTH } from './record-cover';
import { ROW_COVER_HEIGHT, RowFrame } from './row-frame';
import { StatusLine, TitleLine } from './row-lines';

const TITLE = 'Lesson that can’t be opened';

export function UnreadableLessonRow({ lessonId, errorCode }: UnreadableLesson) {
  const colors = useColors();
  const [openModal, setOpenModal] = useState<'sheet' | 'delete' | null>(null);
  const { label, message, advice } = describeErrorCode(errorCode);
  const openSheet = () => setOpenModal('sheet');
  const closeModal = () => setOpenModal(null);

  const cover = (
    <View style={[styles.cover, { backgroundColor: colors.surface, borderColor: colors.borderStrong }]}>
      <FileQuestionMark size={24} color={colors.textSecondary} />
    </View>
  );

  return (
    <>
      <RowFrame title={TITLE} cover={cover} onPress={openSheet} onShowActions={openSheet}>
        <TitleLine>{TITLE}</TitleLine>
        <StatusLine icon={CircleAlert} color={colors.warning} label={label} />
        <Text variant="footnote" color="textSecondary">
          {advice}
        </Text>
      </RowFrame>
      {openModal === 'sheet' && (
        <ActionSheet
          title={TITLE}
          message={`${message}. ${advice}`}
          actions={[
            { label: 'Delete', icon: Trash2, isDestructive: true, onPress: () => setOpenModal('delete') },
          ]}
          onClose={closeModal}
        />
      )}
      {openModal === 'delete' && <DeleteLessonDialog lessonId={lessonId} onClose={closeModal} />}
    </>
  );
}

const styles = StyleSheet.create({
  cover: {
    width: ROW_COVER_WIDTH,
    height: ROW_COVER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: 3,
  },
});
