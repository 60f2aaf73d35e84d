import type { Chart } from './chart';
import type { CustomerInput } from './customer';
import { buildKanaSortKey } from './kanaSortKey';
import { buildSearchText, normalizeSearchText } from './search';

type SearchableCustomer = Omit<CustomerInput, 'photoHash' | 'tagIds' | 'importedLastVisitDate'>;

const DETAIL_FIELDS = ['phone', 'email', 'birthday', 'address', 'memo', 'alertNote'] as const;

export type ProfileText =
  | { source: (typeof DETAIL_FIELDS)[number]; text: string }
  | { source: 'customItem'; itemId: string; text: string };

export function buildCustomerSortKey({
  name,
  nameReading,
}: Pick<CustomerInput, 'name' | 'nameReading'>): string {
  return buildKanaSortKey(nameReading ?? name);
}

/** Returns the searchable texts of a profile, other than its name and reading. */
export function listProfileTexts(customer: SearchableCustomer): ProfileText[] {
  return [
    ...DETAIL_FIELDS.map((source) => ({ source, text: customer[source] ?? '' })),
    ...Object.entries(customer.custom)
      .filter(([, value]) => typeof value !== 'boolean')
      .map(([itemId, value]) => ({ source: 'customItem' as const, itemId, text: String(value) })),
  ];
}

export function listChartTexts(chart: Pick<Chart, 'fields' | 'body'>): string[] {
  return [...Object.values(chart.fields), chart.body];
}

export function buildCustomerSearchRow(customer: SearchableCustomer) {
  return {
    customerId: customer.id,
    name: normalizeSearchText(customer.name),
    reading: normalizeSearchText(customer.nameReading ?? ''),
    profile: buildSearchText([
      customer.name,
      customer.nameReading,
      ...listProfileTexts(customer).map(({ text }) => text),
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
