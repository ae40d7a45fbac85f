import { getLocaleName } from './language-tags';

describe('getLocaleName', () => {
  it.each([
    ['en-GB', 'English (United Kingdom)'],
    ['es', 'Spanish'],
    ['zh-Hant-TW', 'Chinese (Taiwan)'],
    ['ar-001', 'Arabic'],
    ['fil-PH', 'Filipino (Philippines)'],
    ['xyz', 'xyz'],
  ])('names %s as %s', (languageTag, expectedName) => {
    expect(getLocaleName(languageTag)).toBe(expectedName);
  });
});
