import pLimit from 'p-limit';

import { sendWithRetries } from '@/data/api/retry-policy';
import type { DataContext } from '@/data/data-context';
import { type AppErrorCode, getErrorCode } from '@/data/errors/app-error';
import { updatePanel } from '@/data/lessons/content-edits';
import { getImagePath } from '@/data/lessons/lesson-paths';
import type { Panel } from '@/data/lessons/lesson-schemas';
import { getTheme } from '@/data/themes/themes';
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

interface DrawOptions {
  signal: AbortSignal;
  redrawInstruction?: string;
}

function isFatalError(error: unknown): boolean {
  return FATAL_ERROR_CODES.includes(getErrorCode(error));
}

/** One queue of image requests for all lessons. */
export function createPanelDrawer(context: DataContext, progress: ProgressTracker) {
  const { api, system, repository, contentWriter, createUuid } = context;
  const imageQueue = pLimit(MAX_CONCURRENT_IMAGES);

  function markPanelFailed({ id, lessonId }: Panel): Promise<void> {
    return repository.editContent(lessonId, (content) =>
      updatePanel(content, id, (panel) => ({ ...panel, imageStatus: 'failed' })),
    );
  }

  async function drawPanel(panel: Panel, { signal, redrawInstruction }: DrawOptions): Promise<void> {
    const theme = getTheme(repository.getRecord(panel.lessonId).themeId);
    const request = {
      themeId: theme.id,
      imagePrompt: theme.imagePrompt,
      characters: theme.characters,
      caption: panel.caption,
      sceneDescription: panel.sceneDescription,
      panelIndex: panel.order,
      redrawInstruction,
    };
    try {
      const sendRequest = () => api.generateImage(request, signal);
      const bytes = await sendWithRetries(sendRequest, { requestType: 'image', system, signal });
      await contentWriter.saveImage(
        panel.lessonId,
        panel.id,
        getImagePath(panel.lessonId, createUuid()),
        bytes,
      );
    } catch (error) {
      if (panel.imageStatus === 'pending' && !signal.aborted && !isFatalError(error))
        await markPanelFailed(panel);
      throw error;
    }
  }

  /**
   * Draws `panels` in order, and returns the errors of those that failed.
   * A fatal error skips the queued panels, and is thrown once the running ones are saved.
   */
  async function drawPanels(panels: Panel[], options: DrawOptions): Promise<unknown[]> {
    const errors: unknown[] = [];

    async function enqueuePanel(panel: Panel): Promise<void> {
      progress.panels.setValue(panel.id, 'queued');
      const result = imageQueue(async () => {
        if (options.signal.aborted || errors.some(isFatalError)) return;
        progress.panels.setValue(panel.id, 'drawing');
        await drawPanel(panel, options).catch((error: unknown) => errors.push(error));
      });
      await rejectOnAbort(result, options.signal).finally(() => progress.panels.setValue(panel.id, null));
    }

    const idlePanels = panels.filter((panel) => progress.panels.getValue(panel.id) === null);
    await Promise.all(idlePanels.map(enqueuePanel));
    if (errors.some(isFatalError)) throw errors.find(isFatalError);
    return errors;
  }

  return { drawPanels };
}
