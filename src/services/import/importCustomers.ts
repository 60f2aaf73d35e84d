import { insertCustomers } from '@/db/customerRepository';
import type { Transaction } from '@/db/database';
import { listCustomerIdentities, type ImportedRecordIds } from '@/db/importRepository';
import type { CustomerInput } from '@/domain/customer';
import type { ImportedCustomer, ImportSource } from '@/domain/import/parseRow';

import type { AppContext } from '../appContext';
import { createCustomItemResolver, createTagResolver } from './resolvers';
import { scanRows, type ScanSummary } from './scanRows';

export interface ImportResult extends ScanSummary {
  createdIds: ImportedRecordIds;
}

type ReportProgress = (progress: number) => void;

async function insertRows(
  transaction: Transaction,
  createUuid: () => string,
  source: ImportSource,
  onProgress: ReportProgress,
): Promise<ImportResult> {
  const identities = await listCustomerIdentities(transaction);
  const usedIds = new Set(identities.map(({ id }) => id));
  const tagResolver = await createTagResolver(transaction, createUuid);
  const itemResolver = await createCustomItemResolver(transaction, createUuid, source);
  const customerIds: string[] = [];

  async function buildInput(customer: ImportedCustomer): Promise<CustomerInput> {
    // Keeping an exported id lets a later import recognize the customer after edits.
    const { exportedId } = customer;
    const id = exportedId !== null && !usedIds.has(exportedId) ? exportedId : createUuid();
    usedIds.add(id);
    customerIds.push(id);
    return {
      id,
      ...customer.profile,
      photoHash: null,
      importedLastVisitDate: customer.lastVisitDate,
      tagIds: await tagResolver.resolveTagIds(customer.tagNames),
      custom: itemResolver.resolveValues(customer.customValues),
    };
  }

  const summary = await scanRows(source, identities, async (newCustomers, progress) => {
    const inputs: CustomerInput[] = [];
    for (const customer of newCustomers) inputs.push(await buildInput(customer));
    await insertCustomers(transaction, inputs);
    onProgress(progress);
  });
  return {
    ...summary,
    createdIds: {
      customerIds,
      tagIds: tagResolver.createdIds,
      customItemIds: itemResolver.createdIds,
    },
  };
}

/**
 * Adds the new customers, with the tags and custom items that they need, in one transaction. Aborting
 * `signal` rolls it back after the current batch and rejects.
 */
export function importCustomers(
  { database, adapters }: AppContext,
  source: ImportSource,
  onProgress: ReportProgress,
  signal?: AbortSignal,
): Promise<ImportResult> {
  function reportProgress(progress: number) {
    if (signal?.aborted) throw new Error(`Import aborted at progress ${progress}`);
    onProgress(progress);
  }

  return database.transaction((transaction) =>
    insertRows(transaction, adapters.cryptography.createUuid, source, reportProgress),
  );
}
