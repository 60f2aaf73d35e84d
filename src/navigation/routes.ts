import type { Href } from 'expo-router';

import type { LocalDate } from '@/domain/date';
import type { PaidFeature } from '@/domain/subscription';
import type { MinuteOfDay } from '@/domain/time';

function buildHref(pathname: string, params: Record<string, string | number | undefined>): Href {
  const definedParams = Object.entries(params).filter(([, value]) => value !== undefined);
  return { pathname, params: Object.fromEntries(definedParams) };
}

/** The address of every screen. An edit screen creates a record when it receives no `id`. */
export const routes = {
  calendar: '/',
  customers: '/customers',
  sales: '/sales',
  setup: '/setup',
  openReservations: '/open-reservations',
  followUp: '/follow-up',
  duplicates: '/duplicates',
  products: '/products',
  tags: '/tags',
  customItems: '/custom-items',
  shop: '/shop',
  subscription: '/subscription',
  passcode: '/passcode',
  backup: '/backup',
  signIn: '/sign-in',
  dataTransfer: '/data-transfer',
  importCustomers: '/import',
  featureRequest: '/feature-request',

  day: (date: LocalDate) => buildHref('/day', { date }),
  editReservation: (params: {
    id?: string;
    date?: LocalDate;
    start?: MinuteOfDay;
    customerId?: string;
    /** Prefills the next visit from this reservation or sale. */
    previousReservationId?: string;
    previousSaleId?: string;
  }) => buildHref('/reservation', params),
  editBlockedTime: (params: {
    id?: string;
    date?: LocalDate;
    start?: MinuteOfDay;
    title?: string;
  }) => buildHref('/blocked-time', params),
  customer: (id: string) => buildHref('/customer', { id }),
  editCustomer: (params: { id?: string; name?: string }) => buildHref('/customer/edit', params),
  mergeCustomers: (params: { id: string; otherId?: string }) =>
    buildHref('/customer/merge', params),
  editChart: (params: { id: string } | { customerId: string; date?: LocalDate }) =>
    buildHref('/chart', params),
  /** `reservationId` prefills a new sale that completes that reservation. */
  editSale: (params: { id?: string; reservationId?: string }) => buildHref('/sale', params),
  editProduct: (params: { id?: string }) => buildHref('/products/edit', params),
  editCustomItem: (params: { id?: string }) => buildHref('/custom-items/edit', params),
  photos: (hashes: string[], index: number) =>
    buildHref('/photos', { hashes: hashes.join(','), index }),
  paywall: (feature?: PaidFeature) => buildHref('/paywall', { feature }),
} as const;
