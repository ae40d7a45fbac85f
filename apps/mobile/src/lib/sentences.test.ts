import { MAX_SENTENCE_LENGTH, splitSentences } from './sentences';

describe('splitSentences', () => {
  it.each([
    [
      'splits at a period, question mark and exclamation mark',
      ['Leaves eat light. ', 'Really? ', 'Yes! ', 'Look.'],
    ],
    ['keeps a decimal number whole', ['Pi is about 3.14. ', 'It never ends.']],
    ['keeps a title with its name', ['Ask Dr. Lee. ', 'She knows.']],
    ['keeps initials with their name', ['J. J. Thomson found it. ', 'It was 1897.']],
    ['keeps "e.g." with its example', ['Some gases, e.g. CO2, trap heat. ', 'Others do not.']],
    ['continues before a lowercase word', ['Oaks, elms, etc. are trees.']],
    ['keeps a closing quote with its sentence', ['She said “Stop.” ', 'He did.']],
    ['splits before Spanish opening punctuation', ['El Sr. García llegó. ', '¿Qué trajo?']],
    ['splits at Chinese punctuation', ['植物需要光。', '它们也需要水！', '对吗？', '是的。']],
    ['splits at Arabic punctuation', ['ما هو الضوء؟ ', 'إنه طاقة. ', 'نعم!']],
    ['splits at Devanagari punctuation', ['पौधे बढ़ते हैं। ', 'वे हरे हैं।']],
    ['splits at Armenian punctuation', ['Բույսերը աճում են։ ', 'Դրանք կանաչ են։']],
    ['splits at Ethiopic punctuation', ['ተክሎች ያድጋሉ። ', 'አረንጓዴ ናቸው።']],
    ['splits at Burmese punctuation', ['အပင်များ ကြီးထွားသည်။ ', 'စိမ်းသည်။']],
    ['splits before a Georgian word', ['მცენარე იზრდება. ', 'ის მწვანეა.']],
    ['splits before a mixed-case term', ['Acids give protons. ', 'pH measures them.']],
    ['continues before a digit', ['It began on Dec. 7, 1941. ', 'War followed.']],
    ['continues before a parenthesis', ['Lee et al. (2019) found it. ', 'Others agreed.']],
    ['continues after an ordinal number', ['Die Mauer fiel am 9. November 1989. ', 'Alle feierten.']],
    ['splits after a formula that ends in a digit', ['Leaves take in CO2. ', 'Roots do not.']],
    ['keeps a full-width decimal number whole', ['円周率は３．１４です。', '終わりません。']],
    ['splits at line breaks', ['Inside the leaf\n', 'ahoy, Dr.\n', 'Who is there']],
    ['keeps a list number with its item', ['1. Catch light.\n', '2. Split water.']],
    ['does not end with a sentence of punctuation', ['Wait. ...']],
  ])('%s', (_, expectedSentences) => {
    expect(splitSentences(expectedSentences.join(''))).toEqual(expectedSentences);
  });

  it('breaks a long sentence after its last clause that fits', () => {
    const clause = `${'word '.repeat(40)}end, `;

    expect(splitSentences(clause + clause)).toEqual([clause, clause]);
  });

  it('breaks a long sentence without clauses between words', () => {
    const sentences = splitSentences('chlorophyll '.repeat(30));

    expect(sentences).toEqual(['chlorophyll '.repeat(25), 'chlorophyll '.repeat(5)]);
  });

  it('does not break inside a surrogate pair', () => {
    const head = '字'.repeat(MAX_SENTENCE_LENGTH - 1);

    expect(splitSentences(`${head}𠮷字`)).toEqual([head, '𠮷字']);
  });
});
