import { useNavigation } from 'expo-router';

import { EditRequestButton } from '@/components/generation/edit-request-button';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import { type GenerationState, isRequestRejected } from '@/data/generation/generation-state';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useGenerationState } from '@/hooks/use-generation-progress';

import { getLessonHref } from './lesson-href';
import { LessonStatus } from './lesson-status';
import { RecordCover } from './record-cover';
import { RowFrame } from './row-frame';
import { ThemeLine, TitleLine } from './row-lines';

function RecoveryButton({ state }: { state: GenerationState }) {
  const { id, title } = state.record;
  const { generator, lessons } = useAppData();
  const navigation = useNavigation();

  // A job that fails again at once leaves the row as it was, so a toast gives the reason.
  async function resumeLesson(): Promise<void> {
    await generator.resumeLesson(id);
    const errorCode = lessons.records$.peek()[id]?.errorCode;
    if (errorCode && errorCode !== 'learner_at_risk' && navigation.isFocused()) {
      showToast(describeErrorCode(errorCode).message, 'error');
    }
  }

  if (isRequestRejected(state)) {
    return (
      <EditRequestButton lessonId={id} label="Edit" aria-label={`Edit request for ${title}`} size="small" />
    );
  }
  const label = state.phase === 'interrupted' ? 'Resume' : 'Retry';
  return (
    <Button label={label} aria-label={`${label} ${title}`} size="small" onPress={() => void resumeLesson()} />
  );
}

interface LessonRowProps {
  lessonId: string;
  onShowActions: (lessonId: string) => void;
}

export function LessonRow({ lessonId, onShowActions }: LessonRowProps) {
  const { pushRoute } = useAppNavigation();
  const state = useGenerationState(lessonId);
  if (!state) return null;

  const { record, phase } = state;
  const isStopped = phase === 'interrupted' || phase === 'failed';
  return (
    <RowFrame
      title={record.title}
      cover={<RecordCover record={record} />}
      button={isStopped && <RecoveryButton key={lessonId} state={state} />}
      onPress={() => pushRoute(getLessonHref(record))}
      onShowActions={() => onShowActions(lessonId)}
    >
      <TitleLine>{record.title}</TitleLine>
      <ThemeLine themeId={record.themeId} createdAt={record.createdAt} />
      <LessonStatus record={record} />
    </RowFrame>
  );
}
