import { containsProfanity } from './profanity';

/** Both limits count the code points of the normalised name. */
const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 20;

const DEFAULT_NAME_DIGIT_COUNT = 4;

const ALLOWED_CHARACTERS_PATTERN = /^[\p{L}\p{M}\p{Nd} _-]*$/u;
const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{Nd}]/u;
/** Some letters and marks draw nothing, such as the Hangul fillers and the variation selectors. */
const INVISIBLE_CHARACTER_PATTERN = /\p{Default_Ignorable_Code_Point}/u;

type DisplayNameValidation =
  | { isValid: true; displayName: string }
  /** `message` is user-visible. */
  | { isValid: false; message: string };

export function normalizeDisplayName(input: string): string {
  return input.normalize('NFKC').trim().replace(/\s+/g, ' ');
}

function findErrorMessage(displayName: string): string | null {
  const length = Array.from(displayName).length;
  if (!ALLOWED_CHARACTERS_PATTERN.test(displayName) || INVISIBLE_CHARACTER_PATTERN.test(displayName)) {
    return 'Use only letters, digits, spaces, _ and -.';
  }
  if (length < MIN_DISPLAY_NAME_LENGTH) {
    return `Use at least ${MIN_DISPLAY_NAME_LENGTH} characters.`;
  }
  if (length > MAX_DISPLAY_NAME_LENGTH) {
    return `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`;
  }
  if (!LETTER_OR_DIGIT_PATTERN.test(displayName)) {
    return 'Include at least one letter or digit.';
  }
  return containsProfanity(displayName) ? 'That name isn’t allowed. Please choose another.' : null;
}

/** A blank `input` is invalid; a caller that allows one substitutes the default name first. */
export function validateDisplayName(input: string): DisplayNameValidation {
  const displayName = normalizeDisplayName(input);
  const message = findErrorMessage(displayName);
  return message === null ? { isValid: true, displayName } : { isValid: false, message };
}

/** `randomInteger` is from 0 to 9999. */
export function createDefaultDisplayName(randomInteger: number): string {
  return `Player${String(randomInteger).padStart(DEFAULT_NAME_DIGIT_COUNT, '0')}`;
}
