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
