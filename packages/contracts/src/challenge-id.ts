import { z } from 'zod';

/** Digits and capital letters without the ambiguous 0, 1, I, L and O. */
export const CHALLENGE_ID_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CHALLENGE_ID_LENGTH = 8;

/** A challenge link is `<PUBLIC_URL>/c/<id>` or `<APP_SCHEME>://c/<id>`. */
export const APP_SCHEME = 'benchmark';

/** Accepts either letter case and outputs capitals. */
export const challengeIdSchema = z
  .string()
  .toUpperCase()
  .regex(new RegExp(`^[${CHALLENGE_ID_ALPHABET}]{${CHALLENGE_ID_LENGTH}}$`));

const LINK_PATTERN = /\/c\/([a-z\d]+)/gi;
/** One word, or two halves. In lowercase a candidate needs a digit, because `whatever` is also a well-formed id. */
const CODE_IN_MESSAGE_PATTERN = /\b(?=([A-Z\d]{4}[ -]?[A-Z\d]{4}|(?=[a-z-]*\d)[a-z\d]{4}-?[a-z\d]{4})\b)/g;
const SEPARATOR_PATTERN = /[\s\p{Pd}]/gu;

function findCaptures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), ([, capture = '']) => capture);
}

/** Finds the challenge id in a typed code, a link, or a chat message that holds either. Null if there is none. */
export function parseChallengeCode(text: string): string | null {
  const normalizedText = text.normalize('NFKC');
  const linkIds = findCaptures(normalizedText, LINK_PATTERN);
  const candidates = [...linkIds, normalizedText, ...findCaptures(normalizedText, CODE_IN_MESSAGE_PATTERN)];
  const results = candidates.map((candidate) => challengeIdSchema.safeParse(candidate.replace(SEPARATOR_PATTERN, '')));
  return results.find((result) => result.success)?.data ?? null;
}
