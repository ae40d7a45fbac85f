import { groupVoices, selectVoice } from './voice-selection';

function createVoices(...languageTags: string[]) {
  return languageTags.map((languageTag) => ({ id: languageTag, name: languageTag, languageTag }));
}

describe('selectVoice', () => {
  const criteria = { systemLanguageTag: 'en-GB', preferredVoiceIds: [] };

  it.each([
    ['the region of the lesson', 'es-MX', ['es-ES', 'es-MX'], 'es-MX'],
    ['the region of the phone', 'en', ['en-US', 'en-GB'], 'en-GB'],
    ['the home region of the language', 'fr', ['fr-CA', 'fr-FR'], 'fr-FR'],
    ['Mandarin for Chinese', 'zh-Hans', ['zh-HK', 'zh-CN'], 'zh-CN'],
    ['a voice with a legacy language code', 'he', ['en-GB', 'iw-IL'], 'iw-IL'],
  ])('selects %s', (_, languageTag, voiceTags, expectedTag) => {
    const voice = selectVoice(createVoices(...voiceTags), { ...criteria, languageTag });

    expect(voice?.languageTag).toBe(expectedTag);
  });

  it('does not match a language whose code is a prefix of another', () => {
    expect(selectVoice(createVoices('fil-PH'), { ...criteria, languageTag: 'fi' })).toBeNull();
  });
});

describe('groupVoices', () => {
  const voices = createVoices('es-ES', 'en-AU', 'de-DE', 'en-US', 'fr-FR', 'es-MX');

  it('lists the region of the phone first', () => {
    expect(groupVoices(voices, 'en-US').systemVoices).toEqual(createVoices('en-US', 'en-AU'));
  });

  it('orders the other languages by name', () => {
    const { otherGroups } = groupVoices(voices, 'en-US');

    expect(otherGroups.map((group) => group.languageCode)).toEqual(['fr', 'de', 'es']);
  });
});
