import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Transition } from '@/components/ui/transition';
import { SPACING } from '@/constants/layout';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import type { GenerationState } from '@/data/generation/generation-state';
import { PROGRESS_STEPS } from '@/data/lessons/lesson-schemas';
import { useAnnouncement } from '@/hooks/use-announcement';

interface StatusText {
  title: string;
  errorMessage?: string;
  advice: string;
}

function describeStatus({ phase, step, record }: GenerationState): StatusText {
  if (phase === 'failed') {
    const { message, advice } = describeErrorCode(record.errorCode);
    return { title: 'We couldn’t finish', errorMessage: message, advice };
  }
  if (phase === 'paused')
    return { title: 'Paused while offline', advice: 'We’ll carry on once you’re back online.' };
  if (phase === 'interrupted')
    return { title: 'Not finished yet', advice: 'Resume to pick up where we left off.' };
  if (step >= PROGRESS_STEPS.drawing) {
    return { title: 'Your story is ready', advice: 'Start now. The pictures fill in as you read.' };
  }

  const advice = 'You can look around the app while we work.';
  if (step === PROGRESS_STEPS.writing) return { title: 'Writing your story', advice };
  if (step === PROGRESS_STEPS.structuring) return { title: 'Planning your lesson', advice };
  return { title: record.sourceType === 'file' ? 'Reading your notes' : 'Reading your request', advice };
}

export function StatusMessage({ state }: { state: GenerationState }) {
  const { title, errorMessage, advice } = describeStatus(state);
  useAnnouncement(errorMessage ? `${title}. ${errorMessage}. ${advice}` : title);

  return (
    <Transition key={title} style={styles.message}>
      <Text variant="title1" role="heading" align="center">
        {title}
      </Text>
      <View style={styles.details}>
        {errorMessage ? (
          <Text variant="label" color="danger" role="alert" align="center">
            {errorMessage}
          </Text>
        ) : null}
        <Text variant="callout" color="textSecondary" align="center">
          {advice}
        </Text>
      </View>
    </Transition>
  );
}

const styles = StyleSheet.create({
  message: { alignSelf: 'stretch', gap: SPACING.sm },
  details: { gap: 2 },
});
