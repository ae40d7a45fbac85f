import { describeErrorCode } from '@/data/errors/error-descriptions';
import { hasContent, type LessonRecord, PROGRESS_STEPS } from '@/data/lessons/lesson-schemas';

import type { JobProgress } from './progress-tracker';

/** The total is unknown until the content is complete. */
export const MAX_PANEL_COUNT = 16;

export interface GenerationState extends JobProgress {
  record: LessonRecord;
  /** The status that every screen displays. */
  phase: 'running' | 'paused' | 'interrupted' | 'failed' | 'at_risk' | 'ready';
}

function getPhase(record: LessonRecord, hasJob: boolean, isOnline: boolean): GenerationState['phase'] {
  const { status, errorCode } = record;
  if (status === 'ready') return 'ready';
  // A Retry or Resume has a job before its status is stored.
  if (hasJob || status === 'generating') return isOnline ? 'running' : 'paused';
  return errorCode === 'learner_at_risk' ? 'at_risk' : status;
}

/** The first unfinished step. `requestStep` applies until a panel is saved. */
export function getCurrentStep(record: LessonRecord, requestStep: number): number {
  if (record.status === 'ready') return PROGRESS_STEPS.complete;
  if (record.isContentComplete) return PROGRESS_STEPS.drawing;
  return hasContent(record) ? PROGRESS_STEPS.writing : requestStep;
}

/** Combines a lesson's stored record with its running job and the connection. */
export function getGenerationState(
  record: LessonRecord,
  job: JobProgress | null,
  isOnline: boolean,
): GenerationState {
  return {
    record,
    phase: getPhase(record, job !== null, isOnline),
    step: getCurrentStep(record, job?.step ?? record.progressStep),
    uploadFraction: job?.uploadFraction ?? 0,
    retryCode: job?.retryCode ?? null,
    isDiscardable: job?.isDiscardable ?? !hasContent(record),
  };
}

export function isJobActive({ phase }: GenerationState): boolean {
  return phase === 'running' || phase === 'paused';
}

/** True if the content is unfinished and only an edited request can succeed. */
export function isRequestRejected({ phase, record }: GenerationState): boolean {
  return phase === 'failed' && !record.isContentComplete && !describeErrorCode(record.errorCode).isRetryable;
}
