import { Redirect } from 'expo-router';
import BookDashed from 'lucide-react-native/icons/book-dashed';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { PropsWithChildren } from 'react';

import { Button } from '@/components/ui/button';
import { CenteredScrollView } from '@/components/ui/centered-scroll-view';
import { MessageBlock } from '@/components/ui/message-block';
import { Screen } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { type LessonLoadState, useLanguageTag, useLessonLoadState } from '@/hooks/use-lesson';
import { LanguageTagContext } from '@/hooks/use-lesson-direction';

import { LessonSkeleton } from './lesson-skeleton';

function UnavailableLesson({ loadState }: { loadState: LessonLoadState }) {
  const { goToLibrary } = useAppNavigation();

  const hasFailed = loadState.status === 'failed';
  const { message, advice, isRetryable } = describeErrorCode(
    hasFailed ? loadState.errorCode : 'lesson_missing',
  );
  return (
    <MessageBlock
      icon={hasFailed ? CircleAlert : BookDashed}
      isError={hasFailed}
      title={message}
      message={advice}
    >
      {hasFailed && isRetryable ? (
        <Button label="Try again" icon={RotateCw} onPress={loadState.retryLoad} />
      ) : (
        <Button label="Go to Library" onPress={goToLibrary} />
      )}
    </MessageBlock>
  );
}

/** Renders `children` once the lesson's content is in memory, and otherwise a screen that says why not. */
export function LessonBoundary({ lessonId, children }: PropsWithChildren<{ lessonId: string }>) {
  const loadState = useLessonLoadState(lessonId);
  const languageTag = useLanguageTag(lessonId);
  const { goBack } = useAppNavigation();

  if (loadState.status === 'loaded') {
    return <LanguageTagContext value={languageTag}>{children}</LanguageTagContext>;
  }
  if (loadState.status === 'without_content') return <Redirect href={`/lesson/${lessonId}/generating`} />;
  return (
    <Screen testID="lesson-boundary-screen">
      <TopBar onBack={goBack} />
      {loadState.status === 'loading' ? (
        <LessonSkeleton />
      ) : (
        <CenteredScrollView>
          <UnavailableLesson loadState={loadState} />
        </CenteredScrollView>
      )}
    </Screen>
  );
}
