export interface CustomerStats {
  totalSpend: number;
  visitCount: number;
  noShowCount: number;
  /** Null with fewer than two visits. */
  medianVisitIntervalDays: number | null;
}

function sortAscending(values: number[]): number[] {
  return [...values].sort((first, second) => first - second);
}

/** Returns the median gap between distinct `dayNumbers`, rounded to whole days. */
export function calculateMedianInterval(dayNumbers: number[]): number | null {
  const days = sortAscending(dayNumbers);
  const gaps = sortAscending(days.slice(1).map((day, index) => day - (days[index] ?? day)));
  const lowerMedian = gaps[Math.ceil(gaps.length / 2) - 1];
  const upperMedian = gaps[Math.floor(gaps.length / 2)];
  if (lowerMedian === undefined || upperMedian === undefined) return null;
  return Math.round((lowerMedian + upperMedian) / 2);
}
