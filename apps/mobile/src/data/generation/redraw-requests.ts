import type { DataContext } from '@/data/context/data-context';
import type { Panel } from '@/data/lessons/lesson-schemas';

import type { ImageGenerator } from './image-generator';

/** Draws panels again at the learner's request, outside a generation job. */
export function createRedrawRequests({ repository, tasks }: DataContext, { drawPanels }: ImageGenerator) {
  /** By panel ID. An instruction is kept until a redraw with it succeeds. */
  const instructions = new Map<string, string>();

  function getRedrawInstruction(panelId: string): string {
    return instructions.get(panelId) ?? '';
  }

  /** Resolves with `false` after `cancelRedraw`. Rejects if the image fails, which keeps the previous one. */
  async function redrawPanel(panel: Panel, instruction = getRedrawInstruction(panel.id)): Promise<boolean> {
    await tasks.runTask(panel.lessonId, `redraw:${panel.id}`, async (signal) => {
      instructions.set(panel.id, instruction);
      const redrawInstruction = instruction.trim() || undefined;
      const errors = await drawPanels([panel], { signal, redrawInstruction });
      if (errors.length > 0) throw errors[0];
      instructions.delete(panel.id);
    });
    return !instructions.has(panel.id);
  }

  /** Tries every failed panel, then rejects with the first error, if any. */
  function redrawFailedPanels(lessonId: string): Promise<void> {
    return tasks.runTask(lessonId, 'redraw:failed', async (signal) => {
      const { panels } = await repository.loadContent(lessonId);
      const failedPanels = panels.filter((panel) => panel.imageStatus === 'failed');
      const errors = await drawPanels(failedPanels, { signal });
      if (errors.length > 0) throw errors[0];
    });
  }

  /** The panel keeps its previous image. */
  function cancelRedraw(panel: Panel): Promise<void> {
    return tasks.abortTasks(panel.lessonId, `redraw:${panel.id}`);
  }

  return { getRedrawInstruction, redrawPanel, redrawFailedPanels, cancelRedraw };
}
