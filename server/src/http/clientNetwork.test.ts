import { describe, expect, it } from 'vitest';

import { getClientNetwork } from './clientNetwork.js';

describe('getClientNetwork', () => {
  it.each([
    ['192.0.2.1', '192.0.2.1'],
    ['::ffff:192.0.2.1', '192.0.2.1'],
    ['192.0.2.1:50123', '192.0.2.1'],
    ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::'],
    ['[2001:db8:1:2::9]:50123', '2001:db8:1:2::'],
    ['fe80::1%eth0', 'fe80::'],
    ['not an address', 'unknown'],
    [undefined, 'unknown'],
  ])('maps %s to %s', (ip, expected) => {
    expect(getClientNetwork(ip)).toBe(expected);
  });
});
