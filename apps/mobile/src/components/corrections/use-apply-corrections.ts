import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import { showErrorToast } from '@/components/ui/error-toast';
import { showActionToast, showToast } from '@/components/ui/toast';
import { type Correction, createTextChange } from '@/data/corrections/corrections';
import type { TextChange } from '@/data/lessons/text-changes';
import { useAppData } from '@/hooks/use-app-data';
import type { ModalController } from '@/hooks/use-modal';
import { formatCount } from '@/lib/format';
import { playHaptic } from '@/lib/haptics';

function countChangedTexts(changes: TextChange[]): number {
  return new Set(changes.map(({ path }) => path)).size;
}

/** Saves `selection`, closes `modal`, and reports the result in a toast with Undo. */
export function useApplyCorrections(lessonId: string, selection: Correction[], modal: ModalController) {
  const { applyChanges } = useAppData().corrections;
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<unknown>(null);
  const changes = selection.map(createTextChange);
  const textCount = countChangedTexts(changes);

  async function undoCorrections(undoChanges: TextChange[]): Promise<void> {
    const redoChanges = await applyChanges(lessonId, undoChanges);
    const isComplete = redoChanges.length === undoChanges.length;
    showToast(
      isComplete ? 'Undone. Your own edit stays.' : 'Undone, except where the text has changed since',
    );
  }

  function showResult(undoChanges: TextChange[]): void {
    const fixedCount = countChangedTexts(undoChanges);
    if (fixedCount === 0) return showToast('Nothing was fixed, because that text has changed since', 'error');
    const message =
      fixedCount === textCount
        ? `Fixed ${formatCount(fixedCount, 'more place')}`
        : `Fixed ${fixedCount} of ${textCount} places. The rest had changed.`;
    showActionToast(message, {
      label: 'Undo',
      icon: Undo2,
      onPress: () => void undoCorrections(undoChanges).catch(showErrorToast),
    });
  }

  async function applySelection(): Promise<void> {
    setIsSaving(true);
    setSaveError(null);
    try {
      const undoChanges = await applyChanges(lessonId, changes);
      playHaptic('success');
      modal.dismiss(() => showResult(undoChanges));
    } catch (error) {
      playHaptic('error');
      setSaveError(error);
      setIsSaving(false);
    }
  }

  return { textCount, isSaving, saveError, applySelection };
}
