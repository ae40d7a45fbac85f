import { foldText } from '@/lib/fold-text';

import { getTermQuality, hasPhrase } from './match-quality';
import type { SearchQuery } from './search-query';

/** Folded once, so that a keystroke only compares strings. */
export interface SearchDocument {
  lessonId: string;
  title: string;
  foldedTitle: string;
  /** `undefined` until it is loaded. */
  foldedContent: string | undefined;
}

export function createSearchDocument(
  lessonId: string,
  title: string,
  foldedContent: string | undefined,
): SearchDocument {
  return { lessonId, title, foldedTitle: foldText(title), foldedContent };
}

export interface SearchResult {
  document: SearchDocument;
  /** The quality of the term that matches worst. */
  quality: number;
  /** The title alone matches as well as the whole lesson does. */
  isTitleMatch: boolean;
  isPhraseMatch: boolean;
}

function matchDocument(document: SearchDocument, query: SearchQuery): SearchResult | null {
  const foldedText = document.foldedContent ?? '';
  let titleQuality = Infinity;
  let quality = Infinity;
  for (const term of query.terms) {
    const termTitleQuality = getTermQuality(document.foldedTitle, term);
    titleQuality = Math.min(titleQuality, termTitleQuality);
    quality = Math.min(quality, Math.max(termTitleQuality, getTermQuality(foldedText, term)));
    if (quality === 0) return null;
  }
  return {
    document,
    quality,
    isTitleMatch: titleQuality === quality,
    isPhraseMatch: hasPhrase(foldedText, query),
  };
}

/** Ranks whole words first, then titles, then phrases. Equal results keep the order of `documents`. */
export function searchDocuments(documents: SearchDocument[], query: SearchQuery): SearchResult[] {
  if (query.terms.length === 0) return [];
  return documents
    .flatMap((document) => matchDocument(document, query) ?? [])
    .sort(
      (first, second) =>
        second.quality - first.quality ||
        Number(second.isTitleMatch) - Number(first.isTitleMatch) ||
        Number(second.isPhraseMatch) - Number(first.isPhraseMatch),
    );
}
