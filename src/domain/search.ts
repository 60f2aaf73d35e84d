const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Separates fields in stored search text. Normalized queries never contain it. */
const FIELD_SEPARATOR = '\n';

// Each term costs one scan of the chart text.
const MAX_TERM_COUNT = 8;

/** Folds case and width, converts katakana to hiragana, and removes whitespace and hyphens. */
export function normalizeSearchText(text: string): string {
  return (
    text
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[ァ-ヶヽヾ]/g, (kana) =>
        String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
      )
      // A Japanese keyboard types the hyphen key as ー, which is a vowel mark only after kana.
      .replace(/(\d)ー/g, '$1')
      .replace(/[\s\-\u2010-\u2015\u2212]/g, '')
  );
}

/** Joins normalized fields so that no query term can match across two of them. */
export function buildSearchText(fields: (string | null)[]): string {
  return fields
    .map((field) => normalizeSearchText(field ?? ''))
    .filter((field) => field !== '')
    .join(FIELD_SEPARATOR);
}

/** Returns the distinct normalized words of `text`, all of which must match. */
export function parseSearchTerms(text: string): string[] {
  const terms = text.split(/\s+/).map(normalizeSearchText);
  return [...new Set(terms)].filter((term) => term !== '').slice(0, MAX_TERM_COUNT);
}

export function containsTerm(text: string, term: string): boolean {
  return normalizeSearchText(text).includes(term);
}
