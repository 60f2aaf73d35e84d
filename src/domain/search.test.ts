import { buildSearchText, normalizeSearchText, parseSearchTerms } from './search';

describe('normalizeSearchText', () => {
  it.each([
    ['ｻﾄｳ', 'さとう'],
    ['ｶﾞｸ', 'がく'],
    ['ＳＡＴＯ Hana', 'satohana'],
    ['佐藤　花', '佐藤花'],
    ['090-0000-1234', '09000001234'],
    ['０９０ー００００ー１２３４', '09000001234'],
    ['カラー', 'からー'],
  ])('converts %s to %s', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});

describe('buildSearchText', () => {
  it('separates fields and omits empty ones', () => {
    expect(buildSearchText(['Sato\nHana', null, ' ', 'カット'])).toBe('satohana\nかっと');
  });
});

describe('parseSearchTerms', () => {
  it('splits at half-width and full-width spaces', () => {
    expect(parseSearchTerms(' 佐藤　カラー  Ash ')).toEqual(['佐藤', 'からー', 'ash']);
  });

  it('drops words that are equal after normalization', () => {
    expect(parseSearchTerms('サトウ さとう')).toEqual(['さとう']);
  });

  it('drops words that normalize to nothing', () => {
    expect(parseSearchTerms('- －')).toEqual([]);
  });

  it('keeps the first eight words of a pasted text', () => {
    expect(parseSearchTerms('a b c d e f g h i j')).toEqual([...'abcdefgh']);
  });
});
