import type { TFunction } from 'i18next';

import {
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROW_COUNT,
  type FileProblem,
} from '@/domain/import/readSheet';
import { formatInteger } from '@/domain/money';

export function describeFileProblem(problem: FileProblem, t: TFunction): string {
  return t(`dataTransfer.fileProblems.${problem.cause}`, {
    megabytes: MAX_IMPORT_MEGABYTES,
    rowCount: formatInteger(MAX_IMPORT_ROW_COUNT),
    rowNumber: 'rowNumber' in problem ? problem.rowNumber : '',
  });
}
