import { parseQuery } from './search-query';
import { splitByMatches } from './text-segments';

/** Returns `text` with each match in square brackets. */
function markMatches(text: string, queryText: string): string {
  return splitByMatches(text, parseQuery(queryText))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('splitByMatches', () => {
  it.each([
    ['case', 'ENERGY', 'Light [Energy] moves'],
    ['accents in the text', 'celula', 'La [célula] vive'],
    ['accents in the query', 'célula', 'La [celula] vive'],
    ['decomposed accents', 'cafe', 'E\u0301te\u0301 au [cafe\u0301] noir'],
    ['Vietnamese letters', 'duong', 'Con [đường] dài'],
    ['ß in the text', 'strasse', 'Die große [Straße] endet'],
    ['ß in the query', 'Straße', 'DIE [STRASSE] ENDET'],
    ['half of a ß', 'gros', 'Die [groß]e Stadt'],
    ['the Turkish dotted I', 'istanbul', 'İzmir ve [İstanbul] arası'],
    ['the Greek final sigma', 'ΟΔΟΣ', 'Η [οδός] αυτή'],
    ['ligatures', 'field', 'The ﬁrst [ﬁeld] line'],
    ['subscripts', 'co2', 'Leaves take in [CO₂] all day'],
    ['a curly apostrophe in the text', "newton's", '[Newton’s] laws'],
    ['a curly apostrophe in the query', 'newton’s', "[Newton's] laws"],
    ['full-width letters', 'dna', 'この[ＤＮＡ]は長い'],
    ['half-width katakana', 'エネルギー', 'ｶﾞｽの[ｴﾈﾙｷﾞｰ]です'],
    ['Japanese after voiced kana', '光合成', '葉っぱが[光合成]をする'],
    ['decomposed Hangul', '물', `${'식'.normalize('NFD')}[${'물'.normalize('NFD')}]의`],
    ['Arabic vowel marks', 'الضوء', 'يَمْتَصُّ [الضَّوْءَ] هنا'],
    ['the Arabic hamza and tatweel', 'الاكسجين', 'غاز [الأكســجين] هنا'],
    ['emoji before the match', 'sun', '🌱☀️ The [sun] shines'],
    ['regular expression syntax', 'c++', 'Learn [C++] today'],
    ['a hyphen in the query', 'calvin-cycle', 'The [Calvin cycle] runs'],
    ['a hyphen in the text', 'x ray', 'An [X-ray] image'],
    ['a minus sign', '-273', 'Not 273 but [−273] degrees'],
    ['punctuation inside a quoted line', '“light, and water”', 'Air and [light, and water]'],
    ['a whole word beside a part of one', 'ion', 'An [ion] in solution'],
    ['a repeated Japanese word', '光', '[光]、そして[光]合成'],
    ['quotation marks around the query', '“black holes”', 'How [Black Holes] Form'],
  ])('handles %s', (_description, queryText, expected) => {
    const text = expected.replace(/[[\]]/g, '');

    expect(markMatches(text, queryText)).toBe(expected);
  });

  it.each([
    ['a voiced kana', 'かき', 'かぎをかける'],
    ['a semi-voiced kana', 'バン', 'パンを焼く'],
    ['a longer Hangul syllable', '하', '한국'],
    ['a Devanagari vowel sign', 'कल', 'कुल'],
    ['a negated sign', '=', 'a ≠ b'],
  ])('does not match %s', (_description, queryText, text) => {
    expect(markMatches(text, queryText)).toBe(text);
  });

  it('marks every occurrence', () => {
    expect(markMatches('Water in, water out', 'water')).toBe('[Water] in, [water] out');
  });

  it('marks each term when the text lacks the phrase', () => {
    expect(markMatches('Holes that are black', 'black holes')).toBe('[Holes] that are [black]');
  });
});
