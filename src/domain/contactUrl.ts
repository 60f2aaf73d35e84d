export type ContactMethod = 'call' | 'message' | 'email';

/** Builds the URL that opens the dialer, the messaging app or the mail app for `address`. */
export function buildContactUrl(method: ContactMethod, address: string): string {
  if (method === 'email') return `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
  return `${method === 'call' ? 'tel' : 'sms'}:${address.replace(/[^\d+]/g, '')}`;
}
