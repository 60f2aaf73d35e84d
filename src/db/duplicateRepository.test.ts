import { PAGE_SIZE } from '@/domain/page';
import { createTestContext } from '@tests/support/createTestContext';
import { addCustomer } from '@tests/support/records';

import { eraseCustomer } from './customerRepository';
import { listDuplicatePairs } from './duplicateRepository';

let database;

beforeEach(async () => {
  ({ database } = await createTestContext());
});

async function listMatches(customers) {
  for (const values of customers) await addCustomer(database, values);
  return (await listDuplicatePairs(database, 0)).items.map(({ matches }) => matches);
}

describe('listDuplicatePairs', () => {
  it.each([
    ['names that differ in spacing', { name: '佐藤花' }, { name: '佐藤　花' }, ['name']],
    [
      'a name and a phone in two formats',
      { phone: '090-0000-1234' },
      { phone: '09000001234' },
      ['name', 'phone'],
    ],
    [
      'a birthday with and without its year',
      { birthday: '--03-07' },
      { birthday: '1985-03-07' },
      ['name', 'birthday'],
    ],
    [
      "a name that is the other's reading",
      { name: 'サトウハナ', nameReading: 'さとうはな', email: 'hana@example.com' },
      { name: '佐藤 花', nameReading: 'さとう はな', email: 'Hana@example.com' },
      ['reading', 'email'],
    ],
    [
      'different kanji with the same reading and phone',
      { name: '斉藤 花', nameReading: 'さいとう はな', phone: '09000001234' },
      { name: '齋藤 花', nameReading: 'サイトウ ハナ', phone: '09000001234' },
      ['reading', 'phone'],
    ],
  ])('suggests %s', async (_title, first, second, expected) => {
    expect(await listMatches([first, second])).toEqual([expected]);
  });

  it.each([
    [
      'siblings who share a phone and an email',
      { name: 'Sato Hana', phone: '09000001234', email: 'sato@example.com' },
      { name: 'Sato Ken', phone: '09000001234', email: 'sato@example.com' },
    ],
    ['namesakes with different birthdays', { birthday: '1985-03-07' }, { birthday: '1990-03-07' }],
    [
      'people who share only a reading',
      { name: '伊藤 優', nameReading: 'いとう ゆう' },
      { name: '伊東 悠', nameReading: 'いとう ゆう' },
    ],
  ])('does not suggest %s', async (_title, first, second) => {
    expect(await listMatches([first, second])).toEqual([]);
  });

  it('does not suggest a deleted customer', async () => {
    const { id } = await addCustomer(database);
    await database.transaction((transaction) => eraseCustomer(transaction, id));

    expect(await listMatches([{}])).toEqual([]);
  });

  it('lists each pair once across pages', async () => {
    for (let index = 0; index < 9; index++) await addCustomer(database);

    const firstPage = await listDuplicatePairs(database, 0);
    const secondPage = await listDuplicatePairs(database, firstPage.nextCursor);

    const pairKeys = [...firstPage.items, ...secondPage.items].map(({ first, second }) =>
      [first.id, second.id].sort().join(),
    );
    expect(firstPage.items).toHaveLength(PAGE_SIZE);
    expect([pairKeys.length, new Set(pairKeys).size]).toEqual([36, 36]);
  });
});
