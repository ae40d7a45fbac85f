import type { Figure } from './figure-schemas';
import type { LessonContent, Panel, Section } from './lesson-schemas';
import { listFigureTexts } from './lesson-texts';
import { applyTextChanges } from './text-changes';

export type PanelText = Partial<Pick<Panel, 'caption' | 'bubbles' | 'slideCaption' | 'narration' | 'figure'>>;
export type SectionText = Partial<Pick<Section, 'heading' | 'bodyText' | 'narration'>>;

/** Keeps the identity of every other panel, so that only the changed one renders again. */
export function updatePanel(
  content: LessonContent,
  panelId: string,
  transformPanel: (panel: Panel) => Panel,
): LessonContent {
  const panels = content.panels.map((panel) => (panel.id === panelId ? transformPanel(panel) : panel));
  return { ...content, panels };
}

export function joinPanelText({ caption, bubbles }: Pick<Panel, 'caption' | 'bubbles'>): string {
  return [caption, ...bubbles.map((bubble) => bubble.text)].join('\n');
}

/** Removes the bubbles whose text is blank. */
export function applyPanelText(panel: Panel, text: PanelText): Panel {
  const bubbles = (text.bubbles ?? panel.bubbles).filter((bubble) => bubble.text.trim() !== '');
  return { ...panel, ...text, bubbles };
}

export function applySectionText(
  content: LessonContent,
  sectionId: string,
  text: SectionText,
): LessonContent {
  const sections = content.sections.map((section) =>
    section.id === sectionId ? { ...section, ...text } : section,
  );
  return { ...content, sections };
}

/** `textsByPath` uses the paths of `listFigureTexts`. */
export function applyFigureTexts(figure: Figure, textsByPath: Record<string, string>): Figure {
  const changes = listFigureTexts(figure)
    .map(({ path, text }) => ({ path, oldText: text, newText: textsByPath[path] ?? text }))
    .filter(({ oldText, newText }) => newText.trim() !== oldText.trim());
  return applyTextChanges(figure, changes).result;
}
