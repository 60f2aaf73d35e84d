import { buildContactUrl } from './contactUrl';

describe('buildContactUrl', () => {
  it.each([
    ['call', '+81 (90) 0000-1234', 'tel:+819000001234'],
    ['message', '090-0000-1234', 'sms:09000001234'],
    ['email', 'hana?s@example.com', 'mailto:hana%3Fs@example.com'],
  ])('builds the %s URL of %s', (method, address, expected) => {
    expect(buildContactUrl(method, address)).toBe(expected);
  });
});
