import type { Flashcard } from '@/data/lessons/deck-schemas';
import type { Explanation } from '@/data/lessons/explanation-schemas';
import type { Panel } from '@/data/lessons/lesson-schemas';

/** What the learner asks about. */
export interface ExplanationSubject {
  kind: Explanation['subjectKind'];
  /** The panel that stores the answers. */
  panel: Panel;
  /** Set if `kind` is `card`. */
  card?: Flashcard;
}

/** What the learner asks for. */
export type ExplanationQuery = Pick<Explanation, 'mode' | 'question'>;

export function getSubjectKey({ kind, panel, card }: ExplanationSubject): string {
  return `${panel.lessonId}:${kind}:${(card ?? panel).id}`;
}

/** A card's answers go under the first panel of its section, or of the lesson if it has no section. */
export function findCardPanel(panels: Panel[], card: Flashcard): Panel | undefined {
  return panels.find((panel) => panel.sectionId === card.sectionId) ?? panels[0];
}

export function listExplanations({ kind, panel, card }: ExplanationSubject): Explanation[] {
  return panel.explanations.filter(
    ({ subjectKind, subjectCardId }) => subjectKind === kind && subjectCardId === (card?.id ?? null),
  );
}

/** Two answers can come with the same card, so an equal question also counts. */
export function isCardAdded({ card, addedCardId }: Explanation, deckCards: Flashcard[]): boolean {
  return deckCards.some(({ id, question }) => id === addedCardId || question === card?.question);
}
