import { normalizeSearchText } from '../search';
import type { ImportField } from './headers';
import type { RowReader } from './RowReader';

const JAPANESE_SCRIPT_PATTERN = /[\u3040-\u30ff\u3400-\u9fff\uf900-\ufaff\uff66-\uff9f]/;

function isJapanese(texts: string[]): boolean {
  return texts.some((text) => JAPANESE_SCRIPT_PATTERN.test(text));
}

interface NameFields {
  whole: ImportField;
  /** In Japanese order, family name first. */
  parts: ImportField[];
}

export const NAME_FIELDS: NameFields = {
  whole: 'name',
  parts: ['familyName', 'middleName', 'givenName'],
};
export const READING_FIELDS: NameFields = {
  whole: 'nameReading',
  parts: ['familyNameReading', 'givenNameReading'],
};

/** Prefers the parts of a name, because tools write a whole Japanese name in Western order. */
export function readName(reader: RowReader, { whole, parts }: NameFields): string {
  const partTexts = parts.flatMap((field) => reader.listTexts(field));
  const joinedParts = (isJapanese(partTexts) ? partTexts : partTexts.reverse()).join(' ');
  const name = partTexts.length > 1 ? joinedParts : (reader.listTexts(whole)[0] ?? joinedParts);

  const nameCharacters = new Set(normalizeSearchText(name));
  const isPartOfName = (text: string) =>
    [...normalizeSearchText(text)].every((character) => nameCharacters.has(character));
  reader.leftoverCells.push(
    ...[whole, ...parts]
      .flatMap((field) => reader.listCells(field))
      .filter(({ text }) => !isPartOfName(text)),
  );
  return name.replace(/[\n\t\u00a0]+/g, ' ');
}

/** Joins the address columns from large to small in Japanese, and from small to large otherwise. */
export function readAddress(reader: RowReader): string {
  const lines = reader.listTexts('address');
  const areas = (['postalCode', 'region', 'city'] as const).flatMap((field) =>
    reader.listTexts(field),
  );
  const parts = [...lines, ...areas];

  // Google Contacts writes the whole address as well as its parts.
  const wholeAddress = lines.find((line) => parts.every((part) => line.includes(part)));
  if (wholeAddress !== undefined) return wholeAddress;

  return isJapanese(parts)
    ? [...areas, ...lines].join(' ')
    : [...lines, ...areas.reverse()].join(', ');
}
