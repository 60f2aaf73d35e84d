import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

export interface Cryptography {
  createUuid: () => string;
  /** Returns the digest in lowercase hexadecimal. */
  computeSha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<string>;
}

export const deviceCryptography: Cryptography = {
  createUuid: randomUUID,
  async computeSha256(bytes) {
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
