import { createCustomerInput } from './customer';
import { createCustomerFormSchema, toCustomerFormValues } from './customerForm';
import { decodeValidationMessage } from './validation';

const CUSTOM_ITEMS = [
  { id: 'hairType', label: 'Hair type', type: 'text', choices: [], order: 0, active: true },
  { id: 'height', label: 'Height', type: 'number', choices: [], order: 1, active: false },
];

const CUSTOMER = createCustomerInput({
  id: 'customer',
  name: 'Sato Hana',
  birthday: '--03-05',
  custom: { hairType: 'curly', height: 160 },
  importedLastVisitDate: '2026-12-18',
});

function parseForm(changes = {}) {
  const values = { ...toCustomerFormValues(CUSTOMER, CUSTOM_ITEMS), ...changes };
  return createCustomerFormSchema(CUSTOMER, CUSTOM_ITEMS).safeParse(values);
}

describe('createCustomerFormSchema', () => {
  it('parses an unchanged form to the same customer, with the values that it does not show', () => {
    expect(parseForm().data).toEqual(CUSTOMER);
  });

  it('removes a cleared custom value and keeps an inactive one', () => {
    expect(parseForm({ custom: { hairType: '' } }).data.custom).toEqual({ height: 160 });
  });

  it.each([
    ['name', `  ${'𠮷'.repeat(60)} `, '𠮷'.repeat(60)],
    ['phone', '０９０ー００００ー１２３４', '090-0000-1234'],
    ['phone', '+81 (90) 0000 1234', '+81 (90) 0000 1234'],
    ['email', 'ｈａｎａ..s.＠example.jp', 'hana..s.@example.jp'],
    ['memo', ' \n ', null],
  ])('parses the %s %j', (field, text, expected) => {
    expect(parseForm({ [field]: text }).data[field]).toBe(expected);
  });

  it.each([
    ['name', ' 　', 'validation.required'],
    ['name', 'a'.repeat(61), 'validation.tooLong'],
    ['phone', 'call me', 'validation.phone'],
    ['phone', '--', 'validation.phone'],
    ['email', 'hana@example', 'validation.email'],
  ])('rejects the %s %j', (field, text, expectedKey) => {
    const [issue] = parseForm({ [field]: text }).error.issues;

    expect([issue.path, decodeValidationMessage(issue.message).key]).toEqual([
      [field],
      expectedKey,
    ]);
  });
});
