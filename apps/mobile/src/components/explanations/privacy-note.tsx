import { Text } from '@/components/ui/text';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import type { ExplanationSubject } from '@/data/explanations/explanation-subject';
import { usePrivacyNote } from '@/hooks/use-provider-notice';

function describeSentText({ card }: ExplanationSubject): string {
  if (!card) return 'This chapter';
  return card.sectionId === null ? 'This card, the lesson’s summary' : 'This card, its chapter';
}

export function PrivacyNote({ subject }: { subject: ExplanationSubject }) {
  const note = usePrivacyNote(`${describeSentText(subject)} and your question are sent to OpenAI.`);
  return (
    <Text variant="footnote" color="textSecondary" align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {note}
    </Text>
  );
}
