import type { LessonContent } from '@/data/lessons/lesson-schemas';
import { type LessonText, type LessonTextKind, listLessonTexts } from '@/data/lessons/lesson-texts';

import { foldText } from './fold-text';
import { getTermQuality, hasPhrase } from './match-quality';
import type { SearchQuery } from './search-query';

/** The texts that the viewer always shows. Of equally good matches, the earlier kind is quoted. */
export const SEARCHED_KINDS = [
  'keyTerm',
  'bodyText',
  'heading',
  'figure',
  'definition',
  'caption',
  'bubble',
  'summary',
  'question',
  'choice',
  'omittedTopic',
  'sourceError',
] as const satisfies LessonTextKind[];

export interface SearchedText extends LessonText {
  kind: (typeof SEARCHED_KINDS)[number];
}

/** Folded once, so that a keystroke only compares strings. */
export interface SearchedContent {
  languageTag: string;
  texts: SearchedText[];
  foldedText: string;
}

export interface SearchDocument {
  lessonId: string;
  title: string;
  foldedTitle: string;
  /** `undefined` until it is loaded. */
  content: SearchedContent | undefined;
}

const SEARCHED_KIND_SET = new Set<LessonTextKind>(SEARCHED_KINDS);

export function createSearchedContent(content: LessonContent): SearchedContent {
  const texts = listLessonTexts({ content }).filter((text): text is SearchedText =>
    SEARCHED_KIND_SET.has(text.kind),
  );
  const foldedText = texts.map(({ text }) => foldText(text)).join('\n');
  return { languageTag: content.languageTag, texts, foldedText };
}

export function createSearchDocument(
  lessonId: string,
  title: string,
  content: SearchedContent | undefined,
): SearchDocument {
  return { lessonId, title, foldedTitle: foldText(title), content };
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
  const foldedText = document.content?.foldedText ?? '';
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
