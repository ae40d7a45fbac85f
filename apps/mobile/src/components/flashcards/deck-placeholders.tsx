import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';

import { StoppedLessonBanner } from '@/components/generation/stopped-lesson-banner';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CenteredScrollView } from '@/components/ui/centered-scroll-view';
import { MessageBlock } from '@/components/ui/message-block';
import { Spinner } from '@/components/ui/progress-ring';
import type { AppErrorCode } from '@/data/errors/app-error';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import { useColors } from '@/hooks/use-colors';

export function DeckLoading() {
  const { textSecondary } = useColors();
  return (
    <CenteredScrollView>
      <View accessible role="progressbar" aria-label="Loading cards" style={styles.spinner}>
        <Spinner size={32} color={textSecondary} />
      </View>
    </CenteredScrollView>
  );
}

export function DeckAwaitingContent({ lessonId }: { lessonId: string }) {
  return (
    <CenteredScrollView>
      <MessageBlock
        icon={PenLine}
        title="Cards come once the story is written"
        message="They cover the whole lesson, so you can make them as soon as it’s finished."
      />
      <StoppedLessonBanner lessonId={lessonId} />
    </CenteredScrollView>
  );
}

export function DeckLoadError({ errorCode, onRetry }: { errorCode: AppErrorCode; onRetry: () => void }) {
  const { message, advice, isRetryable } = describeErrorCode(errorCode);
  return (
    <CenteredScrollView>
      <MessageBlock icon={CircleAlert} isError title={message} message={advice}>
        {isRetryable && <Button label="Try again" icon={RotateCw} onPress={onRetry} />}
      </MessageBlock>
    </CenteredScrollView>
  );
}

/** For a session over several decks, of which some could not be read. */
export function MissingCardsBanner({ onRetry }: { onRetry: () => void }) {
  return (
    <Banner tone="warning" title="Some cards couldn’t be loaded">
      <Button label="Try again" size="small" onPress={onRetry} />
    </Banner>
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
