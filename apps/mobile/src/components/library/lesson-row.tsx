import type { ReactNode } from 'react';

import { EditRequestButton } from '@/components/generation/edit-request-button';
import { Button } from '@/components/ui/button';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import { hasContent, type LessonRecord } from '@/data/lessons/lesson-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLessonRecord } from '@/hooks/use-lesson';

import { getLessonHref } from './lesson-href';
import { LessonStatus } from './lesson-status';
import { RecordCover } from './record-cover';
import { RowFrame } from './row-frame';
import { ThemeLine, TitleLine } from './row-lines';

/** Returns `null` unless the lesson stopped and the learner can continue it. */
function renderRecoveryButton(record: LessonRecord, resumeLesson: () => void): ReactNode {
  const { id, title, status, errorCode } = record;
  if (status !== 'interrupted' && status !== 'failed') return null;

  if (status === 'interrupted' || describeErrorCode(errorCode).isRetryable) {
    const label = status === 'interrupted' ? 'Resume' : 'Retry';
    return <Button label={label} aria-label={`${label} ${title}`} size="small" onPress={resumeLesson} />;
  }
  if (hasContent(record)) return null;
  return (
    <EditRequestButton
      key={id}
      lessonId={id}
      label="Edit"
      aria-label={`Edit request for ${title}`}
      size="small"
    />
  );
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

  return (
    <RowFrame
      title={record.title}
      cover={<RecordCover record={record} />}
      button={renderRecoveryButton(record, () => void generator.resumeLesson(lessonId))}
      onPress={() => pushRoute(getLessonHref(record))}
      onShowActions={() => onShowActions(lessonId)}
    >
      <TitleLine>{record.title}</TitleLine>
      <ThemeLine themeId={record.themeId} createdAt={record.createdAt} />
      <LessonStatus record={record} />
    </RowFrame>
  );
}
