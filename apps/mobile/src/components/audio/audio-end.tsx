import { ScrollView, StyleSheet } from 'react-native';

import { FlashcardsButton } from '@/components/speech/flashcards-button';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';

const TITLE = 'That’s the whole lesson';

export function AudioEnd({ lessonId }: { lessonId: string }) {
  useAnnouncement(TITLE);
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Text variant="title2" role="heading" align="center">
        {TITLE}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        Listen again, or see what you remember.
      </Text>
      <FlashcardsButton lessonId={lessonId} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingVertical: SPACING.lg, paddingHorizontal: SPACING.xxl },
  message: { marginTop: SPACING.xs, marginBottom: SPACING.lg },
});
