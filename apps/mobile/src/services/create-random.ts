import type { Random } from './services';

const FREE_SEED_BYTE_COUNT = 16;

/** The part of the Web Crypto API that expo-crypto also provides. */
interface CryptoSource {
  randomUUID: () => string;
  getRandomValues: (bytes: Uint8Array<ArrayBuffer>) => Uint8Array;
}

export function createRandom(crypto: CryptoSource): Random {
  return {
    createUuid: () => crypto.randomUUID(),
    createFreeSeed() {
      const bytes = crypto.getRandomValues(new Uint8Array(FREE_SEED_BYTE_COUNT));
      return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
    createInteger: (upperBound) => Math.floor(Math.random() * upperBound),
  };
}
