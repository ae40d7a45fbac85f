import { type ComponentProps, useState } from 'react';

import { ReplaceDraftDialog } from '@/components/create/replace-draft-dialog';
import { Button } from '@/components/ui/button';
import { showErrorToast } from '@/components/ui/error-toast';
import { hasDraftInput } from '@/data/draft/draft';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';

interface EditRequestButtonProps extends Partial<
  Omit<ComponentProps<typeof Button>, 'onPress' | 'isLoading'>
> {
  lessonId: string;
}

/** Opens Create with the request of a lesson that has no story. Generate then replaces that lesson. */
export function EditRequestButton({ lessonId, ...buttonProps }: EditRequestButtonProps) {
  const { draft } = useAppData();
  const { goToCreate } = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isRestoring, setIsRestoring] = useState(false);

  function editRequest(): void {
    setIsRestoring(true);
    void draft
      .restoreRequest(lessonId)
      .then(goToCreate, showErrorToast)
      .finally(() => setIsRestoring(false));
  }

  function handlePress(): void {
    if (hasDraftInput(draft.draft$.peek())) setIsConfirming(true);
    else editRequest();
  }

  return (
    <>
      <Button label="Edit request" {...buttonProps} isLoading={isRestoring} onPress={handlePress} />
      {isConfirming && <ReplaceDraftDialog onConfirm={editRequest} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
