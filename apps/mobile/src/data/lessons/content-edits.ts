import { splitSentences } from '@/lib/sentences';
import { truncateText } from '@/lib/text';

import { type LessonContent, MAX_CAPTION_LENGTH, type Panel, type Section } from './lesson-schemas';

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

/** Changed text replaces the fields that the learner cannot edit, which can repeat the mistake. */
export function applyPanelText(panel: Panel, text: PanelText): Panel {
  const caption = text.caption.trim();
  const bubbles = text.bubbles
    .map((bubble) => ({ ...bubble, text: bubble.text.trim() }))
    .filter((bubble) => bubble.text !== '');
  const narration = joinPanelText({ caption, bubbles });
  if (narration === joinPanelText(panel)) return { ...panel, caption, bubbles };
  return {
    ...panel,
    caption,
    bubbles,
    slideCaption: caption,
    narration,
    sceneDescription: narration,
    isCorrected: true,
  };
}

/** A panel without a sentence uses its own lettering. */
function applySlideSentences(panel: Panel, sentences: string[]): Panel {
  return {
    ...panel,
    slideCaption: truncateText(sentences[0]?.trim() ?? panel.caption, MAX_CAPTION_LENGTH),
    narration: sentences.join('').trim() || joinPanelText(panel),
  };
}

/** Divides `bodyText` evenly among the section's slides, except those of corrected panels. */
function distributeBodyText(panels: Panel[], sectionId: string, bodyText: string): Panel[] {
  const sentences = splitSentences(bodyText);
  const slidePanels = panels.filter((panel) => panel.sectionId === sectionId && !panel.isCorrected);
  const getStartIndex = (slideIndex: number) =>
    Math.ceil((slideIndex * sentences.length) / slidePanels.length);

  return panels.map((panel) => {
    const slideIndex = slidePanels.indexOf(panel);
    if (slideIndex === -1) return panel;
    return applySlideSentences(
      panel,
      sentences.slice(getStartIndex(slideIndex), getStartIndex(slideIndex + 1)),
    );
  });
}

/** A changed `bodyText` replaces the section's narration and slide text, which can repeat the mistake. */
export function applySectionText(
  content: LessonContent,
  sectionId: string,
  text: SectionText,
): LessonContent {
  const heading = text.heading.trim();
  const bodyText = text.bodyText.trim();
  const isBodyChanged = content.sections.some(
    (section) => section.id === sectionId && section.bodyText !== bodyText,
  );
  const changes = isBodyChanged ? { heading, bodyText, narration: bodyText } : { heading };

  return {
    ...content,
    sections: content.sections.map((section) =>
      section.id === sectionId ? { ...section, ...changes } : section,
    ),
    panels: isBodyChanged ? distributeBodyText(content.panels, sectionId, bodyText) : content.panels,
  };
}
