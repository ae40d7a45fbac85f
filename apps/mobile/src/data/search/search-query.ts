import { foldText } from './fold-text';

/** The punctuation around a word in a typed question or a pasted quotation. */
const OUTER_PUNCTUATION_PATTERN = /^["'«¿¡(]+|["'».,;:?!)؟。、]+$/g;

/** Folded text. A lesson matches if it contains every term; one that contains the phrase ranks higher. */
export interface SearchQuery {
  terms: string[];
  phrase: string;
}

export function parseQuery(queryText: string): SearchQuery {
  const terms = foldText(queryText)
    .split(/\s+/)
    .map((word) => word.replace(OUTER_PUNCTUATION_PATTERN, ''))
    .filter((term) => term !== '');
  return { terms, phrase: terms.join(' ') };
}
