import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { StoppedLessonBanner } from '@/components/generation/stopped-lesson-banner';
import { FlashcardsButton } from '@/components/speech/flashcards-button';
import { useIsContentGrowing } from '@/components/speech/use-is-content-growing';
import { Spinner } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useRecordField } from '@/hooks/use-lesson';

function EndMessage({ title, message, children }: PropsWithChildren<{ title: string; message: string }>) {
  useAnnouncement(title);
  return (
    <View style={styles.content}>
      <Text variant="title2" role="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

/** Follows the last written section. */
export function AudioEnd({ lessonId }: { lessonId: string }) {
  const isContentComplete = useRecordField(lessonId, 'isContentComplete');
  const isGrowing = useIsContentGrowing(lessonId);

  return (
    <ScrollView alwaysBounceVertical={false}>
      {isContentComplete ? (
        <EndMessage title="That’s the whole lesson" message="Listen again, or see what you remember.">
          <FlashcardsButton lessonId={lessonId} />
        </EndMessage>
      ) : (
        <StoppedLessonBanner lessonId={lessonId} />
      )}
      {isGrowing && (
        <EndMessage title="This chapter isn’t written yet" message="You can listen as soon as it is.">
          <Spinner size={24} />
        </EndMessage>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingVertical: SPACING.lg, paddingHorizontal: SPACING.xxl },
  message: { marginTop: SPACING.xs, marginBottom: SPACING.lg },
});
