import { createCustomerInput } from './customer';
import { buildMergedCustomer, listMergeConflicts } from './customerMerge';

function buildPair(firstValues, secondValues) {
  return {
    first: createCustomerInput({ id: 'first', name: '佐藤 花', ...firstValues }),
    second: createCustomerInput({ id: 'second', name: '佐藤 花', ...secondValues }),
  };
}

describe('listMergeConflicts', () => {
  it.each([
    ['phone', '090-0000-1111', '090-0000-2222'],
    ['email', 'a-b@example.com', 'ab@example.com'],
    ['address', '1-23', '12-3'],
    ['birthday', '1985-03-07', '1986-03-07'],
    ['birthday', '--03-08', '1985-03-07'],
    ['gender', 'female', 'other'],
  ])('lists the %s values %s and %s', (key, first, second) => {
    expect(listMergeConflicts(buildPair({ [key]: first }, { [key]: second }))).toEqual([
      { type: 'field', key, values: { first, second } },
    ]);
  });

  it.each([
    ['name', '佐藤花', '佐藤　花'],
    ['phone', '090-0000-1111', '09000001111'],
    ['email', null, 'hana@example.com'],
    ['birthday', '--03-07', '1985-03-07'],
    ['gender', 'unset', 'female'],
  ])('does not list the %s values %s and %s', (key, first, second) => {
    expect(listMergeConflicts(buildPair({ [key]: first }, { [key]: second }))).toEqual([]);
  });

  it('lists only the custom values that both have and that differ', () => {
    const pair = buildPair(
      { custom: { member: true, hair: 'curly', level: 1 } },
      { custom: { member: false, hair: 'curly', size: 0 } },
    );

    expect(listMergeConflicts(pair)).toEqual([
      { type: 'custom', key: 'member', values: { first: true, second: false } },
    ]);
  });
});

describe('buildMergedCustomer', () => {
  it("takes the chosen value, and the first customer's without a choice", () => {
    const pair = buildPair({ phone: '1', address: 'Aoba' }, { phone: '2', address: 'Izumi' });

    expect(buildMergedCustomer(pair, { phone: 'second' }, null)).toMatchObject({
      id: 'first',
      phone: '2',
      address: 'Aoba',
    });
  });

  it('fills in what the first customer lacks', () => {
    const secondValues = { email: 'hana@example.com', gender: 'female', birthday: '1985-03-07' };

    expect(
      buildMergedCustomer(buildPair({ birthday: '--03-07' }, secondValues), {}, null),
    ).toMatchObject(secondValues);
  });

  it('joins the memos and appends the note', () => {
    const pair = buildPair({ memo: 'Likes tea' }, { memo: 'Comes by car' });

    expect(buildMergedCustomer(pair, {}, 'Phone: 2').memo).toBe(
      'Likes tea\n\nComes by car\n\nPhone: 2',
    );
  });

  it.each([
    ['Latex', 'Asthma', 'Latex\nAsthma'],
    ['Latex', 'Latex', 'Latex'],
    [null, null, null],
  ])('joins the alert notes %s and %s', (first, second, expected) => {
    const pair = buildPair({ alertNote: first }, { alertNote: second });

    expect(buildMergedCustomer(pair, {}, null).alertNote).toBe(expected);
  });

  it('keeps the custom values of both', () => {
    const pair = buildPair(
      { custom: { member: true, hair: 'curly', level: 1 } },
      { custom: { member: false, hair: 'wavy', size: 0 } },
    );

    expect(buildMergedCustomer(pair, { member: 'second' }, null).custom).toEqual({
      member: false,
      hair: 'curly',
      level: 1,
      size: 0,
    });
  });

  it('keeps the later imported last visit', () => {
    const pair = buildPair(
      { importedLastVisitDate: '2026-01-01' },
      { importedLastVisitDate: '2026-06-01' },
    );

    expect(buildMergedCustomer(pair, {}, null).importedLastVisitDate).toBe('2026-06-01');
  });
});
