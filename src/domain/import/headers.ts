import { normalizeSearchText } from '../search';

/**
 * The headers that each field has in hand-made sheets, Google Contacts, Square, Fresha and this
 * app's export, separated by `|`. `#` stands for any number.
 */
const FIELD_HEADERS = {
  name: '氏名|名前|お名前|ご氏名|姓名|顧客名|顧客氏名|お客様名|お客さま名|患者名|患者氏名|生徒名|生徒氏名|会員名|name|full name|customer|customer name|client|client name|patient name|student name|display name',
  familyName: '姓|苗字|名字|氏名 姓|last name|family name|surname',
  givenName: '名|氏名 名|first name|given name',
  middleName: 'ミドルネーム|middle name|additional name',
  nameReading:
    'ふりがな|よみがな|読み仮名|読みがな|よみ|読み|かな|reading|name reading|furigana|kana|phonetic name|yomi name',
  familyNameReading: 'せい|phonetic last name|family name yomi',
  givenNameReading: 'めい|phonetic first name|given name yomi',
  phone:
    '電話|電話番号|電話番号#|お電話番号|携帯|携帯番号|携帯電話|携帯電話番号|自宅電話|連絡先|tel|tel#|phone|phone#|phone number|phone no|phone # value|telephone|mobile|mobile number|mobile phone|cell|cell phone|home phone',
  email:
    'メール|メールアドレス|メールアドレス#|eメール|eメールアドレス|メアド|mail|email|email#|email address|email # value',
  birthday: '生年月日|誕生日|お誕生日|birthday|birth date|date of birth|dob',
  gender: '性別|gender|sex',
  postalCode: '郵便番号|〒|postal code|post code|zip|zip code|address # postal code',
  region: '都道府県|state|prefecture|province|region|address # region',
  city: '市区町村|市町村|city|area|address # city',
  address:
    '住所|ご住所|住所#|番地|建物名|address|address#|address line #|street|street address|street address #|apartment suite|address # formatted|address # street|address # extended address',
  memo: 'メモ|備考|備考欄|特記事項|コメント|memo|note|notes|comment|comments|remarks',
  alertNote: '注意事項|注意メモ|アレルギー|禁忌|alert note|alert|allergy|allergies|staff alert',
  tags: 'タグ|ラベル|グループ|tag|tags|labels|groups|group membership',
  lastVisit:
    '最終来店|最終来店日|前回来店日|最終来院|最終来院日|前回来院日|最終利用日|last visit|last visit date|last appointment',
  id: 'najimi id',
  // Bookkeeping of other tools, which means nothing to the owner.
  skip: 'photo|file as|phone # label|phone # type|email # label|email # type|address # label|address # type|square customer id|client id|creation source|instant profile',
} as const;

export type ImportField = keyof typeof FIELD_HEADERS;

export const IMPORT_FIELDS = Object.keys(FIELD_HEADERS) as ImportField[];

function normalizeHeader(header: string): string {
  return normalizeSearchText(header)
    .replace(/\d+/g, '#')
    .replace(/必須|任意|[^\p{L}#〒]/gu, '');
}

const FIELDS_BY_HEADER = new Map(
  IMPORT_FIELDS.flatMap((field) =>
    FIELD_HEADERS[field].split('|').map((header) => [normalizeHeader(header), field] as const),
  ),
);

/** Marks a column as the reading of another: 氏名（カナ）, フリガナ 姓. */
const READING_MARK_PATTERN = /ふりがな|よみがな|かな|よみ/;

const READING_FIELDS_BY_FIELD: Partial<Record<ImportField, ImportField>> = {
  name: 'nameReading',
  familyName: 'familyNameReading',
  givenName: 'givenNameReading',
};

/**
 * Recognizes `header` as a whole, else as the reading of a known column, else without a remark in
 * brackets: "Birthday (y/m/d)".
 */
export function findFieldByHeader(header: string): ImportField | undefined {
  const normalizedHeader = normalizeHeader(header);
  const field = FIELDS_BY_HEADER.get(normalizedHeader);
  if (field) return field;

  const unmarkedField = FIELDS_BY_HEADER.get(normalizedHeader.replace(READING_MARK_PATTERN, ''));
  if (unmarkedField) return READING_FIELDS_BY_FIELD[unmarkedField];

  return FIELDS_BY_HEADER.get(normalizeHeader(header.replace(/[(（].*[)）]/, '')));
}

export function countKnownHeaders(cells: string[]): number {
  return cells.filter((cell) => findFieldByHeader(cell) !== undefined).length;
}
