import type { DataContext } from '@/data/context/data-context';
import { getErrorCode } from '@/data/errors/app-error';
import {
  hasContent,
  type LessonContent,
  type LessonRecord,
  PROGRESS_STEPS,
} from '@/data/lessons/lesson-schemas';

import { requestContent } from './content-request';
import { createImageGenerator } from './image-generator';
import { type NewLesson, storeNewLesson } from './lesson-creation';
import { createProgressTracker, type JobProgress } from './progress-tracker';
import { createRedrawRequests } from './redraw-requests';

const GENERATION_TASK = 'generation';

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

  async function generateContent(lessonId: string, signal: AbortSignal): Promise<LessonContent> {
    const content = await requestContent(context, repository.getRecord(lessonId), signal, {
      onUploadProgress: (uploadFraction) => updateProgress(lessonId, { uploadFraction }),
      onStep: (step) => updateProgress(lessonId, { step: PROGRESS_STEPS[step] }),
    });
    await repository.updateLesson(lessonId, () => ({
      content,
      record: { progressStep: PROGRESS_STEPS.drawing },
    }));
    return content;
  }

  /** Returns the saved content, if there is one. */
  async function reopenLesson(lessonId: string, progressStep: number): Promise<LessonContent | null> {
    await repository.updateRecord(lessonId, { status: 'generating', errorCode: null, progressStep });
    return hasContent(repository.getRecord(lessonId)) ? repository.loadContent(lessonId) : null;
  }

  async function runJob(lessonId: string, isFirstRun: boolean, signal: AbortSignal): Promise<void> {
    const step = hasContent(repository.getRecord(lessonId)) ? PROGRESS_STEPS.drawing : PROGRESS_STEPS.reading;
    progress.jobs.setValue(lessonId, {
      step,
      uploadFraction: 0,
      retryCode: null,
      isDiscardable: step === PROGRESS_STEPS.reading,
    });
    try {
      const savedContent = isFirstRun ? null : await reopenLesson(lessonId, step);
      const content = savedContent ?? (await generateContent(lessonId, signal));
      updateProgress(lessonId, { step: PROGRESS_STEPS.drawing });
      const pendingPanels = content.panels.filter((panel) => panel.imageStatus === 'pending');
      await imageGenerator.drawPanels(pendingPanels, { signal });
      await repository.updateRecord(lessonId, { status: 'ready', progressStep: PROGRESS_STEPS.complete });
    } catch (error) {
      await reportStop(lessonId, {
        status: signal.aborted ? 'interrupted' : 'failed',
        errorCode: signal.aborted ? null : getErrorCode(error),
        progressStep: progress.jobs.getValue(lessonId)?.step ?? step,
      });
    } finally {
      progress.jobs.setValue(lessonId, null);
    }
  }

  /** Resolves with the lesson's ID once it is stored; its job continues. */
  async function startLesson(newLesson: NewLesson): Promise<string> {
    const lessonId = await storeNewLesson(context, newLesson);
    void tasks.runTask(lessonId, GENERATION_TASK, (signal) => runJob(lessonId, true, signal));
    return lessonId;
  }

  /** Retry and Resume. Resolves when the job ends, whatever its outcome. */
  async function resumeLesson(lessonId: string): Promise<void> {
    const status = repository.records$.peek()[lessonId]?.status;
    if (status === undefined || status === 'ready') return;
    await tasks.runTask(lessonId, GENERATION_TASK, (signal) => runJob(lessonId, false, signal));
  }

  /** Aborts the job and leaves the lesson `interrupted`. */
  function stopLesson(lessonId: string): Promise<void> {
    return tasks.abortTasks(lessonId, GENERATION_TASK);
  }

  return {
    progress,
    startLesson,
    resumeLesson,
    stopLesson,
    ...createRedrawRequests(context, imageGenerator),
  };
}

export type LessonGenerator = ReturnType<typeof createLessonGenerator>;
