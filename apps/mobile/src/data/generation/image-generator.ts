import pLimit from 'p-limit';

import { getTheme } from '@/constants/themes';
import type { ImageRequest } from '@/data/api/generated';
import { sendWithRetries } from '@/data/api/retry-policy';
import type { DataContext } from '@/data/context/data-context';
import { type AppErrorCode, getErrorCode } from '@/data/errors/app-error';
import { updatePanel } from '@/data/lessons/content-edits';
import { IMAGE_EXTENSION } from '@/data/lessons/lesson-paths';
import type { Panel } from '@/data/lessons/lesson-schemas';
import { rejectOnAbort } from '@/lib/abort';

import type { ProgressTracker } from './progress-tracker';

export const MAX_REDRAW_INSTRUCTION_LENGTH = 300;

const MAX_CONCURRENT_IMAGES = 3;
/** `rate_limited` fails a panel only when no image has been saved for this long. */
const RATE_LIMIT_TIMEOUT_MS = 10 * 60_000;

/** Errors that would also fail every remaining panel. They leave a panel `pending`. */
const FATAL_ERROR_CODES: AppErrorCode[] = [
  'daily_limit_exceeded',
  'storage_write_failed',
  'storage_read_failed',
];

interface DrawOptions {
  redrawInstruction?: string;
  /** Shared by the panels of a batch. Once it holds an error, those still queued reject with it. */
  fatalErrors?: unknown[];
}

export function isFatalError(error: unknown): boolean {
  return FATAL_ERROR_CODES.includes(getErrorCode(error));
}

function getTaskName(panel: Panel): string {
  return `image:${panel.id}`;
}

function createImageRequest(panel: Panel, themeId: string): ImageRequest {
  const { id, imagePrompt, characters } = getTheme(themeId);
  return {
    themeId: id,
    imagePrompt,
    characters,
    caption: panel.caption,
    sceneDescription: panel.sceneDescription,
    shot: panel.shot,
    speakerRole: characters.find(({ name }) => name === panel.bubbles[0]?.speaker)?.role,
    panelIndex: panel.order,
  };
}

/** One queue of image requests for all lessons. */
export function createImageGenerator(context: DataContext, progress: ProgressTracker) {
  const { api, system, repository, tasks, createUuid } = context;
  const imageQueue = pLimit(MAX_CONCURRENT_IMAGES);
  let rateLimitDeadline = 0;

  function resetRateLimitDeadline(): void {
    rateLimitDeadline = Date.now() + RATE_LIMIT_TIMEOUT_MS;
  }

  // No request is sent offline or in the background, so that time does not count.
  system.isOnline$.onChange(resetRateLimitDeadline);
  system.isForeground$.onChange(resetRateLimitDeadline);

  /** The learner can correct a panel while it is queued. */
  function getCurrentPanel(panel: Panel): Panel {
    return repository.contents$.peek()[panel.lessonId]?.panels[panel.order] ?? panel;
  }

  function markPanelFailed({ id, lessonId }: Panel): Promise<void> {
    return repository.updateContent(lessonId, (content) =>
      updatePanel(content, id, (panel) => ({ ...panel, imageStatus: 'failed' })),
    );
  }

  function saveImage({ id, lessonId }: Panel, bytes: Uint8Array): Promise<void> {
    const imageName = `${createUuid()}${IMAGE_EXTENSION}`;
    const attachImage = (panel: Panel): Panel => ({ ...panel, imageName, imageStatus: 'done' });
    return repository.updateLesson(lessonId, async () => ({
      content: updatePanel(await repository.loadContent(lessonId), id, attachImage),
      images: { [imageName]: bytes },
    }));
  }

  async function requestImage(panel: Panel, options: DrawOptions, signal: AbortSignal): Promise<Uint8Array> {
    const { redrawInstruction, fatalErrors = [] } = options;
    signal.throwIfAborted();
    if (fatalErrors.length > 0) throw fatalErrors[0];

    const { themeId } = repository.getRecord(panel.lessonId);
    const request = { ...createImageRequest(getCurrentPanel(panel), themeId), redrawInstruction };
    progress.panels.setValue(panel.id, 'drawing');
    try {
      const bytes = await sendWithRetries((attemptSignal) => api.generateImage(request, attemptSignal), {
        system,
        signal,
        onRetry: (errorCode) => progress.setImageRetryCode(panel, errorCode),
        canWaitForRateLimit: () => Date.now() < rateLimitDeadline,
      });
      resetRateLimitDeadline();
      return bytes;
    } catch (error) {
      // Recorded before the queue slot is released, so that the next panel sends no request.
      if (isFatalError(error)) fatalErrors.push(error);
      throw error;
    }
  }

  /** Joins the panel's running request, if there is one. Resolves once the image is saved or cancelled. */
  function drawPanel(panel: Panel, options: DrawOptions): Promise<void> {
    return tasks.runTask(panel.lessonId, getTaskName(panel), async (signal) => {
      if (imageQueue.activeCount === 0) resetRateLimitDeadline();
      progress.panels.setValue(panel.id, 'queued');
      try {
        const bytes = await rejectOnAbort(imageQueue(requestImage, panel, options, signal), signal);
        // The save runs outside the queue, so that it does not delay the next request.
        await saveImage(panel, bytes);
      } catch (error) {
        const isPending = getCurrentPanel(panel).imageStatus === 'pending';
        if (isPending && !signal.aborted && !isFatalError(error)) await markPanelFailed(panel);
        throw error;
      } finally {
        progress.panels.setValue(panel.id, null);
        progress.setImageRetryCode(panel, null);
      }
    });
  }

  function cancelPanel(panel: Panel): Promise<void> {
    return tasks.abortTasks(panel.lessonId, getTaskName(panel));
  }

  return { getCurrentPanel, drawPanel, cancelPanel };
}

export type ImageGenerator = ReturnType<typeof createImageGenerator>;
