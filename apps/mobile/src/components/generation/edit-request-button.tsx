import { FillDraftButton } from '@/components/create/fill-draft-button';
import type { ButtonProps } from '@/components/ui/button';
import { useAppData } from '@/hooks/use-app-data';

interface EditRequestButtonProps extends Partial<Omit<ButtonProps, 'onPress' | 'isLoading'>> {
  lessonId: string;
}

/** Opens Create with the request of a lesson that has no content. Generate then replaces that lesson. */
export function EditRequestButton({ lessonId, ...buttonProps }: EditRequestButtonProps) {
  const { restoreRequest } = useAppData().draft;
  return (
    <FillDraftButton
      label="Edit request"
      {...buttonProps}
      fillDraft={() => restoreRequest(lessonId)}
      isAlreadyFilled={(draft) => draft.replacedLessonId === lessonId}
    />
  );
}
