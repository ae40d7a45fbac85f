import type { LessonGenerator } from '@/data/generation/lesson-generator';

import type { Panel } from './lesson-schemas';

/** Keeps each panel's redraw instruction in memory until a redraw with it succeeds. */
export function createPanelRedrawer(generator: LessonGenerator) {
  const instructions = new Map<string, string>();

  function getInstruction(panelId: string): string {
    return instructions.get(panelId) ?? '';
  }

  async function redrawPanel(panel: Panel, instruction = getInstruction(panel.id)): Promise<void> {
    instructions.set(panel.id, instruction);
    await generator.redrawPanel(panel, instruction);
    instructions.delete(panel.id);
  }

  return { getInstruction, redrawPanel };
}
