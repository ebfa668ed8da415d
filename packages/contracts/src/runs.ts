import { EVENT_TYPES, MAX_EVENT_COUNT, TEST_IDS } from '@benchmark/engine';
import { z } from 'zod';
import { challengeIdSchema } from './challenge-id';

const RUN_MODES = ['free', 'daily', 'challenge', 'practice'] as const;
export type RunMode = (typeof RUN_MODES)[number];

/** The reasons in a 200 response to `POST /submit-run`. */
export type RejectReason =
  | 'not reproducible'
  | 'outdated version'
  | 'board mismatch'
  | 'seed already used'
  | 'practice run'
  | 'invalid daily date'
  | 'daily already played'
  | 'challenge already played'
  | 'challenge expired';

/** A free run's seed is 16 random bytes in lowercase hexadecimal. */
export const FREE_SEED_PATTERN = /^[0-9a-f]{32}$/;

export const testIdSchema = z.enum(TEST_IDS);
export const runIdSchema = z.uuid();

/** The replay, not this schema, rejects a negative or decreasing `t`. */
export const inputEventSchema = z.object({
  t: z.int32(),
  type: z.enum(EVENT_TYPES),
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
  cell: z.int32().nullable(),
});

export const submitRunRequestSchema = z.object({
  id: runIdSchema,
  test: testIdSchema,
  seed: z.string().regex(/^[\w:-]{1,64}$/),
  engineVersion: z.string().regex(/^[\w.+-]{1,32}$/),
  mode: z.enum(RUN_MODES),
  dailyDate: z.iso.date().nullable(),
  challengeId: challengeIdSchema.nullable(),
  isRepeatBoard: z.boolean(),
  score: z.number().min(-1e9).max(1e9),
  startedAt: z.iso.datetime({ offset: true }),
  events: z.array(inputEventSchema).max(MAX_EVENT_COUNT),
});
export type SubmitRunRequest = z.infer<typeof submitRunRequestSchema>;

export const submitRunResponseSchema = z.object({
  status: z.enum(['verified', 'rejected']),
  /** The replayed score; null for a rejected run. */
  score: z.number().nullable(),
  /** A `RejectReason`. Typed as a string, so that an installed app accepts a reason that is newer than it. */
  rejectReason: z.string().nullable(),
});
export type SubmitRunResponse = z.infer<typeof submitRunResponseSchema>;
