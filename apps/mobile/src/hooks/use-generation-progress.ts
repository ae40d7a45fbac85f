import { useSyncExternalStore } from 'react';

import type { AppErrorCode } from '@/data/errors/app-error';
import { type GenerationState, getGenerationState } from '@/data/generation/generation-state';
import type { EventStore, PanelActivity } from '@/data/generation/progress-tracker';

import { useAppData } from './use-app-data';
import { useIsOnline } from './use-is-online';
import { useLessonRecord } from './use-lesson';

function useEventValue<Value>(store: EventStore<Value>, id: string): Value | null {
  return useSyncExternalStore(
    (listener) => store.addListener(id, listener),
    () => store.getValue(id),
  );
}

/** Returns `null` for a deleted lesson. */
export function useGenerationState(lessonId: string): GenerationState | null {
  const record = useLessonRecord(lessonId);
  const job = useEventValue(useAppData().generator.progress.jobs, lessonId);
  const isOnline = useIsOnline();
  return record ? getGenerationState(record, job, isOnline) : null;
}

/** The error that one of the lesson's images is being retried for, such as `rate_limited`. */
export function useImageRetryCode(lessonId: string): AppErrorCode | null {
  return useEventValue(useAppData().generator.progress.imageRetryCodes, lessonId);
}

/** Returns `null` while no job or redraw has requested the panel. */
export function usePanelActivity(panelId: string): PanelActivity | null {
  return useEventValue(useAppData().generator.progress.panels, panelId);
}

/** Unlike `usePanelActivity`, does not render again when the panel leaves the queue. */
export function useIsPanelRequested(panelId: string): boolean {
  const { panels } = useAppData().generator.progress;
  return useSyncExternalStore(
    (listener) => panels.addListener(panelId, listener),
    () => panels.getValue(panelId) !== null,
  );
}
