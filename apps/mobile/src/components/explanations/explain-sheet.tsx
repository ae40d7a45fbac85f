import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HelplineButton, SupportMessage } from '@/components/generation/support-message';
import { Banner } from '@/components/ui/banner';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/layout';
import { type ExplanationSubject, listExplanations } from '@/data/explanations/explanation-subject';
import type { ExplanationMode } from '@/data/lessons/explanation-schemas';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppData } from '@/hooks/use-app-data';
import { useIsOnline } from '@/hooks/use-is-online';
import { useKeyboardVisible } from '@/hooks/use-keyboard-visible';
import { useLanguageTag, useLessonTheme } from '@/hooks/use-lesson';
import { LanguageTagContext } from '@/hooks/use-lesson-direction';
import { useModal } from '@/hooks/use-modal';
import { usePageMetrics } from '@/hooks/use-page-metrics';

import { ExplainHeader } from './explain-header';
import { ExplainOptions } from './explain-options';
import { ExplanationCard } from './explanation-card';
import { GenerationStatus } from './generation-status';
import { GuideGreeting } from './guide-greeting';
import { PrivacyNote } from './privacy-note';
import { QuestionField } from './question-field';
import { useExpandedItem } from './use-expanded-item';
import { useExplanationGeneration } from './use-explanation-generation';

function getTitles({ kind, panel, card }: ExplanationSubject) {
  if (card) return { title: 'Explain this card', subtitle: card.question };
  if (kind === 'figure' && panel.figure)
    return { title: 'Explain this figure', subtitle: panel.figure.title };
  return { title: `Explain panel ${panel.order + 1}`, subtitle: panel.caption };
}

export function ExplainSheet({ subject, onClose }: { subject: ExplanationSubject; onClose: () => void }) {
  const { panel } = subject;
  const { explanations } = useAppData();
  const theme = useLessonTheme(panel.lessonId);
  const languageTag = useLanguageTag(panel.lessonId);
  const isOnline = useIsOnline();
  const isKeyboardVisible = useKeyboardVisible();
  const { isLargeText } = usePageMetrics();
  const modal = useModal(() => {
    explanations.clearFailure(subject);
    onClose();
  });

  const generation = useExplanationGeneration(subject);
  const savedExplanations = listExplanations(subject);
  const [initialIds] = useState(() => savedExplanations.map(({ id }) => id));
  const newExplanation = savedExplanations.findLast(({ id }) => !initialIds.includes(id));
  const { expandedId, setExpandedId, scrollRef, handleItemLayout } = useExpandedItem(
    generation?.status ?? savedExplanations.at(-1)?.id ?? null,
  );
  useAnnouncement(newExplanation?.bubbles.join(' '));

  const hasAnswer = savedExplanations.length > 0;
  const canAsk = isOnline && generation?.status !== 'running';
  const findExplanation = (mode: ExplanationMode) => savedExplanations.find((item) => item.mode === mode);

  function selectMode(mode: ExplanationMode): void {
    const explanation = findExplanation(mode);
    if (explanation) setExpandedId(explanation.id);
    else void explanations.generateExplanation(subject, { mode, question: null });
  }

  const titles = getTitles(subject);
  const header = <ExplainHeader {...titles} panel={panel} onClose={() => modal.dismiss()} />;
  if (generation?.status === 'failed' && generation.errorCode === 'learner_at_risk') {
    return (
      <Sheet modal={modal} title={titles.title} header={header} footer={<HelplineButton />}>
        <SupportMessage />
      </Sheet>
    );
  }

  const options = (
    <ExplainOptions
      theme={theme}
      isModeEnabled={(mode) => canAsk || findExplanation(mode) !== undefined}
      onSelect={selectMode}
    />
  );
  const footer = (
    <View style={styles.footer}>
      {!isKeyboardVisible && !isLargeText && options}
      <QuestionField subject={subject} />
      {!hasAnswer && !isKeyboardVisible && <PrivacyNote subject={subject} />}
    </View>
  );
  return (
    <LanguageTagContext value={languageTag}>
      <Sheet modal={modal} title={titles.title} header={header} footer={footer} scrollRef={scrollRef}>
        {!isOnline && (
          <Banner
            tone="warning"
            icon={WifiOff}
            title="You’re offline"
            message="New answers need a connection."
          />
        )}
        {savedExplanations.map((explanation) => (
          <View key={explanation.id} onLayout={(event) => handleItemLayout(explanation.id, event)}>
            <ExplanationCard
              panel={panel}
              explanation={explanation}
              isExpanded={explanation.id === expandedId}
              isNew={explanation === newExplanation}
              onToggle={() => setExpandedId(explanation.id === expandedId ? null : explanation.id)}
            />
          </View>
        ))}
        {generation && (
          <View key={generation.status} onLayout={(event) => handleItemLayout(generation.status, event)}>
            <GenerationStatus subject={subject} generation={generation} />
          </View>
        )}
        {!isKeyboardVisible && isLargeText && options}
        {isOnline && !hasAnswer && !generation && <GuideGreeting theme={theme} />}
      </Sheet>
    </LanguageTagContext>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm },
});
