import { buildSaleLine } from '@tests/support/records';

import {
  createSaleFormSchema,
  parseDiscount,
  saleLineFormSchema,
  toSaleFormValues,
} from './saleForm';

describe('parseDiscount', () => {
  const lines = [buildSaleLine({ unitPrice: 3333 })];

  it.each([
    ['', 'yen', 0],
    ['５００', 'yen', 500],
    ['¥1,000', 'yen', 1000],
    ['10', 'percent', 333],
    ['１０％', 'percent', 333],
    ['100', 'percent', 3333],
  ])('parses "%s" in %s to %d yen', (discountText, discountUnit, expected) => {
    expect(parseDiscount({ lines, discountText, discountUnit })).toBe(expected);
  });

  it('accepts an amount above the maximum price when the subtotal covers it', () => {
    const largeLines = [buildSaleLine({ unitPrice: 9_999_999, qty: 2 })];

    expect(
      parseDiscount({ lines: largeLines, discountText: '15000000', discountUnit: 'yen' }),
    ).toBe(15_000_000);
  });

  it.each([
    ['-1', 'yen'],
    ['1.5', 'yen'],
    ['10000000', 'yen'],
    ['101', 'percent'],
    ['half', 'percent'],
  ])('rejects "%s" in %s', (discountText, discountUnit) => {
    expect(parseDiscount({ lines, discountText, discountUnit })).toBeUndefined();
  });
});

describe('createSaleFormSchema', () => {
  function listErrorPaths(draftValues, formValues = {}) {
    const draft = {
      date: '2027-01-14',
      time: 720,
      customerId: null,
      reservationId: null,
      lines: [],
      discount: 0,
      payMethod: 'cash',
      ...draftValues,
    };
    const result = createSaleFormSchema(draft).safeParse({
      ...toSaleFormValues(draft),
      ...formValues,
    });
    return result.error?.issues.flatMap(({ path }) => path) ?? [];
  }

  it('requires a line for a new walk-in sale', () => {
    expect(listErrorPaths({})).toEqual(['lines']);
  });

  it('accepts a reservation without lines', () => {
    expect(listErrorPaths({ reservationId: 'reservation' })).toEqual([]);
  });

  it('reports an invalid discount on its field', () => {
    expect(listErrorPaths({ lines: [buildSaleLine()] }, { discountText: 'x' })).toEqual([
      'discountText',
    ]);
  });
});

describe('saleLineFormSchema', () => {
  const values = { nameSnapshot: 'Gift wrap', unitPrice: '300', qty: '2' };

  it('parses a blank quantity to 1', () => {
    expect(saleLineFormSchema.parse({ ...values, qty: '' }).qty).toBe(1);
  });

  it.each(['0', '1000', '1.5'])('rejects the quantity %s', (qty) => {
    expect(saleLineFormSchema.safeParse({ ...values, qty }).success).toBe(false);
  });
});
