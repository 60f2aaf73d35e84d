import type { Random } from './random';

const MAX_WINDOW_SIZE = 400;
/** The share of the window that must visit before a customer can return. */
const RECENT_RATIO = 0.75;

/**
 * Returns a function that picks one day's customers. It draws from a window of regulars, which moves
 * through `customerIds` as `progress` goes from 0 to 1.
 */
export function createVisitorPicker(random: Random, customerIds: string[]) {
  const windowSize = Math.min(Math.round(customerIds.length * 0.7), MAX_WINDOW_SIZE);
  const recentIds: string[] = [];

  function takeNextDueCustomer(windowIds: string[], startIndex: number): string {
    const candidateIds = [...windowIds.slice(startIndex), ...windowIds.slice(0, startIndex)];
    const customerId = candidateIds.find((id) => !recentIds.includes(id));
    if (customerId === undefined) throw new Error(`All ${windowSize} customers are recent`);
    recentIds.push(customerId);
    if (recentIds.length > windowSize * RECENT_RATIO) recentIds.shift();
    return customerId;
  }

  return function pickVisitors(progress: number, visitCount: number): string[] {
    const windowStart = Math.round(progress * (customerIds.length - windowSize));
    const windowIds = customerIds.slice(windowStart, windowStart + windowSize);
    const indexes = new Set<number>();
    while (indexes.size < visitCount) indexes.add(random.nextInteger(0, windowSize - 1));
    return Array.from(indexes, (index) => takeNextDueCustomer(windowIds, index));
  };
}
