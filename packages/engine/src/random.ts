type RandomState = [number, number, number, number];

/** Returns the next unsigned 32-bit integer of a sequence. */
export type RandomSource = () => number;

export const UINT32_RANGE = 0x1_0000_0000;

/** The fractional bits of the square roots of 2, 3, 5 and 7; any distinct values would serve. */
const INITIAL_HASH_STATE: RandomState = [0x6a09e667, 0xbb67ae85, 0x3c6ef372, 0xa54ff53a];

function rotateLeft(value: number, bitCount: number): number {
  return (value << bitCount) | (value >>> (32 - bitCount));
}

/** The MurmurHash3 finalizer: a bijection in which every input bit affects every output bit. */
function mixBits(value: number): number {
  const firstRound = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const secondRound = Math.imul(firstRound ^ (firstRound >>> 13), 0xc2b2ae35);
  return (secondRound ^ (secondRound >>> 16)) >>> 0;
}

/** Each code unit of `seed` changes all four words, because each word is mixed into the next. */
export function hashSeed(seed: string): RandomState {
  let [word0, word1, word2, word3] = INITIAL_HASH_STATE;
  for (let index = 0; index < seed.length; index += 1) {
    word0 = mixBits(word0 + word3 + seed.charCodeAt(index));
    word1 = mixBits(word1 + word0);
    word2 = mixBits(word2 + word1);
    word3 = mixBits(word3 + word2);
  }
  return [word0, word1, word2, word3];
}

/** xoshiro128** by Blackman and Vigna. Its output is part of the replay format. */
export function createXoshiro128(state: RandomState): RandomSource {
  let [word0, word1, word2, word3] = state;
  return () => {
    const output = Math.imul(rotateLeft(Math.imul(word1, 5), 7), 9) >>> 0;
    const shiftedWord1 = word1 << 9;
    word2 ^= word0;
    word3 ^= word1;
    word1 ^= word2;
    word0 ^= word3;
    word2 ^= shiftedWord1;
    word3 = rotateLeft(word3, 11);
    return output;
  };
}

export function createRandomSource(seed: string): RandomSource {
  return createXoshiro128(hashSeed(seed));
}

/** `min` and `max` are inclusive. Rejection sampling prevents modulo bias. */
export function sampleInteger(random: RandomSource, min: number, max: number): number {
  const valueCount = max - min + 1;
  const unbiasedLimit = UINT32_RANGE - (UINT32_RANGE % valueCount);
  let value = random();
  while (value >= unbiasedLimit) {
    value = random();
  }
  return min + (value % valueCount);
}

/** Returns `count` distinct integers from `min` to `max` inclusive, in random order. */
export function sampleDistinctIntegers(random: RandomSource, count: number, min: number, max: number): number[] {
  if (count > max - min + 1) {
    throw new RangeError(`count must be at most ${max - min + 1}, received ${count}`);
  }
  const values = new Set<number>();
  while (values.size < count) {
    values.add(sampleInteger(random, min, max));
  }
  return Array.from(values);
}
