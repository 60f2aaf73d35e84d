import { listCustomerIdentities } from '@/db/importRepository';
import type { ImportedCustomer, ImportSource } from '@/domain/import/parseRow';

import type { AppContext } from '../appContext';
import { scanRows, type ScanSummary } from './scanRows';

const SAMPLE_SIZE = 5;

export interface ImportPreview extends ScanSummary {
  sampleCustomers: ImportedCustomer[];
}

/** Reports what importCustomers would do, without writing. */
export async function previewImport(
  { database }: AppContext,
  source: ImportSource,
): Promise<ImportPreview> {
  const sampleCustomers: ImportedCustomer[] = [];
  const summary = await scanRows(source, await listCustomerIdentities(database), (newCustomers) => {
    sampleCustomers.push(...newCustomers.slice(0, SAMPLE_SIZE - sampleCustomers.length));
  });
  return { ...summary, sampleCustomers };
}
