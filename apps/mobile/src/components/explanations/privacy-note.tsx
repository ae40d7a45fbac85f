import { Text } from '@/components/ui/text';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import type { ExplanationSubject } from '@/data/explanations/explanation-subject';
import { useProviderNotice } from '@/hooks/use-provider-notice';

function describeSentText({ card }: ExplanationSubject): string {
  if (!card) return 'This chapter';
  return card.sectionId === null ? 'This card, the lesson’s summary' : 'This card, its chapter';
}

export function PrivacyNote({ subject }: { subject: ExplanationSubject }) {
  const notice = useProviderNotice();
  return (
    <Text variant="footnote" color="textSecondary" align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {notice
        ? `${notice.title}. Nothing is sent to OpenAI.`
        : `${describeSentText(subject)} and your question are sent to OpenAI.`}
    </Text>
  );
}
