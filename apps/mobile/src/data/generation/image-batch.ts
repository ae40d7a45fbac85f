import type { Panel } from '@/data/lessons/lesson-schemas';

import { type ImageGenerator, isFatalError } from './image-generator';

/** The images of one job, whose panels arrive over time. `signal` cancels them all. */
export function createImageBatch({ drawPanel, cancelPanel }: ImageGenerator, signal: AbortSignal) {
  const requestedPanels: Panel[] = [];
  const requests: Promise<void>[] = [];
  const errors: unknown[] = [];
  const fatalErrors: unknown[] = [];

  signal.addEventListener('abort', () => requestedPanels.forEach((panel) => void cancelPanel(panel)));

  function recordError(error: unknown): void {
    (isFatalError(error) ? fatalErrors : errors).push(error);
  }

  /** Requests each missing image of `panels` once, and cancels those of panels that are no longer listed. */
  function setPanels(panels: Panel[]): void {
    if (signal.aborted) return;
    for (const panel of requestedPanels) {
      if (!panels.some(({ id }) => id === panel.id)) void cancelPanel(panel);
    }
    for (const panel of panels) {
      if (panel.imageStatus === 'done' || requestedPanels.some(({ id }) => id === panel.id)) continue;
      requestedPanels.push(panel);
      requests.push(drawPanel(panel, { fatalErrors }).catch(recordError));
    }
  }

  /** Resolves with the errors of the panels that failed. A fatal error is thrown once the others are saved. */
  async function waitForImages(): Promise<unknown[]> {
    await Promise.all(requests);
    signal.throwIfAborted();
    if (fatalErrors.length > 0) throw fatalErrors[0];
    return errors;
  }

  return { setPanels, waitForImages };
}
