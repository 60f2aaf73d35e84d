import type { Chart } from './chart';
import type { CustomerInput } from './customer';
import { buildSearchText, normalizeSearchText } from './search';

type SearchableCustomer = Omit<CustomerInput, 'photoHash' | 'tagIds' | 'importedLastVisitDate'>;

export function buildCustomerSortKey({
  name,
  nameReading,
}: Pick<CustomerInput, 'name' | 'nameReading'>): string {
  return normalizeSearchText(nameReading ?? name);
}

export function buildCustomerSearchRow(customer: SearchableCustomer) {
  const customTexts = Object.values(customer.custom)
    .filter((value) => typeof value !== 'boolean')
    .map(String);
  return {
    customerId: customer.id,
    name: normalizeSearchText(customer.name),
    reading: normalizeSearchText(customer.nameReading ?? ''),
    profile: buildSearchText([
      customer.name,
      customer.nameReading,
      customer.phone,
      customer.email,
      customer.birthday,
      customer.address,
      customer.memo,
      customer.alertNote,
      ...customTexts,
    ]),
  };
}

export function buildChartSearchRow(chart: Pick<Chart, 'id' | 'customerId' | 'fields' | 'body'>) {
  return {
    chartId: chart.id,
    customerId: chart.customerId,
    content: buildSearchText([...Object.values(chart.fields), chart.body]),
  };
}
