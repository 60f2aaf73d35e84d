import {
  createOptionalIntegerSchema,
  createRequiredTextSchema,
  createYenSchema,
} from './validation';

describe('createRequiredTextSchema', () => {
  it('counts code points after trimming', () => {
    expect(createRequiredTextSchema(2).parse(' 𠮷田　')).toBe('𠮷田');
  });

  it('rejects text of only spaces', () => {
    expect(createRequiredTextSchema(2).safeParse(' 　').success).toBe(false);
  });

  it('rejects text over maxLength', () => {
    expect(createRequiredTextSchema(2).safeParse('abc').success).toBe(false);
  });
});

describe('createYenSchema', () => {
  it('rejects an amount over the maximum price', () => {
    expect(createYenSchema().safeParse('10,000,000').success).toBe(false);
  });
});

describe('createOptionalIntegerSchema', () => {
  it('reads full-width digits', () => {
    expect(createOptionalIntegerSchema(1, 99).parse('６０')).toBe(60);
  });

  it('reads blank text as null', () => {
    expect(createOptionalIntegerSchema(1, 99).parse(' ')).toBeNull();
  });
});
