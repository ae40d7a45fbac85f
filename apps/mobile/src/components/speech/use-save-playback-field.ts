import { useEffect, useRef } from 'react';

import { showErrorToast } from '@/components/ui/error-toast';
import type { PlaybackFields } from '@/data/lessons/lesson-schemas';
import { useAppData } from '@/hooks/use-app-data';

/** Saves `value` in the lesson's record whenever it changes, starting from `initialValue`. */
export function useSavePlaybackField<Field extends keyof PlaybackFields>(
  lessonId: string,
  field: Field,
  value: PlaybackFields[Field],
  initialValue: PlaybackFields[Field],
): void {
  const { speech } = useAppData();
  const savedValue = useRef(initialValue);
  const hasReportedFailure = useRef(false);

  useEffect(() => {
    if (value === savedValue.current) return;
    savedValue.current = value;
    speech.savePlayback(lessonId, { [field]: value }).catch((error: unknown) => {
      // A full disk fails the write for every later segment too.
      if (!hasReportedFailure.current) showErrorToast(error);
      hasReportedFailure.current = true;
    });
  }, [field, lessonId, speech, value]);
}
