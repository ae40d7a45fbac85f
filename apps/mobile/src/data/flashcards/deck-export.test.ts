import { parse } from 'papaparse';

import { serializeCards } from './deck-export';

const CARD = {
  question: 'Which gas?',
  answer: 'Oxygen',
  explanation: 'Water is split.',
  hint: 'Breathe in.',
};

function serializeQuestion(question: string) {
  return serializeCards([{ ...CARD, question }]).split('\t')[0];
}

it('writes one line of front and back per card, without a header', () => {
  const expectedLine = 'Which gas?\tOxygen — Water is split. (Hint: Breathe in.)';

  expect(serializeCards([CARD, CARD])).toBe(`${expectedLine}\n${expectedLine}`);
});

it.each(['Who said "no", and why?', 'Is 1 < 2 > 0?', 'R&D in C#; a = b', '二酸化炭素', 'ما الغاز؟'])(
  'leaves %s unchanged',
  (question) => {
    expect(serializeQuestion(question)).toBe(question);
  },
);

it.each(['a\tb', 'a\nb', 'a \r\n\r\n b'])('replaces the delimiters in %j with one space', (question) => {
  expect(serializeQuestion(question)).toBe('a b');
});

it.each(['=1+1', '+1', '-5 °C', '@SUM(A1)', '#1 cause', 'tags: what for?', '"Veni" means?'])(
  'puts a word joiner before %s',
  (question) => {
    expect(serializeQuestion(question)).toBe(`\u2060${question}`);
  },
);

it('escapes a formula in the answer', () => {
  expect(serializeCards([{ ...CARD, answer: '=A1' }])).toContain('\t\u2060=A1');
});

it('breaks HTML tags and character references with a word joiner', () => {
  expect(serializeQuestion('<script>x</script> &lt;')).toBe('<\u2060script>x<\u2060/script> &\u2060lt;');
});

it('gives a CSV parser the same fields as splitting at tabs and line breaks', () => {
  const text = serializeCards([{ ...CARD, question: '"a\n"b', answer: '"c\td' }, CARD]);

  const { data } = parse(text, { delimiter: '\t' });

  expect(data).toEqual(text.split('\n').map((line) => line.split('\t')));
});
