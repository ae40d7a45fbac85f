import { useRef } from 'react';

import { showErrorToast } from '@/components/ui/error-toast';
import { FormModal, type FormModalProps } from '@/components/ui/form-modal';
import { showActionToast, showToast } from '@/components/ui/toast';
import type { TextEdit } from '@/data/corrections/text-diff';
import { useAppData } from '@/hooks/use-app-data';

interface LessonTextFormProps<Name extends string> extends FormModalProps<Name> {
  lessonId: string;
  /** Completes "Saved in", for example "panel 3". */
  subject: string;
}

/** A form for texts of a lesson. After a save, it offers the same change in the lesson's other texts. */
export function LessonTextForm<Name extends string>({
  lessonId,
  subject,
  onSave,
  onClose,
  ...formProps
}: LessonTextFormProps<Name>) {
  const { corrections, system } = useAppData();
  const savedEdits = useRef<TextEdit[]>([]);

  async function saveValues(values: Record<Name, string>): Promise<void> {
    // A whole text that is added or removed corrects no words.
    const edits = formProps.fields
      .map(({ name, initialValue }) => ({ oldText: initialValue.trim(), newText: values[name] }))
      .filter(({ oldText, newText }) => oldText !== '' && newText !== '' && oldText !== newText);
    await onSave(values);
    savedEdits.current = edits;
  }

  async function offerCorrections(edits: TextEdit[]): Promise<void> {
    const offer = await corrections.createOffer({ lessonId, subject, edits });
    const openOffer = () => corrections.openOffer(offer);
    if (offer.exactCorrections.length > 0) openOffer();
    else if (system.isOnline$.peek())
      showActionToast('Saved', { label: 'Check other places', onPress: openOffer });
    else showToast('Saved');
  }

  function handleClose(): void {
    onClose();
    if (savedEdits.current.length > 0) offerCorrections(savedEdits.current).catch(showErrorToast);
  }

  return <FormModal {...formProps} onSave={saveValues} onClose={handleClose} />;
}
