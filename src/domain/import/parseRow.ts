import { z } from 'zod';

import { customerProfileSchema, type CustomerProfile } from '../customer';
import type { CustomValue } from '../customItem';
import type { LocalDate } from '../date';
import { MAX_TAG_NAME_LENGTH } from '../tag';
import { countCodePoints } from '../validation';
import type { ImportColumn } from './columns';
import { NAME_FIELDS, readAddress, READING_FIELDS, readName } from './joinParts';
import type { DateOrder } from './parseDate';
import {
  parseBirthday,
  parseCustomValue,
  parseGender,
  parsePastDate,
  restoreLeadingZero,
} from './parseValues';
import type { Sheet, SheetRow } from './readSheet';
import { GOOGLE_VALUE_SEPARATOR, RowReader } from './RowReader';

/** A sheet with the owner's decisions on how to read it. */
export interface ImportSource {
  sheet: Sheet;
  columns: ImportColumn[];
  dateOrder: DateOrder;
}

export interface ImportedCustomer {
  /** The customer's id, in a row that this app exported. */
  exportedId: string | null;
  profile: CustomerProfile;
  lastVisitDate: LocalDate | null;
  tagNames: string[];
  customValues: { columnIndex: number; value: CustomValue }[];
  /** The number of values that went into the memo because they fit no field. */
  leftoverCount: number;
}

export interface RowError {
  rowNumber: number;
  cause: 'noName' | 'totalRow' | 'nameTooLong' | 'textTooLong' | 'extraCells';
}

const FIELD_SCHEMAS = customerProfileSchema.shape;
const uuidSchema = z.uuid();

/** The export writes one tag a line, because a tag's name may contain any other separator. */
const EXPORTED_TAG_SEPARATOR = /\s*\n\s*/;
const TAG_SEPARATOR = /\s*(?::::|[,;、，\n])\s*/;
/** Google Contacts marks its own groups, such as "* myContacts". */
const SYSTEM_GROUP_PATTERN = /^\* /;
const TOTAL_LABEL_PATTERN = /^(?:合\s*計|総計|小計|計|(?:grand )?totals?)$/i;

function readTagNames(reader: RowReader, isExported: boolean): string[] {
  const tagNames = reader
    .listCells('tags', isExported ? EXPORTED_TAG_SEPARATOR : TAG_SEPARATOR)
    .filter(({ text }) => isExported || !SYSTEM_GROUP_PATTERN.test(text))
    .map((cell) =>
      reader.readFirstValue([cell], (text) =>
        countCodePoints(text) <= MAX_TAG_NAME_LENGTH ? text : undefined,
      ),
    );
  return tagNames.filter((name) => name !== null);
}

function readCustomValues(
  reader: RowReader,
  dateOrder: DateOrder,
): ImportedCustomer['customValues'] {
  const filledItemIds = new Set<string>();
  return reader.listCells('customItem').flatMap((cell) => {
    const { index, target } = cell.column;
    if (target.kind !== 'customItem') return [];
    const isFilled = target.itemId !== null && filledItemIds.has(target.itemId);
    const value = reader.readFirstValue([cell], (text) =>
      isFilled ? undefined : parseCustomValue(text, target.type, dateOrder),
    );
    if (value === null) return [];
    if (target.itemId !== null) filledItemIds.add(target.itemId);
    return { columnIndex: index, value };
  });
}

/** Must run last, after every other value has been read. */
function readMemo(reader: RowReader): string {
  const labeledLines = [...reader.listCells('labeledMemo'), ...reader.leftoverCells]
    .sort((first, second) => first.column.index - second.column.index)
    .map(({ column, text }) => `${column.header}: ${text}`);
  return [...reader.listTexts('memo'), ...labeledLines].join('\n');
}

function getErrorCause({ issues }: z.ZodError): RowError['cause'] {
  return issues.some(({ path }) => path[0] === 'name') ? 'nameTooLong' : 'textTooLong';
}

export function parseRow(
  { rowNumber, cells }: SheetRow,
  { sheet, columns, dateOrder }: ImportSource,
): ImportedCustomer | RowError {
  // An unquoted separator inside a value has shifted the row's cells away from their headers.
  const extraCells = sheet.header ? cells.slice(sheet.header.cells.length) : [];
  if (extraCells.some((cell) => cell !== '')) return { rowNumber, cause: 'extraCells' };

  const reader = new RowReader(cells, columns);
  const exportedId = reader.readFirstValue(
    reader.listCells('id'),
    (text) => uuidSchema.safeParse(text).data,
  );
  // An exported row holds the stored values exactly, so it needs none of the repairs.
  const isExported = exportedId !== null;
  const name = readName(reader, NAME_FIELDS);
  if (name === '' || (!isExported && !/[\p{L}\d]/u.test(name)))
    return { rowNumber, cause: 'noName' };
  if (!isExported && TOTAL_LABEL_PATTERN.test(name)) return { rowNumber, cause: 'totalRow' };
  const reading = readName(reader, READING_FIELDS);

  const values = {
    name,
    nameReading: isExported ? reading : reading.normalize('NFKC'),
    phone: reader.readFirstValue(
      reader.listCells('phone', GOOGLE_VALUE_SEPARATOR),
      (text) => FIELD_SCHEMAS.phone.safeParse(isExported ? text : restoreLeadingZero(text)).data,
    ),
    email: reader.readFirstValue(
      reader.listCells('email', GOOGLE_VALUE_SEPARATOR),
      (text) => FIELD_SCHEMAS.email.safeParse(text).data,
    ),
    birthday: reader.readFirstValue(reader.listCells('birthday'), (text) =>
      parseBirthday(text, dateOrder),
    ),
    gender: reader.readFirstValue(reader.listCells('gender'), parseGender) ?? 'unset',
    address: readAddress(reader),
    alertNote: reader.listTexts('alertNote').join('\n'),
  };
  const lastVisitDate = reader.readFirstValue(reader.listCells('lastVisit'), (text) =>
    parsePastDate(text, dateOrder),
  );
  const tagNames = readTagNames(reader, isExported);
  const customValues = readCustomValues(reader, dateOrder);

  const { data: profile, error } = customerProfileSchema.safeParse({
    ...values,
    phone: values.phone ?? '',
    email: values.email ?? '',
    memo: readMemo(reader),
  });
  if (error) return { rowNumber, cause: getErrorCause(error) };

  const leftoverCount = reader.leftoverCells.length;
  return { exportedId, profile, lastVisitDate, tagNames, customValues, leftoverCount };
}

export function isRowError(result: ImportedCustomer | RowError): result is RowError {
  return 'cause' in result;
}
