import pLimit from 'p-limit';

import { getTheme } from '@/constants/themes';
import type { LessonRequest } from '@/data/api/generated';
import { sendWithRetries } from '@/data/api/retry-policy';
import type { DataContext } from '@/data/context/data-context';
import { type AppErrorCode, getErrorCode } from '@/data/errors/app-error';
import { type LessonContent, type LessonRecord, PROGRESS_STEPS } from '@/data/lessons/lesson-schemas';
import { readSource } from '@/data/sources/lesson-source';
import { rejectOnAbort } from '@/lib/abort';

import { addPart, createLessonContent, createPartialLesson } from './content-parts';
import { createContentWriter } from './content-writer';
import type { JobProgress } from './progress-tracker';

const REFUSAL_CODES: AppErrorCode[] = ['safety', 'learner_at_risk'];

interface ContentListeners {
  onProgress: (changes: Partial<JobProgress>) => void;
  onChange: (content: LessonContent) => void;
}

/** Saves each part as it arrives. Every attempt continues from the parts that are saved. */
export async function requestContent(
  { api, repository, storage, system }: DataContext,
  record: LessonRecord,
  signal: AbortSignal,
  { onProgress, onChange }: ContentListeners,
): Promise<void> {
  const theme = getTheme(record.themeId);
  const request: LessonRequest = {
    source: await readSource(storage, record),
    themeId: theme.id,
    storyVoice: theme.storyVoice,
    characters: theme.characters,
    focus: record.focus,
    languageTag: record.requestedLanguageTag,
    educationLevel: record.educationLevel,
  };

  async function sendAttempt(attemptSignal: AbortSignal, restoreRetries: () => void): Promise<void> {
    onProgress({ step: PROGRESS_STEPS.reading, uploadFraction: 0 });
    const writer = await createContentWriter(repository, record.id, (content) => {
      restoreRetries();
      onProgress({ step: PROGRESS_STEPS.writing, retryCode: null });
      onChange(content);
    });
    const streamSignal = AbortSignal.any([attemptSignal, writer.failureSignal]);
    const partialLesson = createPartialLesson(writer.initialContent);
    try {
      const stream = api.generateLesson({ ...request, partialLesson }, streamSignal, {
        onUploadProgress: (uploadFraction) => onProgress({ uploadFraction }),
        onStep: (step) => onProgress({ step: PROGRESS_STEPS[step], uploadFraction: 1 }),
        onPart: (part) => writer.enqueueWrite((content) => addPart(record.id, content, part)),
      });
      const response = await rejectOnAbort(stream, streamSignal);
      writer.enqueueWrite((content) => createLessonContent(record.id, response, content));
    } catch (error) {
      if (REFUSAL_CODES.includes(getErrorCode(error))) await writer.discardWrites();
      throw error;
    } finally {
      await writer.waitForWrites();
    }
  }

  // An aborted attempt finishes its writes before the next one reads the saved parts.
  const runExclusive = pLimit(1);
  await sendWithRetries((...attempt) => runExclusive(sendAttempt, ...attempt), {
    system,
    signal,
    onRetry: (retryCode) => onProgress({ retryCode }),
  });
}
