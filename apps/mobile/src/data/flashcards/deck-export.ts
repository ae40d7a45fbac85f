import { unparse } from 'papaparse';

import type { CardText } from '@/data/lessons/deck-schemas';

const ANKI_HEADER = '#separator:tab\n#html:false\n';
const QUIZLET_LINE_BREAK_MARK = ' ↵ ';
const FORMULA_START_PATTERN = /^[=+\-@]/;
/** A signed number, alone or before a unit or a dash, is no valid formula. */
const SIGNED_NUMBER_PATTERN = /^[+-]\d[\d.,]*(?:$| ?°| [—\p{Letter}])/u;

/** `cellText` is `field` as a spreadsheet reads it. The leading space makes that cell text. */
function escapeFormula(field: string, cellText = field): string {
  return FORMULA_START_PATTERN.test(cellText) && !SIGNED_NUMBER_PATTERN.test(cellText) ? ` ${field}` : field;
}

function createRows(cards: CardText[], formatField: (text: string) => string): string[][] {
  return cards.map(({ question, answer, explanation, hint }) => {
    const details = [explanation, hint && `(Hint: ${hint})`].filter(Boolean).join(' ');
    return [question, details ? `${answer} — ${details}` : answer].map((text) => formatField(text.trim()));
  });
}

/** Every field is quoted, because Anki skips a line that starts with `#`. */
function serializeForAnki(cards: CardText[]): string {
  return (
    ANKI_HEADER + unparse(createRows(cards, escapeFormula), { delimiter: '\t', newline: '\n', quotes: true })
  );
}

function formatQuizletField(text: string): string {
  const field = text.replace(/\r\n?|\n/g, QUIZLET_LINE_BREAK_MARK).replaceAll('\t', ' ');
  // A spreadsheet reads the quotes at the start of an unquoted field as CSV quoting, and drops them.
  return escapeFormula(field, field.replace(/^"+/, ''));
}

/** Quizlet splits at every tab and line break, and has neither quoting nor header lines. */
function serializeForQuizlet(cards: CardText[]): string {
  return createRows(cards, formatQuizletField)
    .map((fields) => fields.join('\t'))
    .join('\n');
}

const SERIALIZERS = { Anki: serializeForAnki, Quizlet: serializeForQuizlet };

export type ExportTarget = keyof typeof SERIALIZERS;

/** Returns one record per card: the question, a tab, then the answer with its explanation and hint. */
export function serializeCards(cards: CardText[], target: ExportTarget): string {
  return SERIALIZERS[target](cards);
}
