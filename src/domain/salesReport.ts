import type { Page } from './page';
import type { PayMethod, Sale } from './sale';
import type { ComparedSpans, SalesPeriod } from './salesPeriod';

export interface SalesTotal {
  total: number;
  saleCount: number;
}

export interface SalesSummary extends SalesTotal {
  period: SalesPeriod;
  comparedSpans: ComparedSpans | null;
  bars: SalesTotal[];
  /** Null without sales. */
  average: number | null;
  /** The share of the period's customers who have an earlier visit; null without customers. */
  returningPercent: number | null;
  /** Null for a future period, and when the previous span's total is 0. */
  changePercent: number | null;
}

export interface SaleListItem extends Sale {
  /** Null for a walk-in, and empty for a deleted customer. */
  customerName: string | null;
  /** The total of every sale on the same date. */
  dateTotal: number;
}

export type SaleListCursor = Pick<Sale, 'date' | 'time' | 'id'>;
export type SaleListPage = Page<SaleListItem, SaleListCursor>;

// The parts of each breakdown add up to its `total`, which is the period's.

export interface PayMethodBreakdown {
  total: number;
  payMethods: (SalesTotal & { payMethod: PayMethod })[];
}

export interface ItemBreakdown {
  total: number;
  top: { key: string; name: string; quantity: number; total: number }[];
  otherTotal: number;
  /** Zero or negative. A discount counts only up to its sale's subtotal. */
  discountTotal: number;
}

export interface CustomerBreakdown {
  total: number;
  top: (SalesTotal & { customerId: string; name: string })[];
  other: SalesTotal;
  walkIns: SalesTotal;
}

/** Returns `part` as a whole percentage of `whole`, or null when `whole` is 0. */
export function calculatePercent(part: number, whole: number): number | null {
  return whole === 0 ? null : Math.round((part / whole) * 100);
}
