import { parseFile } from '@tests/support/importFiles';

const parseProfile = (text) => parseFile(text).profiles[0];

describe('a hand-made Japanese sheet', () => {
  it('maps its headers', () => {
    const profile = parseProfile(
      'お名前,フリガナ,ＴＥＬ,生年月日（和暦）,性別\n青木　凛,ｱｵｷ ﾘﾝ,０９０－００００－０００１,平成2年1月5日,女',
    );

    expect(profile).toMatchObject({
      name: '青木　凛',
      nameReading: 'アオキ リン',
      phone: '090-0000-0001',
      birthday: '1990-01-05',
      gender: 'female',
    });
  });

  it.each([
    ['8000000002', '08000000002'],
    ['300000003', '0300000003'],
    ['4155550100', '4155550100'],
  ])('reads the phone number %s as %s', (text, expectedPhone) => {
    expect(parseProfile(`氏名,電話\n青木,${text}`).phone).toBe(expectedPhone);
  });

  it('joins an address from large to small', () => {
    expect(
      parseProfile('氏名,住所,都道府県,郵便番号\n青木,練馬区1-2,東京都,176-0000').address,
    ).toBe('176-0000 東京都 練馬区1-2');
  });

  it('keeps an unreadable value in the memo', () => {
    expect(parseProfile('氏名,誕生日,備考\n青木,春ごろ,常連')).toMatchObject({
      birthday: null,
      memo: '常連\n誕生日: 春ごろ',
    });
  });

  it.each(['誕生日', '最終来院日'])('keeps a future %s in the memo', (header) => {
    expect(parseProfile(`氏名,${header}\n青木,2985/3/7`).memo).toBe(`${header}: 2985/3/7`);
  });

  it.each(['患者氏名（カナ）', 'フリガナ（患者名）', 'お客様名ふりがな'])(
    'reads the column %s as the reading',
    (header) => {
      expect(parseProfile(`患者氏名,${header}\n青木 凛,アオキ リン`).nameReading).toBe(
        'アオキ リン',
      );
    },
  );

  it("keeps an address's reading out of the address", () => {
    expect(parseProfile('氏名,住所,住所（カナ）\n青木,練馬区,ネリマク').address).toBe('練馬区');
  });

  it('keeps an unknown column in the memo', () => {
    expect(parseProfile('氏名,担当\n青木,森').memo).toBe('担当: 森');
  });

  it('sends a column to the custom item of the same name', () => {
    const items = [{ id: 'a', label: '身長', type: 'number', choices: [], order: 0, active: true }];

    expect(parseFile('氏名,身長\n青木,１６２．５', items).customers[0].customValues).toEqual([
      { columnIndex: 1, value: 162.5 },
    ]);
  });
});

describe('a Google Contacts file', () => {
  const FILE = [
    'First Name,Last Name,Phonetic First Name,Phonetic Last Name,Labels,Phone 1 - Label,Phone 1 - Value',
    '凛,青木,りん,あおき,Regular ::: * myContacts,Mobile,090-0000-0001 ::: 03-0000-0002',
    'Zoë,Tester,,,* myContacts,,',
  ].join('\n');

  it('puts the family name first only in a Japanese name', () => {
    expect(parseFile(FILE).profiles).toMatchObject([
      { name: '青木 凛', nameReading: 'あおき りん' },
      { name: 'Zoë Tester' },
    ]);
  });

  it("makes tags of the owner's labels only", () => {
    expect(parseFile(FILE).customers.map(({ tagNames }) => tagNames)).toEqual([['Regular'], []]);
  });

  it('keeps a second phone number in the memo', () => {
    expect(parseProfile(FILE)).toMatchObject({
      phone: '090-0000-0001',
      memo: 'Phone 1 - Value: 03-0000-0002',
    });
  });
});

describe('a Square file', () => {
  const FILE = [
    'First Name,Last Name,Phone Number,Street Address 1,City,State,Square Customer ID,Last Visit',
    "Rin,Tester,'+819000000001,9-9 Higashi,Nerima,Tokyo,Z9,2026-11-02",
  ].join('\n');

  it('maps its profile columns', () => {
    expect(parseProfile(FILE)).toMatchObject({
      phone: '+819000000001',
      address: '9-9 Higashi, Nerima, Tokyo',
      memo: null,
    });
  });

  it('reads the last visit', () => {
    expect(parseFile(FILE).customers[0].lastVisitDate).toBe('2026-11-02');
  });
});

describe('a Fresha file', () => {
  it('prefers the name parts to the whole name', () => {
    const profile = parseProfile(
      'Client ID,First Name,Last Name,Full Name,Mobile Number,Note\n7,凛,青木,凛 青木,+81 90 0000 0001,Quiet',
    );

    expect(profile).toMatchObject({ name: '青木 凛', phone: '+81 90 0000 0001', memo: 'Quiet' });
  });
});

describe('a row that cannot be imported', () => {
  it.each([
    ['noName', ',memo'],
    ['totalRow', '合計,12'],
    ['nameTooLong', `${'名'.repeat(61)},`],
    ['textTooLong', `Rin,${'x'.repeat(100_001)}`],
    ['extraCells', 'Rin,tea,no sugar'],
  ])('is reported with its number and the cause %s', (cause, row) => {
    expect(parseFile(`Name,Memo\n${row}`).rowErrors).toEqual([{ rowNumber: 2, cause }]);
  });
});
