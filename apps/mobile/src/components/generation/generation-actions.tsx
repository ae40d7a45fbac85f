import BookOpen from 'lucide-react-native/icons/book-open';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { SPACING } from '@/constants/layout';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import type { GenerationState } from '@/data/generation/generation-state';
import { hasContent } from '@/data/lessons/lesson-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { EditRequestButton } from './edit-request-button';

const RESUME_BUTTONS = {
  failed: { label: 'Retry', icon: RotateCcw },
  interrupted: { label: 'Resume', icon: Play },
};

export function GenerationActions({ state: { record, phase } }: { state: GenerationState }) {
  const { generator } = useAppData();
  const { replaceRoute } = useAppNavigation();
  const readButtonProps = { label: 'Start reading', onPress: () => replaceRoute(`/lesson/${record.id}`) };

  if (phase !== 'failed' && phase !== 'interrupted') {
    return <Button {...readButtonProps} icon={BookOpen} disabled={!hasContent(record)} />;
  }

  const resumeButtonProps = {
    ...RESUME_BUTTONS[phase],
    style: styles.pairedButton,
    onPress: () => void generator.resumeLesson(record.id),
  };

  if (phase === 'failed' && !hasContent(record) && !describeErrorCode(record.errorCode).isRetryable) {
    return (
      <ButtonRow>
        <Button {...resumeButtonProps} variant="tonal" />
        <EditRequestButton lessonId={record.id} style={styles.pairedButton} />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      {hasContent(record) ? (
        <Button {...readButtonProps} variant="tonal" style={styles.pairedButton} />
      ) : (
        <EditRequestButton lessonId={record.id} variant="tonal" style={styles.pairedButton} />
      )}
      <Button {...resumeButtonProps} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  pairedButton: { paddingHorizontal: SPACING.md },
});
