import { splitIntoBatches } from '@/domain/collections';
import { createCustomerMatcher, type CustomerIdentity } from '@/domain/import/customerMatcher';
import {
  isRowError,
  parseRow,
  type ImportedCustomer,
  type ImportSource,
  type RowError,
} from '@/domain/import/parseRow';

const ROWS_PER_BATCH = 200;

export interface ScanSummary {
  newCount: number;
  existingCount: number;
  leftoverCount: number;
  rowErrors: RowError[];
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Parses the rows in batches, between which the screen can render, and passes each batch's new
 * customers to `handleBatch` with the fraction of the rows that are done.
 */
export async function scanRows(
  source: ImportSource,
  identities: CustomerIdentity[],
  handleBatch: (newCustomers: ImportedCustomer[], progress: number) => Promise<void> | void,
): Promise<ScanSummary> {
  const isExistingCustomer = createCustomerMatcher(identities);
  const summary: ScanSummary = { newCount: 0, existingCount: 0, leftoverCount: 0, rowErrors: [] };
  const batches = splitIntoBatches(source.sheet.rows, ROWS_PER_BATCH);

  for (const [batchIndex, rows] of batches.entries()) {
    const newCustomers: ImportedCustomer[] = [];
    for (const row of rows) {
      const result = parseRow(row, source);
      if (isRowError(result)) {
        summary.rowErrors.push(result);
      } else if (isExistingCustomer(result)) {
        summary.existingCount += 1;
      } else {
        summary.newCount += 1;
        summary.leftoverCount += result.leftoverCount;
        newCustomers.push(result);
      }
    }
    await handleBatch(newCustomers, (batchIndex + 1) / batches.length);
    await yieldToEventLoop();
  }
  return summary;
}
