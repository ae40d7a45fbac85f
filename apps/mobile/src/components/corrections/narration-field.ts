import type { FormField } from '@/components/ui/form-modal';
import { MAX_TEXT_LENGTH } from '@/data/lessons/lesson-schemas';

export function createNarrationField(narration: string): FormField<'narration'> {
  return {
    name: 'narration',
    label: 'Read aloud as',
    initialValue: narration,
    maxCharacterCount: MAX_TEXT_LENGTH,
    multiline: true,
  };
}
