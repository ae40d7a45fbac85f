import { markup, serializeMarkup } from './markup';

describe('markup', () => {
  it('escapes tags and ampersands in text', () => {
    expect(serializeMarkup(markup`<p>${'<script>&amp;'}</p>`)).toBe('<p>&lt;script&gt;&amp;amp;</p>');
  });

  it('escapes quotes in an attribute', () => {
    expect(serializeMarkup(markup`<p lang="${`"'`}">`)).toBe('<p lang="&quot;&#39;">');
  });

  it('escapes the text of nested markup once', () => {
    const items = ['a<b', 'c'].map((text) => markup`<li>${text}</li>`);

    expect(serializeMarkup(markup`<ul>${items}</ul>`)).toBe('<ul><li>a&lt;b</li><li>c</li></ul>');
  });

  it('omits null but keeps zero', () => {
    expect(serializeMarkup(markup`${null}${0}`)).toBe('0');
  });
});
