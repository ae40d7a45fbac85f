import type { Section } from '@/data/lessons/lesson-schemas';

import { foldText } from './fold-text';
import type { SearchQuery } from './search-query';

export type TranscriptSection = Pick<Section, 'id' | 'heading' | 'bodyText'>;

/** A lesson's searchable text, folded once so that a keystroke only compares strings. */
export interface SearchDocument {
  lessonId: string;
  title: string;
  /** `undefined` until the transcript is loaded. */
  sections: TranscriptSection[] | undefined;
  foldedTitle: string;
  /** The title and the transcript. */
  foldedText: string;
}

export function createSearchDocument(
  lessonId: string,
  title: string,
  sections: TranscriptSection[] | undefined,
): SearchDocument {
  const lines = sections?.flatMap((section) => [section.heading, section.bodyText]) ?? [];
  const foldedText = foldText([title, ...lines].join('\n'));
  return { lessonId, title, sections, foldedTitle: foldText(title), foldedText };
}

export function isTitleMatch({ foldedTitle }: SearchDocument, { terms }: SearchQuery): boolean {
  return terms.every((term) => foldedTitle.includes(term));
}

/** Returns title matches, then phrase matches, then the rest, each in the order of `documents`. */
export function findMatchingDocuments(documents: SearchDocument[], query: SearchQuery): SearchDocument[] {
  if (query.terms.length === 0) return [];

  const titleMatches: SearchDocument[] = [];
  const phraseMatches: SearchDocument[] = [];
  const otherMatches: SearchDocument[] = [];
  for (const document of documents) {
    if (!query.terms.every((term) => document.foldedText.includes(term))) continue;
    if (isTitleMatch(document, query)) titleMatches.push(document);
    else if (document.foldedText.includes(query.phrase)) phraseMatches.push(document);
    else otherMatches.push(document);
  }
  return [...titleMatches, ...phraseMatches, ...otherMatches];
}
