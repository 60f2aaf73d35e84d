import { findChart, findLatestChart, saveChart } from '@/db/chartRepository';
import { findCustomer } from '@/db/customerRepository';
import type { Queryable } from '@/db/database';
import type { Chart, ChartInput } from '@/domain/chart';
import type { Customer } from '@/domain/customer';
import { AppError } from '@/domain/errors';

import type { AppContext } from './appContext';

export type ChartEditorTarget = { chartId: string } | { customerId: string };

export interface ChartEditorData {
  customer: Customer;
  /** Null for a new chart. */
  chart: Chart | null;
  /** The chart that a new one can start from. */
  previousChart: Chart | null;
}

async function findActiveCustomer(database: Queryable, customerId: string) {
  const customer = await findCustomer(database, customerId);
  return customer?.deleted ? null : customer;
}

/** Resolves to null when the chart or its customer does not exist. */
export async function loadChartEditorData(
  { database }: AppContext,
  target: ChartEditorTarget,
): Promise<ChartEditorData | null> {
  if ('chartId' in target) {
    const chart = await findChart(database, target.chartId);
    const customer = chart && (await findActiveCustomer(database, chart.customerId));
    return customer && { customer, chart, previousChart: null };
  }
  const customer = await findActiveCustomer(database, target.customerId);
  const previousChart = await findLatestChart(database, target.customerId);
  return customer && { customer, chart: null, previousChart };
}

/** Rejects a chart whose customer was deleted while the form was open. */
export function saveCustomerChart({ database }: AppContext, input: ChartInput): Promise<void> {
  return database.transaction(async (transaction) => {
    if ((await findActiveCustomer(transaction, input.customerId)) === null) {
      throw new AppError('notFound', `Customer ${input.customerId} does not exist or is deleted`);
    }
    await saveChart(transaction, input);
  });
}
