import { useSyncExternalStore } from 'react';

import type { EventStore, JobProgress, PanelActivity } from '@/data/generation/progress-tracker';

import { useAppData } from './use-app-data';

function useEventValue<Value>(store: EventStore<Value>, id: string): Value | null {
  return useSyncExternalStore(
    (listener) => store.addListener(id, listener),
    () => store.getValue(id),
  );
}

/** Returns `null` while the lesson has no running job. */
export function useJobProgress(lessonId: string): JobProgress | null {
  return useEventValue(useAppData().generator.progress.jobs, lessonId);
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
