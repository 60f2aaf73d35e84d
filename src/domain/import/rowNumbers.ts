import { groupBy } from '../collections';

/** Joins ascending `rowNumbers`, with each consecutive run as a range: "3, 8–12". */
export function formatRowNumbers(rowNumbers: number[]): string {
  // The difference between a number and its index is constant within a run.
  const runs = groupBy([...rowNumbers.entries()], ([index, rowNumber]) => rowNumber - index);
  return Array.from(runs.values(), (run) => {
    const [[, first]] = run;
    return run.length === 1 ? first : `${first}–${first + run.length - 1}`;
  }).join(', ');
}
