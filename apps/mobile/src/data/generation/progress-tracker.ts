import { EventEmitter } from 'eventemitter3';

import type { AppErrorCode } from '@/data/errors/app-error';
import type { Panel } from '@/data/lessons/lesson-schemas';

/** The state of a running generation job. It is never stored. */
export interface JobProgress {
  /** The step of the content request, as one of `PROGRESS_STEPS`. */
  step: number;
  uploadFraction: number;
  /** The error that the content request is being retried for, until a new part arrives. */
  retryCode: AppErrorCode | null;
  /** False if a panel was saved before the job began. Cancel then only stops the job. */
  isDiscardable: boolean;
}

export type PanelActivity = 'queued' | 'drawing';

/** Publishes a value per ID to the subscribers of that ID only. */
function createEventStore<Value>() {
  const emitter = new EventEmitter();
  const values = new Map<string, Value>();

  return {
    getValue: (id: string): Value | null => values.get(id) ?? null,

    setValue(id: string, value: Value | null): void {
      if (value === null) values.delete(id);
      else values.set(id, value);
      emitter.emit(id);
    },

    /** Returns the function that removes `listener`. */
    addListener(id: string, listener: () => void): () => void {
      emitter.on(id, listener);
      return () => emitter.off(id, listener);
    },
  };
}

export type EventStore<Value> = ReturnType<typeof createEventStore<Value>>;

export function createProgressTracker() {
  const imageRetryCodes = createEventStore<AppErrorCode>();
  const retriesByPanelId = new Map<string, { lessonId: string; code: AppErrorCode }>();

  function setImageRetryCode({ id, lessonId }: Panel, code: AppErrorCode | null): void {
    if (code === null) retriesByPanelId.delete(id);
    else retriesByPanelId.set(id, { lessonId, code });
    const lessonRetry = [...retriesByPanelId.values()].find((retry) => retry.lessonId === lessonId);
    imageRetryCodes.setValue(lessonId, lessonRetry?.code ?? null);
  }

  return {
    /** By lesson ID. */
    jobs: createEventStore<JobProgress>(),
    /** By panel ID. */
    panels: createEventStore<PanelActivity>(),
    /** By lesson ID, the error that one of its images is being retried for. */
    imageRetryCodes,
    setImageRetryCode,
  };
}

export type ProgressTracker = ReturnType<typeof createProgressTracker>;
