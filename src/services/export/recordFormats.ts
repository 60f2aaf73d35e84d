import type { TFunction } from 'i18next';

import type { Queryable } from '@/db/database';
import {
  listChartRows,
  listReservationItemRows,
  listSaleLineRows,
  type DatedRecordKind,
} from '@/db/exportRepository';
import { CHART_FIELD_KEYS } from '@/domain/chart';
import { groupBy } from '@/domain/collections';
import type { CsvCell } from '@/domain/csv';
import type { DateRange } from '@/domain/date';
import { formatYen } from '@/domain/money';
import { calculateSubtotal } from '@/domain/sale';
import { formatTime } from '@/domain/time';

interface RecordFormat {
  buildHeader(t: TFunction): string[];
  loadRows(database: Queryable, range: DateRange, t: TFunction): Promise<CsvCell[][]>;
}

function formatCustomerName(name: string | null, t: TFunction): string {
  return name === null ? t('sale.walkIn') : name || t('common.deletedCustomer');
}

const saleFormat: RecordFormat = {
  buildHeader: (t) =>
    (
      ['date', 'time', 'customer', 'items', 'subtotal', 'discount', 'total', 'payMethod'] as const
    ).map((column) => t(`dataTransfer.columns.${column}`)),
  async loadRows(database, range, t) {
    const rowsBySale = groupBy(await listSaleLineRows(database, range), ({ sale }) => sale.id);
    return Array.from(rowsBySale.values(), (rows) => {
      const [{ sale, customerName }] = rows;
      const lines = rows.flatMap(({ line }) => line ?? []);
      const subtotal = calculateSubtotal(lines);
      return [
        sale.date,
        formatTime(sale.time),
        formatCustomerName(customerName, t),
        lines
          .map((line) => `${line.nameSnapshot} ${formatYen(line.unitPrice)} × ${line.qty}`)
          .join(' / '),
        subtotal,
        // The discount that took effect, so that the three amounts agree.
        subtotal - sale.total,
        sale.total,
        t(`sale.payMethods.${sale.payMethod}`),
      ];
    });
  },
};

const reservationFormat: RecordFormat = {
  buildHeader: (t) => [
    ...(['date', 'start', 'end', 'customer', 'items', 'status'] as const).map((column) =>
      t(`dataTransfer.columns.${column}`),
    ),
    t('dataTransfer.fields.memo'),
  ],
  async loadRows(database, range, t) {
    const rowsByReservation = groupBy(
      await listReservationItemRows(database, range),
      ({ reservation }) => reservation.id,
    );
    return Array.from(rowsByReservation.values(), (rows) => {
      const [{ reservation, customerName }] = rows;
      return [
        reservation.date,
        formatTime(reservation.start),
        formatTime(reservation.end),
        formatCustomerName(customerName, t),
        rows.flatMap(({ productName }) => productName ?? []).join(' / '),
        t(`common.status.${reservation.status}`),
        reservation.memo,
      ];
    });
  },
};

const chartFormat: RecordFormat = {
  buildHeader: (t) => [
    ...(['date', 'customer', 'template', 'notes', 'photoCount'] as const).map((column) =>
      t(`dataTransfer.columns.${column}`),
    ),
    ...CHART_FIELD_KEYS.map((key) => t(`chart.fields.${key}`)),
  ],
  async loadRows(database, range, t) {
    const rows = await listChartRows(database, range);
    return rows.map(({ chart, customerName, photoCount }) => [
      chart.date,
      formatCustomerName(customerName, t),
      t(`chart.templates.${chart.template}`),
      chart.body,
      photoCount,
      ...CHART_FIELD_KEYS.map((key) => chart.fields[key] ?? null),
    ]);
  },
};

export const RECORD_FORMATS: Record<DatedRecordKind, RecordFormat> = {
  sales: saleFormat,
  reservations: reservationFormat,
  charts: chartFormat,
};
