import { createDefaultDisplayName, normalizeDisplayName, validateDisplayName } from '@benchmark/contracts';
import { useState } from 'react';
import { useServices } from '../../services/services-context';

/** A default name ends in four digits. */
const DEFAULT_NAME_COUNT = 10_000;

/** A random default name that stays the same while the caller is mounted. */
export function useDefaultDisplayName(): string {
  const { random } = useServices();
  const [defaultName] = useState(() => createDefaultDisplayName(random.createInteger(DEFAULT_NAME_COUNT)));
  return defaultName;
}

/** A blank `input` gives `defaultName`. */
export function resolveDisplayName(input: string, defaultName: string): ReturnType<typeof validateDisplayName> {
  return validateDisplayName(normalizeDisplayName(input) === '' ? defaultName : input);
}
