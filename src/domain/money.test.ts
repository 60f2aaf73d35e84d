import fc from 'fast-check';

import { formatYen, MAX_PRICE, parseYen } from './money';

describe('parseYen', () => {
  it.each(['5000', '５０００', '5,000', '¥5000', '￥５，０００', ' 5000円 '])(
    'reads %j as 5000',
    (text) => {
      expect(parseYen(text)).toBe(5000);
    },
  );

  it.each(['', '-1', '12.5', '5,00', '1e3', 'free'])('rejects %j', (text) => {
    expect(parseYen(text)).toBeUndefined();
  });

  it('reads back every amount that formatYen writes', () => {
    fc.assert(
      fc.property(fc.nat(MAX_PRICE), (amount) => {
        expect(parseYen(formatYen(amount))).toBe(amount);
      }),
    );
  });
});
