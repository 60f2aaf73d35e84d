import Encoding from 'encoding-japanese';
import Papa from 'papaparse';

import { unescapeCsvCell } from '../csv';
import { countKnownHeaders } from './headers';

export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_ROW_COUNT = 50_000;

/** The number of leading rows in which the header is looked for. */
const HEADER_SEARCH_ROW_COUNT = 20;
const SEPARATORS = [',', '\t', ';', '|'];

/** The first bytes of files that are chosen by mistake. */
const FILE_SIGNATURES = [
  { format: 'ZIP (.xlsx, .numbers)', prefix: [0x50, 0x4b, 0x03, 0x04], cause: 'workbook' },
  { format: 'OLE (.xls)', prefix: [0xd0, 0xcf, 0x11, 0xe0], cause: 'workbook' },
  { format: 'PDF', prefix: [0x25, 0x50, 0x44, 0x46], cause: 'notText' },
  { format: 'JPEG', prefix: [0xff, 0xd8, 0xff], cause: 'notText' },
  { format: 'PNG', prefix: [0x89, 0x50, 0x4e, 0x47], cause: 'notText' },
] as const;

export interface SheetRow {
  /** The row's number in a spreadsheet, from 1. */
  rowNumber: number;
  cells: string[];
}

export interface Sheet {
  /** Null when no row has a known header. */
  header: SheetRow | null;
  /** The non-empty rows below the header. */
  rows: SheetRow[];
}

export type FileProblem =
  | { cause: 'tooLarge' | 'tooManyRows' | 'workbook' | 'notText' | 'noRows' }
  | { cause: 'unclosedQuote'; rowNumber: number };

export type ReadSheetResult = { sheet: Sheet } | { problem: FileProblem };

export function isFileTooLarge(sizeBytes: number): boolean {
  return sizeBytes > MAX_IMPORT_MEGABYTES * 1024 * 1024;
}

/** Returns the first item with the highest score. */
function findBestItem<Item>(items: Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** The separator is the one that splits a leading line into the most known headers, then cells. */
function findSeparator(text: string): string {
  const lines = text.split('\n', HEADER_SEARCH_ROW_COUNT);
  const getScore = (cells: string[]) => countKnownHeaders(cells) * 1000 + cells.length;
  return (
    findBestItem(SEPARATORS, (separator) =>
      Math.max(...lines.map((line) => getScore(line.split(separator)))),
    ) ?? ','
  );
}

function separateHeader(rows: SheetRow[]): Sheet {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .filter(({ cells }) => countKnownHeaders(cells) > 0);
  const header = findBestItem(candidates, ({ cells }) => countKnownHeaders(cells));
  if (!header) return { header: null, rows };

  // Sheets that were pasted together repeat their header.
  const headerText = header.cells.join();
  return {
    header,
    rows: rows.filter((row) => row.rowNumber > header.rowNumber && row.cells.join() !== headerText),
  };
}

/** For a header in which no name was recognized, and which was therefore read as a customer. */
export function promoteFirstRowToHeader({ rows }: Sheet): Sheet {
  return { header: rows[0] ?? null, rows: rows.slice(1) };
}

export function readSheet(bytes: Uint8Array): ReadSheetResult {
  if (isFileTooLarge(bytes.length)) return { problem: { cause: 'tooLarge' } };
  const signature = FILE_SIGNATURES.find(({ prefix }) =>
    prefix.every((byte, index) => bytes[index] === byte),
  );
  if (signature) return { problem: { cause: signature.cause } };

  const text = Encoding.convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' });
  if (text.includes('\0')) return { problem: { cause: 'notText' } };

  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimiter: findSeparator,
    newline: '\n',
    transform: (cell) => unescapeCsvCell(cell.trim()),
  });
  // A stray quotation mark merges the rows after it into one cell.
  const [quoteError] = errors;
  if (quoteError)
    return { problem: { cause: 'unclosedQuote', rowNumber: (quoteError.row ?? 0) + 1 } };

  const sheet = separateHeader(
    data
      .map((cells, rowIndex) => ({ rowNumber: rowIndex + 1, cells }))
      .filter(({ cells }) => cells.some((cell) => cell !== '')),
  );
  if (sheet.rows.length === 0) return { problem: { cause: 'noRows' } };
  if (sheet.rows.length > MAX_IMPORT_ROW_COUNT) return { problem: { cause: 'tooManyRows' } };
  return { sheet };
}
