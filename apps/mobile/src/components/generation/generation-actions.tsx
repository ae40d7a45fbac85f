import BookOpen from 'lucide-react-native/icons/book-open';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { type GenerationState, isRequestRejected } from '@/data/generation/generation-state';
import { hasContent } from '@/data/lessons/lesson-schemas';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsOnline } from '@/hooks/use-is-online';

import { EditRequestButton } from './edit-request-button';
import { ResumeButton } from './resume-button';

export function GenerationActions({ state }: { state: GenerationState }) {
  const { record, phase } = state;
  const { replaceRoute } = useAppNavigation();
  const isOnline = useIsOnline();
  const readButtonProps = { label: 'Start reading', onPress: () => replaceRoute(`/lesson/${record.id}`) };

  if (phase !== 'failed' && phase !== 'interrupted') {
    return <Button {...readButtonProps} icon={BookOpen} disabled={!hasContent(record)} />;
  }
  const isRejected = isRequestRejected(state);
  if (isRejected && !hasContent(record)) return <EditRequestButton lessonId={record.id} />;

  return (
    <>
      {!isOnline && !isRejected && (
        <Text variant="footnote" color="warning" align="center">
          You’re offline — the rest needs a connection
        </Text>
      )}
      <ButtonRow>
        {hasContent(record) ? (
          <Button {...readButtonProps} variant="tonal" style={styles.pairedButton} />
        ) : (
          <EditRequestButton lessonId={record.id} variant="tonal" style={styles.pairedButton} />
        )}
        {isRejected ? (
          <EditRequestButton lessonId={record.id} style={styles.pairedButton} />
        ) : (
          <ResumeButton state={state} style={styles.pairedButton} />
        )}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  pairedButton: { paddingHorizontal: SPACING.md },
});
