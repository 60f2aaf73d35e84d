import type { CustomerProfile } from './customer';

export type ContactMethod = 'call' | 'message' | 'email';

export function getContactAddress(
  method: ContactMethod,
  { phone, email }: Pick<CustomerProfile, 'phone' | 'email'>,
): string | null {
  return method === 'email' ? email : phone;
}

/** Builds the URL that opens the dialer, the messaging app or the mail app for `address`. */
export function buildContactUrl(method: ContactMethod, address: string): string {
  if (method === 'email') return `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
  return `${method === 'call' ? 'tel' : 'sms'}:${address.replace(/[^\d+]/g, '')}`;
}
