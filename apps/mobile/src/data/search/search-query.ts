import { foldText } from '@/lib/fold-text';
import { escapeRegExp } from '@/lib/text';

/** A hyphen separates only words, so that "-273" and "x-1" stay whole. */
const TERM_SEPARATOR_PATTERN = /\s+|(?<=\p{Letter})-(?=\p{Letter})/u;
/** The punctuation around a word in a typed question or a pasted quotation. */
const OUTER_PUNCTUATION_PATTERN = /^(?:["'«¿¡(]|\.{3})+|["'».,;:?!)؟。、]+$/g;
const PHRASE_SEPARATOR_SOURCE = '[ \\p{Punctuation}]+';

/** Folded text. A lesson matches if it contains every term. */
export interface SearchQuery {
  terms: string[];
  /** Matches the terms in order, with only spaces and punctuation between them. `null` below two terms. */
  phrasePattern: RegExp | null;
}

function createPhrasePattern(terms: string[]): RegExp {
  return new RegExp(terms.map(escapeRegExp).join(PHRASE_SEPARATOR_SOURCE), 'gu');
}

export function parseQuery(queryText: string): SearchQuery {
  const terms = foldText(queryText)
    .split(TERM_SEPARATOR_PATTERN)
    .map((word) => word.replace(OUTER_PUNCTUATION_PATTERN, ''))
    .filter((term) => term !== '');
  return { terms, phrasePattern: terms.length > 1 ? createPhrasePattern(terms) : null };
}
