const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Separates fields in stored search text. Normalized queries never contain it. */
const FIELD_SEPARATOR = '\n';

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
