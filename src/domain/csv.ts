import Papa from 'papaparse';

export type CsvCell = string | number | null;

/** Without it, Japanese Excel reads a UTF-8 file as Shift_JIS. */
export const BYTE_ORDER_MARK = '\uFEFF';

// A spreadsheet would evaluate such text as a formula, or drop its leading zeros. Leading
// apostrophes match too, which makes the escape reversible.
const UNSAFE_TEXT_PATTERN = /^'*(?:[=+\-@＝＋－＠\t\r]|0\d+$)/;

/** Returns CRLF-terminated lines. Unsafe text gets a leading apostrophe, so that it stays text. */
export function formatCsvRows(rows: CsvCell[][]): string {
  return rows.length === 0
    ? ''
    : `${Papa.unparse(rows, { escapeFormulae: UNSAFE_TEXT_PATTERN })}\r\n`;
}

/** Removes the apostrophe that formatCsvRows, and other tools, put before unsafe text. */
export function unescapeCsvCell(text: string): string {
  return text.startsWith("'") && UNSAFE_TEXT_PATTERN.test(text) ? text.slice(1) : text;
}
