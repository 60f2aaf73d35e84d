import { describe, expect, it } from 'vitest';

import { getMemberSource } from './jsonSource.js';

describe('getMemberSource', () => {
  it.each([
    ['the first member', '{"payload":1.50,"b":2}', '1.50'],
    ['the last member', ' {\n "a": [1, 2],\n "payload" : { "x": [] }\n}\n', '{ "x": [] }'],
    ['a nested member of the same name', '{"payload":1,"a":{"payload":2}}', '1'],
    ['the name as a value', '{"payload":1,"a":"payload"}', '1'],
    ['punctuation in a string', String.raw`{"payload":"\"}],:{","a":1}`, String.raw`"\"}],:{"`],
    ['a string that ends in a backslash', String.raw`{"a":"\\","payload":null}`, 'null'],
    ['an escape in the name', String.raw`{"p\u0061yload":true}`, 'true'],
    ['a repeated name', '{"payload":1,"payload":2}', '2'],
  ])('handles %s', (_condition, objectText, expected) => {
    expect(getMemberSource(objectText, 'payload')).toBe(expected);
  });

  it('throws when the member is absent', () => {
    expect(() => getMemberSource('{}', 'payload')).toThrow('no member payload');
  });
});
