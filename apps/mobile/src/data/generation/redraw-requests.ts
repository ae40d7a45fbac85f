import type { DataContext } from '@/data/context/data-context';
import type { Panel } from '@/data/lessons/lesson-schemas';

import { createImageBatch } from './image-batch';
import type { ImageGenerator } from './image-generator';

const REDRAW_ALL_TASK = 'redraw:failed';

/** Draws panels again at the learner's request, outside a generation job. */
export function createRedrawRequests({ repository, tasks }: DataContext, imageGenerator: ImageGenerator) {
  const { getCurrentPanel, drawPanel, cancelPanel } = imageGenerator;
  /** By panel ID. An instruction is kept until a redraw with it succeeds. */
  const instructions = new Map<string, string>();

  function getRedrawInstruction(panelId: string): string {
    return instructions.get(panelId) ?? '';
  }

  /** Resolves with `false` after `cancelRedraw`. Rejects if the image fails, which keeps the previous one. */
  async function redrawPanel(panel: Panel, instruction = getRedrawInstruction(panel.id)): Promise<boolean> {
    const previousImageName = getCurrentPanel(panel).imageName;
    instructions.set(panel.id, instruction);
    await drawPanel(panel, { redrawInstruction: instruction.trim() || undefined });
    const isRedrawn = getCurrentPanel(panel).imageName !== previousImageName;
    if (isRedrawn) instructions.delete(panel.id);
    return isRedrawn;
  }

  /** Tries every failed panel, then rejects with the first error, if any. */
  function redrawFailedPanels(lessonId: string): Promise<void> {
    return tasks.runTask(lessonId, REDRAW_ALL_TASK, async (signal) => {
      const { panels } = await repository.loadContent(lessonId);
      const batch = createImageBatch(imageGenerator, signal);
      batch.setPanels(panels.filter((panel) => panel.imageStatus === 'failed'));
      const errors = await batch.waitForImages();
      if (errors.length > 0) throw errors[0];
    });
  }

  /** For a failed panel it also cancels `redrawFailedPanels`. A `pending` panel is left to its lesson's job. */
  async function cancelRedraw(panel: Panel): Promise<void> {
    const { imageStatus } = getCurrentPanel(panel);
    if (imageStatus === 'failed') await tasks.abortTasks(panel.lessonId, REDRAW_ALL_TASK);
    if (imageStatus !== 'pending') await cancelPanel(panel);
  }

  return { getRedrawInstruction, redrawPanel, redrawFailedPanels, cancelRedraw };
}
