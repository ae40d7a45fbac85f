import { getLanguageLabel, listLanguageTags } from './lesson-options';

it.each([
  { phoneTag: 'en-GB', usedTags: [null], expectedTags: [null, 'en'] },
  { phoneTag: 'es-MX', usedTags: ['ja'], expectedTags: [null, 'es', 'ja'] },
  { phoneTag: 'es-MX', usedTags: ['es'], expectedTags: [null, 'es'] },
  { phoneTag: 'zh-TW', usedTags: [], expectedTags: [null, 'zh-Hant'] },
  { phoneTag: 'zh-Hans-HK', usedTags: [], expectedTags: [null, 'zh-Hans'] },
])('suggests $expectedTags on a $phoneTag phone', ({ phoneTag, usedTags, expectedTags }) => {
  expect(listLanguageTags(phoneTag, usedTags).suggestedTags).toEqual(expectedTags);
});

it('does not repeat a suggested language under More languages', () => {
  expect(listLanguageTags('nb-NO', []).otherTags.map(getLanguageLabel)).not.toContain('Norsk');
});
