import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { useAppData } from '@/hooks/use-app-data';
import { useDraft } from '@/hooks/use-draft';
import { playHaptic } from '@/lib/haptics';

import { ChipRow } from './chip-row';

const SUGGESTIONS = [
  'Why is the sky blue?',
  'What is inflation?',
  'How do vaccines work?',
  'Why did Rome fall?',
];

export function PromptSuggestions({ theme, disabled }: { theme: Theme; disabled: boolean }) {
  const { updateDraft } = useAppData().draft;
  const { prompt } = useDraft();
  const [unconfirmedSuggestion, setUnconfirmedSuggestion] = useState<string | null>(null);

  function selectSuggestion(suggestion: string): void {
    playHaptic('selection');
    const hasTypedText = prompt.trim() !== '' && !SUGGESTIONS.includes(prompt);
    if (hasTypedText) setUnconfirmedSuggestion(suggestion);
    else updateDraft({ prompt: suggestion });
  }

  return (
    <>
      <Text variant="label" style={styles.title}>
        Or try one of these
      </Text>
      <ChipRow>
        {SUGGESTIONS.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            theme={theme}
            size="large"
            disabled={disabled}
            onPress={() => selectSuggestion(suggestion)}
          />
        ))}
      </ChipRow>
      {unconfirmedSuggestion !== null && (
        <ConfirmDialog
          title="Replace your text?"
          message={`“${unconfirmedSuggestion}” will take the place of what you typed.`}
          cancelLabel="Keep mine"
          confirmLabel="Replace"
          onConfirm={() => updateDraft({ prompt: unconfirmedSuggestion })}
          onClose={() => setUnconfirmedSuggestion(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs },
});
