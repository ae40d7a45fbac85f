import { useRouter } from 'expo-router';

import { FillDraftButton } from '@/components/create/fill-draft-button';
import type { ButtonProps } from '@/components/ui/button';
import { wouldOverwriteDraft } from '@/data/draft/draft';
import { hasRefusedPages } from '@/data/draft/lesson-requests';
import { useAppData } from '@/hooks/use-app-data';
import { useLessonRecord } from '@/hooks/use-lesson';

interface EditRequestButtonProps extends Partial<Omit<ButtonProps, 'onPress' | 'isLoading'>> {
  lessonId: string;
}

/** Opens Create with the request of a stopped lesson. Generate then replaces that lesson. */
export function EditRequestButton({ lessonId, label, ...buttonProps }: EditRequestButtonProps) {
  const { restoreRequest } = useAppData().draft;
  const router = useRouter();
  const record = useLessonRecord(lessonId);
  if (!record) return null;
  // Choose pages uploads the file, so a button with another label stops at Create.
  const opensPages = label === undefined && hasRefusedPages(record);

  return (
    <FillDraftButton
      label={opensPages ? 'Choose pages' : (label ?? 'Edit request')}
      {...buttonProps}
      fillDraft={() => restoreRequest(lessonId)}
      wouldOverwrite={(draft) => wouldOverwriteDraft(draft, record)}
      onOpen={opensPages ? () => router.push('/choose-pages') : undefined}
    />
  );
}
