import { Keyboard } from 'react-native';

import { showErrorToast } from '@/components/ui/error-toast';
import { TextField } from '@/components/ui/text-field';
import { isLongPaste, isPromptTooShort, MAX_PROMPT_LENGTH, MIN_PROMPT_LENGTH } from '@/data/draft/draft';
import { useAppData } from '@/hooks/use-app-data';
import { useDraft } from '@/hooks/use-draft';
import { announceMessage } from '@/lib/announce';

const FIELD_HEIGHT = 112;

interface PromptFieldProps {
  disabled: boolean;
  isEditing: boolean;
  onFocus: () => void;
  onBlur: () => void;
}

export function PromptField({ disabled, isEditing, onFocus, onBlur }: PromptFieldProps) {
  const { updateDraft, pasteNotes } = useAppData().draft;
  const { prompt } = useDraft();

  function handleNotesStored(): void {
    // A focused input emits no blur event when it unmounts.
    onBlur();
    Keyboard.dismiss();
    announceMessage('Your text is now attached as Pasted notes');
  }

  function changePrompt(text: string): void {
    if (isLongPaste(prompt, text)) pasteNotes(text).then(handleNotesStored, showErrorToast);
    else updateDraft({ prompt: text });
  }

  return (
    <TextField
      label="Question or notes"
      isLabelHidden
      placeholder="Ask a question or paste your notes"
      multiline
      minHeight={FIELD_HEIGHT}
      maxCharacterCount={MAX_PROMPT_LENGTH}
      error={
        !isEditing && isPromptTooShort(prompt) ? `Type at least ${MIN_PROMPT_LENGTH} characters.` : undefined
      }
      readOnly={disabled}
      value={prompt}
      onChangeText={changePrompt}
      onFocus={onFocus}
      onBlur={onBlur}
    />
  );
}
