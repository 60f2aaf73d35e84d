import { hasBirthYear } from './birthday';
import type { Customer, CustomerInput } from './customer';
import type { CustomerSummary } from './customerSelection';
import type { CustomValue } from './customItem';
import { normalizeSearchText } from './search';

export const MERGE_SIDES = ['first', 'second'] as const;
export type MergeSide = (typeof MERGE_SIDES)[number];
export type MergePair<Value> = Record<MergeSide, Value>;

/** The fields that hold one value, in display order. */
const CHOICE_FIELDS = [
  'photoHash',
  'name',
  'nameReading',
  'phone',
  'email',
  'birthday',
  'gender',
  'address',
] as const;
type ChoiceField = (typeof CHOICE_FIELDS)[number];

/** A field or custom item for which both customers have a value, and the values differ. */
export type MergeConflict =
  | { type: 'field'; key: ChoiceField; values: MergePair<string> }
  | { type: 'custom'; key: string; values: MergePair<CustomValue> };

/** The chosen side by conflict key. */
export type MergeChoices = Partial<Record<string, MergeSide>>;

export interface MergeCandidate extends Customer {
  recordCounts: { charts: number; reservations: number; sales: number };
}

export const DUPLICATE_MATCHES = ['name', 'reading', 'phone', 'email', 'birthday'] as const;

export interface DuplicatePair extends MergePair<CustomerSummary> {
  id: string;
  matches: (typeof DUPLICATE_MATCHES)[number][];
}

export function getChosenSide(choices: MergeChoices, key: string): MergeSide {
  return choices[key] ?? 'first';
}

export function getUnchosenSide(choices: MergeChoices, key: string): MergeSide {
  return getChosenSide(choices, key) === 'first' ? 'second' : 'first';
}

function getFieldValue(customer: CustomerInput, field: ChoiceField): string | null {
  return field === 'gender' && customer.gender === 'unset' ? null : customer[field];
}

/** Returns true when keeping `value` in place of `otherValue` loses no information. */
function isValueCovering(field: ChoiceField, value: string | null, otherValue: string | null) {
  if (otherValue === null || value === otherValue) return true;
  if (value === null) return false;
  if (field === 'birthday') return !hasBirthYear(otherValue) && value.endsWith(otherValue.slice(1));
  const isFormatIgnored = field === 'name' || field === 'nameReading' || field === 'phone';
  return isFormatIgnored && normalizeSearchText(value) === normalizeSearchText(otherValue);
}

/** Returns the side whose value makes the other redundant, or null when the owner must choose. */
function findCoveringSide(pair: MergePair<CustomerInput>, field: ChoiceField): MergeSide | null {
  const first = getFieldValue(pair.first, field);
  const second = getFieldValue(pair.second, field);
  if (isValueCovering(field, first, second)) return 'first';
  return isValueCovering(field, second, first) ? 'second' : null;
}

export function listMergeConflicts(pair: MergePair<CustomerInput>): MergeConflict[] {
  const fieldConflicts = CHOICE_FIELDS.filter(
    (field) => findCoveringSide(pair, field) === null,
  ).map((key): MergeConflict => ({
    type: 'field',
    key,
    values: { first: pair.first[key] ?? '', second: pair.second[key] ?? '' },
  }));
  const customConflicts = Object.entries(pair.first.custom).flatMap(
    ([key, first]): MergeConflict[] => {
      const second = pair.second.custom[key] ?? first;
      return first === second ? [] : [{ type: 'custom', key, values: { first, second } }];
    },
  );
  return [...fieldConflicts, ...customConflicts];
}

function joinTexts(texts: (string | null)[], separator: string): string | null {
  return [...new Set(texts)].filter(Boolean).join(separator) || null;
}

/**
 * Returns one customer with the first one's id. `memoNote` lists the values that were not chosen,
 * and is appended to the joined memos.
 */
export function buildMergedCustomer(
  pair: MergePair<CustomerInput>,
  choices: MergeChoices,
  memoNote: string | null,
): CustomerInput {
  const { first, second } = pair;

  function pickField<Field extends ChoiceField>(field: Field): CustomerInput[Field] {
    return pair[findCoveringSide(pair, field) ?? getChosenSide(choices, field)][field];
  }

  const customEntries = Object.entries({ ...first.custom, ...second.custom }).map(
    ([itemId, value]) =>
      [itemId, pair[getChosenSide(choices, itemId)].custom[itemId] ?? value] as const,
  );
  const importedDates = [first, second].flatMap((customer) => customer.importedLastVisitDate ?? []);

  return {
    id: first.id,
    photoHash: pickField('photoHash'),
    name: pickField('name'),
    nameReading: pickField('nameReading'),
    phone: pickField('phone'),
    email: pickField('email'),
    birthday: pickField('birthday'),
    gender: pickField('gender'),
    address: pickField('address'),
    memo: joinTexts([first.memo, second.memo, memoNote], '\n\n'),
    alertNote: joinTexts([first.alertNote, second.alertNote], '\n'),
    tagIds: [...new Set([...first.tagIds, ...second.tagIds])],
    custom: Object.fromEntries(customEntries),
    importedLastVisitDate: importedDates.sort().at(-1) ?? null,
  };
}
