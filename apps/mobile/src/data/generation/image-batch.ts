import type { Panel } from '@/data/lessons/lesson-schemas';

import { type ImageGenerator, isFatalError } from './image-generator';

/** The images of one job, whose panels arrive over time. `signal` cancels the unfinished ones. */
export function createImageBatch({ drawPanel, cancelPanel }: ImageGenerator, signal: AbortSignal) {
  const requestsByPanelId = new Map<string, Promise<void>>();
  const unfinishedPanels = new Set<Panel>();
  const errors: unknown[] = [];
  const fatalErrors: unknown[] = [];

  signal.addEventListener('abort', () => unfinishedPanels.forEach((panel) => void cancelPanel(panel)));

  async function requestImage(panel: Panel): Promise<void> {
    unfinishedPanels.add(panel);
    try {
      await drawPanel(panel, { fatalErrors });
    } catch (error) {
      if (isFatalError(error)) fatalErrors.push(error);
      else errors.push(error);
    }
    unfinishedPanels.delete(panel);
  }

  /** Requests each missing image of `panels` once, and cancels those of panels that are no longer listed. */
  function setPanels(panels: Panel[]): void {
    if (signal.aborted) return;
    for (const panel of unfinishedPanels) {
      if (!panels.some(({ id }) => id === panel.id)) void cancelPanel(panel);
    }
    for (const panel of panels) {
      if (panel.imageStatus === 'done' || requestsByPanelId.has(panel.id)) continue;
      requestsByPanelId.set(panel.id, requestImage(panel));
    }
  }

  /** Resolves with the errors of the panels that failed. A fatal error is thrown once the others are saved. */
  async function waitForImages(): Promise<unknown[]> {
    await Promise.all(requestsByPanelId.values());
    signal.throwIfAborted();
    if (fatalErrors.length > 0) throw fatalErrors[0];
    return errors;
  }

  return { setPanels, waitForImages };
}
