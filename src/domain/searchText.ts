import type { Chart } from './chart';
import type { CustomerInput } from './customer';
import { buildKanaSortKey } from './kanaSortKey';
import { buildSearchText, normalizeSearchText } from './search';

type SearchableCustomer = Omit<CustomerInput, 'photoHash' | 'importedLastVisitDate'>;

const DETAIL_FIELDS = ['phone', 'email', 'birthday', 'address', 'memo', 'alertNote'] as const;

/** The names of the tags and the labels of the yes-or-no items, by id. */
export type SearchLabels = ReadonlyMap<string, string>;

export type ProfileText =
  | { source: (typeof DETAIL_FIELDS)[number] | 'tags' | 'yesNoItem'; text: string }
  | { source: 'customItem'; itemId: string; text: string };

export function buildCustomerSortKey({
  name,
  nameReading,
}: Pick<CustomerInput, 'name' | 'nameReading'>): string {
  return buildKanaSortKey(nameReading ?? name);
}

/** A yes is found by its item's label, and a no is not found. */
function listCustomTexts({ custom }: SearchableCustomer, labels: SearchLabels): ProfileText[] {
  return Object.entries(custom).flatMap(([itemId, value]): ProfileText[] => {
    if (typeof value !== 'boolean') return [{ source: 'customItem', itemId, text: String(value) }];
    return value ? [{ source: 'yesNoItem', text: labels.get(itemId) ?? '' }] : [];
  });
}

/** Returns the searchable texts of a profile, other than its name and reading. */
export function listProfileTexts(
  customer: SearchableCustomer,
  labels: SearchLabels,
): ProfileText[] {
  // Sorted, so that the search text does not depend on the order in which tags were attached.
  const tagNames = customer.tagIds.flatMap((tagId) => labels.get(tagId) ?? []).sort();
  return [
    ...DETAIL_FIELDS.map((source) => ({ source, text: customer[source] ?? '' })),
    ...tagNames.map((text) => ({ source: 'tags' as const, text })),
    ...listCustomTexts(customer, labels),
  ];
}

export function listChartTexts(chart: Pick<Chart, 'fields' | 'body'>): string[] {
  return [...Object.values(chart.fields), chart.body];
}

export function buildCustomerSearchRow(customer: SearchableCustomer, labels: SearchLabels) {
  return {
    customerId: customer.id,
    name: normalizeSearchText(customer.name),
    reading: normalizeSearchText(customer.nameReading ?? ''),
    profile: buildSearchText([
      customer.name,
      customer.nameReading,
      ...listProfileTexts(customer, labels).map(({ text }) => text),
    ]),
  };
}

export function buildChartSearchRow(chart: Pick<Chart, 'id' | 'customerId' | 'fields' | 'body'>) {
  return {
    chartId: chart.id,
    customerId: chart.customerId,
    content: buildSearchText(listChartTexts(chart)),
  };
}
