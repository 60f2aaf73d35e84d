import fc from 'fast-check';

import { normalizeSearchText } from './search';
import { buildSearchExcerpt } from './searchExcerpt';

describe('buildSearchExcerpt', () => {
  it.each([
    ['Very Curly hair', 'curly', { before: 'Very ', matched: 'Curly', after: ' hair' }],
    ['090-0000-1234', '00012', { before: '090-0', matched: '000-12', after: '34' }],
    ['ｱｯｼｭﾍﾞｰｼﾞｭ8', 'べーじ', { before: 'ｱｯｼｭ', matched: 'ﾍﾞｰｼﾞ', after: 'ｭ8' }],
    ['𠮷田\n花', '田花', { before: '𠮷', matched: '田 花', after: '' }],
  ])('locates the original characters in %j for %s', (text, term, expected) => {
    expect(buildSearchExcerpt(text, term)).toEqual(expected);
  });

  it('truncates a long text before the match', () => {
    expect(buildSearchExcerpt('0123456789abcdefghij', 'ij').before).toBe('…abcdefgh');
  });

  it('emphasizes nothing when the text lacks the term', () => {
    expect(buildSearchExcerpt('Trim', 'ash')).toEqual({ before: '', matched: '', after: 'Trim' });
  });

  it('returns a match that normalizes to the term', () => {
    const text = fc.string({ unit: fc.constantFrom(...'aAＢb かカ花-') });
    fc.assert(
      fc.property(text, text, text, (prefix, word, suffix) => {
        const term = normalizeSearchText(word);
        const { matched } = buildSearchExcerpt(prefix + word + suffix, term);
        expect(normalizeSearchText(matched)).toBe(term);
      }),
    );
  });
});
