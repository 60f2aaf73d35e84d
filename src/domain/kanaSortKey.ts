import { normalizeSearchText } from './search';

const SMALL_KANA = 'ぁぃぅぇぉっゃゅょゎゕゖ';
const FULL_SIZE_KANA = 'あいうえおつやゆよわかけ';

/** Each string starts with the vowel that its kana end in. */
const KANA_BY_VOWEL = [
  'あかさたなはまやらわ',
  'いきしちにひみりゐ',
  'うくすつぬふむゆる',
  'えけせてねへめれゑ',
  'おこそとのほもよろを',
];

function expandLongVowel(pair: string, kana: string): string {
  const vowel = KANA_BY_VOWEL.find((row) => row.includes(kana))?.charAt(0);
  return vowel === undefined ? pair : kana + vowel;
}

/**
 * Returns a key whose code point order is Japanese dictionary order: voicing marks, accents, small
 * kana and long vowel marks only break ties.
 */
export function buildKanaSortKey(text: string): string {
  const normalizedText = normalizeSearchText(text);
  const primaryKey = normalizedText
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u3099\u309a]/g, '')
    .replace(/[ぁ-ゖ]/g, (kana) => FULL_SIZE_KANA[SMALL_KANA.indexOf(kana)] ?? kana)
    .replace(/(.)ー/g, expandLongVowel);
  // A space sorts before every character of a normalized text.
  return primaryKey === normalizedText ? primaryKey : `${primaryKey} ${normalizedText}`;
}
