import { useRecordField } from '@/hooks/use-lesson';

/** True while more panels and sections are being written. */
export function useIsContentGrowing(lessonId: string): boolean {
  const status = useRecordField(lessonId, 'status');
  const isContentComplete = useRecordField(lessonId, 'isContentComplete');
  return status === 'generating' && !isContentComplete;
}
