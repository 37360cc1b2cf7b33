import {CryptoDigestAlgorithm, digest, randomUUID} from 'expo-crypto';

export interface Cryptography {
  /** In lower-case hexadecimal. */
  sha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  uuid(): string;
}

export function createCryptography(): Cryptography {
  return {
    async sha256(bytes) {
      const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes);
      return Array.from(new Uint8Array(hash), byte =>
        byte.toString(16).padStart(2, '0'),
      ).join('');
    },
    uuid: randomUUID,
  };
}
