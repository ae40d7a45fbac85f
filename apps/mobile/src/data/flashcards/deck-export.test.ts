import { parse } from 'papaparse';

import { type ExportTarget, serializeCards } from './deck-export';

const CARD = {
  question: 'Which gas?',
  answer: 'Oxygen',
  explanation: 'Water is split.',
  hint: 'Breathe in.',
};
const BACK = 'Oxygen — Water is split. (Hint: Breathe in.)';

function exportFields(target: ExportTarget, changes: Partial<typeof CARD>) {
  const text = serializeCards([{ ...CARD, ...changes }], target);
  return target === 'Anki'
    ? parse<string[]>(text, { delimiter: '\t', comments: '#' }).data[0]!
    : text.split('\t');
}

describe('for Anki', () => {
  it('writes the header lines, then quoted fields', () => {
    expect(serializeCards([CARD], 'Anki')).toBe(`#separator:tab\n#html:false\n"Which gas?"\t"${BACK}"`);
  });

  it.each(['x + y = 5\n2x - y = 1', 'a\tb', '"=1+1"'])('keeps %j as typed', (question) => {
    expect(exportFields('Anki', { question })).toEqual([question, BACK]);
  });
});

describe('for Quizlet', () => {
  it('writes one line per card, without a header', () => {
    expect(serializeCards([CARD, CARD], 'Quizlet')).toBe(`Which gas?\t${BACK}\nWhich gas?\t${BACK}`);
  });

  it.each([
    ['x + y = 5\n2x - y = 1', 'x + y = 5 ↵ 2x - y = 1'],
    ['a\r\nb', 'a ↵ b'],
    ['a\tb', 'a b'],
    ['"=1+1"', ' "=1+1"'],
  ])('writes %j as %j', (question, expectedField) => {
    expect(exportFields('Quizlet', { question })).toEqual([expectedField, BACK]);
  });
});

describe.each(['Anki', 'Quizlet'] as const)('a field for %s', (target) => {
  it.each(['x<y', '<ol> &lt;', '"Veni" means?', '#1 cause', 'ما الغاز؟', '-273.15', '-5 °C', '+2 charge'])(
    'keeps %s exact',
    (question) => {
      expect(exportFields(target, { question })[0]).toBe(question);
    },
  );

  it.each(['=1+1', '+A1', '-2+3', '-2 + 3', '@SUM(A1)'])('has a space before the formula %s', (formula) => {
    const fields = exportFields(target, { question: formula, answer: formula, explanation: '', hint: '' });

    expect(fields).toEqual([` ${formula}`, ` ${formula}`]);
  });

  it('keeps a negative answer exact before its explanation', () => {
    const fields = exportFields(target, { answer: '-273.15', explanation: 'Absolute zero.', hint: '' });

    expect(fields[1]).toBe('-273.15 — Absolute zero.');
  });
});
