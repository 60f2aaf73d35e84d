import type { ColumnTarget, ImportColumn } from './columns';

/** Google Contacts puts several values in one cell. */
export const GOOGLE_VALUE_SEPARATOR = /\s*:::\s*/;

export interface Cell {
  column: ImportColumn;
  text: string;
}

/** Reads one row by target, and collects the values that fit no field, which the memo keeps. */
export class RowReader {
  readonly leftoverCells: Cell[] = [];
  private readonly cells: Cell[];

  constructor(texts: string[], columns: ImportColumn[]) {
    this.cells = columns
      .map((column) => ({ column, text: texts[column.index] ?? '' }))
      .filter(({ text }) => text !== '');
  }

  /** Returns the non-empty cells for `kind`, each split at `separator` when it is given. */
  listCells(kind: ColumnTarget['kind'], separator?: RegExp): Cell[] {
    const cells = this.cells.filter(({ column }) => column.target.kind === kind);
    if (!separator) return cells;
    return cells.flatMap(({ column, text }) =>
      text
        .split(separator)
        .filter((part) => part !== '')
        .map((part) => ({ column, text: part })),
    );
  }

  listTexts(kind: ColumnTarget['kind']): string[] {
    return this.listCells(kind).map(({ text }) => text);
  }

  /** Returns the first value that `parse` can read; every other cell becomes a leftover. */
  readFirstValue<Value>(cells: Cell[], parse: (text: string) => Value | undefined): Value | null {
    let firstValue: Value | undefined;
    for (const cell of cells) {
      const value = firstValue === undefined ? parse(cell.text) : undefined;
      if (value === undefined) this.leftoverCells.push(cell);
      else firstValue = value;
    }
    return firstValue ?? null;
  }
}
