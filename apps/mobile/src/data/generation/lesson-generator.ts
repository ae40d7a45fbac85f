import type { DataContext } from '@/data/context/data-context';
import { getErrorCode } from '@/data/errors/app-error';
import { hasContent, type LessonRecord, PROGRESS_STEPS } from '@/data/lessons/lesson-schemas';

import { requestContent } from './content-request';
import { getCurrentStep } from './generation-state';
import { createImageBatch } from './image-batch';
import { createImageGenerator } from './image-generator';
import { type NewLesson, storeNewLesson } from './lesson-creation';
import { createProgressTracker, type JobProgress } from './progress-tracker';
import { createRedrawRequests } from './redraw-requests';

const GENERATION_TASK = 'generation';
/** Replaces the learner's own words after `learner_at_risk`, because others can see the Library. */
const DISCREET_TITLE = 'A note for you';

/** Runs generation jobs, independently of any screen. A job reports its outcome in the lesson's record. */
export function createLessonGenerator(context: DataContext) {
  const { repository, tasks } = context;
  const progress = createProgressTracker();
  const imageGenerator = createImageGenerator(context, progress);

  function updateProgress(lessonId: string, changes: Partial<JobProgress>): void {
    const jobProgress = progress.jobs.getValue(lessonId);
    if (jobProgress) progress.jobs.setValue(lessonId, { ...jobProgress, ...changes });
  }

  /** The learner sees why the job stopped even if the write fails; the stored status is then still resumable. */
  async function reportStop(lessonId: string, changes: Partial<LessonRecord>): Promise<void> {
    try {
      await repository.updateRecord(lessonId, changes);
    } catch {
      repository.publishRecordChanges(lessonId, changes);
    }
  }

  /** Draws each panel as soon as it is saved. If the content fails, the saved panels are still drawn. */
  async function generateMissingParts(lessonId: string, signal: AbortSignal): Promise<void> {
    const images = createImageBatch(imageGenerator, signal);
    images.setPanels((await repository.loadContent(lessonId)).panels);
    const record = repository.getRecord(lessonId);
    if (!record.isContentComplete) {
      await requestContent(context, record, signal, {
        onProgress: (changes) => updateProgress(lessonId, changes),
        onChange: ({ panels }) => images.setPanels(panels),
      });
    }
    await images.waitForImages();
  }

  async function runJob(lessonId: string, signal: AbortSignal): Promise<void> {
    const record = repository.getRecord(lessonId);
    const step = getCurrentStep(record, PROGRESS_STEPS.reading);
    const isDiscardable = !hasContent(record);
    progress.jobs.setValue(lessonId, { step, uploadFraction: 0, retryCode: null, isDiscardable });
    try {
      if (record.status !== 'generating') {
        await repository.updateRecord(lessonId, {
          status: 'generating',
          errorCode: null,
          progressStep: step,
        });
      }
      await generateMissingParts(lessonId, signal);
      await repository.updateRecord(lessonId, { status: 'ready', progressStep: PROGRESS_STEPS.complete });
    } catch (error) {
      const errorCode = signal.aborted ? null : getErrorCode(error);
      const isRenamed = repository.records$.peek()[lessonId]?.isRenamed;
      await reportStop(lessonId, {
        status: signal.aborted ? 'interrupted' : 'failed',
        errorCode,
        progressStep: progress.jobs.getValue(lessonId)?.step ?? step,
        ...(errorCode === 'learner_at_risk' && !isRenamed && { title: DISCREET_TITLE }),
      });
    } finally {
      progress.jobs.setValue(lessonId, null);
    }
  }

  /** Resolves with the lesson's ID once it is stored; its job continues. */
  async function startLesson(newLesson: NewLesson): Promise<string> {
    const lessonId = await storeNewLesson(context, newLesson);
    void tasks.runTask(lessonId, GENERATION_TASK, (signal) => runJob(lessonId, signal));
    return lessonId;
  }

  /** Retry and Resume. Resolves when the job ends, whatever its outcome. */
  async function resumeLesson(lessonId: string): Promise<void> {
    const status = repository.records$.peek()[lessonId]?.status;
    if (status === undefined || status === 'ready') return;
    await tasks.runTask(lessonId, GENERATION_TASK, (signal) => runJob(lessonId, signal));
  }

  /** Aborts the job and leaves the lesson `interrupted`. */
  function stopLesson(lessonId: string): Promise<void> {
    return tasks.abortTasks(lessonId, GENERATION_TASK);
  }

  return {
    progress,
    hasRunningTasks$: tasks.hasRunningTasks$,
    startLesson,
    resumeLesson,
    stopLesson,
    ...createRedrawRequests(context, imageGenerator),
  };
}

export type LessonGenerator = ReturnType<typeof createLessonGenerator>;
