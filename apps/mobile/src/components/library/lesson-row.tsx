import { Button } from '@/components/ui/button';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import { hasStory, type LessonRecord } from '@/data/lessons/lesson-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLessonRecord } from '@/hooks/use-lesson';

import { getLessonHref } from './lesson-href';
import { LessonStatus } from './lesson-status';
import { RecordCover } from './record-cover';
import { RowFrame } from './row-frame';
import { ThemeLine, TitleLine } from './row-lines';

function getRecoveryLabel(record: LessonRecord): 'Resume' | 'Retry' | 'Edit' | null {
  if (record.status === 'interrupted') return 'Resume';
  if (record.status !== 'failed') return null;
  if (describeErrorCode(record.errorCode).isRetryable) return 'Retry';
  return hasStory(record) ? null : 'Edit';
}

interface LessonRowProps {
  lessonId: string;
  onShowActions: (lessonId: string) => void;
}

export function LessonRow({ lessonId, onShowActions }: LessonRowProps) {
  const { generator } = useAppData();
  const { pushRoute } = useAppNavigation();
  const record = useLessonRecord(lessonId);
  if (!record) return null;

  const recoveryLabel = getRecoveryLabel(record);
  const openLesson = () => pushRoute(getLessonHref(record));

  return (
    <RowFrame
      title={record.title}
      cover={<RecordCover record={record} />}
      button={
        recoveryLabel && (
          <Button
            label={recoveryLabel}
            aria-label={`${recoveryLabel} ${record.title}`}
            size="small"
            onPress={recoveryLabel === 'Edit' ? openLesson : () => void generator.resumeLesson(lessonId)}
          />
        )
      }
      onPress={openLesson}
      onShowActions={() => onShowActions(lessonId)}
    >
      <TitleLine>{record.title}</TitleLine>
      <ThemeLine themeId={record.themeId} createdAt={record.createdAt} />
      <LessonStatus record={record} />
    </RowFrame>
  );
}
