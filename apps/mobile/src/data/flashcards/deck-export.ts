import { unparse } from 'papaparse';

import type { CardText } from '@/data/lessons/deck-schemas';

/** Invisible, unlike the apostrophe or HTML entity that Anki or Quizlet would show as part of the card. */
const WORD_JOINER = '\u2060';
const DELIMITER_PATTERN = /\s*[\t\r\n]\s*/g;
/** Starts a spreadsheet formula, a quoted field, or an Anki comment or tags line. */
const SYNTAX_PREFIX_PATTERN = /^([=+\-@"#]|tags:)/;
/** Starts a tag or a character reference. Anki reads all fields as HTML when it detects a tag. */
const MARKUP_START_PATTERN = /<(?=[a-z/!?])|&(?=#?\w+;)/gi;

function escapeField(text: string): string {
  return text
    .trim()
    .replace(DELIMITER_PATTERN, ' ')
    .replace(SYNTAX_PREFIX_PATTERN, `${WORD_JOINER}$&`)
    .replace(MARKUP_START_PATTERN, `$&${WORD_JOINER}`);
}

/**
 * Returns one line per card: front, tab, back. Quizlet splits at tabs and line breaks and has neither
 * quoting nor header lines, so this is the subset of Anki's text format that both import.
 */
export function serializeCards(cards: CardText[]): string {
  const rows = cards.map(({ question, answer, explanation, hint }) =>
    [question, `${answer} — ${explanation} (Hint: ${hint})`].map(escapeField),
  );
  return unparse(rows, { delimiter: '\t', newline: '\n', quoteChar: '' });
}
