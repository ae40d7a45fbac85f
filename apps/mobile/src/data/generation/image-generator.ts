import pLimit from 'p-limit';

import { getTheme } from '@/constants/themes';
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

/** Errors that would also fail every remaining panel. */
const FATAL_ERROR_CODES: AppErrorCode[] = [
  'daily_limit_exceeded',
  'storage_write_failed',
  'storage_read_failed',
];

/** The image's bytes, or the reason that there are none. A `skipped` panel keeps its status. */
type RequestOutcome = Uint8Array | 'failed' | 'skipped';

interface DrawOptions {
  signal: AbortSignal;
  redrawInstruction?: string;
}

function isFatalError(error: unknown): boolean {
  return FATAL_ERROR_CODES.includes(getErrorCode(error));
}

/** One queue of image requests for all lessons. */
export function createImageGenerator(context: DataContext, progress: ProgressTracker) {
  const { api, system, repository, createUuid } = context;
  const imageQueue = pLimit(MAX_CONCURRENT_IMAGES);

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

  function requestImage(panel: Panel, { signal, redrawInstruction }: DrawOptions): Promise<Uint8Array> {
    const theme = getTheme(repository.getRecord(panel.lessonId).themeId);
    // The learner can correct a panel while it is queued.
    const { caption, sceneDescription } =
      repository.contents$.peek()[panel.lessonId]?.panels[panel.order] ?? panel;
    const request = {
      themeId: theme.id,
      imagePrompt: theme.imagePrompt,
      characters: theme.characters,
      caption,
      sceneDescription,
      panelIndex: panel.order,
      redrawInstruction,
    };
    return sendWithRetries(() => api.generateImage(request, signal), {
      requestType: 'image',
      system,
      signal,
    });
  }

  /**
   * Draws `panels` in order, and returns the errors of those that failed.
   * A fatal error skips the queued panels, and is thrown once the running ones are saved.
   */
  async function drawPanels(panels: Panel[], options: DrawOptions): Promise<unknown[]> {
    const errors: unknown[] = [];

    // The error is recorded before the queue slot is released, so that the next panel sees a fatal one.
    async function runQueuedRequest(panel: Panel): Promise<RequestOutcome> {
      if (options.signal.aborted || errors.some(isFatalError)) return 'skipped';
      progress.panels.setValue(panel.id, 'drawing');
      try {
        return await requestImage(panel, options);
      } catch (error) {
        errors.push(error);
        return isFatalError(error) ? 'skipped' : 'failed';
      }
    }

    // The save runs outside the queue, so that it does not delay the next request.
    async function drawPanel(panel: Panel): Promise<void> {
      const { id, imageStatus } = panel;
      progress.panels.setValue(id, 'queued');
      try {
        const outcome = await rejectOnAbort(imageQueue(runQueuedRequest, panel), options.signal);
        if (typeof outcome !== 'string') {
          await saveImage(panel, outcome);
        } else if (outcome === 'failed' && imageStatus === 'pending') {
          await markPanelFailed(panel);
        }
      } catch (error) {
        errors.push(error);
      } finally {
        progress.panels.setValue(id, null);
      }
    }

    await Promise.all(panels.filter((panel) => progress.panels.getValue(panel.id) === null).map(drawPanel));
    options.signal.throwIfAborted();
    if (errors.some(isFatalError)) throw errors.find(isFatalError);
    return errors;
  }

  return { drawPanels };
}

export type ImageGenerator = ReturnType<typeof createImageGenerator>;
