import { createDefaultDisplayName } from '@benchmark/contracts';
import { randomInt } from 'node:crypto';

const DEFAULT_NAME_COUNT = 10_000;

export function sampleDefaultDisplayName(): string {
  return createDefaultDisplayName(randomInt(DEFAULT_NAME_COUNT));
}
