import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet, View } from 'react-native';

import { AvatarBubble } from '@/components/art/avatar-bubble';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Spinner } from '@/components/ui/progress-ring';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import type { ExplanationGeneration } from '@/data/explanations/explanation-store';
import type { ExplanationQuery, ExplanationSubject } from '@/data/explanations/explanation-subject';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppData } from '@/hooks/use-app-data';
import { useColors, useThemeColors } from '@/hooks/use-colors';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLessonTheme } from '@/hooks/use-lesson';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { getCutoutBubbleMetrics } from '@/lib/comic/bubble-metrics';

import { ExplanationFrame, ExplanationHeader } from './explanation-frame';

function PendingExplanation({ subject, query }: { subject: ExplanationSubject; query: ExplanationQuery }) {
  const { explanations } = useAppData();
  const theme = useLessonTheme(subject.panel.lessonId);
  const { themeText } = useThemeColors(theme);
  const { surfaceSelected } = useColors();
  const message = useIsOnline() ? 'Let me think…' : 'I’ll answer when you’re back online.';
  const { isLargeText } = usePageMetrics();
  useAnnouncement(message);

  const cancelButton = (
    <Button
      label="Cancel"
      variant="tonal"
      size="small"
      onPress={() => void explanations.cancelGeneration(subject)}
      style={{ backgroundColor: surfaceSelected }}
    />
  );
  return (
    <ExplanationFrame theme={theme}>
      <ExplanationHeader theme={theme} query={query}>
        {!isLargeText && cancelButton}
      </ExplanationHeader>
      <View style={styles.message}>
        <AvatarBubble
          theme={theme}
          characterRole="guide"
          side="left"
          text={message}
          fixedMetrics={getCutoutBubbleMetrics(MAX_CONTENT_WIDTH)}
          style={styles.bubble}
        />
        <Spinner size={22} color={themeText} />
      </View>
      {isLargeText && <View style={styles.footer}>{cancelButton}</View>}
    </ExplanationFrame>
  );
}

interface GenerationStatusProps {
  subject: ExplanationSubject;
  generation: ExplanationGeneration;
}

export function GenerationStatus({ subject, generation }: GenerationStatusProps) {
  const { explanations } = useAppData();
  const isOnline = useIsOnline();
  if (generation.status === 'running')
    return <PendingExplanation subject={subject} query={generation.query} />;

  const { message, advice, isRetryable } = describeErrorCode(generation.errorCode);
  return (
    <Banner tone="danger" title="We couldn’t get an answer" message={`${message}. ${advice}`}>
      {isRetryable && (
        <Button
          label="Retry"
          icon={RotateCcw}
          size="small"
          disabled={!isOnline}
          onPress={() => void explanations.generateExplanation(subject, generation.query)}
        />
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingBottom: SPACING.lg },
  footer: { paddingBottom: SPACING.md },
  bubble: { flexShrink: 1 },
});
