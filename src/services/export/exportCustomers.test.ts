import fc from 'fast-check';

import { listCustomersByIds } from '@/db/customerRepository';
import { listCustomItems } from '@/db/customItemRepository';
import { listTags } from '@/db/tagRepository';
import { customerProfileSchema, GENDERS } from '@/domain/customer';
import { createI18n } from '@/i18n/i18n';
import { createTestContext } from '@tests/support/createTestContext';
import { importFile, parseFile } from '@tests/support/importFiles';
import { addCustomer, addCustomItem, addTag } from '@tests/support/records';

import { mergeCustomers } from '../mergeCustomers';
import { exportCustomers } from './exportCustomers';

const TAG_NAMES = ['VIP', 'Tea, green', '* starred', '=tag'];
const FRAGMENTS = [
  '花',
  'ｻﾄｳ',
  'Zoë',
  '𠮷',
  '😀',
  '0',
  '12',
  ' ',
  '　',
  ',',
  ';',
  '"',
  "'",
  '=',
  '+',
  '-',
  '@',
  ':::',
  '合計',
];

const createTextArbitrary = (fragments) =>
  fc.string({ unit: fc.constantFrom(...fragments), maxLength: 6 }).map((text) => text.trim());
const lineArbitrary = createTextArbitrary(FRAGMENTS);
const paragraphArbitrary = createTextArbitrary([...FRAGMENTS, '\n']);

const customerArbitrary = fc.record({
  profile: fc
    .record({
      name: lineArbitrary.filter((name) => name !== ''),
      nameReading: lineArbitrary,
      phone: fc.constantFrom('', '09000000001', '9000000001', '+81 90-0000-0001', '03-0000-0002'),
      email: fc.constantFrom('', 'rin@example.com', '-rin@example.com'),
      birthday: fc.constantFrom(null, '1985-03-07', '--02-29'),
      gender: fc.constantFrom(...GENDERS),
      address: paragraphArbitrary,
      memo: paragraphArbitrary,
      alertNote: paragraphArbitrary,
    })
    .map((values) => customerProfileSchema.parse(values)),
  lastVisitDate: fc.constantFrom(null, '2026-11-02'),
  tagNames: fc.subarray(TAG_NAMES),
  valuesByType: fc.record(
    {
      text: paragraphArbitrary.filter((text) => text !== ''),
      number: fc.constantFrom(0, -5, 162.5),
      date: fc.constant('2020-01-02'),
      yesno: fc.boolean(),
      choice: fc.constantFrom('Curly', '-'),
    },
    { requiredKeys: [] },
  ),
});

async function addCustomers(database, customers) {
  const tagIdsByName = {};
  for (const name of TAG_NAMES) tagIdsByName[name] = (await addTag(database, { name })).id;
  for (const type of ['text', 'number', 'date', 'yesno', 'choice']) {
    await addCustomItem(database, { id: type, label: `Phone (${type})`, type });
  }

  const customerIds = [];
  for (const { profile, lastVisitDate, tagNames, valuesByType } of customers) {
    const tagIds = tagNames.map((name) => tagIdsByName[name]);
    const values = {
      ...profile,
      importedLastVisitDate: lastVisitDate,
      tagIds,
      custom: valuesByType,
    };
    customerIds.push((await addCustomer(database, values)).id);
  }
  return customerIds;
}

/** Returns the customers with names in place of the ids of their tags and custom items. */
async function describeCustomers(database, customerIds) {
  const tags = await listTags(database);
  const items = await listCustomItems(database);
  const customers = await listCustomersByIds(database, customerIds);
  return customers
    .sort((first, second) => first.id.localeCompare(second.id))
    .map(({ tagIds, custom, createdAt, updatedAt, ...fields }) => ({
      ...fields,
      tagNames: tags
        .filter(({ id }) => tagIds.includes(id))
        .map(({ name }) => name)
        .sort(),
      values: items
        .map(({ id, label, type }) => [label, type, custom[id]])
        .filter(([, , value]) => value !== undefined)
        .sort(),
    }));
}

async function exportToText(context, language = 'en') {
  await exportCustomers(context, createI18n(language).t);
  return context.adapters.sharing.sharedItems[0].content;
}

describe('exportCustomers', () => {
  it.each(['en', 'ja'])('writes a %s file that a new phone imports unchanged', async (language) => {
    const property = fc.asyncProperty(
      fc.array(customerArbitrary, { minLength: 1, maxLength: 12, size: 'max' }),
      async (customers) => {
        const oldPhone = await createTestContext();
        const newPhone = await createTestContext();
        const customerIds = await addCustomers(oldPhone.database, customers);

        await importFile(newPhone, await exportToText(oldPhone, language));

        expect(await describeCustomers(newPhone.database, customerIds)).toEqual(
          await describeCustomers(oldPhone.database, customerIds),
        );
      },
    );

    await fc.assert(property, { numRuns: 20 });
  });

  it("writes a merged customer's joined notes so that they import again", async () => {
    const context = await createTestContext();
    const addWithNotes = (letter) =>
      addCustomer(context.database, { memo: letter.repeat(32_767), alertNote: letter.repeat(500) });
    const [first, second] = [await addWithNotes('a'), await addWithNotes('b')];
    await mergeCustomers(context, {
      firstId: first.id,
      secondId: second.id,
      choices: {},
      memoNote: null,
    });

    expect(parseFile(await exportToText(context)).profiles).toMatchObject([
      {
        memo: `${first.memo}\n\n${second.memo}`,
        alertNote: `${first.alertNote}\n${second.alertNote}`,
      },
    ]);
  });

  it('starts with the byte order mark that Excel needs', async () => {
    const context = await createTestContext();
    await addCustomer(context.database);

    expect(await exportToText(context, 'ja')).toMatch(/^\uFEFF名前,/);
  });

  it('writes every customer of a list longer than one batch', async () => {
    const context = await createTestContext();
    await importFile(context, `Name\n${'Aoki\n'.repeat(501)}`);

    expect(parseFile(await exportToText(context)).customers).toHaveLength(501);
  });

  it('shares nothing without customers', async () => {
    expect(await exportCustomers(await createTestContext(), createI18n('en').t)).toBe('empty');
  });
});
