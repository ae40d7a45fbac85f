import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ScrollingRow } from '@/components/ui/scrolling-row';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { useAppData } from '@/hooks/use-app-data';
import { useDraft } from '@/hooks/use-draft';
import { playHaptic } from '@/lib/haptics';

import { EXAMPLE_QUESTIONS, type ExampleQuestion } from './example-questions';

export function PromptSuggestions({ theme, disabled }: { theme: Theme; disabled: boolean }) {
  const { updateDraft } = useAppData().draft;
  const { prompt } = useDraft();
  const [unconfirmedQuestion, setUnconfirmedQuestion] = useState<ExampleQuestion | null>(null);

  function selectQuestion(question: ExampleQuestion): void {
    playHaptic('selection');
    const hasTypedText =
      prompt.trim() !== '' && !EXAMPLE_QUESTIONS.some((example) => example.prompt === prompt);
    if (hasTypedText) setUnconfirmedQuestion(question);
    else updateDraft(question);
  }

  return (
    <>
      <Text variant="label" style={styles.title}>
        Or try one of these
      </Text>
      <ScrollingRow scrollEnabled={!disabled}>
        {EXAMPLE_QUESTIONS.map((question) => (
          <Chip
            key={question.prompt}
            label={question.prompt}
            theme={theme}
            size="large"
            disabled={disabled}
            onPress={() => selectQuestion(question)}
          />
        ))}
      </ScrollingRow>
      {unconfirmedQuestion && (
        <ConfirmDialog
          title="Replace your text?"
          message={`“${unconfirmedQuestion.prompt}” will take the place of what you typed.`}
          cancelLabel="Keep mine"
          confirmLabel="Replace"
          onConfirm={() => updateDraft(unconfirmedQuestion)}
          onClose={() => setUnconfirmedQuestion(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs },
});
