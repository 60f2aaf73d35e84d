// Each parser returns undefined for text that it cannot read.
import { hasBirthYear, type Birthday } from '../birthday';
import { birthdayPartsSchema, toBirthdayParts } from '../birthdayForm';
import type { Gender } from '../customer';
import type { CustomItemType, CustomValue } from '../customItem';
import { createCustomValueSchema } from '../customValue';
import { getToday, type LocalDate } from '../date';
import { normalizeSearchText } from '../search';
import { parseImportedDate, type DateOrder } from './parseDate';

const CUSTOM_VALUE_SCHEMAS = {
  text: createCustomValueSchema('text'),
  number: createCustomValueSchema('number'),
  choice: createCustomValueSchema('choice'),
};

function createWordParser<Value>(wordLists: [Value, string][]) {
  const valuesByWord = new Map(
    wordLists.flatMap(([value, words]) =>
      words.split('|').map((word) => [normalizeSearchText(word), value] as const),
    ),
  );
  return (text: string) => valuesByWord.get(normalizeSearchText(text).replace(/[.。]$/, ''));
}

export const parseGender = createWordParser<Gender>([
  ['female', '女|女性|女子|female|f|woman'],
  ['male', '男|男性|男子|male|m|man'],
  ['other', 'その他|other|non-binary'],
  ['unset', '未設定|未回答|不明|not set|unknown|prefer not to say|-'],
]);

const parseYesNo = createWordParser([
  [true, 'はい|あり|有|○|◯|yes|y|true|1'],
  [false, 'いいえ|なし|無|×|no|n|false|0'],
]);

/** A spreadsheet drops the 0 of a Japanese number, leaving 9 digits, or 10 of a mobile or IP number. */
export function restoreLeadingZero(phone: string): string {
  return phone.normalize('NFKC').replace(/^(?:[1-9]\d{8}|[5-9]0\d{8})$/, '0$&');
}

function parseFullDate(text: string, order: DateOrder): LocalDate | undefined {
  const date = parseImportedDate(text, order);
  return date !== undefined && hasBirthYear(date) ? date : undefined;
}

export function parsePastDate(text: string, order: DateOrder): LocalDate | undefined {
  const date = parseFullDate(text, order);
  return date !== undefined && date <= getToday() ? date : undefined;
}

/** Accepts what the customer form accepts, so that an imported customer can be saved again. */
export function parseBirthday(text: string, order: DateOrder): Birthday | undefined {
  const parts = toBirthdayParts(parseImportedDate(text, order) ?? null);
  return birthdayPartsSchema.safeParse(parts).data ?? undefined;
}

export function parseCustomValue(
  text: string,
  type: CustomItemType,
  order: DateOrder,
): CustomValue | undefined {
  if (type === 'date') return parseFullDate(text, order);
  if (type === 'yesno') return parseYesNo(text);
  return CUSTOM_VALUE_SCHEMAS[type].safeParse(text).data ?? undefined;
}
