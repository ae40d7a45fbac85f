import type { TextRange } from '@/lib/text';

import { estimateWidthEm } from './text-wrap';

/** Chinese and Japanese have no space between a formula and the next word. */
const TOKEN_CHARACTER = '[^\\s\\u2E80-\\u9FFF]';
const UNIT = '(?:\\p{Letter}{1,2}|[kMG][A-Z][a-z]|m?mol|k?cal|min|mph|atm|BCE|°[CF]?|[%€])(?!\\p{Letter})';
const QUANTITY = `${TOKEN_CHARACTER}*\\p{Number} ${UNIT}${TOKEN_CHARACTER}*`;
/** A point or a function's arguments, as in "(−1, 0)" and "f(x, y)". */
const TUPLE = `${TOKEN_CHARACTER}*\\((?:[^\\s(),]{1,4}, )+[^\\s(),]{1,4}\\)${TOKEN_CHARACTER}*`;
const OPERAND = `(?:${TUPLE}|${QUANTITY}|${TOKEN_CHARACTER}+)`;
const RELATIONS = '=≠≈<>≤≥∝→⇌';
const SUM_OPERATORS = '+−±\\-';
const PRODUCT_OPERATORS = '×÷⋅*/';

const OPERATOR_PATTERN = new RegExp(` [${RELATIONS}${SUM_OPERATORS}${PRODUCT_OPERATORS}] `);

export function hasOperator(text: string): boolean {
  return OPERATOR_PATTERN.test(text);
}

function createChainPattern(operators: string): RegExp {
  return new RegExp(`${OPERAND}(?: [${operators}] ${OPERAND})*`, 'gu');
}

/** From the whole formula to its smallest parts. */
const FORMULA_PATTERNS = [
  createChainPattern(RELATIONS + SUM_OPERATORS + PRODUCT_OPERATORS),
  createChainPattern(SUM_OPERATORS + PRODUCT_OPERATORS),
  // A token with its innermost parentheses, as in "√(25 + 24))".
  new RegExp(`\\S*\\([^()]*\\)\\S*|${OPERAND}`, 'gu'),
  new RegExp(OPERAND, 'gu'),
];

function findFittingRanges(
  text: string,
  offset: number,
  maxWidthEm: number,
  [pattern, ...finerPatterns]: RegExp[],
): TextRange[] {
  if (!pattern) return [];
  return Array.from(text.matchAll(pattern)).flatMap(({ 0: formula, index }) => {
    if (!formula.includes(' ')) return [];
    const start = offset + index;
    return estimateWidthEm(formula, 'comic') <= maxWidthEm
      ? { start, end: start + formula.length }
      : findFittingRanges(formula, start, maxWidthEm, finerPatterns);
  });
}

/**
 * Returns the formulas and the numbers with units in `text`, which should not wrap.
 * A formula that is wider than `maxWidthEm` is replaced by its largest parts that fit.
 */
export function findFormulaRanges(text: string, maxWidthEm: number): TextRange[] {
  return findFittingRanges(text, 0, maxWidthEm, FORMULA_PATTERNS);
}
