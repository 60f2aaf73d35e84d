// Prints, as JSON, what the app's import reads from a file with the automatic column mapping.
import { readFileSync } from 'node:fs';

import { detectSheetDateOrder, hasNameColumn, suggestColumns } from '@/domain/import/columns';
import { isRowError, parseRow } from '@/domain/import/parseRow';
import { readSheet } from '@/domain/import/readSheet';
import { createI18n } from '@/i18n/i18n';
import { describeFileProblem } from '@/i18n/importProblems';

const { t } = createI18n('en');

function refuseFile(error: { cause: string; message: string }) {
  process.exitCode = 1;
  return { customers: [], errors: [error] };
}

function previewFile(filePath: string) {
  const result = readSheet(readFileSync(filePath));
  if ('problem' in result) {
    return refuseFile({ ...result.problem, message: describeFileProblem(result.problem, t) });
  }

  const { sheet } = result;
  const columns = suggestColumns(sheet, []);
  if (!hasNameColumn(columns)) {
    return refuseFile({ cause: 'noNameColumn', message: t('dataTransfer.mapping.noNameColumn') });
  }

  const detection = detectSheetDateOrder(sheet, columns);
  if ('ambiguousText' in detection) {
    const message = `The date ${detection.ambiguousText} can be read month first or day first. The app asks which; for this command, write dates as YYYY-MM-DD.`;
    return refuseFile({ cause: 'ambiguousDate', message });
  }

  const rows = sheet.rows.map((row) =>
    parseRow(row, { sheet, columns, dateOrder: detection.order }),
  );
  return {
    customers: rows.flatMap((row) => {
      if (isRowError(row)) return [];
      const { alertNote, ...printedFields } = row.profile;
      return printedFields;
    }),
    errors: rows.filter(isRowError).map(({ rowNumber, cause }) => ({
      row: rowNumber,
      cause,
      message: t(`dataTransfer.rowErrors.${cause}`),
    })),
  };
}

const [filePath] = process.argv.slice(2);
if (filePath === undefined) throw new Error('Usage: npm run --silent import:preview -- FILE');
console.log(JSON.stringify(previewFile(filePath), null, 2));
