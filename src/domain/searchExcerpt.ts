import { containsTerm } from './search';

// Leaves room for the match on one line of a narrow list row.
const MAX_LEADING_LENGTH = 8;
const MAX_TRAILING_LENGTH = 60;

interface SearchExcerpt {
  before: string;
  matched: string;
  after: string;
}

/** Binary search for the smallest count up to `maxCount` that satisfies `predicate`. */
function findSmallestCount(maxCount: number, predicate: (count: number) => boolean): number {
  let low = 0;
  let high = maxCount;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/**
 * Cuts one line out of `text` around the normalized `term`. Normalization changes lengths, so the
 * bounds are those of the shortest original substring that still contains the term.
 */
export function buildSearchExcerpt(text: string, term: string): SearchExcerpt {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const getSubstring = (start: number, end: number) => characters.slice(start, end).join('');

  if (!containsTerm(text, term)) {
    return { before: '', matched: '', after: getSubstring(0, MAX_TRAILING_LENGTH) };
  }
  const end = findSmallestCount(characters.length, (count) =>
    containsTerm(getSubstring(0, count), term),
  );
  const start =
    end - findSmallestCount(end, (count) => containsTerm(getSubstring(end - count, end), term));
  const isTruncated = start > MAX_LEADING_LENGTH + 1;
  return {
    before: isTruncated
      ? `…${getSubstring(start - MAX_LEADING_LENGTH, start)}`
      : getSubstring(0, start),
    matched: getSubstring(start, end),
    after: getSubstring(end, end + MAX_TRAILING_LENGTH),
  };
}
