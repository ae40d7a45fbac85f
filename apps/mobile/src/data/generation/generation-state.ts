import { hasContent, type LessonRecord } from '@/data/lessons/lesson-schemas';

import type { JobProgress } from './progress-tracker';

/** A lesson's stored record, combined with its running job and the connection. */
export interface GenerationState extends JobProgress {
  record: LessonRecord;
  phase: 'running' | 'paused' | 'interrupted' | 'failed' | 'ready';
}

function getPhase({ status }: LessonRecord, hasJob: boolean, isOnline: boolean): GenerationState['phase'] {
  if (status === 'ready') return 'ready';
  // A Retry or Resume has a job before its status is stored.
  if (hasJob || status === 'generating') return isOnline ? 'running' : 'paused';
  return status === 'failed' ? 'failed' : 'interrupted';
}

export function getGenerationState(
  record: LessonRecord,
  job: JobProgress | null,
  isOnline: boolean,
): GenerationState {
  return {
    record,
    phase: getPhase(record, job !== null, isOnline),
    // Once the content is saved, the record advances before the job does.
    step: job && !hasContent(record) ? job.step : record.progressStep,
    uploadFraction: job?.uploadFraction ?? 0,
    isFirstRun: job?.isFirstRun ?? false,
  };
}

export function isJobActive({ phase }: GenerationState): boolean {
  return phase === 'running' || phase === 'paused';
}
