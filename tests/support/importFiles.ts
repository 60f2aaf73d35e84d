import Encoding from 'encoding-japanese';

import { listCustomItems } from '@/db/customItemRepository';
import { detectSheetDateOrder, suggestColumns } from '@/domain/import/columns';
import { isRowError, parseRow } from '@/domain/import/parseRow';
import { readSheet } from '@/domain/import/readSheet';
import { importCustomers } from '@/services/import/importCustomers';

export function encodeUtf8(text) {
  return new Uint8Array(Buffer.from(text));
}

export function encodeShiftJis(text) {
  return Uint8Array.from(Encoding.convert(text, { from: 'UNICODE', to: 'SJIS', type: 'array' }));
}

/** Reads `content`, which is text or bytes, with the automatic mapping. */
function buildImportSource(content, customItems = []) {
  const { sheet } = readSheet(typeof content === 'string' ? encodeUtf8(content) : content);
  const columns = suggestColumns(sheet, customItems);
  return { sheet, columns, dateOrder: detectSheetDateOrder(sheet, columns).order };
}

export function parseFile(content, customItems) {
  const source = buildImportSource(content, customItems);
  const results = source.sheet.rows.map((row) => parseRow(row, source));
  const customers = results.filter((result) => !isRowError(result));
  return {
    customers,
    profiles: customers.map(({ profile }) => profile),
    rowErrors: results.filter(isRowError),
  };
}

export async function importFile(context, content, onProgress = () => undefined) {
  const source = buildImportSource(content, await listCustomItems(context.database));
  return importCustomers(context, source, onProgress);
}
