import {
  createCustomValueSchema,
  createCustomValuesSchema,
  toCustomFormValues,
} from './customValue';

function buildItem(id, type, active = true) {
  return { id, label: id, type, choices: [], order: 0, active };
}

describe('createCustomValueSchema', () => {
  it.each([
    ['text', ' curly ', 'curly'],
    ['number', '0', 0],
    ['number', '１６５．５', 165.5],
    ['number', '1,234,567', 1234567],
    ['number', 'ー3', -3],
    ['number', '.5', 0.5],
    ['date', '2027-01-14', '2027-01-14'],
    ['yesno', 'true', true],
    ['yesno', 'false', false],
    ['choice', 'Wavy', 'Wavy'],
  ])('parses the %s text %j to %j', (type, text, expectedValue) => {
    expect(createCustomValueSchema(type).parse(text)).toBe(expectedValue);
  });

  it.each(['text', 'number', 'date', 'yesno', 'choice'])('parses blank %s text to null', (type) => {
    expect(createCustomValueSchema(type).parse(' ')).toBeNull();
  });

  it.each([
    ['number', '12cm'],
    ['number', '1,5'],
    ['number', '1e3'],
    ['number', '1234567890123456'],
    ['date', '2027-02-30'],
    ['yesno', 'maybe'],
  ])('rejects the %s text %j', (type, text) => {
    expect(createCustomValueSchema(type).safeParse(text).success).toBe(false);
  });
});

describe('createCustomValuesSchema', () => {
  it('returns the stored values for an unchanged form', () => {
    const items = [
      buildItem('size', 'number'),
      buildItem('consent', 'yesno'),
      buildItem('job', 'text'),
    ];
    const storedValues = { size: 0, consent: false };

    const formValues = toCustomFormValues(items, storedValues);

    expect(createCustomValuesSchema(items, storedValues).parse(formValues)).toEqual(storedValues);
  });

  it('removes a cleared value', () => {
    const schema = createCustomValuesSchema([buildItem('job', 'text')], { job: 'Nurse' });

    expect(schema.parse({ job: '' })).toEqual({});
  });

  it('keeps the value of an inactive item', () => {
    const schema = createCustomValuesSchema([buildItem('job', 'text', false)], { job: 'Nurse' });

    expect(schema.parse({})).toEqual({ job: 'Nurse' });
  });
});
