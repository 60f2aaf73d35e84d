import { createTestContext } from '@tests/support/createTestContext';
import { addCustomer } from '@tests/support/records';

import { listProfileMatchIds } from './customerSearchRepository';

const FILTER = { terms: ['tea'], tagIds: [], sort: 'reading' };

async function addCustomers(database, count, buildValues) {
  const ids = [];
  for (let index = 0; index < count; index++) {
    const suffix = String(index).padStart(3, '0');
    ids.push((await addCustomer(database, buildValues(suffix))).id);
  }
  return ids;
}

async function listAllPages(database, offset = 0) {
  const { items, nextCursor } = await listProfileMatchIds(database, FILTER, offset);
  return nextCursor === null ? items : [...items, ...(await listAllPages(database, nextCursor))];
}

describe('listProfileMatchIds', () => {
  it.each([
    ['few', 3],
    ['most', 70],
  ])(
    'pages through name matches, then the others, when %s memos match',
    async (_share, memoCount) => {
      const { database } = await createTestContext();
      await addCustomers(database, 5, (suffix) => ({ name: `Baba ${suffix}` }));
      const memoIds = await addCustomers(database, memoCount, (suffix) => ({
        name: `Aoki ${suffix}`,
        memo: 'tea',
      }));
      const nameIds = await addCustomers(database, 35, (suffix) => ({ name: `Teague ${suffix}` }));

      expect(await listAllPages(database)).toEqual([...nameIds, ...memoIds]);
    },
  );
});
