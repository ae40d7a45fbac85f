import type { LessonText } from '@/data/lessons/lesson-texts';

import { canApplyCorrection, findExactCorrections, toggleCorrection } from './corrections';

function createText(text: string, overrides: Partial<LessonText> = {}): LessonText {
  return { id: 'content.summary', kind: 'summary', text, sectionId: null, panelIndex: null, ...overrides };
}

function correctText(oldText: string, newText: string, text: string, languageTag = 'en') {
  return findExactCorrections([createText(text)], [{ oldText, newText }], languageTag)[0]?.newText;
}

describe('findExactCorrections', () => {
  it.each([
    ['every occurrence', 'It fell in 476.', 'It fell in 480.', '476? Yes, 395–476.', '480? Yes, 395–480.'],
    ['each of two numbers', 'From 235 to 284', 'From 236 to 285', 'Peace came in 284.', 'Peace came in 285.'],
    ['a decimal', 'It is 9.18 m', 'It is 9.81 m', 'Use 9.18, not 9.', 'Use 9.81, not 9.'],
    ['a possessive', 'Then Odoacer won.', 'Then Alaric won.', 'Odoacer’s army', 'Alaric’s army'],
    [
      'a word that starts a sentence',
      'It makes starch.',
      'It makes glucose.',
      'Yes. Starch is.',
      'Yes. Glucose is.',
    ],
    [
      'a word inside a sentence',
      'Starch is made.',
      'Glucose is made.',
      'It needs starch.',
      'It needs glucose.',
    ],
    ['to an acronym', 'Starch is made.', 'ATP is made.', 'It needs starch.', 'It needs ATP.'],
    [
      'a digit with its unit',
      'It takes 6 molecules.',
      'It takes 8 molecules.',
      '6 molecules in 6 s',
      '8 molecules in 6 s',
    ],
    [
      'a formula after its coefficient',
      'It needs H₂O now.',
      'It needs D₂O now.',
      '6H₂O, 0.5H₂O',
      '6D₂O, 0.5D₂O',
    ],
    ['a short equation', 'x = 2', 'x = 3', 'So x = 2 and y = 2.', 'So x = 3 and y = 2.'],
    [
      'a common word in its context',
      'Goths came before Vandals.',
      'Goths came after Vandals.',
      'They came before Vandals, before dawn.',
      'They came after Vandals, before dawn.',
    ],
    [
      'an insertion in its context',
      'Rome fell quickly.',
      'Rome never fell quickly.',
      'Rome rose. Rome fell.',
      'Rome rose. Rome never fell.',
    ],
    [
      'a deletion in its context',
      'He deposed the boy emperor.',
      'He deposed the emperor.',
      'A boy saw the boy emperor.',
      'A boy saw the emperor.',
    ],
    [
      'a copy of a rewritten text',
      'Green plants make food.',
      'A leaf needs light.',
      'Green plants make food.',
      'A leaf needs light.',
    ],
    [
      'an occurrence that the edit missed',
      'In 476, yes 476.',
      'In 480, yes 476.',
      'In 480, yes 476.',
      'In 480, yes 480.',
    ],
    ['both changes of one equation', '2 + 3 = 5', '2 + 4 = 6', 'So 2 + 3 = 5.', 'So 2 + 4 = 6.'],
    [
      'swapped digits',
      'Take x = 2, y = 3',
      'Take x = 3, y = 2',
      'Take x = 2, y = 3 now',
      'Take x = 3, y = 2 now',
    ],
    [
      'swapped adjacent words',
      'Count the blood red cells here.',
      'Count the red blood cells here.',
      'See the blood red cells.',
      'See the red blood cells.',
    ],
    [
      'a number beside a changed common word',
      'Rome fell in 476 at last.',
      'Rome fell by 480 at last.',
      'The year 476',
      'The year 480',
    ],
    [
      'each of two names',
      'Then Odoacer and Zeno made peace.',
      'Then Alaric and Leo made peace.',
      'Zeno paid Odoacer.',
      'Leo paid Alaric.',
    ],
    [
      'a number with two new values',
      'It runs 10 m in 10 s.',
      'It runs 12 m in 15 s.',
      'After 10 s, 10 cars went 10 m.',
      'After 15 s, 10 cars went 12 m.',
    ],
    [
      'a digit with a unit symbol',
      'It is 5 km away.',
      'It is 8 km away.',
      'Go 5 km in 5 h.',
      'Go 8 km in 5 h.',
    ],
    ['a percentage', 'Coins had 5% silver.', 'Coins had 2% silver.', 'Only 5% of 5', 'Only 2% of 5'],
    [
      'the unit of one quantity',
      'It weighs 2.5 kg now.',
      'It weighs 2.5 g now.',
      'Add 2.5 kg to 7 kg.',
      'Add 2.5 g to 7 kg.',
    ],
    [
      'an acronym that starts a sentence',
      'It makes ATP.',
      'It makes glucose.',
      'ATP is fuel.',
      'Glucose is fuel.',
    ],
    [
      'a copy of a long rewritten text',
      'leaf '.repeat(300),
      'root '.repeat(300),
      'leaf '.repeat(300),
      'root '.repeat(300),
    ],
    [
      'a converted quantity',
      'It ran 300 meters in all.',
      'It ran 0.3 kilometers in all.',
      '20 meters, 300 meters, 300 men',
      '20 meters, 0.3 kilometers, 300 men',
    ],
  ])('corrects %s', (_name, oldText, newText, text, expectedText) => {
    expect(correctText(oldText, newText, text)).toBe(expectedText);
  });

  it.each([
    ['ja', '帝国は476年に滅びた。', '帝国は480年に滅びた。', '西暦476年と1476年', '西暦480年と1476年'],
    ['ja', '首都は大阪です。', '首都は東京です。', '大阪へ行く大人', '東京へ行く大人'],
    ['ja', '首都は京都です。', '首都は奈良です。', '京都と東京都', '奈良と東京都'],
    [
      'ja',
      '葉は二酸化炭素を吸う。',
      '葉は二酸化窒素を吸う。',
      '一酸化炭素と二酸化炭素',
      '一酸化炭素と二酸化窒素',
    ],
    ['ja', '帝国は5世紀に滅びた。', '帝国は6世紀に滅びた。', '5世紀末の5人', '6世紀末の5人'],
    ['zh', '西罗马帝国灭亡', '东罗马帝国灭亡', '西方的西罗马', '西方的东罗马'],
    ['ko', '476년에 멸망했다', '480년에 멸망했다', '서기 476년의 일', '서기 480년의 일'],
    ['ar', 'سقطت عام ٤٧٦', 'سقطت عام ٤٨٠', 'في ٤٧٦ انتهت', 'في ٤٨٠ انتهت'],
    ['ar', 'سقطت عام 476', 'سقطت عام 480', 'بين 395 و476م', 'بين 395 و480م'],
    ['ar', 'ثم جاء أودواكر', 'ثم جاء ألاريك', 'زينون وأودواكر', 'زينون وألاريك'],
    ['ar', 'تطلق الورقة الهيدروجين', 'تطلق الورقة الأكسجين', 'مصدر للهيدروجين', 'مصدر للأكسجين'],
    ['de', 'Es sind 9,18 m.', 'Es sind 9,81 m.', 'Nimm 9,18 statt 9 oder 18.', 'Nimm 9,81 statt 9 oder 18.'],
    ['de', 'Es bildet Stärke.', 'Es bildet Öl.', 'Stärke im Stärkekorn', 'Öl im Stärkekorn'],
  ])('corrects text in %s', (languageTag, oldText, newText, text, expectedText) => {
    expect(correctText(oldText, newText, text, languageTag)).toBe(expectedText);
  });

  it.each([
    ['longer numbers', 'In 476.', 'In 480.', '1476, 4.765, 4.476, 476,000 and 476.5'],
    ['part of a word', 'The empire fell.', 'The kingdom fell.', 'Two empires'],
    ['a name that is spelled like the word', 'They polish it.', 'They clean it.', 'A Polish king'],
    [
      'an insertion that is already there',
      'Rome once ruled.',
      'Ancient Rome once ruled.',
      'Ancient Rome once won.',
    ],
    [
      'the words of a rewritten text',
      'Green plants make food.',
      'Tall trees make sugar.',
      'Green plants are food.',
    ],
    ['part of a formula', 'It makes O₂ now.', 'It makes N₂ now.', '6CO₂ and H₂O₂'],
    ['a coefficient before a word', 'It needs H₂O now.', 'It needs water now.', '6H₂O'],
    ['a short Arabic word that a prefix would make another', 'هذا يوم حر', 'هذا يوم برد', 'هناك بحر'],
    ['a lone digit', '6', '8', '6'],
    ['the words that the edit swapped', 'In 410, not 476.', 'In 476, not 410.', 'In 476, not 410.'],
  ])('leaves %s', (_name, oldText, newText, text) => {
    expect(correctText(oldText, newText, text)).toBeUndefined();
  });

  it.each([
    ['en-US', 'He saw the emperor.', 'He saw an emperor.', 'The army left the city.'],
    ['de', 'Rom fiel wegen einer Seuche.', 'Rom fiel trotz einer Seuche.', 'Er floh wegen Geld.'],
    ['ja', '帝国は滅びた。', '帝国が滅びた。', '皇帝は逃げた。'],
    ['is', 'Róm og Aþena', 'Róm eða Aþena', 'Gull og silfur'],
  ])('leaves a common word of %s outside its context', (languageTag, oldText, newText, text) => {
    expect(correctText(oldText, newText, text, languageTag)).toBeUndefined();
  });

  it.each([
    ['a title over its limit', createText(`${'a'.repeat(76)} 476`, { kind: 'title' })],
    ['a bar value that is no number', createText('476', { id: 'content.panels.0.figure.bars.0.value' })],
  ])('lists %s as not applicable', (_name, text) => {
    const corrections = findExactCorrections(
      [text],
      [{ oldText: 'It has 476', newText: 'It has hundreds' }],
      'en',
    );

    expect(corrections.map(canApplyCorrection)).toEqual([false]);
  });
});

describe('a question', () => {
  function listApplicability(choices: string[]) {
    const createQuestionText = (text: string, kind: LessonText['kind'], sectionId = 'first') =>
      createText(text, { id: `${sectionId}.${text}`, kind, sectionId });
    const texts = [
      ...choices.map((choice) => createQuestionText(choice, 'choice')),
      createQuestionText('No, it was 476.', 'feedback'),
      createQuestionText('Rome fell in 476.', 'bodyText'),
      createQuestionText('In 476', 'choice', 'second'),
    ];
    const corrections = findExactCorrections(texts, [{ oldText: 'By 476.', newText: 'By 480.' }], 'en');
    return corrections.map((correction) => [correction.target.id, canApplyCorrection(correction)]);
  }

  it('is not applicable as a whole if two of its choices would be equal', () => {
    expect(listApplicability(['In 476', 'In 480'])).toEqual([
      ['first.In 476', false],
      ['first.No, it was 476.', false],
      ['first.Rome fell in 476.', true],
      ['second.In 476', true],
    ]);
  });

  it('is applicable while its choices stay distinct', () => {
    expect(listApplicability(['In 476', 'In 410'])).toContainEqual(['first.In 476', true]);
  });
});

describe('toggleCorrection', () => {
  const exact = { target: createText('476, or 977 years'), newText: '480, or 977 years', conflict: null };
  const rewording = { target: createText(exact.newText), newText: '480, or 973 years', conflict: null };

  it('selects the exact correction that a rewording starts from', () => {
    expect(toggleCorrection([exact, rewording], [], rewording)).toEqual([exact, rewording]);
  });

  it('deselects a rewording with its exact correction', () => {
    expect(toggleCorrection([exact, rewording], [exact, rewording], exact)).toEqual([]);
  });
});
