import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { showErrorToast } from '@/components/ui/error-toast';
import type { Draft } from '@/data/draft/draft';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';

interface FillDraftButtonProps extends Omit<ButtonProps, 'onPress' | 'isLoading'> {
  fillDraft: () => Promise<void>;
  wouldOverwrite: (draft: Draft) => boolean;
  /** Called once Create is open. */
  onOpen?: () => void;
}

/** Opens Create with a request. It asks before that overwrites what the learner entered there. */
export function FillDraftButton({ fillDraft, wouldOverwrite, onOpen, ...buttonProps }: FillDraftButtonProps) {
  const { draft$ } = useAppData().draft;
  const { goToCreate } = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isFilling, setIsFilling] = useState(false);

  function replaceDraft(): void {
    setIsFilling(true);
    void fillDraft()
      .then(goToCreate)
      .then(onOpen, showErrorToast)
      .finally(() => setIsFilling(false));
  }

  function handlePress(): void {
    Keyboard.dismiss();
    if (wouldOverwrite(draft$.peek())) setIsConfirming(true);
    else replaceDraft();
  }

  return (
    <>
      <Button {...buttonProps} isLoading={isFilling} onPress={handlePress} />
      {isConfirming && (
        <ConfirmDialog
          title="Replace what’s in Create?"
          message="You’ve started another request there. This one will take its place."
          cancelLabel="Keep it"
          confirmLabel="Replace"
          onConfirm={replaceDraft}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
