import { getInitials } from './initials';

describe('getInitials', () => {
  it.each([
    ['sato hana', 'SH'],
    ['  Émile Jean Roux', 'ÉJ'],
    ['Hana', 'H'],
    ['佐藤　花', '佐'],
    ['𠮷田 花', '𠮷'],
    ['', ''],
  ])('abbreviates %j to %j', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});
