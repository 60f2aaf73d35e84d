import { deviceCryptography } from './cryptography';

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digest: (algorithm, bytes) => require('node:crypto').subtle.digest(algorithm, bytes),
}));

describe('computeSha256', () => {
  it('returns two lowercase hexadecimal digits for each byte of the digest', async () => {
    const bytes = new TextEncoder().encode('abc');

    // The digest contains the bytes 0x01, 0x03 and 0x00.
    expect(await deviceCryptography.computeSha256(bytes)).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });
});
