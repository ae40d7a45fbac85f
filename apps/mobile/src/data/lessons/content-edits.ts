import type { LessonContent, Panel, Section } from './lesson-schemas';

export type PanelText = Pick<Panel, 'caption' | 'bubbles'>;
export type SectionText = Pick<Section, 'heading' | 'bodyText'>;

/** Keeps the identity of every other panel, so that only the changed one renders again. */
export function updatePanel(
  content: LessonContent,
  panelId: string,
  transformPanel: (panel: Panel) => Panel,
): LessonContent {
  const panels = content.panels.map((panel) => (panel.id === panelId ? transformPanel(panel) : panel));
  return { ...content, panels };
}

export function joinPanelText({ caption, bubbles }: PanelText): string {
  return [caption, ...bubbles.map((bubble) => bubble.text)].join('\n');
}

/** Changed text replaces `slideCaption` and `narration`, which can repeat the mistake. Drops blank bubbles. */
export function applyPanelText(panel: Panel, text: PanelText): Panel {
  const caption = text.caption.trim();
  const bubbles = text.bubbles
    .map((bubble) => ({ ...bubble, text: bubble.text.trim() }))
    .filter((bubble) => bubble.text !== '');
  const narration = joinPanelText({ caption, bubbles });
  if (narration === joinPanelText(panel)) return { ...panel, caption, bubbles };
  return { ...panel, caption, bubbles, slideCaption: caption, narration };
}

/** A changed `bodyText` replaces `narration`, which can repeat the corrected mistake. */
export function applySectionText(section: Section, text: SectionText): Section {
  const bodyText = text.bodyText.trim();
  const narration = bodyText === section.bodyText ? section.narration : bodyText;
  return { ...section, heading: text.heading.trim(), bodyText, narration };
}
