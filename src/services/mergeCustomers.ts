import { saveChart } from '@/db/chartRepository';
import { findMergeCandidate, transferCustomerRecords } from '@/db/customerMergeRepository';
import { saveCustomer } from '@/db/customerRepository';
import { buildMergedCustomer, type MergeChoices } from '@/domain/customerMerge';
import { getToday } from '@/domain/date';
import { AppError } from '@/domain/errors';

import type { AppContext } from './appContext';

export interface MergeRequest {
  /** The id that the merged customer keeps. */
  firstId: string;
  secondId: string;
  choices: MergeChoices;
  /** The values that were not chosen, in the owner's language. */
  memoNote: string | null;
  /** The text of the chart that keeps a photo that was not chosen. */
  photoChartBody: string;
}

export function mergeCustomers(
  { database, adapters }: AppContext,
  { firstId, secondId, choices, memoNote, photoChartBody }: MergeRequest,
): Promise<void> {
  return database.transaction(async (transaction) => {
    if (firstId === secondId) throw new Error(`Customer ${firstId} cannot be merged with itself`);
    const first = await findMergeCandidate(transaction, firstId);
    const second = await findMergeCandidate(transaction, secondId);
    if (!first || !second) {
      throw new AppError(
        'notFound',
        `Customer ${first ? secondId : firstId} is missing or deleted`,
      );
    }

    const merged = buildMergedCustomer({ first, second }, choices, memoNote);
    await transferCustomerRecords(transaction, second, firstId);
    await saveCustomer(transaction, merged);

    const unchosenPhotoHash = [first.photoHash, second.photoHash].find(
      (photoHash) => photoHash !== null && photoHash !== merged.photoHash,
    );
    if (unchosenPhotoHash) {
      await saveChart(transaction, {
        id: adapters.cryptography.createUuid(),
        customerId: firstId,
        date: getToday(),
        template: 'free',
        fields: {},
        body: photoChartBody,
        photoHashes: [unchosenPhotoHash],
      });
    }
  });
}
