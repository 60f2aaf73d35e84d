import type { CustomerProfile } from '../customer';
import { buildSearchText } from '../search';
import type { ImportedCustomer } from './parseRow';

type IdentityFields = Pick<CustomerProfile, 'name' | 'phone' | 'email' | 'birthday'>;

export interface CustomerIdentity extends IdentityFields {
  id: string;
  deleted: boolean;
}

function buildIdentityKey({ name, phone, email, birthday }: IdentityFields): string {
  const phoneDigits = phone?.replace(/\D/g, '') ?? null;
  return JSON.stringify(
    [name, phoneDigits, email, birthday].map((field) => buildSearchText([field])),
  );
}

/** Matches rows against the customers that existed before the import, never against each other. */
export function createCustomerMatcher(identities: CustomerIdentity[]) {
  const liveIdentities = identities.filter(({ deleted }) => !deleted);
  const liveIds = new Set(liveIdentities.map(({ id }) => id));
  const liveKeys = new Set(liveIdentities.map(buildIdentityKey));

  return function isExistingCustomer({ exportedId, profile }: ImportedCustomer): boolean {
    return (
      (exportedId !== null && liveIds.has(exportedId)) || liveKeys.has(buildIdentityKey(profile))
    );
  };
}
